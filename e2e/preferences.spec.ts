import type {Page} from '@playwright/test';
import {intersection, uniq} from 'es-toolkit';
import {expectAccessible, goTo, shown} from './support/app';
import {startDay} from './support/driver';
import {expect, test} from './support/fixtures';
import {expectBadge} from './support/network';

/** The screen's lines of text and its spoken labels, but for figures and plates. */
async function labelsOn(page: Page) {
  const spoken = await page
    .locator('[aria-label]:visible')
    .evaluateAll(all => all.map(({ariaLabel}) => ariaLabel));
  const written = await page
    .getByText(/./)
    .filter({visible: true})
    .allInnerTexts();
  return [...written, ...spoken].filter(label => /[a-z]{3}/.test(label));
}

test('acceptance 12: with the language set to French, all Home labels are in French', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.driver1);
  await startDay(page);
  await expectBadge(page, 'All sent');
  const english = await labelsOn(page);
  expect(english).toEqual(expect.arrayContaining(['Arrive', 'Truck swap']));

  await goTo(page, 'settings');
  await shown(page, 'language-fr').click();
  await goTo(page, 'home');
  await expect(shown(page, 'arrive-depart')).toContainText('Arrivée');
  await expect(shown(page, 'break-toggle')).toContainText('Pause');
  // The one word that both languages share.
  expect(uniq(intersection(await labelsOn(page), english))).toEqual([
    'Messages',
  ]);

  await expectBadge(page, 'Envoyé');
  const otherPhone = await openAs(company.driver1);
  await expect(shown(otherPhone, 'break-toggle')).toContainText('Pause');
});

test('the theme follows the system until one is chosen, and the choice outlasts a restart', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.planner1, {colorScheme: 'dark'});
  const expectCards = (color: string) =>
    expect(shown(page, 'nav-review')).toHaveCSS('background-color', color);
  await goTo(page, 'settings');
  await expectCards('rgb(28, 31, 38)');
  await expectAccessible(page);

  await shown(page, 'theme-light').click();
  await expectCards('rgb(255, 255, 255)');
  await expectAccessible(page);
  await page.reload();
  await expectCards('rgb(255, 255, 255)');
});
