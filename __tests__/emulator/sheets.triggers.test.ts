import {
  commitWrites,
  docOf,
  readQuery,
  readRecord,
} from '../../functions/src/lib/admin';
import {refreshOdometers} from '../../functions/src/sheets/odometers';
import {refreshOrderStatus} from '../../functions/src/sheets/orderStatus';
import {insert, remove, update} from '@/domain/changes/writes';
import {HOUR, MINUTE} from '@/domain/day/dates';
import {pointsOf} from '@/shared/firebase/queries/sheets';
import {eventually} from '../support/emulatorClient';
import {createTestCompany} from '../support/emulatorCompany';
import {
  aChunk,
  anActivity,
  anOrder,
  aStop,
  aWorkday,
  START,
  SUBMITTED,
} from '../support/emulatorRecords';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

const writtenAt = async (table, id) =>
  (await docOf(table, id).get()).updateTime;

describe("an order's status", () => {
  let order, stop;

  beforeEach(async () => {
    order = anOrder(company.driver1);
    stop = aStop(aWorkday(company.driver1), {orderId: order.id});
    await commitWrites([insert('orders', order)]);
  });

  const becomes = ({id}, status) =>
    eventually(async () =>
      expect(await readRecord('orders', id)).toMatchObject({status}),
    );

  test('follows arrival, departure and their undoing, and notifies nobody', async () => {
    for (const [write, status] of [
      [insert('stops', stop), 'in_progress'],
      [insert('stops', {...stop, departedAt: stop.arrivedAt}), 'done'],
      [insert('stops', stop), 'in_progress'],
      [remove('stops', stop), 'planned'],
    ]) {
      await commitWrites([write]);
      await becomes(order, status);
    }
    expect(
      await readQuery({
        table: 'notifications',
        where: [['companyId', '==', company.id]],
      }),
    ).toEqual([]);
  });

  test('moves with the stop to another order', async () => {
    const other = anOrder(company.driver1);
    await commitWrites([insert('orders', other), insert('stops', stop)]);
    await becomes(order, 'in_progress');
    await commitWrites(update('stops', stop, {orderId: other.id}));
    await becomes(order, 'planned');
    await becomes(other, 'in_progress');
  });

  test('is written once however often the trigger runs', async () => {
    await commitWrites([insert('stops', stop)]);
    await becomes(order, 'in_progress');
    const first = await writtenAt('orders', order.id);
    await refreshOrderStatus(order.id);
    expect(await writtenAt('orders', order.id)).toEqual(first);
  });

  test("ignores another driver's stop", async () => {
    await commitWrites([
      insert('stops', {...stop, driverId: company.driver2.id}),
    ]);
    await refreshOrderStatus(order.id);
    expect(await readRecord('orders', order.id)).toEqual(order);
  });

  test('stays cancelled, and a deleted order stays gone', async () => {
    await commitWrites([
      ...update('orders', order, {status: 'cancelled'}),
      insert('stops', stop),
    ]);
    await refreshOrderStatus(order.id);
    await becomes(order, 'cancelled');
    await commitWrites([remove('orders', order)]);
    await refreshOrderStatus(order.id);
    expect(await readRecord('orders', order.id)).toBeUndefined();
  });
});

