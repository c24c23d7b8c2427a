import {range} from 'es-toolkit';
import fc from 'fast-check';
import {markRead, sendMessage} from '@/domain/chat/commands';
import {directIdOf, groupIdOf} from '@/domain/chat/conversationId';
import {inboxOf} from '@/domain/chat/inbox';
import {splitLinks} from '@/domain/chat/links';
import {latestMessages} from '@/domain/chat/queries';
import {withLatestPage, withOlderPage} from '@/domain/chat/span';
import {daysOf, isLate, stateOf, threadOf} from '@/domain/chat/thread';
import {unreadCount} from '@/domain/chat/unread';
import {runQuery} from '@/domain/records/query';
import {messagesBefore, messagesSince} from '@/shared/firebase/queries/chat';
import {at, conversationEndingIn, GROUP, message} from './support/chat';
import {openTestLedger, receive} from './support/ledger';

let ledger;
beforeEach(async () => {
  ledger = await openTestLedger({userId: 'driver', companyId: 'co'});
});

const send = (text, now = at('09:00'), to = GROUP) =>
  ledger.perform(sendMessage(to, text), now);
const thread = () =>
  threadOf(
    ledger.view.list('messages', GROUP),
    ledger.view.get('conversations', GROUP),
    null,
  );
const texts = () => thread().map(({text}) => text);
const unread = () => unreadCount(ledger.view, GROUP, 'driver');

describe('sending', () => {
  test.each([
    [' \n\t ', 'empty'],
    ['x'.repeat(2001), 'tooLong'],
  ])('refuses unfit text (%#)', async (text, reason) => {
    expect(await send(text)).toEqual({type: 'refused', reason});
    expect(ledger.changes).toEqual([]);
  });

  test('2,000 characters fit, not counting the spaces around them', async () => {
    await send(` ${'x'.repeat(2000)}\n`);
    expect(texts()).toEqual(['x'.repeat(2000)]);
  });

  test('one sender’s messages keep their order when the clock is set back', async () => {
    receive(ledger, 'messages', message('question', 'planner', at('08:00')));
    await send('first');
    await send('second', 1000);
    expect(texts()).toEqual(['question', 'first', 'second']);
    expect(new Set(daysOf(thread())).size).toBe(1);
  });

  test('the listener delivers our own message before the write is acknowledged: one bubble throughout', async () => {
    const counts = new Set();
    ledger.subscribe(() => counts.add(thread().length));
    const state = () => stateOf(thread()[0], undefined, ledger.changes);
    await send('ok');
    expect(state()).toBe('waiting');
    const [change] = ledger.changes;
    const stamp = {installId: ledger.position.installId, seq: change.seq};
    const stored = {
      ...thread()[0],
      sentAt: at('09:01'),
      stamps: {[stamp.installId]: stamp.seq},
    };
    receive(ledger, 'conversations', conversationEndingIn(stored));
    receive(ledger, 'messages', stored);
    expect(state()).toBe('sent');
    await ledger.settle([change], {writes: change.writes, stamp});
    expect([...counts]).toEqual([1]);
    expect(thread()[0].sentAt).toBe(at('09:01'));
  });
});

describe('unread counts', () => {
  test('written offline 09:00, answered 09:05, delivered 09:30: last, unread 1 and marked late', () => {
    const own = message('own', 'driver', at('09:05'));
    const late = message('late', 'planner', at('09:30'), {
      writtenAt: at('09:00'),
    });
    receive(ledger, 'messages', late, own);
    expect(texts()).toEqual(['own', 'late']);
    expect(thread().map(isLate)).toEqual([false, true]);
    expect(unread()).toBe(1);
  });

  test('are right however far the server’s recount lags behind', async () => {
    const upTo12 = fc.integer({min: 1, max: 12});
    const senders = fc.array(fc.constantFrom('driver', 'planner'), {
      minLength: 12,
      maxLength: 12,
    });
    await fc.assert(
      fc.asyncProperty(
        senders,
        upTo12,
        upTo12,
        upTo12,
        async (senderIds, countedUpTo, since, mark) => {
          ledger = await openTestLedger(ledger.actor);
          const all = senderIds.map((id, i) => message(`m${i}`, id, i + 1));
          const fromPlanner = (from, to) =>
            senderIds.slice(from, to).filter(id => id === 'planner').length;
          receive(ledger, 'messages', ...all);
          await ledger.perform(markRead(GROUP, mark), 0);
          receive(
            ledger,
            'conversations',
            conversationEndingIn(all[countedUpTo - 1], {
              driver: {since, count: fromPlanner(since, countedUpTo)},
            }),
          );
          expect(unread()).toBe(fromPlanner(Math.max(since, mark), 12));
        },
      ),
      {seed: 5, numRuns: 300},
    );
  });

  test('a read mark only moves forward', async () => {
    for (const sentAt of [20, 20, 10])
      await ledger.perform(markRead(GROUP, sentAt), 0);
    expect(ledger.changes).toHaveLength(1);
  });
});

