import type {Page} from '@playwright/test';
import {PASSWORD} from '../__tests__/support/emulatorCompany';
import {auth, docOf} from '../functions/src/lib/admin';
import {HOUR} from '../src/domain/day/dates';
import {expectAccessible, goTo, shown, submitSignIn} from './support/app';
import {startDay, tap} from './support/driver';
import {expect} from './support/fixtures';
import {expectBadge, storedFor, test} from './support/network';

/** How many values the browser holds in a user's store. */
function countStoredValues(page: Page, userId: string) {
  return page.evaluate(async name => {
    const done = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const db = await done(indexedDB.open(name));
    const [store] = db.objectStoreNames;
    return done(db.transaction(store).objectStore(store).count());
  }, `ddr-user-${userId}`);
}

test('signing out with pending changes needs a confirmation, and the next user sees nothing of them', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.driver1);
  await page.context().setOffline(true);
  await startDay(page);
  await tap(page, 'break-toggle');
  await goTo(page, 'settings');
  await shown(page, 'sign-out').click();
  await expect(page.getByText('2 changes have not been sent')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', {name: 'Stay signed in'}).click();
  await expectBadge(page, 'Offline', 2);
  expect(await countStoredValues(page, company.driver1.id)).toBeGreaterThan(2);

  await shown(page, 'sign-out').click();
  await shown(page, 'confirm').click();
  await expect(shown(page, 'email')).toHaveValue('');
  await page.context().setOffline(false);
  await submitSignIn(page, company.driver2.email, PASSWORD);
  await expect(shown(page, 'start-day')).toBeVisible();
  await expectBadge(page, 'All sent');
  expect(await countStoredValues(page, company.driver1.id)).toBe(0);
  expect(await storedFor(company.driver1, 'workdays')).toEqual([]);
});

test('a deactivated driver keeps the queue, and it goes out once they are active again', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.driver1);
  await startDay(page);
  await expectBadge(page, 'All sent');
  await docOf('users', company.driver1.id).update({active: false});
  await tap(page, 'break-toggle');
  await expectBadge(page, 'No access', 1);

  await docOf('users', company.driver1.id).update({active: true});
  await expectBadge(page, 'All sent');
  expect(await storedFor(company.driver1, 'activities')).toHaveLength(1);
});

test('a revoked login keeps its queue for that user alone', async ({
  company,
  openAs,
}) => {
  const {driver1, driver2} = company;
  const page = await openAs(driver1);
  await page.context().setOffline(true);
  await startDay(page);
  await tap(page, 'break-toggle');
  await auth().updateUser(driver1.id, {disabled: true});
  await page.clock.setSystemTime(Date.now() + 2 * HOUR);
  await page.context().setOffline(false);
  await expect(page.getByText('Your unsent changes are kept')).toBeVisible();
  await expect(shown(page, 'email')).toHaveValue(driver1.email);

  await submitSignIn(page, driver2.email, PASSWORD);
  await expect(shown(page, 'start-day')).toBeVisible();
  await expectBadge(page, 'All sent');
  await goTo(page, 'settings');
  await shown(page, 'sign-out').click();
  expect(await storedFor(driver1, 'workdays')).toEqual([]);

  await auth().updateUser(driver1.id, {disabled: false});
  await submitSignIn(page, driver1.email, PASSWORD);
  await expect(shown(page, 'break-toggle')).toBeChecked();
  await expectBadge(page, 'All sent');
  expect(await storedFor(driver1, 'activities')).toHaveLength(1);
});
