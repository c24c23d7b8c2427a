import {range} from 'es-toolkit';
import {aChunk} from '../__tests__/support/emulatorRecords';
import {commitWrites, readQuery} from '../functions/src/lib/admin';
import {insert, update} from '../src/domain/changes/writes';
import {HOUR} from '../src/domain/day/dates';
import {expectAccessible, goTo, shown} from './support/app';
import {enterNumber, startDay, tap, typeOdometer} from './support/driver';
import {expect, test} from './support/fixtures';
import {at, clockAt, ENDED, recordDay, TUESDAY} from './support/recordedDay';
import {
  confirmSubmit,
  resubmitSheet,
  sheetRow,
  submitDay,
} from './support/sheet';

test('acceptance 8: an open stop blocks Submit', async ({company, openAs}) => {
  const page = await openAs(company.driver1);
  await goTo(page, 'sheet');
  await expect(shown(page, 'no-sheet')).toBeVisible();
  await expectAccessible(page);
  await shown(page, 'no-sheet').getByRole('button').click();
  await startDay(page);
  await tap(page, 'arrive-depart');
  await goTo(page, 'sheet');
  await shown(page, 'close-day').click();

  await expect(page.getByText('Close the current stop first')).toBeVisible();
  await expect(shown(page, 'form-save')).toHaveCount(0);
  await expectAccessible(page);

  await shown(page, 'depart-now').click();
  await typeOdometer(page, 120451);
  await confirmSubmit(page);
  await expect(shown(page, 'sheet-delivery')).toHaveText(
    'The office has this sheet.',
  );
});

test('Submit needs the end odometer, says what it ends, and waits for a connection', async ({
  company,
  openAs,
}) => {
  const day = await recordDay(company, {
    activities: [{startedAt: at('15:30')}],
  });
  const page = await openAs(company.driver1, clockAt(at('16:00')));
  await goTo(page, 'sheet');
  await expect(sheetRow(page, 'Break')).toContainText('In progress');
  await page.context().setOffline(true);
  await shown(page, 'close-day').click();

  await shown(page, 'form-save').click();
  await expect(shown(page, 'odometer-error')).toHaveText(
    'Enter the end odometer.',
  );
  await typeOdometer(page, 120400);
  await shown(page, 'form-save').click();
  await expect(shown(page, 'odometer-error')).toContainText(
    '120,450 km at 06:00',
  );
  await expectAccessible(page);

  await typeOdometer(page, 120700);
  await shown(page, 'form-save').click();
  await expect(
    page.getByText('From 06:00 to 16:00: a shift of 10:00 and 250 km.'),
  ).toContainText('This also ends “Break”, running since 15:30.');
  await shown(page, 'confirm').click();
  await expect(shown(page, 'sheet-delivery')).toContainText(
    'Saved on this phone',
  );
  await expect(shown(page, 'total-breaks')).toContainText('0:30');
  await shown(page, 'past-sheets').click();
  await shown(page, 'past-sheet').filter({hasText: 'Not sent yet'}).click();

  await page.context().setOffline(false);
  await expect(shown(page, 'sheet-delivery')).toHaveText(
    'The office has this sheet.',
  );
  expect(await day.onServer()).toMatchObject({
    ...ENDED,
    status: 'submitted',
    amended: [],
  });
  expect(await day.activitiesOnServer()).toMatchObject([
    {endedAt: at('16:00')},
  ]);
});

test('a forgotten day ends when the driver says, and loses its later GPS points', async ({
  company,
  openAs,
}) => {
  const day = await recordDay(company, {stops: [{arrivedAt: at('15:00')}]});
  await commitWrites(
    [
      [at('14:00'), at('14:02')],
      [at('19:00'), at('19:02')],
    ].map(times => insert('locationPoints', aChunk(day, times))),
  );
  const page = await openAs(company.driver1, clockAt(at('17:00', TUESDAY)));
  await shown(page, 'day-reminder-close').click();
  await expect(shown(page, 'stop-still-open')).toContainText('Mon 2 Mar 15:00');
  await expect(shown(page, 'depart-now')).toHaveCount(0);
  await shown(page, 'enter-departure').click();
  await shown(page, 'end-time').fill('15:40');
  await shown(page, 'form-save').click();

  await typeOdometer(page, 120700);
  await shown(page, 'form-save').click();
  await expect(page.getByText('Enter an end time.')).toBeVisible();
  await shown(page, 'day-end-time').fill('15:10');
  await shown(page, 'form-save').click();
  await expect(
    page.getByText('Plain Foods (15:00–15:40) would fall outside the day.'),
  ).toBeVisible();
  await shown(page, 'day-end-time').fill('16:00');
  await confirmSubmit(page);

  await expect(shown(page, 'sheet-end')).toContainText(
    'Entered afterwards: 16:00',
  );
  await expect.poll(day.onServer).toMatchObject({...ENDED, gpsKm: 2});
  await expect(shown(page, 'total-gps')).toContainText(/2\skm\s*incomplete/);
  await expect
    .poll(() => readQuery({table: 'locationPoints', parentId: day.id}))
    .toMatchObject([{toAt: at('14:02')}]);
  await goTo(page, 'home');
  await startDay(page, 120700);
});

