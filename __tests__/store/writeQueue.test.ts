import fc from 'fast-check';
import { createErrorResponse, type FakeApi } from '../../dev/fakeApi/FakeApi';
import { signOut } from '../../src/store/sessionThunks';
import {
  selectUnsyncedWriteCount,
  writeQueued,
} from '../../src/store/writeQueue/writeQueueSlice';
import {
  createTestDevice,
  launchStore,
  signIn,
  type TestDevice,
  type TestStore,
} from '../support/createTestDevice';

const ROUTE = 'POST /careers/{id}/exploration';
const HOUR_MS = 3_600_000;

async function setUpSignedInStore() {
  const device = createTestDevice();
  const store = await launchStore(device);
  await signIn(store);
  return { device, store, api: device.api };
}

function queueExplorations(store: TestStore, careerIds: string[]) {
  for (const careerId of careerIds) {
    const occurredAt = new Date().toISOString();
    store.dispatch(
      writeQueued({
        id: `key-${careerId}`,
        endpointName: 'exploreCareer',
        argument: { careerId },
        occurredAt,
      }),
    );
  }
}

function listSentCareerIds(api: FakeApi) {
  return api
    .findRequests('POST', '/careers')
    .map(request => request.path.split('/')[2]);
}

function countWrites(store: TestStore) {
  return selectUnsyncedWriteCount(store.getState());
}

async function restartApp(device: TestDevice, store: TestStore) {
  await jest.advanceTimersByTimeAsync(0);
  store.stopStore();
  return launchStore(device);
}

test('three writes that meet a 401 and a 429 apply once each, in order', async () => {
  const { device, store, api } = await setUpSignedInStore();
  api.addRoute(
    'POST /careers/a/exploration',
    createErrorResponse(401, 'token_expired'),
    1,
  );
  api.addRoute(
    'POST /careers/b/exploration',
    { status: 429, headers: { 'Retry-After': '30' } },
    1,
  );

  queueExplorations(store, ['a', 'b', 'c']);
  await jest.advanceTimersByTimeAsync(31_000);

  expect(device.records.exploredCareerIds).toEqual(['a', 'b', 'c']);
});

test('a write is not retried before its Retry-After has passed', async () => {
  const { store, api } = await setUpSignedInStore();
  api.addRoute(ROUTE, { status: 429, headers: { 'Retry-After': '30' } }, 1);

  queueExplorations(store, ['a']);
  await jest.advanceTimersByTimeAsync(29_000);

  expect(listSentCareerIds(api)).toEqual(['a']);
});

test('a retry after a 5xx carries the same idempotency key and time', async () => {
  const { store, api } = await setUpSignedInStore();
  api.addRoute(ROUTE, createErrorResponse(503, 'unavailable'), 1);

  queueExplorations(store, ['a']);
  await jest.advanceTimersByTimeAsync(2000);

  const [first, second] = api.findRequests('POST', '/careers');
  expect(second.headers.get('Idempotency-Key')).toBe('key-a');
  expect(second.headers.get('Occurred-At')).toBe(
    first.headers.get('Occurred-At'),
  );
});

test('a write with no response for 10 seconds is sent again', async () => {
  const { device, store, api } = await setUpSignedInStore();
  api.addRoute(ROUTE, () => new Promise(() => {}), 1);

  queueExplorations(store, ['a']);
  await jest.advanceTimersByTimeAsync(12_000);

  expect(device.records.exploredCareerIds).toEqual(['a']);
});

test('a 4xx drops the write with its message and the next write is sent', async () => {
  const { device, store, api } = await setUpSignedInStore();
  api.addRoute(
    ROUTE,
    createErrorResponse(404, 'career_not_found', 'That career has gone.'),
    1,
  );

  queueExplorations(store, ['a', 'b']);
  await jest.advanceTimersByTimeAsync(100);

  expect(device.records.exploredCareerIds).toEqual(['b']);
  expect(store.getState().toasts[0].message).toBe('That career has gone.');
});

test('a write survives an account that is waiting for consent', async () => {
  const { device, store, api } = await setUpSignedInStore();
  device.records.profile.status = 'pending_consent';
  api.addRoute(ROUTE, createErrorResponse(403, 'consent_required'));

  queueExplorations(store, ['a']);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(countWrites(store)).toBe(1);
});

test('200 writes queued offline survive a killed app and are sent in order', async () => {
  const { device, store } = await setUpSignedInStore();
  const careerIds = Array.from(
    { length: 200 },
    (_, index) => `career-${index}`,
  );
  device.setOnline(false);
  queueExplorations(store, careerIds);

  await restartApp(device, store);
  device.setOnline(true);
  await jest.advanceTimersByTimeAsync(5000);

  expect(device.records.exploredCareerIds).toEqual(careerIds);
});

