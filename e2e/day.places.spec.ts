import type {TestCompany} from '../__tests__/support/emulatorCompany';
import {anOrder, aPlace} from '../__tests__/support/emulatorRecords';
import {commitWrites, readRecord} from '../functions/src/lib/admin';
import {insert} from '../src/domain/changes/writes';
import {localDateOf} from '../src/domain/day/dates';
import {goTo, shown} from './support/app';
import {arriveAt, enterNumber, startDay, tap} from './support/driver';
import {expect, test} from './support/fixtures';
import {storedFor} from './support/network';

const NEAR_THE_GATE = {
  permissions: ['geolocation'],
  geolocation: {latitude: 51.001, longitude: 4, accuracy: 10},
};

async function planAtKnownPlace({driver1, driver2, tankCustomer}: TestCompany) {
  const customerId = tankCustomer.id;
  const place = aPlace(driver2, {customerId});
  const order = anOrder(driver1, {
    customerId,
    date: localDateOf(Date.now()),
    address: 'Kaai 1 & 2, Gent',
  });
  await commitWrites([insert('places', place), insert('orders', order)]);
  return {placeId: place.id, orderId: order.id, customerId};
}

test('acceptance 3: with location refused, a banner shows and a place is named by hand', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.driver1, {
    prepare: opened => opened.context().grantPermissions([]),
  });
  await startDay(page);
  await expect(shown(page, 'location-banner')).toContainText('Location');
  await expect(shown(page, 'location-continue')).toBeHidden();
  await arriveAt(page, 'Back yard');
  await tap(page, 'arrive-depart');

  await tap(page, 'arrive-depart');
  await shown(page, 'place-offer-other').click();
  await shown(page, 'place-option').filter({hasText: 'Back yard'}).click();
  await expect(shown(page, 'current-stop')).toContainText('Back yard');
});

test('acceptance 4: at a saved place, a planned stop takes only Arrive and Depart', async ({
  company,
  openAs,
}) => {
  const planned = await planAtKnownPlace(company);
  const page = await openAs(company.driver1, NEAR_THE_GATE);
  await startDay(page);
  await tap(page, 'arrive-depart');
  await expect(shown(page, 'current-stop')).toContainText('North gate');
  await expect(shown(page, 'day-state')).toContainText('Tank Chemicals');
  await expect(shown(page, 'place-offer')).toBeHidden();
  await tap(page, 'arrive-depart');
  await expect
    .poll(() => readRecord('orders', planned.orderId))
    .toMatchObject({status: 'done'});
  expect(await storedFor(company.driver1, 'stops')).toMatchObject([
    {...planned, type: 'delivery'},
  ]);
});

test("offline and without location, an order's status follows the stop", async ({
  company,
  openAs,
}) => {
  await planAtKnownPlace(company);
  const page = await openAs(company.driver1);
  await startDay(page);
  await expect(shown(page, 'next-order')).toBeVisible();
  await page.context().setOffline(true);
  await tap(page, 'arrive-depart');
  await shown(page, 'place-offer-order').click();
  await goTo(page, 'orders');
  await expect(shown(page, 'order-row')).toContainText('In progress');
  await goTo(page, 'home');
  await tap(page, 'arrive-depart');
  await goTo(page, 'orders');
  await expect(shown(page, 'order-row')).toContainText('Done');
});

test('the demo drive suggests an arrival, which one tap confirms', async ({
  company,
  openAs,
}) => {
  await planAtKnownPlace(company);
  const page = await openAs(company.driver1);
  await startDay(page);
  await shown(page, 'demo-drive').click();
  await expect(shown(page, 'suggestion')).toContainText(
    'Arrived at North gate',
    {timeout: 60_000},
  );
  await shown(page, 'suggestion-confirm').click();
  await expect(shown(page, 'day-state')).toContainText('Tank Chemicals');
});

test('in-car mode records a stop on its side, and hands an order to the map', async ({
  company,
  openAs,
}) => {
  await planAtKnownPlace(company);
  const opened: string[] = [];
  const page = await openAs(company.driver1, {
    ...NEAR_THE_GATE,
    prepare: fresh =>
      fresh.exposeFunction('open', (url: string) => opened.push(url)),
  });
  await startDay(page);
  await page.setViewportSize({width: 800, height: 360});
  await shown(page, 'in-car').click();
  await shown(page, 'in-car-orders').click();
  await shown(page, 'navigate').click();
  await expect
    .poll(() => opened.map(url => new URL(url).searchParams.get('destination')))
    .toEqual(['Kaai 1 & 2, Gent']);

  await tap(page, 'arrive-depart');
  await expect(shown(page, 'stop-tile-company')).toContainText(
    'Tank Chemicals',
  );
  await enterNumber(page, 'stop-tile-odometer', 120480, {confirm: true});
  await enterNumber(page, 'stop-tile-rollContainers', 14);
  await tap(page, 'activity-tank_cleaning');
  await tap(page, 'arrive-depart');
  await expect
    .poll(() => storedFor(company.driver1, 'stops'))
    .toMatchObject([
      {odometer: 120480, rollContainers: 14, departedAt: expect.any(Number)},
    ]);
  expect(await storedFor(company.driver1, 'activities')).toMatchObject([
    {kind: 'tank_cleaning', endedAt: expect.any(Number)},
  ]);
});
