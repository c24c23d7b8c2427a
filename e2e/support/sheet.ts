import {expect, type Page} from '@playwright/test';
import {goTo, shown} from './app';
import {typeOdometer} from './driver';

export const sheetRow = (page: Page, text: string) =>
  shown(page, 'sheet-row').filter({hasText: text});

/** Opens the form of the stop or activity that shows this text. */
export async function openRow(page: Page, text: string) {
  await sheetRow(page, text).getByRole('button').first().click();
}

export async function fillTimes(page: Page, start: string, end: string) {
  await shown(page, 'start-time').fill(start);
  await shown(page, 'end-time').fill(end);
}

/** Saves a form that was opened from the sheet, and waits for the sheet. */
export async function saveForm(page: Page) {
  await shown(page, 'form-save').click();
  await expect(shown(page, 'sheet-start')).toBeVisible();
}

/** Sends the filled-in Close the day form. It also confirms a reading that the app doubts. */
export async function confirmSubmit(page: Page) {
  await shown(page, 'form-save').click();
  const confirm = shown(page, 'confirm');
  if ((await confirm.textContent()) !== 'Submit') await confirm.click();
  await confirm.filter({hasText: 'Submit'}).click();
  await expect(shown(page, 'sheet-state')).toHaveText('Submitted');
}

/** From any tab to the submitted sheet, in English. */
export async function submitDay(page: Page, endOdometer = 120700) {
  await goTo(page, 'sheet');
  await shown(page, 'close-day').click();
  await typeOdometer(page, endOdometer);
  await confirmSubmit(page);
}

/** Sends the returned sheet that is showing back to the office. */
export async function resubmitSheet(page: Page) {
  await shown(page, 'close-day').click();
  await confirmSubmit(page);
}
