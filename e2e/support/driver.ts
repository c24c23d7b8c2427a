import {expect, type Page} from '@playwright/test';
import {shown} from './app';

const PAST_DOUBLE_TAP_MS = 750;

/** Types a number on the big keypad, in place of what was there. */
export async function typeOdometer(page: Page, value: number) {
  await shown(page, 'keypad-clear').click();
  for (const digit of String(value))
    await shown(page, `keypad-${digit}`).click();
}

export async function chooseVehicle(page: Page, plate = '1-AAA-111') {
  await shown(page, 'vehicle-picker').click();
  await shown(page, 'vehicle-option').filter({hasText: plate}).click();
}

/** From Start day to Home, by default in the test company's first truck. */
export async function startDay(page: Page, odometer = 120450, plate?: string) {
  await chooseVehicle(page, plate);
  await typeOdometer(page, odometer);
  await shown(page, 'start-day').click();
  await expect(shown(page, 'arrive-depart')).toBeVisible();
}

/**
 * Opens a field's keypad, types and saves. Pass `confirm` for a reading that the
 * app doubts, such as more than 1 km within seconds of the one before.
 */
export async function enterNumber(
  page: Page,
  testId: string,
  value: number,
  {confirm = false} = {},
) {
  await shown(page, testId).click();
  await typeOdometer(page, value);
  await shown(page, 'entry-save').click();
  if (confirm) await shown(page, 'confirm').click();
}

const lastTapped = new WeakMap<Page, string>();

/** Taps a one-tap button. A second tap on the same one first waits out the double-tap guard. */
export async function tap(page: Page, testId: string) {
  if (lastTapped.get(page) === testId)
    await page.waitForTimeout(PAST_DOUBLE_TAP_MS);
  lastTapped.set(page, testId);
  const before = await shown(page, testId).textContent();
  await shown(page, testId).click();
  await expect(shown(page, testId)).not.toHaveText(before ?? '');
}

/** Taps Arrive and gives the stop a place by name. A customer's name also sets the customer. */
export async function arriveAt(page: Page, name: string) {
  await tap(page, 'arrive-depart');
  await shown(page, 'place-offer-other').click();
  await shown(page, 'place-name').fill(name);
  await shown(page, 'place-add').click();
  await expect(shown(page, 'stop-tile-company')).toContainText(name);
}
