import { FakeSocket } from '../../dev/fakeApi/FakeSocket';
import { openSocket } from '../../src/api/openSocket';

const URL = 'ws://api.test/socket';

beforeEach(() => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  FakeSocket.install();
});
afterEach(() => jest.restoreAllMocks());

function openTestSocket() {
  let accessToken = 'first-token';
  const onStatus = jest.fn();
  const closeSocket = openSocket({
    url: URL,
    getAccessToken: () => accessToken,
    renewAccessToken: async () => {
      accessToken = 'second-token';
    },
    onStatus,
    onEvent: jest.fn(),
  });
  return { closeSocket, onStatus };
}

async function measureRetryDelayMs() {
  const droppedAt = Date.now();
  FakeSocket.getLatest().dropConnection();
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - droppedAt;
}

test('the token is the first message and is not in the URL', () => {
  openTestSocket();

  FakeSocket.getLatest().acceptConnection();

  expect(FakeSocket.getLatest()).toMatchObject({
    url: URL,
    sentMessages: [{ token: 'first-token' }],
  });
});

test('the retry delay doubles up to 30 seconds', async () => {
  openTestSocket();

  const delaysMs = [];
  for (let count = 0; count < 7; count += 1) {
    delaysMs.push(await measureRetryDelayMs());
  }

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a successful connection resets the retry delay', async () => {
  openTestSocket();
  await measureRetryDelayMs();

  FakeSocket.getLatest().acceptConnection();

  expect(await measureRetryDelayMs()).toBe(1000);
});

test('close code 4401 reconnects with a renewed token', async () => {
  openTestSocket();

  FakeSocket.getLatest().dropConnection(4401);
  await jest.advanceTimersByTimeAsync(1000);
  FakeSocket.getLatest().acceptConnection();

  expect(FakeSocket.getLatest().sentMessages).toEqual([
    { token: 'second-token' },
  ]);
});

test('close code 4403 stops reconnecting', async () => {
  const { onStatus } = openTestSocket();

  FakeSocket.getLatest().dropConnection(4403);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(onStatus).toHaveBeenLastCalledWith('refused');
  expect(FakeSocket.instances).toHaveLength(1);
});

test('a socket that never becomes ready is replaced', async () => {
  openTestSocket();

  await jest.advanceTimersByTimeAsync(11_000);

  expect(FakeSocket.instances.map(socket => socket.isClosed)).toEqual([
    true,
    false,
  ]);
});

test('closing during a token renewal opens no further socket', async () => {
  const { closeSocket } = openTestSocket();

  FakeSocket.getLatest().dropConnection(4401);
  closeSocket();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(FakeSocket.instances).toHaveLength(1);
});
