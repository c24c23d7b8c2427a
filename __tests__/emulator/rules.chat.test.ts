import {randomUUID} from 'node:crypto';
import {range} from 'es-toolkit';
import {commitWrites} from '../../functions/src/lib/admin';
import {insert, remove, update} from '@/domain/changes/writes';
import {directIdOf, groupIdOf} from '@/domain/chat/conversationId';
import {MAX_MESSAGE_LENGTH} from '@/domain/chat/records';
import {HOUR} from '@/domain/day/dates';
import {createTestCompany, createTestUser} from '../support/emulatorCompany';
import {aMarker, aMessage, START} from '../support/emulatorRecords';
import {rulesFor} from '../support/emulatorRules';

const IN = {
  messages: 'allowed',
  markers: 'allowed',
  conversation: 'allowed',
  send: 'allowed',
  mark: 'allowed',
};
const OUT = {
  messages: 'denied',
  markers: 'denied',
  conversation: 'denied',
  send: 'denied',
  mark: 'denied',
};

let company, driver1, driver2, planner1, group, direct;

beforeEach(async () => {
  company = await createTestCompany();
  ({driver1, driver2, planner1} = company);
  group = groupIdOf(driver1.id);
  direct = directIdOf(driver1.id, driver2.id);
});

const send = (user, conversationId, fields = {}, options = {}) =>
  rulesFor(user).commit(
    [insert('messages', aMessage(user, conversationId, fields))],
    options,
  );

const mark = (user, conversationId, at = START) =>
  rulesFor(user).commit([
    insert('readMarkers', aMarker(user, conversationId, at)),
  ]);

async function accessOf(user, conversationId) {
  const rules = rulesFor(user);
  const inCompany = ['companyId', '==', company.id];
  return {
    messages: await rules.list(`conversations/${conversationId}/messages`, [
      inCompany,
    ]),
    markers: await rules.list('readMarkers', [
      inCompany,
      ['conversationId', '==', conversationId],
    ]),
    conversation: await rules.get(`conversations/${conversationId}`),
    send: await send(user, conversationId),
    mark: await mark(user, conversationId),
  };
}

test('members use a thread before its conversation exists', async () => {
  expect(await accessOf(driver1, group)).toEqual(IN);
  expect(await accessOf(planner1, groupIdOf(driver2.id))).toEqual(IN);
  expect(await accessOf(driver2, direct)).toEqual(IN);
});

test("a driver stays out of another driver's management thread", async () => {
  await send(driver1, group);
  expect(await accessOf(driver2, group)).toEqual(OUT);
});

test("managers stay out of two drivers' private chat", async () => {
  await send(driver1, direct);
  expect(await accessOf(planner1, direct)).toEqual(OUT);
  expect(await accessOf(company.admin, direct)).toEqual(OUT);
  expect(
    await rulesFor(company.admin).list('conversations', [
      ['companyId', '==', company.id],
      ['memberIds', 'array-contains', driver1.id],
    ]),
  ).toBe('denied');
});

test.each([{role: 'driver'}, {active: false}])(
  'a manager who becomes %j is out at once',
  async fields => {
    await commitWrites(update('users', planner1, fields));
    expect(await accessOf(planner1, group)).toEqual(OUT);
  },
);

test('a new manager is in at once, on the old token', async () => {
  await commitWrites(update('users', driver2, {role: 'manager'}));
  expect(await accessOf(driver2, group)).toEqual(IN);
});

test('nobody joins a conversation by writing it', async () => {
  const conversation = {
    id: direct,
    companyId: company.id,
    kind: 'direct',
    memberIds: [driver1.id, driver2.id],
  };
  const joined = {
    ...conversation,
    memberIds: [...conversation.memberIds, planner1.id],
  };
  expect(
    await rulesFor(planner1).commit([insert('conversations', joined)]),
  ).toBe('denied');
  await commitWrites([insert('conversations', conversation)]);
  for (const user of [planner1, driver1])
    expect(
      await rulesFor(user).commit(
        update('conversations', conversation, joined),
      ),
    ).toBe('denied');
});

test("no message goes to or comes from another company's user", async () => {
  const {admin: outsider} = await createTestCompany();
  const across = directIdOf(driver1.id, outsider.id);
  expect(await send(driver1, across)).toBe('denied');
  expect(await send(outsider, across)).toBe('denied');
  expect(await send(outsider, group)).toBe('denied');
  expect(await mark(outsider, group)).toBe('denied');
  expect(await send(outsider, group, {companyId: company.id})).toBe('denied');
});

test('a conversation has one well-formed id', async () => {
  const [, first, second] = direct.split('_');
  for (const id of [
    `direct_${second}_${first}`,
    `${direct}_${planner1.id}`,
    `direct_${driver1.id}_${driver1.id}`,
    directIdOf(driver1.id, randomUUID()),
    `group_${driver2.id}_${driver1.id}`,
    `club_${first}_${second}`,
  ])
    expect([id, await send(driver1, id)]).toEqual([id, 'denied']);
});

test("the sender, the client id and the server's time cannot be forged", async () => {
  expect(await send(driver1, group, {senderId: planner1.id})).toBe('denied');
  expect(await send(driver1, group, {clientId: randomUUID()})).toBe('denied');
  expect(await send(driver1, group, {}, {ownClock: true})).toBe('denied');
});

test('a message is written once', async () => {
  const rules = rulesFor(driver1);
  const message = aMessage(driver1, group);
  expect(await rules.commit([insert('messages', message)])).toBe('allowed');
  for (const write of [
    insert('messages', message),
    ...update('messages', message, {text: 'Never said'}),
    remove('messages', message),
  ])
    expect([write.op, await rules.commit([write])]).toEqual([
      write.op,
      'denied',
    ]);
});

test.each([
  ['the longest text', 'é'.repeat(MAX_MESSAGE_LENGTH), 'allowed'],
  ['the longest text in emoji', '🚚'.repeat(MAX_MESSAGE_LENGTH / 2), 'allowed'],
  ['one character more', 'x'.repeat(MAX_MESSAGE_LENGTH + 1), 'denied'],
  ['only spaces', '   ', 'denied'],
  ['a number', 7, 'denied'],
])('%s', async (_, text, verdict) => {
  expect(await send(driver1, group, {text})).toBe(verdict);
});

test('one batch reaches fifteen drivers', async () => {
  const drivers = await Promise.all(
    range(15).map(() => createTestUser(company.id)),
  );
  const writes = drivers.map(({id}) =>
    insert('messages', aMessage(planner1, groupIdOf(id))),
  );
  expect(await rulesFor(planner1).commit(writes)).toBe('allowed');
});

test('a read marker may be resent, but moves neither back nor into the future', async () => {
  for (const [at, verdict] of [
    [START, 'allowed'],
    [START, 'allowed'],
    [START - 1, 'denied'],
    [START + 1, 'allowed'],
    [Date.now() + HOUR, 'denied'],
  ])
    expect([at, await mark(driver1, group, at)]).toEqual([at, verdict]);
});
