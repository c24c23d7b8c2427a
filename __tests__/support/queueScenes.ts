import {sendMessage} from '@/domain/chat/commands';
import {groupIdOf} from '@/domain/chat/conversationId';
import {HOUR, MINUTE} from '@/domain/day/dates';
import {startDay} from '@/domain/day/dayCommands';
import {openSheetOf} from '@/domain/day/sheet';
import {Drain} from '@/processes/sync/Drain';
import {readQuery} from '../../functions/src/lib/admin';
import {createTestCompany, createTestUser} from './emulatorCompany';
import {START} from './emulatorRecords';
import {memoryStore, openTestLedger, receive} from './ledger';
import {connectThroughProxy} from './queuePhone';

/** Never retries by itself, so that each test decides when to send. */
export const ON_DEMAND = {
  firstWaitMs: HOUR,
  longestWaitMs: HOUR,
  timeoutMs: 20_000,
};

export let company;
const proxies = [];
beforeAll(async () => {
  company = await createTestCompany();
});
afterEach(() => Promise.all(proxies.splice(0).map(proxy => proxy.close())));

export async function phoneOf(user) {
  const {proxy, landed, actor, sink} = await connectThroughProxy(user);
  proxies.push(proxy);
  const phone = {
    user,
    proxy,
    landed,
    sink,
    disk: new Map(),
    now: START + 48 * HOUR,
    ledger: null,
    link: null,
    async restart(store = memoryStore(phone.disk)) {
      phone.ledger = await openTestLedger(actor, store);
    },
    async tap(...commands) {
      for (const command of commands)
        expect(
          await phone.ledger.perform(command, (phone.now += MINUTE)),
        ).toMatchObject({change: expect.anything()});
    },
    /** One attempt at sending, with the first requests meeting these fates. */
    async send(...fates) {
      const unanswered = fates.includes('late') || fates.includes('silent');
      if (fates.length > 0) proxy.fateOf = () => fates.shift() ?? 'pass';
      const drain = new Drain(phone.ledger, sink, link => (phone.link = link), {
        ...ON_DEMAND,
        ...(unanswered && {timeoutMs: 1000}),
      });
      await drain.run();
      await drain.stop();
    },
    sheet: () => openSheetOf(phone.ledger.view, user.id),
    say: text => sendMessage(groupIdOf(user.id), text),
    texts: async () =>
      (
        await readQuery({
          table: 'messages',
          parentId: groupIdOf(user.id),
          orderBy: [
            ['sentAt', 'asc'],
            ['ordinal', 'asc'],
          ],
        })
      ).map(({text}) => text),
  };
  await phone.restart();
  receive(phone.ledger, 'vehicles', company.truck1);
  receive(phone.ledger, 'users', user);
  return phone;
}

export const start = () =>
  startDay({
    vehicleId: company.truck1.id,
    trailerId: null,
    startOdometer: 120450,
  });

export async function driverOnTheRoad() {
  const phone = await phoneOf(await createTestUser(company.id));
  await phone.tap(start());
  await phone.send();
  const {id} = phone.sheet().workday;
  return Object.assign(phone, {
    dayId: id,
    onServer: table => readQuery({table, parentId: id}),
  });
}
