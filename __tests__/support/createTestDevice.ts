import '../../src/i18n';
import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { FakeSocket } from '../../dev/fakeApi/FakeSocket';
import { createProfile } from '../../dev/fakeApi/records';
import { createMemoryServices } from '../../dev/services/createMemoryServices';
import { type AppStore, createStore } from '../../src/store/createStore';
import { restoreSession, startSession } from '../../src/store/sessionThunks';

export type TestDevice = ReturnType<typeof createTestDevice>;
export type TestStore = Awaited<ReturnType<typeof launchStore>>;

const cleanups: (() => void)[] = [];

afterEach(() => cleanups.splice(0).forEach(runCleanup => runCleanup()));

/** Creates in-memory services and installs a fake API as `fetch`. */
export function createTestDevice() {
  const services = createMemoryServices();
  const { api, records } = createFakeApi(services.apiBaseUrl);
  Object.assign(globalThis, { fetch: api.fetch });
  FakeSocket.install();

  function setOnline(isOnline: boolean) {
    api.isReachable = isOnline;
    services.setOnline(isOnline);
  }

  return { services, api, records, setOnline };
}

/** Starts the store as the app does at launch, without any screen. */
export async function launchStore({ services }: TestDevice) {
  const store = createStore(services);
  const stopStore = store.startBackgroundWork();
  cleanups.push(stopStore);
  await store.dispatch(restoreSession());
  return Object.assign(store, { stopStore });
}

export async function signIn(store: AppStore, userId = 'user-a') {
  const tokens = {
    accessToken: `access-${userId}`,
    refreshToken: `refresh-${userId}`,
  };
  await store.dispatch(
    startSession({ ...tokens, user: createProfile({ id: userId }) }),
  );
}