test('a sheet returned in mid-shift is fixed beside today’s and keeps its end', async ({
  company,
  openAs,
}) => {
  const monday = await recordDay(company, {
    ...ENDED,
    status: 'submitted',
    stops: [{departedAt: at('08:00')}],
  });
  const today = await recordDay(company, {
    startedAt: at('06:00', TUESDAY),
    startOdometer: 120700,
  });
  const page = await openAs(company.driver1, clockAt(at('10:00', TUESDAY)));
  await tap(page, 'break-toggle');
  await commitWrites(
    update('workdays', monday, {
      status: 'returned',
      reviewComment: 'The odometer is missing',
      reviewedBy: company.planner1.id,
    }),
  );

  await goTo(page, 'sheet');
  await shown(page, 'returned-sheet').last().click();
  await expect(shown(page, 'sheet-comment')).toContainText(
    /Planner One.*The odometer is missing/,
  );
  await expectAccessible(page);
  await enterNumber(page, 'missing-odometer', 120500);
  await resubmitSheet(page);

  await expect.poll(monday.stopsOnServer).toMatchObject([{odometer: 120500}]);
  await expect
    .poll(monday.onServer)
    .toMatchObject({...ENDED, status: 'submitted', amended: []});
  await goTo(page, 'home');
  await expect(shown(page, 'break-toggle')).toBeChecked();
  expect(await today.onServer()).toMatchObject({status: 'open'});
});

test('a second shift on one date gets a sheet of its own', async ({
  company,
  openAs,
}) => {
  await recordDay(company, {stops: [{departedAt: at('08:00')}]});
  const page = await openAs(company.driver1, clockAt(at('10:00')));
  await submitDay(page);
  await page.clock.setFixedTime(at('18:00'));
  await goTo(page, 'home');
  await startDay(page, 120700);
  await goTo(page, 'sheet');

  await expect(shown(page, 'sheet-start')).toContainText('18:00');
  await expect(shown(page, 'sheet-row')).toHaveCount(0);
  await shown(page, 'past-sheets').click();
  await expect(shown(page, 'past-sheet')).toHaveText(
    /Today.*06:00 – 10:00.*Submitted/,
  );
});

test('an approved sheet is read-only, and opens however old it is', async ({
  company,
  openAs,
}) => {
  await Promise.all(
    range(1, 41).map(daysAgo => {
      const startedAt = at('06:00') - daysAgo * 24 * HOUR;
      const closedAt = startedAt + 8 * HOUR;
      return recordDay(company, {
        ...ENDED,
        status: 'approved',
        startedAt,
        closedAt,
        stops: [{departedAt: closedAt}],
      });
    }),
  );
  const page = await openAs(company.driver1, clockAt(at('12:00')));
  await goTo(page, 'sheet');
  await shown(page, 'past-sheets').click();
  await shown(page, 'older-sheets').click();
  await expect(shown(page, 'past-sheet')).toHaveCount(40);
  await expectAccessible(page);
  await shown(page, 'past-sheet').last().click();

  await expect(page.getByText('Wednesday 21 January 2026')).toBeVisible();
  await expect(shown(page, 'sheet-state')).toHaveText('Approved');
  await expect(sheetRow(page, 'Plain Foods')).toContainText('Odometer missing');
  await expect(shown(page, 'sheet-row').getByRole('button')).toHaveCount(0);
  await expect(shown(page, 'sheet-start')).not.toHaveRole('button');
  await expect(shown(page, /^(close-day|add-)/)).toHaveCount(0);
});
