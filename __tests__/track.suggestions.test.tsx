import notifee from '@notifee/react-native';
import {fireEvent, screen} from '@testing-library/react-native';
import {
  arriveAtStop,
  departFromStop,
  startActivity,
} from '@/domain/day/tapCommands';
import {LocationBanner} from '@/entities/track/ui/LocationBanner';
import {SuggestionCard} from '@/entities/track/ui/SuggestionCard';
import {roadAt} from './support/drive';
import {anOrder, aPlace} from './support/emulatorRecords';
import {receive} from './support/ledger';
import {renderInApp} from './support/render';
import {clock, DRIVER, launchTrackedApp, settled} from './support/trackedApp';

const ARRIVED = 'Arrived at Mill & Sons at 10:00?';
const mill = aPlace(DRIVER, {label: 'Mill & Sons', ...roadAt(1330)});

const press = testID =>
  settled(() => fireEvent.press(screen.getByTestId(testID)));
const expectNoSuggestion = () =>
  expect(screen.queryByTestId('suggestion')).toBeNull();

let app;

// Each test begins at 10:00, with the first fix inside the mill's radius.
beforeEach(async () => {
  jest.setSystemTime(clock('09:59'));
  app = await launchTrackedApp('ios');
  receive(app.ledger, 'places', mill);
  await app.startDay();
  renderInApp(
    <>
      <SuggestionCard />
      <LocationBanner />
    </>,
  );
  await app.travel(road => road.fix().drive(1200));
});

test('driving past a known place suggests nothing', async () => {
  for (let i = 0; i < 50; i++) {
    await app.travel(road => road.drive(100));
    expectNoSuggestion();
  }
});

test('standing 2:50 in it suggests nothing, and 3:00 suggests arrival', async () => {
  await app.travel(road => road.stand(170));
  expectNoSuggestion();
  await app.travel(road => road.stand(10));
  expect(screen.getByText(ARRIVED)).toBeVisible();
  expect(app.sheet.stops).toEqual([]);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('parked 10:00, Break 10:01, confirmed 10:03: arrival 10:00 and the break still runs', async () => {
  await app.travel(road => road.stand(60));
  await app.run(startActivity('break'));
  await app.travel(road => road.stand(120));
  await press('suggestion-confirm');
  expect(app.sheet.stops).toMatchObject([
    {placeId: mill.id, arrivedAt: clock('10:00'), amended: []},
  ]);
  expect(app.sheet.activities).toMatchObject([{kind: 'break', endedAt: null}]);
  expectNoSuggestion();
});

test('a stray fix, or fixes hopping over the edge, do not restart the wait', async () => {
  await app.travel(road =>
    road.stand(60).stray(40_000).stand(115, {hopM: -30, accuracyM: 25}),
  );
  expect(screen.getByText(ARRIVED)).toBeVisible();
});

test('vague fixes suggest nothing', async () => {
  await app.travel(road => road.stand(600, {accuracyM: 51}));
  expectNoSuggestion();
});

test("of two places in range, the next order's customer goes before the nearest", async () => {
  await settled(() =>
    receive(
      app.ledger,
      'places',
      {...mill, customerId: 'miller'},
      aPlace(DRIVER, {label: 'Brewery', ...roadAt(1210)}),
    ),
  );
  await app.travel(road => road.stand(185));
  expect(screen.getByText('Arrived at Brewery at 10:00?')).toBeVisible();
  await settled(() =>
    receive(
      app.ledger,
      'orders',
      anOrder(DRIVER, {date: '2027-03-01', customerId: 'miller'}),
    ),
  );
  expect(screen.getByText(ARRIVED)).toBeVisible();
});

test('departure is suggested beyond 200 m, and dated back to then', async () => {
  await app.run(arriveAtStop({placeId: mill.id}));
  await app.travel(road => road.stand(60).stray(40_000));
  expectNoSuggestion();
  await app.travel(road => road.stand(55).drive(300));
  expectNoSuggestion();
  await app.travel(road => road.drive(12_000));
  expect(screen.getByText('Left Mill & Sons at 10:02?')).toBeVisible();
  await press('suggestion-confirm');
  expect(app.sheet.stops).toMatchObject([{departedAt: clock('10:02:20')}]);
});

test.each([
  [
    'Depart was tapped',
    () =>
      app
        .run(arriveAtStop({placeId: mill.id}))
        .then(() => app.run(departFromStop())),
  ],
  ['it was dismissed', () => press('suggestion-dismiss')],
])('after %s, only a new visit is suggested', async (_, answer) => {
  await app.travel(road => road.stand(180));
  await answer();
  await app.travel(road => road.stand(600));
  expectNoSuggestion();
  await app.travel(road => road.drive(-1200).drive(1200).stand(180));
  expect(screen.getByText('Arrived at Mill & Sons at 10:15?')).toBeVisible();
});

test('in the background it is one notification, withdrawn on confirmation', async () => {
  await settled(() => app.phone.setAppState('background'));
  await app.travel(road => road.stand(600));
  await settled(() => app.phone.setAppState('active'));
  await press('suggestion-confirm');
  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{id: 'suggestion', title: ARRIVED}],
  ]);
  expect(notifee.cancelNotification).toHaveBeenCalledWith('suggestion');
});

test('a suggestion keeps its time through a restart', async () => {
  await app.travel(road => road.stand(180));
  await app.kill();
  await app.travel(road => road.stand(600));
  await app.relaunch();
  await app.travel(road => road.stand(10));
  expect(screen.getByText(ARRIVED)).toBeVisible();
});

test('the demo drive leads to both suggestions without any permission', async () => {
  app.phone.access = 'refused';
  await settled(() => app.phone.setAppState('active'));
  for (const question of [/^Arrived at Mill/, /^Left Mill/]) {
    await press('demo-drive');
    await settled(() => jest.advanceTimersByTimeAsync(25_000));
    expect(screen.getByText(question)).toBeVisible();
    await press('suggestion-confirm');
  }
  expect(app.phone.watcher).toBeNull();
});
