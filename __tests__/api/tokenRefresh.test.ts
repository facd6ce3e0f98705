import { createErrorResponse } from '../../dev/fakeApi/FakeApi';
import { createCareer } from '../../dev/fakeApi/records';
import { careersApi } from '../../src/api/generated/careersApi';
import type { AppStore } from '../../src/store/createStore';
import { signOut } from '../../src/store/sessionThunks';
import {
  createTestDevice,
  launchStore,
  signIn,
} from '../support/createTestDevice';

async function setUpExpiredSession() {
  const device = createTestDevice();
  const store = await launchStore(device);
  await signIn(store);
  device.api.addRoute('GET /careers/{id}', (request, id) =>
    request.headers.get('Authorization') === 'Bearer access-user-a'
      ? createErrorResponse(401, 'token_expired')
      : { body: createCareer({ id }) },
  );
  return { ...device, store };
}

async function fetchCareers(store: AppStore, careerIds: string[]) {
  const requests = careerIds.map(careerId =>
    store.dispatch(careersApi.endpoints.getCareer.initiate({ careerId })),
  );
  await jest.advanceTimersByTimeAsync(100);
  return Promise.all(requests);
}

test('five requests that get 401 together share one refresh and all succeed', async () => {
  const { store, api } = await setUpExpiredSession();

  const results = await fetchCareers(store, ['a', 'b', 'c', 'd', 'e']);

  expect(api.findRequests('POST', '/auth/refresh')).toHaveLength(1);
  expect(results.map(result => result.status)).toEqual(
    Array(5).fill('fulfilled'),
  );
  expect(store.getState().session.profile).not.toBeNull();
});

test('refreshed tokens are saved in the keystore', async () => {
  const { store, services } = await setUpExpiredSession();

  await fetchCareers(store, ['a']);

  expect(await services.keystore.readSecret()).toContain('refresh-renewed');
});

test('tokens are never written to ordinary storage', async () => {
  const { store, services } = await setUpExpiredSession();

  await fetchCareers(store, ['a']);

  const storedValues = await services.storage.getMany(
    await services.storage.getAllKeys(),
  );
  expect(JSON.stringify(storedValues)).not.toMatch(/access-|refresh-/);
});

test('a refresh that fails on the server does not sign the user out', async () => {
  const { store, api } = await setUpExpiredSession();
  api.addRoute('POST /auth/refresh', createErrorResponse(503, 'unavailable'));

  await fetchCareers(store, ['a']);

  expect(store.getState().session.profile).not.toBeNull();
});

test('a refused refresh signs the user out', async () => {
  const { store, api, services } = await setUpExpiredSession();
  api.addRoute('POST /auth/refresh', createErrorResponse(401, 'token_revoked'));

  await fetchCareers(store, ['a']);

  expect(store.getState().session.signOutReason).toBe('expired');
  expect(await services.keystore.readSecret()).toBeNull();
});

test("a request of the previous user is not retried with the next user's token", async () => {
  const { store, api } = await setUpExpiredSession();
  api.addRoute('GET /careers/{id}', async () => {
    store.dispatch(signOut());
    await signIn(store, 'user-b');
    return createErrorResponse(401, 'token_expired');
  });

  await fetchCareers(store, ['a']);

  expect(api.findRequests('GET', '/careers')).toHaveLength(1);
});
