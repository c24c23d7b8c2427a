import {docOf} from '../functions/src/lib/admin';
import {expectAccessible, goTo, shown} from './support/app';
import {startDay, tap} from './support/driver';
import {expect, test} from './support/fixtures';
import {expectBadge, storedFor} from './support/network';

test('a replacement phone resumes the open day from the server', async ({
  company,
  openAs,
}) => {
  const old = await openAs(company.driver1);
  await startDay(old);
  await tap(old, 'break-toggle');
  await expectBadge(old, 'All sent');
  await old.close();

  const page = await openAs(company.driver1);
  await expect(shown(page, 'break-toggle')).toBeChecked();
  await tap(page, 'break-toggle');
  await expectBadge(page, 'All sent');
  expect(await storedFor(company.driver1, 'activities')).toMatchObject([
    {kind: 'break', endedAt: expect.any(Number)},
  ]);
});

test('of two phones that started the day offline, the second moves its entries onto the day that won', async ({
  company,
  openAs,
}) => {
  const first = await openAs(company.driver1);
  const second = await openAs(company.driver1);
  await second.context().setOffline(true);
  await startDay(second);
  await tap(second, 'break-toggle');
  await startDay(first);
  await expectBadge(first, 'All sent');

  await second.context().setOffline(false);
  await expectBadge(second, 'Needs attention', 2);
  await shown(second, 'sync-badge').click();
  await expect(shown(second, 'refused-change')).toContainText(
    'This day was already started on another device.',
  );
  await expect(shown(second, 'waiting-change')).toContainText('Break');
  await expectAccessible(second);
  await shown(second, 'unsent-fix').click();
  await shown(second, 'confirm').click();

  await expectBadge(second, 'All sent');
  await expect(shown(first, 'break-toggle')).toBeChecked();
  expect(await storedFor(company.driver1, 'workdays')).toMatchObject([
    {live: {state: 'break'}},
  ]);
});

test('taps on a sheet that was submitted elsewhere need attention, and can be discarded or retried', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.driver1);
  await startDay(page);
  await expectBadge(page, 'All sent');
  await page.context().setOffline(true);
  await tap(page, 'arrive-depart');
  await tap(page, 'arrive-depart');
  await tap(page, 'traffic-toggle');
  const [{id}] = await storedFor(company.driver1, 'workdays');
  await docOf('workdays', id).update({status: 'submitted'});
  await page.context().setOffline(false);

  await expectBadge(page, 'Needs attention', 3);
  await shown(page, 'sync-badge').click();
  const refused = shown(page, 'refused-change');
  await expect(refused).toHaveText([
    /Arrival.*already submitted/,
    /Traffic.*already submitted/,
  ]);
  await refused.first().getByTestId('unsent-discard').click();
  await expect(page.getByText('nor the 1 change that builds')).toBeVisible();
  await shown(page, 'confirm').click();
  await expectBadge(page, 'Needs attention', 1);

  await docOf('workdays', id).update({status: 'open'});
  await shown(page, 'unsent-retry').click();
  await expectBadge(page, 'All sent');
  await goTo(page, 'home');
  await expect(shown(page, 'traffic-toggle')).toBeChecked();
  expect(await storedFor(company.driver1, 'stops')).toEqual([]);
  expect(await storedFor(company.driver1, 'activities')).toHaveLength(1);
});
