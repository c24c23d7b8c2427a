import {range} from 'es-toolkit';
import {insert, update} from '@/domain/changes/writes';
import {directIdOf, groupIdOf} from '@/domain/chat/conversationId';
import {HOUR} from '@/domain/day/dates';
import {refreshConversation} from '../../functions/src/chat/conversation';
import {notifyRecipients} from '../../functions/src/chat/notify';
import {
  commitWrites,
  docOf,
  readQuery,
  readRecord,
} from '../../functions/src/lib/admin';
import {pushGateway} from '../../functions/src/push/gateway';
import {eventually} from '../support/emulatorClient';
import {createTestCompany, createTestUser} from '../support/emulatorCompany';
import {aMarker, aMessage} from '../support/emulatorRecords';

let company;
let group;
beforeEach(async () => {
  company = await createTestCompany({defaultLanguage: 'nl'});
  group = groupIdOf(company.driver1.id);
});

const post = (...messages) =>
  commitWrites(messages.map(message => insert('messages', message)));
const inboxOf = ({id}) =>
  readQuery({
    table: 'notifications',
    where: [['userId', '==', id]],
    orderBy: [['createdAt', 'asc']],
  });
const titlesOf = async user => (await inboxOf(user)).map(({title}) => title);
const expectUnread = counts =>
  eventually(async () => {
    const {unread} = await readRecord('conversations', group);
    for (const [name, count] of Object.entries(counts))
      expect([name, unread[company[name].id].count]).toEqual([name, count]);
  });

test('racing triggers count each message once, and a repeat writes nothing', async () => {
  await post(
    aMessage(company.planner1, group, {sentAt: 1000}),
    ...range(12).map(ordinal =>
      aMessage(company.driver1, group, {
        ordinal,
        text: `m${ordinal}`,
        sentAt: 2000.123,
      }),
    ),
  );
  await expectUnread({driver1: 1, planner1: 12, planner2: 13});
  const before = await docOf('conversations', group).get();
  expect(before.data()).toMatchObject({kind: 'group', last: {text: 'm11'}});
  await refreshConversation(company.id, group);
  expect((await before.ref.get()).updateTime).toEqual(before.updateTime);
});

test('a planner’s read mark leaves another planner’s count unchanged', async () => {
  await post(
    ...[1000, 2000, 3000].map(sentAt =>
      aMessage(company.driver1, group, {sentAt}),
    ),
  );
  for (const [readUpToAt, planner1] of [
    [1000, 2],
    [3000, 0],
  ]) {
    await commitWrites([
      insert('readMarkers', {...aMarker(company.planner1, group), readUpToAt}),
    ]);
    await expectUnread({planner1, planner2: 3});
  }
});

test('new, demoted and deactivated managers join and leave groups, but no private chat', async () => {
  const {driver1, driver2, planner1, planner2, admin} = company;
  const direct = directIdOf(driver1.id, driver2.id);
  const expectMembers = (id, users) =>
    eventually(async () =>
      expect((await readRecord('conversations', id)).memberIds).toEqual(
        users.map(user => user.id).sort(),
      ),
    );
  await post(aMessage(driver1, group), aMessage(driver1, direct));
  await expectMembers(group, [driver1, planner1, planner2, admin]);

  company.hired = await createTestUser(company.id, {role: 'manager'});
  await expectUnread({hired: 1});
  await commitWrites([
    ...update('users', planner1, {role: 'driver'}),
    ...update('users', planner2, {active: false}),
  ]);
  await expectMembers(group, [driver1, admin, company.hired]);
  await expectMembers(direct, [driver1, driver2]);
});

test('a driver’s message notifies each manager once, however often its trigger runs', async () => {
  const {driver1, driver2, planner1, planner2} = company;
  const message = aMessage(driver1, group);
  await post(message);
  await eventually(async () =>
    expect(await inboxOf(planner1)).toMatchObject([
      {body: message.text, target: {screen: 'thread', conversationId: group}},
    ]),
  );
  await notifyRecipients(pushGateway, message);
  expect(
    await Promise.all([planner1, planner2, driver1, driver2].map(titlesOf)),
  ).toEqual([['Driver One'], ['Driver One'], [], []]);
});

test('a manager’s message notifies the driver alone, in their language or else the company’s', async () => {
  const {driver1, planner1, planner2} = company;
  await notifyRecipients(pushGateway, aMessage(planner1, group));
  await commitWrites(update('users', driver1, {language: 'fr'}));
  await notifyRecipients(pushGateway, aMessage(planner1, group));
  expect(await titlesOf(driver1)).toEqual([
    'Kantoor · Planner One',
    'Exploitation · Planner One',
  ]);
  expect(await titlesOf(planner2)).toEqual([]);
});

test('reading clears the reader’s notifications of that thread, up to the mark', async () => {
  const {driver1, driver2, planner1, planner2} = company;
  const bodiesOf = async user => (await inboxOf(user)).map(({body}) => body);
  for (const message of [
    aMessage(driver2, groupIdOf(driver2.id), {text: 'elsewhere', sentAt: 1000}),
    aMessage(driver1, group, {text: 'read', sentAt: 2000.123}),
    aMessage(driver1, group, {text: 'later', sentAt: 2000.124}),
  ])
    await notifyRecipients(pushGateway, message);
  await commitWrites([
    insert('readMarkers', {...aMarker(planner1, group), readUpToAt: 2000.123}),
  ]);
  await eventually(async () =>
    expect(await bodiesOf(planner1)).toEqual(['elsewhere', 'later']),
  );
  expect(await bodiesOf(planner2)).toEqual(['elsewhere', 'read', 'later']);
});

test('sending clears out notifications older than three days', async () => {
  const {driver1} = company;
  const payload = id => ({id, title: id, body: '', target: {screen: 'orders'}});
  const aged = hours =>
    insert('notifications', {
      ...payload(`${hours} h`),
      id: `${driver1.id}_${hours}`,
      companyId: company.id,
      userId: driver1.id,
      createdAt: Date.now() - hours * HOUR,
    });
  await commitWrites([aged(73), aged(71)]);
  await pushGateway.send(driver1.id, payload('new'));
  expect(await titlesOf(driver1)).toEqual(['71 h', 'new']);
});
