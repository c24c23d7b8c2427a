import {countBy, uniq} from 'es-toolkit';
import {auth, commitWrites, readQuery} from '../../functions/src/lib/admin';
import {seedDemo} from '../../scripts/demo/seed';
import {remove} from '@/domain/changes/writes';
import {unusedCode} from '../support/emulatorCompany';

let code, company;

const all = table =>
  readQuery({table, where: [['companyId', '==', company.id]]});

async function seedAt(time) {
  const now = new Date(time).getTime();
  company = await seedDemo(now, code);
  return now;
}

async function ofDriverOne(table) {
  const {uid} = await auth().getUserByEmail(`driver1@${code}.example`);
  return (await all(table)).filter(({driverId}) => driverId === uid);
}

beforeEach(() => {
  code = unusedCode();
});

test.each(['2026-03-02T00:00', '2026-03-29T03:10', '2026-03-02T23:59'])(
  'a demo seeded at %s has something for every screen',
  async time => {
    const now = await seedAt(time);
    const [days, orders, vehicles, conversations] = await Promise.all(
      ['workdays', 'orders', 'vehicles', 'conversations'].map(all),
    );
    const distinct = values => uniq(values).sort();
    expect(distinct(days.map(day => day.status))).toEqual([
      'approved',
      'open',
      'returned',
      'submitted',
    ]);
    expect(distinct(days.map(day => day.live.state))).toEqual([
      'at_stop',
      'break',
      'closed',
      'driving',
      'traffic',
    ]);
    expect(days.filter(day => day.updatedAt > now)).toEqual([]);
    expect(
      distinct(orders.map(each => each.driverId + each.date + each.sequence)),
    ).toHaveLength(orders.length);
    expect(distinct(vehicles.map(each => each.lastOdometer))).toEqual([120400]);
    expect(
      distinct(
        conversations.flatMap(({unread}) =>
          Object.values(unread).map(({count}) => count),
        ),
      ),
    ).toEqual([0]);
    expect(await ofDriverOne('workdays')).toEqual([]);
  },
);

test('a later start plans its own dates, and brings no deleted order back', async () => {
  await seedAt('2026-03-02T12:00');
  await commitWrites(
    (await ofDriverOne('orders')).map(order => remove('orders', order)),
  );
  await seedAt('2026-03-02T13:00');
  await seedAt('2026-03-09T08:00');
  await seedAt('2026-03-10T08:00');
  expect(countBy(await ofDriverOne('orders'), ({date}) => date)).toEqual({
    '2026-03-09': 4,
    '2026-03-10': 4,
    '2026-03-11': 4,
  });
});
