import {act} from '@testing-library/react-native';
import {startDay, submitDay} from '@/domain/day/dayCommands';
import {sheetOf} from '@/domain/day/sheet';
import {setCurrentLedger} from '@/entities/ledger/model/ledgerStore';
import {perform} from '@/entities/ledger/model/perform';
import {gpsTotals} from '@/entities/track/model/gps';
import {useTrack} from '@/entities/track/model/trackStore';
import {isSecondTap} from '@/entities/workday/model/oneTap';
import {startTracking} from '@/processes/tracking/startTracking';
import {Drive} from './drive';
import {memoryStore, openTestLedger, receive} from './ledger';
import {fakePhone} from './phoneLocation';

export const DRIVER = {
  id: 'driver',
  companyId: 'company',
  role: 'driver',
  active: true,
};
const ACTOR = {userId: DRIVER.id, companyId: DRIVER.companyId};

export const clock = time => Date.parse(`2027-03-01T${time}+01:00`);

/** Runs an event, and all that follows from it at once. */
export const settled = async (event = () => {}) =>
  act(async () => {
    await event();
    await jest.advanceTimersByTimeAsync(0);
  });

let stopTracking = () => {};

const kill = () =>
  settled(() => {
    stopTracking();
    setCurrentLedger(null);
    useTrack.setState(useTrack.getInitialState());
    // A new process remembers no earlier tap.
    isSecondTap('none');
  });

beforeEach(() =>
  jest.useFakeTimers({
    now: clock('06:00'),
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  }),
);
afterEach(kill);

/** The real tracker and ledger of a signed-in driver, on a fake phone. */
export async function launchTrackedApp(os = 'android', options = {}) {
  const phone = fakePhone(os, options);
  const store = memoryStore();
  const road = new Drive(Date.now());
  const app = {
    phone,
    ledger: await openTestLedger(ACTOR, store),
    get sheet() {
      return sheetOf(app.ledger.view, app.ledger.view.list('workdays')[0].id);
    },
    get chunks() {
      return app.ledger.view.list('locationPoints', app.sheet.workday.id);
    },
    get totals() {
      return gpsTotals(app.sheet.workday.id, Date.now());
    },
    run: command =>
      settled(async () =>
        expect(await perform(command)).toMatchObject({type: 'accepted'}),
      ),
    startDay: () =>
      app.run(
        startDay({vehicleId: 'truck', trailerId: null, startOdometer: 120450}),
      ),
    submit({closedAt, endOdometer = 120500} = {}) {
      const {id} = app.sheet.workday;
      return app.run(
        submitDay(id, {
          endOdometer,
          closedAt,
          gpsUntil: at => gpsTotals(id, at),
        }),
      );
    },
    /** Plays the next part of the drive, and moves the clock along. */
    travel: script =>
      settled(async () => {
        road.at = Date.now();
        for (const fix of script(road).fixes.splice(0)) {
          jest.setSystemTime(fix.at);
          phone.report(fix);
          await new Promise(setImmediate);
        }
        jest.setSystemTime(road.at);
      }),
    kill,
    async relaunch() {
      app.ledger = await openTestLedger(ACTOR, store);
      await settled(() => {
        stopTracking = startTracking();
        setCurrentLedger(app.ledger);
      });
    },
  };
  receive(app.ledger, 'users', DRIVER);
  receive(app.ledger, 'vehicles', {id: 'truck', lastOdometer: 120400});
  await app.ledger.flush();
  await app.relaunch();
  return app;
}
