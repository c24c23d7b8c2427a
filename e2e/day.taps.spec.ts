import {goTo, shown} from './support/app';
import {
  arriveAt,
  chooseVehicle,
  enterNumber,
  startDay,
  tap,
  typeOdometer,
} from './support/driver';
import {expect, test} from './support/fixtures';
import {expectBadge, storedFor} from './support/network';
import {todayRow} from './support/office';
import {at, clockAt, recordDay} from './support/recordedDay';
import {sheetRow} from './support/sheet';

const MAIN = [
  'arrive-depart',
  'break-toggle',
  'traffic-toggle',
  'driving-timer',
];

test('acceptance 2: starting a day shows Home, and Manager Today follows', async ({
  company,
  openAs,
}) => {
  const manager = await openAs(company.planner1);
  await expect(todayRow(manager)).toContainText('Not started');
  const driver = await openAs(company.driver1);
  await startDay(driver, 120450);
  await expect(shown(driver, 'day-state')).toContainText('Driving');
  await expect(todayRow(manager)).toContainText('Driving', {timeout: 10_000});
  expect(await storedFor(company.driver1, 'workdays')).toMatchObject([
    {vehicleId: company.truck1.id, startOdometer: 120450, status: 'open'},
  ]);
});

test('acceptance 5: Traffic ends the break, and the timer counts from its end', async ({
  company,
  openAs,
}) => {
  await recordDay(company);
  const page = await openAs(company.driver1, clockAt(at('10:00')));
  await tap(page, 'break-toggle');
  await page.clock.setFixedTime(at('10:30'));
  await expect(shown(page, 'break-toggle')).toContainText('0:30');
  await expect(shown(page, 'driving-timer')).toHaveText('0:00');

  await tap(page, 'traffic-toggle');
  await expect(shown(page, 'break-toggle')).not.toBeChecked();
  await expect(shown(page, 'traffic-toggle')).toBeChecked();
  await page.clock.setFixedTime(at('10:50'));
  await tap(page, 'traffic-toggle');
  await expect(shown(page, 'traffic-toggle')).not.toBeChecked();
  await page.clock.setFixedTime(at('11:00'));
  await expect(shown(page, 'driving-timer')).toHaveText('0:10');

  await page.reload();
  await expect(shown(page, 'driving-timer')).toHaveText('0:10');
  await goTo(page, 'sheet');
  await expect(sheetRow(page, 'Break')).toContainText('0:30');
});

test('the sheet is not drawn behind Home, and is back with its tab', async ({
  company,
  openAs,
}) => {
  await recordDay(company, {stops: [{}]});
  const page = await openAs(company.driver1, clockAt(at('10:00')));
  for (const tab of ['sheet', 'home', 'sheet']) {
    await goTo(page, tab);
    await expect(page.getByTestId('sheet-row')).toHaveCount(
      tab === 'sheet' ? 1 : 0,
    );
  }
});

test('acceptance 6: a stop odometer below the start is rejected', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.driver1);
  await startDay(page, 120450);
  await tap(page, 'arrive-depart');
  await enterNumber(page, 'stop-tile-odometer', 120400);
  await expect(shown(page, 'odometer-error')).toContainText('120,450');
  await typeOdometer(page, 120451);
  await shown(page, 'entry-save').click();
  await expect
    .poll(() => storedFor(company.driver1, 'stops'))
    .toMatchObject([{odometer: 120451}]);
});

test('acceptance 10: tank cleaning is offered only where the customer has it', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.driver1);
  const tile = shown(page, 'activity-tank_cleaning');
  await startDay(page);
  await arriveAt(page, 'Tank Chemicals');
  await expect(tile).toBeVisible();
  await tap(page, 'arrive-depart');
  await expect(tile).toBeHidden();
  await arriveAt(page, 'Plain Foods');
  await expect(tile).toBeHidden();
});

test('Undo takes back a break that the office already has', async ({
  company,
  openAs,
}) => {
  const day = await recordDay(company);
  const page = await openAs(company.driver1, clockAt(at('10:10')));
  await tap(page, 'break-toggle');
  await expect.poll(day.activitiesOnServer, {intervals: [50]}).toHaveLength(1);
  await shown(page, 'undo').click();
  await expect(shown(page, 'driving-timer')).toHaveText('4:10');
  await expect.poll(day.activitiesOnServer).toEqual([]);
  expect((await day.onServer())?.live.state).toBe('driving');
});

test('a double tap counts once, also when the screen changes under it', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.driver1);
  await chooseVehicle(page);
  await typeOdometer(page, 120450);
  await shown(page, 'start-day').dblclick({delay: 60});
  await expect(shown(page, 'day-state')).toContainText('Driving');
  await shown(page, 'break-toggle').dblclick({delay: 60});
  await expect(shown(page, 'break-toggle')).toBeChecked();
  await expectBadge(page, 'All sent');
  expect(await storedFor(company.driver1, 'workdays')).toHaveLength(1);
  expect(await storedFor(company.driver1, 'stops')).toEqual([]);
  expect(await storedFor(company.driver1, 'activities')).toMatchObject([
    {kind: 'break', endedAt: null},
  ]);
});

test('taps on three buttons within one frame all count, in order', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.driver1);
  await startDay(page);
  await page.evaluate(() => {
    for (const id of ['traffic-toggle', 'arrive-depart', 'activity-unload'])
      document.querySelector<HTMLElement>(`[data-testid="${id}"]`)?.click();
  });
  await expect(shown(page, 'activity-unload')).toBeChecked();
  await expectBadge(page, 'All sent');
  const [stop] = await storedFor(company.driver1, 'stops');
  const activities = await storedFor(company.driver1, 'activities');
  expect(activities.sort((a, b) => a.kind.localeCompare(b.kind))).toMatchObject(
    [
      {kind: 'traffic', endedAt: stop?.arrivedAt},
      {kind: 'unload', endedAt: null, stopId: stop?.id},
    ],
  );
});

for (const language of ['nl', 'fr', 'en'])
  test(`the main buttons fit a small phone and never move: ${language}`, async ({
    company,
    openAs,
  }) => {
    const page = await openAs(company.driver1);
    await startDay(page);
    await goTo(page, 'settings');
    await shown(page, `language-${language}`).click();
    await shown(page, 'nav-back').click();
    const boxes = () =>
      Promise.all(MAIN.map(id => shown(page, id).boundingBox()));
    for (const id of MAIN)
      await expect(shown(page, id)).toBeInViewport({ratio: 0.99});
    const before = await boxes();
    for (const id of ['break-toggle', 'traffic-toggle', 'arrive-depart']) {
      await tap(page, id);
      expect(await boxes()).toEqual(before);
    }
  });
