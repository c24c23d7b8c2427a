import {readRecord} from '../functions/src/lib/admin';
import {goTo, shown} from './support/app';
import {expect, test} from './support/fixtures';
import {expectBadge} from './support/network';
import {
  columnOf,
  openForReview,
  planOrder,
  returnSheet,
  saveFields,
} from './support/office';
import {at, clockAt, ENDED, recordDay} from './support/recordedDay';
import {openRow, saveForm, sheetRow} from './support/sheet';

const SUBMITTED = {
  ...ENDED,
  status: 'submitted' as const,
  stops: [{arrivedAt: at('07:00'), departedAt: at('08:00')}],
};
const EVENING = clockAt(at('17:00'));

test('acceptance 9: Return needs a comment, which the driver then sees on an editable sheet', async ({
  company,
  openAs,
}) => {
  const day = await recordDay(company, SUBMITTED);
  const driver = await openAs(company.driver1, EVENING);
  const manager = await openAs(company.planner1, EVENING);
  await openForReview(manager);
  await shown(manager, 'return-sheet').click();
  await returnSheet(manager, '   ');
  await expect(shown(manager, 'field-comment')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  expect(await day.onServer()).toMatchObject({status: 'submitted'});

  await returnSheet(manager, 'Which consignment note?');
  await shown(driver, 'returned-sheet').click();
  await expect(shown(driver, 'sheet-state')).toHaveText('Returned');
  await expect(shown(driver, 'sheet-comment')).toContainText(
    'Which consignment note?',
  );
  await openRow(driver, 'Plain Foods');
  await shown(driver, 'stop-consignmentNo').fill('CMR-77');
  await saveForm(driver);
  await expect
    .poll(day.stopsOnServer)
    .toMatchObject([{consignmentNo: 'CMR-77'}]);
});

test('acceptance 11: a new order notifies the driver and shows in sequence', async ({
  company,
  openAs,
}) => {
  const driver = await openAs(company.driver1);
  const orders = shown(driver, 'order-row');
  await goTo(driver, 'orders');
  await expect(driver.getByText('No orders planned for today.')).toBeVisible();
  await goTo(driver, 'home');

  const manager = await openAs(company.planner1);
  await goTo(manager, 'planning');
  await planOrder(manager, 'Plain Foods', 'FIRST');
  await shown(driver, 'toast')
    .filter({hasText: /New order.*Kaai 1/})
    .click();
  await planOrder(manager, 'Tank Chemicals', 'SECOND');
  await expect(orders).toHaveText([/^1Plain Foods.*FIRST/, /^2Tank.*SECOND/]);

  await columnOf(manager).getByTestId('reorder').click();
  await manager.getByLabel('Move SECOND up').click();
  await shown(manager, 'sheet-save').click();
  await expect(orders).toHaveText([/^1Tank.*SECOND/, /^2Plain Foods.*FIRST/]);

  await shown(manager, 'order-row').filter({hasText: 'SECOND'}).click();
  await shown(manager, 'delete-order').click();
  await shown(manager, 'confirm').click();
  await expect(orders).toHaveText([/^1Plain Foods.*FIRST/]);
});

test('of two managers who decide on one sheet, the later one is told', async ({
  company,
  openAs,
}) => {
  const day = await recordDay(company, SUBMITTED);
  const first = await openAs(company.planner1, EVENING);
  const later = await openAs(company.planner2, EVENING);
  await openForReview(later);
  await shown(later, 'return-sheet').click();
  await later.context().setOffline(true);
  await returnSheet(later, 'Check the times');

  await openForReview(first);
  await shown(first, 'approve-sheet').click();
  await shown(first, 'confirm').click();
  await expect.poll(day.onServer).toMatchObject({status: 'approved'});
  await later.context().setOffline(false);
  await expectBadge(later, 'Needs attention', 1);
  expect(await day.onServer()).toMatchObject({
    status: 'approved',
    reviewedBy: company.planner1.id,
  });
});

test('an old sheet still shows a retired truck and customer', async ({
  company,
  openAs,
}) => {
  await recordDay(company, SUBMITTED);
  const page = await openAs(company.admin, EVENING);
  for (const [table, name] of [
    ['vehicles', '1-AAA-111'],
    ['customers', 'Plain Foods'],
  ]) {
    await goTo(page, 'admin');
    await shown(page, `admin-${table}`).click();
    await shown(page, 'admin-row').filter({hasText: name}).click();
    await shown(page, 'field-retired').click();
    await saveFields(page, {});
  }
  await expect
    .poll(() => readRecord('customers', company.customer.id))
    .toMatchObject({retired: true});
  await openForReview(page);
  await expect(sheetRow(page, 'Plain Foods')).toBeVisible();
  await expect(shown(page, 'sheet-start')).toContainText('1-AAA-111');

  const driver = await openAs(company.driver2);
  await shown(driver, 'vehicle-picker').click();
  await expect(shown(driver, 'vehicle-option')).toHaveText([/1-BBB-222/]);
});

test("a new brand colour reaches a driver's open app", async ({
  company,
  openAs,
}) => {
  const driver = await openAs(company.driver1);
  const page = await openAs(company.admin);
  await goTo(page, 'admin');
  await shown(page, 'admin-brand').click();
  await saveFields(page, {brandColor: ' FFD400'});
  await expect(driver.locator('meta[name="theme-color"]')).toHaveAttribute(
    'content',
    '#ffd400',
  );
});