test('a write that waited offline for a week keeps the time at which it happened', async () => {
  const { device, store, api } = await setUpSignedInStore();
  const expectedTime = new Date().toISOString();
  device.setOnline(false);
  queueExplorations(store, ['a']);

  jest.setSystemTime(Date.now() + 7 * 24 * HOUR_MS);
  device.setOnline(true);
  await jest.advanceTimersByTimeAsync(100);

  expect(
    api.findRequests('POST', '/careers')[0].headers.get('Occurred-At'),
  ).toBe(expectedTime);
});

test('a write states the device time at which it is sent', async () => {
  const { device, store, api } = await setUpSignedInStore();
  device.setOnline(false);
  queueExplorations(store, ['a']);

  jest.setSystemTime(Date.now() + 7 * 24 * HOUR_MS);
  device.setOnline(true);
  await jest.advanceTimersByTimeAsync(100);

  const [request] = api.findRequests('POST', '/careers');
  const sentAt = Date.parse(request.headers.get('Sent-At') ?? '');
  expect(Date.now() - sentAt).toBeLessThanOrEqual(100);
});

test('one corrupt stored value loses no other write', async () => {
  const { device, store } = await setUpSignedInStore();
  device.setOnline(false);
  queueExplorations(store, ['a', 'b', 'c']);
  await jest.advanceTimersByTimeAsync(0);
  await device.services.storage.setItem(
    'v1/user-a/writeQueue/key-b',
    '{"id":"ke',
  );

  await restartApp(device, store);
  device.setOnline(true);
  await jest.advanceTimersByTimeAsync(100);

  expect(device.records.exploredCareerIds).toEqual(['a', 'c']);
});

test('when storage is full, cached reads give way to a write', async () => {
  const { device, store } = await setUpSignedInStore();
  const { storage } = device.services;
  await jest.advanceTimersByTimeAsync(0);
  await storage.setItem('v1/user-a/readCache/large', '{}');
  jest
    .spyOn(storage, 'setItem')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  device.setOnline(false);

  queueExplorations(store, ['a']);
  await jest.advanceTimersByTimeAsync(0);

  expect(await storage.getItem('v1/user-a/readCache/large')).toBeNull();
  expect(await storage.getItem('v1/user-a/writeQueue/key-a')).not.toBeNull();
});

test('when storage stays full, the user is told and the write is still sent', async () => {
  const { device, store } = await setUpSignedInStore();
  await jest.advanceTimersByTimeAsync(0);
  jest
    .spyOn(device.services.storage, 'setItem')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  queueExplorations(store, ['a']);
  await jest.advanceTimersByTimeAsync(100);

  expect(store.getState().toasts[0].message).toMatch(/couldn't save/);
  expect(device.records.exploredCareerIds).toEqual(['a']);
});

describe('on a shared device', () => {
  async function signOutWithUnsentWrite() {
    const context = await setUpSignedInStore();
    context.device.setOnline(false);
    queueExplorations(context.store, ['a']);
    context.store.dispatch(signOut());
    context.device.setOnline(true);
    return context;
  }

  test("the next user neither sees nor sends the previous user's writes", async () => {
    const { store, api } = await signOutWithUnsentWrite();

    await signIn(store, 'user-b');
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(countWrites(store)).toBe(0);
    expect(listSentCareerIds(api)).toEqual([]);
  });

  test('the writes are sent when their owner signs in again', async () => {
    const { store, api } = await signOutWithUnsentWrite();

    await signIn(store, 'user-a');
    await jest.advanceTimersByTimeAsync(100);

    expect(
      api.findRequests('POST', '/careers')[0].headers.get('Authorization'),
    ).toBe('Bearer access-user-a');
  });
});

test('any sequence of temporary failures ends with every write applied once, in order', async () => {
  const failureStatuses = fc.array(
    fc.constantFrom(200, 401, 408, 429, 500, 503),
    { maxLength: 8 },
  );

  await fc.assert(
    fc.asyncProperty(failureStatuses, async statuses => {
      const { device, store, api } = await setUpSignedInStore();
      const careerIds = ['a', 'b', 'c', 'd'];
      statuses.forEach((status, index) => {
        if (status !== 200) {
          api.addRoute(
            `POST /careers/${careerIds[index % 4]}/exploration`,
            createErrorResponse(status, 'temporary'),
            1,
          );
        }
      });

      queueExplorations(store, careerIds);
      await jest.advanceTimersByTimeAsync(60_000);
      store.stopStore();

      expect(device.records.exploredCareerIds).toEqual(careerIds);
    }),
    { seed: 1, numRuns: 30 },
  );
});
