import {execFileSync} from 'node:child_process';
import {PASSWORD, unusedCode} from '../__tests__/support/emulatorCompany';
import {stackPorts} from '../scripts/lib/ports';
import {goTo, shown, signIn, TABLET} from './support/app';
import {enterNumber, startDay, tap} from './support/driver';
import {expect, test} from './support/fixtures';
import {expectBadge} from './support/network';
import {
  openForReview,
  planOrder,
  returnSheet,
  saveFields,
  todayRow,
} from './support/office';
import {
  openRow,
  resubmitSheet,
  saveForm,
  sheetRow,
  submitDay,
} from './support/sheet';

test("from the operator's command to a planned, driven, returned, fixed and approved day", async ({
  openApp,
}) => {
  test.slow();
  const code = unusedCode();
  const email = (name: string) => `${name}@${code}.example`;
  execFileSync(
    'npm',
    [
      'run',
      'create-company',
      '--',
      '--emulators',
      `--code=${code}`,
      '--name=New Haulage',
      `--admin-email=${email('admin')}`,
      '--admin-name=Admin',
    ],
    {
      env: {
        ...process.env,
        DDR_PORT_BASE: String(stackPorts().web),
        DDR_ADMIN_PASSWORD: PASSWORD,
      },
    },
  );

  const office = await openApp({viewport: TABLET});
  await signIn(office, code, email('admin'), PASSWORD);
  await shown(office, 'setup-vehicles').click();
  await saveFields(office, {plate: ' 1-new-001', lastOdometer: '120 400'});
  await shown(office, 'setup-users').click();
  await saveFields(office, {
    displayName: 'Driver One',
    email: email('driver'),
    password: PASSWORD,
  });
  await goTo(office, 'admin');
  await shown(office, 'admin-customers').click();
  await shown(office, 'admin-add').click();
  await saveFields(office, {name: 'First Customer'});
  await goTo(office, 'planning');
  await planOrder(office, 'First Customer', 'REF-1');
  await expectBadge(office, 'All sent');
  await goTo(office, 'today');

  const driver = await openApp();
  await signIn(driver, code, email('driver'), PASSWORD);
  await startDay(driver, 120450, '1-NEW-001');
  await tap(driver, 'arrive-depart');
  await shown(driver, 'place-offer-order').click();
  await enterNumber(driver, 'stop-tile-odometer', 120451);
  await enterNumber(driver, 'stop-tile-pallets', 12);
  await expect(todayRow(office)).toContainText(/First Customer.*consignment/i);
  await tap(driver, 'arrive-depart');
  await submitDay(driver, 120452);

  await openForReview(office);
  await shown(office, 'return-sheet').click();
  await returnSheet(office, 'The consignment note is missing');
  await shown(driver, 'toast').filter({hasText: 'note is missing'}).click();
  await openRow(driver, 'First Customer');
  await shown(driver, 'stop-consignmentNo').fill('CMR-1');
  await saveForm(driver);
  await resubmitSheet(driver);

  await openForReview(office);
  await expect(sheetRow(office, 'First Customer')).toContainText('CMR-1');
  await shown(office, 'approve-sheet').click();
  await shown(office, 'confirm').click();
  await expect(shown(driver, 'sheet-state')).toHaveText('Approved');
  await expect(shown(driver, 'close-day')).toBeHidden();
  await goTo(office, 'admin');
  await shown(office, 'admin-vehicles').click();
  await expect(shown(office, 'admin-row')).toContainText('120,452');
});
