import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createChatMessage,
  createChatOverview,
} from '../../../dev/fakeApi/chatRecords';
import { createErrorResponse } from '../../../dev/fakeApi/FakeApi';
import { FakeSocket } from '../../../dev/fakeApi/FakeSocket';
import { createProfile } from '../../../dev/fakeApi/records';
import type {
  ChatMessageView,
  ChatRoomView,
} from '../../../src/api/generated/chatApi';
import * as messageListModule from '../../../src/components/chat/MessageList';
import { setAppState } from '../../support/appState';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

const MESSAGES_PATH = '/chat/rooms/school/messages';

function createHistory(...items: ChatMessageView[]) {
  return { body: { items, hasEarlier: false } };
}

function createSentResponse(
  overrides: Partial<ChatMessageView>,
  showsHelpLines = false,
) {
  const message = createChatMessage({
    id: 9,
    author: createProfile(),
    ...overrides,
  });
  return { status: 201, body: { message, showsHelpLines } };
}

async function openRoom(overview = {}) {
  const device = createTestDevice();
  device.api.addRoute('GET /chat/rooms', {
    body: createChatOverview(overview),
  });
  device.api.addRoute(
    `GET ${MESSAGES_PATH}`,
    createHistory(createChatMessage()),
  );
  await renderApp({ device, screen: 'ChatRoom', params: { roomId: 'school' } });
  await screen.findByText('Hello');
  return device;
}

async function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Send' })),
  );
}

function emitEvent(event: object) {
  return act(async () => FakeSocket.getLatest().emitEvent(event));
}

test('check 7: a held message is marked as pending for its sender', async () => {
  const { api } = await openRoom();
  api.addRoute(
    `POST ${MESSAGES_PATH}`,
    createSentResponse({ text: '07700 900123', state: 'pending' }),
  );

  await sendText('07700 900123');

  expect(
    await screen.findByText('Pending. Only you can see this'),
  ).toBeOnTheScreen();
});

test('a keystroke does not render the messages', async () => {
  const renderMessageList = jest.spyOn(messageListModule, 'MessageList');
  await openRoom();
  const renderCount = renderMessageList.mock.calls.length;

  fireEvent.changeText(screen.getByLabelText('Message'), 'Hi');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi');
  expect(renderCount).toBeGreaterThan(0);
  expect(renderMessageList).toHaveBeenCalledTimes(renderCount);
});

test('a sender in distress sees the help lines', async () => {
  const { api } = await openRoom();
  api.addRoute(
    `POST ${MESSAGES_PATH}`,
    createSentResponse({ state: 'pending' }, true),
  );

  await sendText('I need help');

  expect(await screen.findByText('Call 0800 1111')).toBeOnTheScreen();
});

test('a failed message stays in the field and is retried with the same id', async () => {
  const { api } = await openRoom();
  api.addRoute(
    `POST ${MESSAGES_PATH}`,
    createErrorResponse(500, 'error', 'Request failed.'),
  );

  await sendText('Good luck');
  await screen.findByText('Request failed.');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Good luck');
  await sendText('Good luck');

  const [first, second] = api.findRequests('POST', MESSAGES_PATH);
  expect(second.body).toEqual(first.body);
});

test('a message over the limit cannot be sent', async () => {
  await openRoom();

  fireEvent.changeText(screen.getByLabelText('Message'), '😀'.repeat(301));

  expect(screen.getByText('1 character too long')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a muted student sees until when and has no text field', async () => {
  await openRoom({ mutedUntil: '2027-01-14T10:00:00Z' });

  expect(
    screen.getByText("You're muted until 14 Jan, 10:00"),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a message that a moderator hides disappears', async () => {
  await openRoom();

  await emitEvent({ type: 'messageRemoved', messageId: 1 });

  expect(screen.queryByText('Hello')).toBeNull();
});

test('a message that arrives during the catch-up request is kept', async () => {
  const { api } = await openRoom();
  api.addRoute(`GET ${MESSAGES_PATH}`, () => {
    const message = createChatMessage({ id: 3, text: 'Live' });
    FakeSocket.getLatest().emitEvent({ type: 'messageShared', message });
    return createHistory(createChatMessage({ id: 2, text: 'Missed' }));
  });

  await emitEvent({ type: 'ready' });

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('a room that staff close says so', async () => {
  const { api } = await openRoom();
  const rooms: ChatRoomView[] = [
    { ...createChatOverview().rooms[0], status: 'closed_by_staff' },
  ];
  api.addRoute('GET /chat/rooms', { body: createChatOverview({ rooms }) });

  await act(async () => FakeSocket.getLatest().dropConnection(4403));

  expect(
    await screen.findByText('Your school has closed this room for now.'),
  ).toBeOnTheScreen();
});

test('the socket closes while the app is in the background', async () => {
  await openRoom();

  setAppState('background');

  expect(FakeSocket.getLatest().isClosed).toBe(true);
});

test('a report sends its reason and removes the message', async () => {
  const { api } = await openRoom();
  api.addRoute('POST /chat/messages/1/reports', {});

  fireEvent.press(screen.getByText('Hello'));
  fireEvent.press(screen.getByText('Report this message'));
  fireEvent.press(screen.getByText("It's spam"));
  fireEvent.press(screen.getByText('Send report'));

  await screen.findByText(/Thanks for telling us/);
  expect(api.findRequests('POST', '/chat/messages')[0].body).toEqual({
    reason: 'spam',
  });
  expect(screen.queryByText('Hello')).toBeNull();
});

test('offline, the room says that it needs a connection', async () => {
  const device = await openRoom();

  act(() => device.setOnline(false));

  expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
});
