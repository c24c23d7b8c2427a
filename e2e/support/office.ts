import {expect, type Page} from '@playwright/test';
import {goTo, shown} from './app';

export const todayRow = (page: Page, driver = 'Driver One') =>
  shown(page, 'today-row').filter({hasText: driver});

export const columnOf = (page: Page, driver = 'Driver One') =>
  shown(page, 'driver-column').filter({hasText: driver});

/** Fills an office form by field name, saves it and waits for it to close. */
export async function saveFields(page: Page, fields: Record<string, string>) {
  for (const [name, value] of Object.entries(fields))
    await shown(page, `field-${name}`).fill(value);
  await shown(page, 'save').click();
  await expect(shown(page, 'save')).toBeHidden();
}

/** From Planning, adds an order for Driver One. */
export async function planOrder(
  page: Page,
  customer: string,
  reference: string,
  address = 'Kaai 1, Gent',
) {
  await columnOf(page).getByTestId('add-order').click();
  await shown(page, 'field-customerId').click();
  await page.getByRole('radio', {name: customer}).click();
  await saveFields(page, {address, reference});
}

export async function openForReview(page: Page) {
  await goTo(page, 'review');
  await shown(page, 'review-row').click();
}

export async function returnSheet(page: Page, comment: string) {
  await shown(page, 'field-comment').fill(comment);
  await shown(page, 'sheet-save').click();
}