describe("a truck's last odometer", () => {
  const sheet = (fields = {}) =>
    aWorkday(company.driver1, {
      ...SUBMITTED,
      vehicleId: company.truck1.id,
      updatedAt: START + 48 * HOUR,
      ...fields,
    });

  async function submit(day, ...activities) {
    await commitWrites([
      insert('workdays', day),
      ...activities.map(each => insert('activities', each)),
    ]);
    await refreshOdometers(day.id);
  }

  const readings = ({truck1, truck2} = company) =>
    Promise.all(
      [truck1, truck2].map(
        async ({id}) => (await readRecord('vehicles', id)).lastOdometer,
      ),
    );

  test('is set by Submit, once', async () => {
    const day = sheet({status: 'open', closedAt: null, endOdometer: null});
    await commitWrites([insert('workdays', day)]);
    await commitWrites(update('workdays', day, SUBMITTED));
    await eventually(async () =>
      expect(await readings()).toEqual([120700, 120400]),
    );
    const first = await writtenAt('vehicles', day.vehicleId);
    await refreshOdometers(day.id);
    expect(await writtenAt('vehicles', day.vehicleId)).toEqual(first);
  });

  test('is set for both trucks of a swap, also below a disputed reading', async () => {
    const day = sheet({endOdometer: 88140});
    await submit(
      day,
      anActivity(day, {
        kind: 'truck_swap',
        odometer: 120630,
        newVehicleId: company.truck2.id,
        newOdometer: 88000,
        disputedOdometer: 120400,
      }),
    );
    expect(await readings()).toEqual([120630, 88140]);
  });

  test.each(['in order', 'in reverse'])(
    'is the later of two sheets that arrive %s',
    async order => {
      const days = [
        sheet(),
        sheet({closedAt: START + 20 * HOUR, endOdometer: 121000}),
      ];
      for (const day of order === 'in order' ? days : days.reverse())
        await submit(day);
      for (const day of days) await refreshOdometers(day.id);
      expect(await readings()).toEqual([121000, 120400]);
    },
  );

  test('follows a correction to a lower reading and an earlier end', async () => {
    const day = sheet({endOdometer: 1207000});
    await submit(day);
    await submit({...day, endOdometer: 120700, closedAt: day.closedAt - HOUR});
    expect(await readings()).toEqual([120700, 120400]);
  });

  test('is taken back when the sheet named the wrong truck', async () => {
    const day = sheet();
    await submit(day);
    await submit({...day, vehicleId: company.truck2.id});
    expect(await readings()).toEqual([120400, 120700]);
  });

  test("keeps an admin's later correction when the sheet is sent again", async () => {
    const day = sheet();
    await submit(day);
    await commitWrites(
      update('vehicles', company.truck1, {
        lastOdometer: 120710,
        lastOdometerAt: day.closedAt + HOUR,
      }),
    );
    await submit({...day, endOdometer: 120705});
    expect(await readings()).toEqual([120710, 120400]);
  });

  test('is not held by a phone whose clock runs ahead', async () => {
    await submit(
      sheet({closedAt: START + 9000 * HOUR, updatedAt: START + 8 * HOUR}),
    );
    await submit(sheet({closedAt: START + 20 * HOUR, endOdometer: 121000}));
    expect(await readings()).toEqual([121000, 120400]);
  });

  test("is never set by another company's sheet", async () => {
    const other = await createTestCompany();
    await submit(sheet({vehicleId: other.truck1.id}));
    expect(await readings(other)).toEqual([120400, 120400]);
  });
});

describe("points after the day's end", () => {
  const at = minutes => START + minutes * MINUTE;

  /** Nine minutes of driving at a kilometre a minute, closed after the fifth. */
  async function closeEarly(fields) {
    const day = aWorkday(company.driver1, {
      gpsKm: 9,
      gpsCoverage: 'full',
      ...fields,
    });
    const chunks = [0, 3, 6].map(from => ({
      ...aChunk(
        day,
        [1, 2, 3].map(n => at(from + n)),
      ),
      fromAt: at(from),
    }));
    await commitWrites([
      insert('workdays', day),
      ...chunks.map(chunk => insert('locationPoints', chunk)),
    ]);
    await commitWrites(
      update('workdays', day, {
        ...SUBMITTED,
        closedAt: at(5),
        amended: ['closedAt'],
      }),
    );
    return day;
  }

  test('are erased by Submit', async () => {
    const day = await closeEarly({});
    await eventually(async () => {
      const chunks = await readQuery({
        ...pointsOf(day),
        orderBy: [['toAt', 'asc']],
      });
      expect(chunks.map(chunk => chunk.toAt)).toEqual([3, 5].map(at));
      expect(
        chunks.flatMap(chunk => chunk.points.map(point => point.at)),
      ).toEqual([1, 2, 3, 4, 5].map(at));
    });
  });

  test("leave a returned sheet's distance", async () => {
    const day = await closeEarly({...SUBMITTED, status: 'returned'});
    await eventually(async () =>
      expect(await readRecord('workdays', day.id)).toMatchObject({
        gpsKm: 5,
        gpsCoverage: 'full',
      }),
    );
  });
});
