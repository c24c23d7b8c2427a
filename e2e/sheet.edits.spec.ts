import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {commitWrites} from '../functions/src/lib/admin';
import {update} from '../src/domain/changes/writes';
import {expectAccessible, goTo, shown} from './support/app';
import {chooseVehicle, enterNumber} from './support/driver';
import {expect, test as base} from './support/fixtures';
import {todayRow} from './support/office';
import {at, clockAt, ENDED, recordDay, TUESDAY} from './support/recordedDay';
import {fillTimes, openRow, saveForm, sheetRow} from './support/sheet';

const test = base.extend<{openSheet: (now?: number) => Promise<Page>}>({
  openSheet: ({company, openAs}, use) =>
    use(async (now = at('17:00')) => {
      const page = await openAs(company.driver1, clockAt(now));
      await goTo(page, 'sheet');
      return page;
    }),
});

test('a forgotten stop is added with every field, and the manager sees that it was', async ({
  company,
  openAs,
  openSheet,
}) => {
  await recordDay(company);
  const page = await openSheet();
  await shown(page, 'add-stop').click();
  await shown(page, 'form-save').click();
  await expect(page.getByText('Enter a time.')).toBeVisible();

  await fillTimes(page, '07:00', '07:45');
  await shown(page, 'stop-place').click();
  await shown(page, 'place-name').fill('Plain Foods');
  await shown(page, 'place-name').press('Enter');
  await expect(shown(page, 'stop-customer')).toHaveText('Plain Foods');
  await shown(page, 'stop-customer').click();
  await shown(page, 'customer-option').filter({hasText: 'Tank'}).click();
  await enterNumber(page, 'stop-odometer', 120500);
  await shown(page, 'stop-type-delivery').click();
  await shown(page, 'stop-consignmentNo').fill(' 4471 ');
  await shown(page, 'stop-pallets').fill('2,5');
  await shown(page, 'stop-rollContainers').fill('0');
  await shown(page, 'stop-notes').fill('<b>Gate 4</b>');
  await shown(page, 'form-save').click();
  await expect(page.getByText('Enter a whole number.')).toBeVisible();
  await expectAccessible(page);
  await shown(page, 'stop-pallets').fill('12');
  await saveForm(page);

  const row =
    /07:0007:45Tank Chemicals0:45Plain Foods\sDelivery · 120,500\skm\sCMR 4471 · 12 pallets · 0 roll containers\s<b>Gate 4<\/b>Entered afterwards: 07:00, 07:45$/;
  await expect(shown(page, 'sheet-row')).toHaveText(row);
  await expectAccessible(page);
  const office = await openAs(company.planner1, clockAt(at('17:00')));
  await todayRow(office).click();
  await expect(shown(office, 'sheet-row')).toHaveText(row);
});

test('a stop’s activities are added, edited and deleted, and then the stop', async ({
  company,
  openSheet,
}) => {
  const stopId = randomUUID();
  const day = await recordDay(company, {
    stops: [{id: stopId, departedAt: at('09:00'), type: 'delivery'}],
    activities: [
      {stopId, kind: 'wait', startedAt: at('07:00'), endedAt: at('07:30')},
      {stopId, kind: 'break', startedAt: at('08:30'), endedAt: at('09:00')},
    ],
  });
  const page = await openSheet();
  const listed = shown(page, 'stop-activity');
  await openRow(page, 'Plain Foods');
  await shown(page, 'stop-notes').fill('Still here afterwards');
  await shown(page, 'stop-add-activity').click();
  await expect(shown(page, 'kind-picker')).toHaveText('Unload');
  await fillTimes(page, '07:30', '08:00');
  await shown(page, 'form-save').click();
  await listed.filter({hasText: 'Break'}).click();
  await expect(shown(page, 'kind-picker')).toHaveText('Break');
  await shown(page, 'start-time').fill('08:15');
  await shown(page, 'form-save').click();
  await shown(page, 'stop-activity-delete').first().click();
  await shown(page, 'confirm').click();

  await expect(listed).toHaveText([
    'Unload07:30 – 08:00',
    'Break08:15 – 09:00',
  ]);
  await expect(shown(page, 'stop-notes')).toHaveValue('Still here afterwards');
  await expectAccessible(page);

  await shown(page, 'form-delete').click();
  await shown(page, 'confirm').click();
  await expect(shown(page, 'sheet-row')).toHaveText([/Break0:45/]);
  await expect.poll(day.stopsOnServer).toEqual([]);
  expect(await day.activitiesOnServer()).toMatchObject([
    {kind: 'break', stopId: null},
  ]);
});

test('a break that overlaps a jam is refused by name, and input is not dropped unasked', async ({
  company,
  openSheet,
}) => {
  await recordDay(company, {
    activities: [
      {kind: 'traffic', startedAt: at('10:30'), endedAt: at('10:50')},
    ],
  });
  const page = await openSheet();
  await expect(shown(page, 'total-traffic')).toContainText('0:20');
  await shown(page, 'add-break').click();
  await fillTimes(page, '10:00', '10:40');
  await shown(page, 'form-save').click();
  await expect(
    page.getByText('This overlaps Traffic (10:30–10:50).'),
  ).toBeVisible();
  await expectAccessible(page);

  await shown(page, 'nav-back').click();
  await page.getByRole('button', {name: 'Keep editing'}).click();
  await shown(page, 'end-time').fill('10:30');
  await saveForm(page);
  await expect(shown(page, 'total-breaks')).toContainText('0:30');

  await openRow(page, 'Traffic');
  await shown(page, 'form-delete').click();
  await shown(page, 'confirm').click();
  await expect(shown(page, 'total-traffic')).toContainText('0:00');
  await goTo(page, 'home');
  await expect(shown(page, 'driving-timer')).toHaveText('6:30');
});

