import Clipboard from '@react-native-clipboard/clipboard';
import {
  act,
  fireEvent,
  renderHook,
  screen,
} from '@testing-library/react-native';
import {AppState, Linking} from 'react-native';
import {directIdOf} from '@/domain/chat/conversationId';
import * as links from '@/domain/chat/links';
import {useUnreadTotal} from '@/entities/conversation/model/useUnreadTotal';
import * as lengthError from '@/features/messages/model/lengthError';
import {ThreadScreen} from '@/features/messages/ui/ThreadScreen';
import {conversationEndingIn, GROUP, message} from './support/chat';
import {signInDriver} from './support/chatSession';
import {memoryStore, receive} from './support/ledger';
import {renderInApp} from './support/render';

jest.useFakeTimers();

let ledger;
const writeToDisk = jest.fn();

beforeEach(async () => {
  writeToDisk.mockImplementation(async write => write());
  AppState.currentState = 'active';
  ledger = await signInDriver(memoryStore(new Map(), writeToDisk));
  renderInApp(<ThreadScreen />, {params: {conversationId: GROUP}});
});

const input = () => screen.getByTestId('message-input');
const press = id => act(async () => fireEvent.press(screen.getByTestId(id)));

async function send(text) {
  fireEvent.changeText(input(), text);
  await press('message-send');
}

test('only spaces are not sent, and 2,001 characters are refused with the text kept', async () => {
  await send('   ');
  await send('x'.repeat(2001));
  expect(
    screen.getByText('Too long: at most 2,000 characters. Remove 1.'),
  ).toBeOnTheScreen();
  expect(input()).toHaveDisplayValue('x'.repeat(2001));
  expect(ledger.changes).toEqual([]);
});

test('two taps on Send before the next render send one message', async () => {
  fireEvent.changeText(input(), 'ok');
  const button = screen.getByTestId('message-send');
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(ledger.changes).toHaveLength(1);
});

test('text that the phone cannot store returns to the input', async () => {
  writeToDisk.mockRejectedValue(new Error('disk full'));
  await send('Flat tyre');
  expect(input()).toHaveDisplayValue('Flat tyre');
  expect(screen.queryByTestId('message-bubble')).toBeNull();
});

test('quick replies give way to typed text, and return once it is stored', async () => {
  expect(screen.getByText('On my way')).toBeOnTheScreen();
  await act(async () => fireEvent.changeText(input(), 'Flat tyre'));
  expect(screen.queryByText('On my way')).toBeNull();

  let finishWrite;
  writeToDisk.mockImplementationOnce(write =>
    new Promise(resolve => (finishWrite = resolve)).then(write),
  );
  await press('message-send');
  expect(input()).toHaveDisplayValue('');
  expect(screen.queryByText('On my way')).toBeNull();

  await act(async () => finishWrite());
  expect(screen.getByTestId('message-text')).toHaveTextContent('Flat tyre');
  expect(screen.getByText('On my way')).toBeOnTheScreen();
});

test('a refused message can be retried, or discarded after a question', async () => {
  await send('Flat tyre');
  await act(() => ledger.flag(ledger.changes[0], null));
  expect(screen.getByLabelText('Needs attention')).toBeOnTheScreen();
  await press('message-bubble');
  await press('message-retry');
  expect(screen.getByLabelText('Waiting to be sent')).toBeOnTheScreen();

  await act(() => ledger.flag(ledger.changes[0], null));
  await press('message-bubble');
  await press('message-discard');
  expect(ledger.changes).toHaveLength(1);
  await press('confirm');
  expect(ledger.changes).toEqual([]);
});

test('a phone number can be tapped and the text copied', async () => {
  await send('Call 0470/12.34.56');
  Linking.openURL.mockResolvedValue();
  fireEvent.press(screen.getByRole('link'));
  expect(Linking.openURL).toHaveBeenCalledWith('tel:0470123456');
  await press('message-bubble');
  await press('message-copy');
  expect(Clipboard.setString).toHaveBeenCalledWith('Call 0470/12.34.56');
});

test('a new message redraws neither the older ones nor the input', async () => {
  for (const text of ['one', 'two', 'three']) await send(text);
  const drawText = jest.spyOn(links, 'splitLinks');
  await send('four');
  const drawInput = jest.spyOn(lengthError, 'lengthErrorOf');
  await act(async () =>
    receive(ledger, 'messages', message('five', 'planner', Date.now())),
  );
  expect(drawText.mock.calls).toEqual([['four'], ['five']]);
  expect(drawInput).not.toHaveBeenCalled();
});

test('the unread total never counts the thread in sight, not even for a moment', async () => {
  const totals = new Set();
  renderHook(() => totals.add(useUnreadTotal()));
  const arrive = last =>
    act(async () => {
      const unread = {driver: {count: 1, since: 0}};
      receive(ledger, 'conversations', conversationEndingIn(last, unread));
    });
  await arrive(message('here', 'planner', 10));
  expect([...totals]).toEqual([0]);
  const conversationId = directIdOf('driver', 'colleague');
  await arrive(message('elsewhere', 'colleague', 11, {conversationId}));
  expect([...totals]).toEqual([0, 1]);
});

test('a thread left open in a pocket reads nothing until the app is in front', async () => {
  const turn = state =>
    act(async () => {
      AppState.currentState = state;
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener(state),
      );
    });
  await turn('background');
  await act(async () =>
    receive(ledger, 'messages', message('m', 'planner', 10)),
  );
  expect(ledger.view.list('readMarkers')).toEqual([]);
  await turn('active');
  expect(ledger.view.list('readMarkers')).toMatchObject([{readUpToAt: 10}]);
});
