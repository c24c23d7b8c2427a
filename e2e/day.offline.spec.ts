import type {Page} from '@playwright/test';
import {activityKinds} from '../src/domain/day/records';
import {shown} from './support/app';
import {
  arriveAt,
  chooseVehicle,
  enterNumber,
  startDay,
  tap,
} from './support/driver';
import {expect, test} from './support/fixtures';
import {expectBadge, storedFor} from './support/network';
import {todayRow} from './support/office';
import {at, clockAt} from './support/recordedDay';
import {submitDay} from './support/sheet';

const sheetText = (page: Page) =>
  shown(page, /^(sheet-row$|total-)/).allTextContents();

test("a whole day recorded offline reaches the manager equal to the driver's sheet", async ({
  company,
  openAs,
}) => {
  const driver = await openAs(company.driver1, clockAt(at('06:00')));
  let pending = 0;
  const expectQueued = (changes = 1) =>
    expectBadge(driver, 'Offline', (pending += changes));
  const tapAt = async (time: string, testId: string) => {
    await driver.clock.setFixedTime(at(time));
    await tap(driver, testId);
    await expectQueued();
  };
  const saveLog = async () => {
    await shown(driver, 'log-save').click();
    await expectQueued();
  };
  await chooseVehicle(driver);
  await driver.context().setOffline(true);

  await startDay(driver, 120450);
  await expectQueued();
  await tapAt('06:30', 'traffic-toggle');
  await driver.clock.setFixedTime(at('07:00'));
  await arriveAt(driver, 'Tank Chemicals');
  await enterNumber(driver, 'stop-tile-odometer', 120500);
  await enterNumber(driver, 'stop-tile-pallets', 0);
  await expectQueued(4);
  await tapAt('07:05', 'activity-wait');
  await tapAt('07:30', 'activity-unload');
  await tapAt('08:00', 'activity-tank_cleaning');
  await tapAt('08:20', 'activity-load');
  await tapAt('09:00', 'break-toggle');
  await tapAt('09:45', 'arrive-depart');

  await driver.clock.setFixedTime(at('11:00'));
  await shown(driver, 'activity-refuel').click();
  await shown(driver, 'litres').fill('412,5');
  await enterNumber(driver, 'odometer', 120580);
  await saveLog();
  await tapAt('11:10', 'activity-wash');
  await tapAt('11:30', 'activity-wash');

  await driver.clock.setFixedTime(at('12:30'));
  await shown(driver, 'activity-trailer_swap').click();
  await shown(driver, 'trailer-picker').click();
  await shown(driver, 'trailer-option').filter({hasText: 'Q-BBB-222'}).click();
  await saveLog();
  await expect(shown(driver, 'rig')).toContainText('Q-BBB-222');
  await driver.clock.setFixedTime(at('13:00'));
  await shown(driver, 'activity-truck_swap').click();
  await enterNumber(driver, 'odometer', 120630);
  await chooseVehicle(driver, '1-BBB-222');
  await enterNumber(driver, 'new-odometer', 120400);
  await saveLog();
  await expect(shown(driver, 'rig')).toHaveText('1-BBB-222 + Q-BBB-222');
  await driver.clock.setFixedTime(at('16:00'));
  await submitDay(driver, 120540);
  const recorded = await sheetText(driver);
  expect(await storedFor(company.driver1, 'workdays')).toEqual([]);

  await driver.context().setOffline(false);
  await expectBadge(driver, 'All sent');
  const manager = await openAs(company.planner1, clockAt(at('16:05')));
  await todayRow(manager).click();
  await expect.poll(() => sheetText(manager)).toEqual(recorded);
  expect(await sheetText(driver)).toEqual(recorded);
  for (const figure of [
    '10:00',
    '0:45',
    '0:30',
    '0:25',
    'Odometer320',
    '412.5',
  ])
    expect(recorded.join()).toContain(figure);
  const activities = await storedFor(company.driver1, 'activities');
  expect(activities.map(({kind}) => kind).sort()).toEqual(
    [...activityKinds].sort(),
  );
});
