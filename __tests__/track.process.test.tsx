import notifee, {AndroidForegroundServiceType} from '@notifee/react-native';
import {countBy} from 'es-toolkit';
import {editDay} from '@/domain/day/dayCommands';
import {setCurrentLedger} from '@/entities/ledger/model/ledgerStore';
import {gpsKmBetween, recentFix, takeFix} from '@/entities/track/model/gps';
import {roadAt} from './support/drive';
import {aWorkday, SUBMITTED} from './support/emulatorRecords';
import {receive} from './support/ledger';
import {clock, DRIVER, launchTrackedApp, settled} from './support/trackedApp';

describe.each(['android', 'ios'])('on %s', os => {
  test('the watcher starts with the day, with the options that the rules need', async () => {
    const app = await launchTrackedApp(os);
    expect(app.phone.watcher).toBeNull();
    await app.startDay();
    await app.travel(road => road.fix().drive(1000));
    expect(app.phone.provider.startObserving).toHaveBeenCalledTimes(1);
    expect(app.phone.watcher).toMatchObject({
      accuracy: {android: 'high', ios: 'best'},
      distanceFilter: 0,
      interval: 5000,
      showsBackgroundLocationIndicator: true,
    });
    expect(app.totals).toEqual({gpsKm: expect.closeTo(1), gpsCoverage: 'full'});
    expect(notifee.displayNotification).toHaveBeenCalledTimes(
      os === 'android' ? 1 : 0,
    );
  });

  test.each([
    ['Submit, while it is still queued', app => app.submit()],
    ['sign-out', () => settled(() => setCurrentLedger(null))],
    [
      'deactivation',
      app =>
        settled(() => receive(app.ledger, 'users', {...DRIVER, active: false})),
    ],
    [
      'the permission is withdrawn',
      ({phone}) =>
        settled(() => {
          phone.access = 'refused';
          phone.setAppState('active');
        }),
    ],
  ])('no watcher runs after %s', async (_, end) => {
    const app = await launchTrackedApp(os);
    await app.startDay();
    await app.travel(road => road.drive(500));
    await end(app);
    expect(app.phone.watcher).toBeNull();
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
    expect(recentFix()).toBeNull();
    expect(await takeFix()).toBeNull();
    expect(app.phone.provider.getCurrentPosition).not.toHaveBeenCalled();
  });

  test('no watcher runs while a returned sheet is edited', async () => {
    const app = await launchTrackedApp(os);
    const stored = {gpsKm: 249, gpsCoverage: 'full'};
    const day = aWorkday(DRIVER, {...SUBMITTED, ...stored, status: 'returned'});
    receive(app.ledger, 'workdays', day);
    await app.run(editDay(day.id, {endOdometer: 120701}));
    expect(app.phone.provider.startObserving).not.toHaveBeenCalled();
    expect(app.totals).toEqual(stored);
  });

  test.each(['unasked', 'refused', 'approximate', 'whileInUse'])(
    'no watcher and no service with permission %s',
    async access => {
      const app = await launchTrackedApp(os, {access});
      await app.startDay();
      await app.travel(road => road.fix());
      expect(app.phone.provider.startObserving).not.toHaveBeenCalled();
      expect(notifee.displayNotification).not.toHaveBeenCalled();
      expect(await takeFix()).toEqual(
        access === 'whileInUse' ? expect.objectContaining(roadAt(0)) : null,
      );
      expect(app.phone.prompts).toEqual([]);
    },
  );

  test('the one position for Arrive is fresh and accurate, or there is none', async () => {
    const app = await launchTrackedApp(os, {access: 'whileInUse'});
    await app.startDay();
    expect(await takeFix()).toBeNull();
    await app.travel(road => road.fix({accuracyM: 51}));
    expect(await takeFix()).toBeNull();
    expect(
      app.phone.provider.getCurrentPosition.mock.lastCall[0],
    ).toMatchObject({enableHighAccuracy: true, maximumAge: 10_000});
  });
});

describe('an open day', () => {
  let app;
  beforeEach(async () => {
    app = await launchTrackedApp();
    await app.startDay();
    await app.travel(road => road.fix().drive(12_000));
  });

  test('gets its Android service only once the app is visible', async () => {
    await app.kill();
    notifee.displayNotification.mockClear();
    app.phone.setAppState('background');
    await app.relaunch();
    expect(notifee.displayNotification).not.toHaveBeenCalled();
    await settled(() => app.phone.setAppState('active'));
    expect(notifee.displayNotification.mock.calls).toMatchObject([
      [
        {
          android: {
            asForegroundService: true,
            foregroundServiceTypes: [
              AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
            ],
          },
        },
      ],
    ]);
  });

  test('gets a new watcher when location is switched back on', async () => {
    app.phone.switchedOn = false;
    await settled(() => app.phone.setAppState('active'));
    app.phone.provider.startObserving.mockClear();
    app.phone.switchedOn = true;
    await settled(() => app.phone.setAppState('active'));
    expect(app.phone.provider.startObserving).toHaveBeenCalledTimes(1);
  });

  test('resumes after a kill, and loses no distance', async () => {
    await app.kill();
    await app.travel(road => road.drive(600));
    await app.relaunch();
    await app.travel(road => road.drive(2400));
    expect(app.totals).toEqual({
      gpsKm: expect.closeTo(15, 1),
      gpsCoverage: 'full',
    });
  });

  test('does not take a round trip with the app dead for parking', async () => {
    await app.kill();
    await app.travel(road => road.drive(9000).drive(-9000));
    await app.relaunch();
    await app.travel(road => road.stand(10));
    expect(app.totals.gpsCoverage).toBe('partial');
    expect(
      gpsKmBetween(app.sheet.workday.id, clock('06:00'), Date.now()),
    ).toBeNull();
  });

  test('counts on when the fixes carry another clock than the phone', async () => {
    jest.setSystemTime(clock('06:10:05'));
    await settled(() =>
      app.phone.report({
        at: clock('05:10:05'),
        ...roadAt(12_100),
        accuracyM: 5,
      }),
    );
    expect(app.totals.gpsKm).toBeCloseTo(12.1, 1);
  });

  test('queues its last points behind Submit', async () => {
    await app.submit();
    expect(app.sheet.workday).toMatchObject({
      gpsKm: expect.closeTo(12, 1),
      gpsCoverage: 'full',
    });
    expect(app.ledger.changes.slice(-2)).toMatchObject([
      {kind: 'submit'},
      {kind: 'points'},
    ]);
    expect(app.chunks.flatMap(({points}) => points)).toHaveLength(121);
  });

  test('closed with an earlier end time loses the later points and their distance', async () => {
    await app.travel(road => road.drive(24_000));
    await app.submit({closedAt: clock('06:15')});
    expect(app.sheet.workday.gpsKm).toBeCloseTo(18, 1);
    const times = app.chunks.flatMap(({points}) => points.map(({at}) => at));
    expect(times).toHaveLength(181);
    expect(Math.max(...times)).toBe(clock('06:15'));
    expect(app.ledger.getNote('track.recording')).toBeUndefined();
  });

  test('of ten hours without a halt takes under 150 writes', async () => {
    await app.travel(road => road.drive(708_000));
    await app.submit({endOdometer: 121170});
    const {points, gpsTotal} = countBy(app.ledger.changes, ({kind}) => kind);
    expect({points, gpsTotal}).toEqual({points: 99, gpsTotal: 20});
    expect(points + 2 * gpsTotal).toBeLessThan(150);
  });
});