test.each([
  ['driver', 'planner2', 'read'],
  ['driver', 'driver', 'sent'],
  ['planner', 'planner2', 'sent'],
  ['planner', 'driver', 'read'],
])('a message of %s, seen by %s, is %s', (senderId, readerId, state) => {
  const sent = message('m', senderId, 10);
  expect(
    stateOf(
      sent,
      conversationEndingIn(sent, {[readerId]: {count: 0, since: 10}}),
      [],
    ),
  ).toBe(state);
});

test('whatever arrives between looks, a thread shows no gap and paging reaches its start', () => {
  const step = fc.tuple(
    fc.integer({min: 1, max: 120}),
    fc.constantFrom('listen', 'fetch', 'listenAndPage'),
  );
  fc.assert(
    fc.property(fc.array(step, {minLength: 1, maxLength: 6}), steps => {
      const server = [];
      const phone = new Set();
      let span = null;
      const read = query =>
        runQuery(query, server).map(found => (phone.add(found), found));
      const shown = () => threadOf([...phone], undefined, span);
      const page = () => {
        const [oldest] = shown();
        span = withOlderPage(
          span,
          oldest,
          read(messagesBefore('co', GROUP, oldest)),
        );
      };
      steps.forEach(([count, look], batch) => {
        server.push(
          ...range(count).map(ordinal =>
            message(`${batch}-${ordinal}`, 'planner', batch + 1, {ordinal}),
          ),
        );
        span = withLatestPage(
          span,
          read(
            look === 'fetch'
              ? messagesSince('co', GROUP, span?.newest.sentAt ?? 0)
              : latestMessages('co', GROUP),
          ),
        );
        if (look === 'listenAndPage') page();
        expect(shown()).toEqual(server.slice(-shown().length));
      });
      while (!span.fromStart) page();
      expect(shown()).toEqual(server);
    }),
    {seed: 5},
  );
});

test('the list pins Management, then goes by latest message, with chats begun offline', async () => {
  const [older, newer, begun] = ['a', 'b', 'c'].map(id =>
    directIdOf('driver', id),
  );
  [GROUP, older, newer, groupIdOf('another')].forEach((conversationId, i) =>
    receive(
      ledger,
      'conversations',
      conversationEndingIn(message(`m${i}`, 'a', i + 1, {conversationId})),
    ),
  );
  await send('hello', 0, begun);
  const rows = inboxOf(
    ledger.view,
    ledger.changes,
    {id: 'driver', role: 'driver'},
    [],
  );
  expect(rows.map(({partnerId}) => partnerId)).toEqual([null, 'c', 'b', 'a']);
  expect(rows[1]).toMatchObject({
    conversationId: directIdOf('c', 'driver'),
    state: 'waiting',
  });
});

describe('links', () => {
  test.each([
    ['bel 0470 12 34 56 nu', ['tel:0470123456']],
    ['0470/12.34.56, of 03 123 45 67.', ['tel:0470123456', 'tel:031234567']],
    ['+32 (0)470 12 34 56', ['tel:+32470123456']],
    [
      '06-12345678 / 0033 1 23 45 67 89',
      ['tel:0612345678', 'tel:0033123456789'],
    ],
    [
      '(https://example.com/0470123456?a=1).',
      ['https://example.com/0470123456?a=1'],
    ],
    ['zie www.example.be, poort 3', ['http://www.example.be']],
    ['km 120450, CMR 1234567890', []],
    ['01.02.2027 10:30 of 01/02/2027 8 uur', []],
    ['javascript:alert(1) file:///etc/hosts intent://example.com', []],
  ])('%s', (text, urls) => {
    const parts = splitLinks(text);
    expect(parts.flatMap(({url}) => url ?? [])).toEqual(urls);
    expect(parts.map(part => part.text).join('')).toBe(text);
  });

  test('never change the text', () => {
    const piece = fc.constantFrom(
      '<b>',
      '</b>',
      '<a href="',
      '">',
      '<',
      '&amp;',
      '&nbsp;',
      '<!--',
      ' ',
      '\n',
      'www.example.be',
      'https://',
      '0470123456',
      '/',
      '🚚',
      '%',
    );
    fc.assert(
      fc.property(fc.string({unit: piece}), text => {
        expect(
          splitLinks(text)
            .map(part => part.text)
            .join(''),
        ).toBe(text);
      }),
      {seed: 5, numRuns: 2000},
    );
  });
});
