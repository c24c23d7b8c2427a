import notifee from '@notifee/react-native';
import {noop, range} from 'es-toolkit';
import {markRead} from '@/domain/chat/commands';
import {createInProcessGateway} from '@/domain/push/inProcessGateway';
import {runQuery} from '@/domain/records/query';
import {openThread} from '@/entities/conversation/model/openThread';
import {setRecordSource} from '@/entities/ledger/model/watch';
import {useSession} from '@/entities/session/model/sessionStore';
import {inboxReceiver} from '@/processes/push/inboxReceiver';
import {checkInbox, startPush} from '@/processes/push/startPush';
import {GROUP} from './support/chat';
import {signInDriver} from './support/chatSession';
import {memoryStore} from './support/ledger';

jest.useFakeTimers();

const gateway = createInProcessGateway();
const payload = (id, sentAt = 10, conversationId = GROUP) => ({
  id,
  title: 'Management',
  body: id,
  target: {screen: 'thread', conversationId, sentAt},
});
const displayed = () =>
  notifee.displayNotification.mock.calls.map(([notification]) => ({
    notification,
  }));
const shownIds = () => displayed().map(({notification}) => notification.id);

let ledger;
let store;
beforeAll(() => {
  notifee.getDisplayedNotifications.mockImplementation(async () => displayed());
  startPush(gateway);
});
beforeEach(async () => {
  jest.clearAllMocks();
  openThread.setState({conversationId: null});
  store = memoryStore();
  ledger = await signInDriver(store);
});

test('a message rings once, for its addressee, unless its thread is open or it is read', async () => {
  await gateway.send('driver', payload('twice'));
  await gateway.send('driver', payload('twice'));
  await gateway.send('planner', payload('not ours'));
  await ledger.perform(markRead(GROUP, 10), 0);
  await gateway.send('driver', payload('read'));
  openThread.setState({conversationId: GROUP});
  await gateway.send('driver', payload('open', 20));
  await gateway.send('driver', payload('elsewhere', 20, 'direct_a_driver'));
  expect(shownIds()).toEqual(['twice', 'elsewhere']);
});

test('reading withdraws a notification, and signing out withdraws the rest', async () => {
  await gateway.send('driver', payload('first', 10));
  await gateway.send('driver', payload('second', 20));
  await ledger.perform(markRead(GROUP, 10), 0);
  await jest.runOnlyPendingTimersAsync();
  expect(notifee.cancelNotification.mock.calls).toEqual([['first']]);

  useSession.setState({phase: 'signedOut'});
  await jest.runOnlyPendingTimersAsync();
  expect(notifee.cancelNotification).toHaveBeenCalledWith('second');
  await gateway.send('driver', payload('too late', 30));
  expect(shownIds()).toEqual(['first', 'second']);
});

describe('background fetch', () => {
  let inbox;
  let delivered;
  let clock = 0;
  const arrive = id =>
    inbox.push({
      ...payload(id),
      companyId: 'co',
      userId: 'driver',
      createdAt: ++clock,
    });
  beforeAll(() => {
    inboxReceiver.onMessage(({id}) => delivered.push(id));
    setRecordSource({
      fetch: async query => runQuery(query, inbox),
      listen: () => noop,
    });
  });
  beforeEach(async () => {
    inbox = [];
    delivered = [];
    arrive('before this device');
    await checkInbox();
  });

  test('delivers what is new in the inbox once, also across a restart', async () => {
    arrive('a');
    arrive('b');
    await Promise.all([checkInbox(), checkInbox()]);
    await ledger.flush();
    await signInDriver(store);
    arrive('c');
    await checkInbox();
    expect(delivered).toEqual(['a', 'b', 'c']);
  });

  test('does not deliver older entries again when newer ones are read and deleted', async () => {
    const ids = range(70).map(String);
    for (const id of ids) {
      arrive(id);
      await checkInbox();
    }
    while (inbox.pop()) await checkInbox();
    arrive('new');
    await checkInbox();
    expect(delivered).toEqual([...ids, 'new']);
  });
});