test('each missing field opens its own input', async ({company, openSheet}) => {
  await recordDay(company, {
    stops: [{departedAt: at('08:00'), type: 'pickup', customerId: null}],
    activities: [
      {kind: 'refuel', startedAt: at('09:00'), endedAt: at('09:00')},
    ],
  });
  const page = await openSheet();
  await expect(shown(page, 'sheet-missing')).toHaveText('5 fields missing');

  await shown(page, 'missing-place').click();
  await shown(page, 'place-name').fill('North gate');
  await shown(page, 'place-add').click();
  await enterNumber(page, 'missing-odometer', 120500);
  await shown(page, 'missing-consignmentNo').click();
  await shown(page, 'consignment-no').fill('4471');
  await shown(page, 'entry-save').click();
  for (const [missing, input, typed] of [
    ['count', 'stop-pallets', '0'],
    ['litres', 'litres', '412,5'],
  ] as const) {
    await shown(page, `missing-${missing}`).click();
    await expect(shown(page, input)).toBeFocused();
    await page.keyboard.type(typed);
    await saveForm(page);
  }

  await expect(sheetRow(page, 'North gate')).toContainText(
    'CMR 4471 · 0 pallets',
  );
  await expect(sheetRow(page, 'Refuel')).toContainText('412.5 L');
  await expect(
    shown(page, /^(sheet-missing|sheet-amended|missing-)/),
  ).toHaveCount(0);
});

test('a Depart tapped too early is taken back from the form', async ({
  company,
  openSheet,
}) => {
  await recordDay(company, {stops: [{departedAt: at('16:55')}]});
  const page = await openSheet();
  await openRow(page, 'Plain Foods');
  await shown(page, 'clear-end').click();
  await saveForm(page);
  await goTo(page, 'home');
  await expect(shown(page, 'arrive-depart')).toContainText('Depart');
});

test('on a night shift, 00:20 after an arrival at 23:50 is the next day', async ({
  company,
  openSheet,
}) => {
  const day = await recordDay(company, {
    startedAt: at('22:00'),
    stops: [{arrivedAt: at('23:50:30'), departedAt: at('23:55')}],
  });
  const page = await openSheet(at('01:00', TUESDAY));
  await openRow(page, 'Plain Foods');
  await shown(page, 'end-time').fill('00:20');
  await expect(page.getByText('Tue 3 Mar')).toBeVisible();
  await saveForm(page);

  await expect(shown(page, 'sheet-row')).toContainText(
    '0:30Until Tue 3 Mar 00:20',
  );
  await expect.poll(day.stopsOnServer).toMatchObject([
    {
      arrivedAt: at('23:50:30'),
      departedAt: at('00:20', TUESDAY),
      amended: ['departedAt'],
    },
  ]);
});

test('as summer time ends, editing the pallets changes nothing else', async ({
  company,
  openSheet,
}) => {
  const utc = (time: string) => Date.parse(`2027-10-31T${time}Z`);
  const times = {arrivedAt: utc('00:40'), departedAt: utc('01:10')};
  const day = await recordDay(company, {
    startedAt: utc('00:00'),
    stops: [times],
  });
  const page = await openSheet(utc('03:00'));
  await openRow(page, 'Plain Foods');
  await expect(shown(page, 'start-time')).toHaveValue('02:40');
  await expect(shown(page, 'end-time')).toHaveValue('02:10');
  await shown(page, 'stop-pallets').fill('7');
  const notes = 'Written on the other phone';
  await commitWrites(
    (await day.stopsOnServer()).flatMap(stop => update('stops', stop, {notes})),
  );
  await expect(shown(page, 'stop-notes')).toHaveValue(notes);
  await saveForm(page);

  await expect(shown(page, 'sheet-row')).toContainText('Plain Foods0:30');
  await expect
    .poll(day.stopsOnServer)
    .toMatchObject([{...times, notes, pallets: 7, amended: []}]);
});

test('a returned day’s start, truck and end are corrected', async ({
  company,
  openSheet,
}) => {
  const day = await recordDay(company, {
    ...ENDED,
    status: 'returned',
    reviewComment: 'Wrong truck',
    stops: [{departedAt: at('08:00')}],
  });
  const page = await openSheet();
  await expect(sheetRow(page, 'Plain Foods')).toBeVisible();
  await shown(page, 'sheet-start').click();
  await shown(page, 'start-time').fill('07:30');
  await chooseVehicle(page, company.truck2.plate);
  await enterNumber(page, 'start-odometer', 120460);
  await shown(page, 'day-end-time').fill('15:30');
  await enterNumber(page, 'end-odometer', 120760);
  await expect(page.getByText('15:30', {exact: true})).toBeVisible();
  await shown(page, 'form-save').click();
  await expect(page.getByText('would fall outside the day')).toContainText(
    'Plain Foods',
  );
  await expectAccessible(page);
  await shown(page, 'start-time').fill('05:45');
  await saveForm(page);

  await expect(shown(page, 'total-shift')).toContainText('9:45');
  await expect(shown(page, 'total-odometer')).toContainText('300 km');
  await expect.poll(day.onServer).toMatchObject({
    status: 'returned',
    vehicleId: company.truck2.id,
    amended: ['startedAt', 'closedAt'],
  });
});
