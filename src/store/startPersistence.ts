import i18next from 'i18next';
import type { AppServices } from '../services/types';
import type { RootState, StartAppListening } from './createStore';
import { signedOut } from './sessionSlice';
import { toastShown } from './toastsSlice';
import { STORED_SLICE_NAMES } from './userData';
import {
  getStoragePrefix,
  removeUserData,
  type StorageSection,
} from './userStorage';

/** Android cannot read back a value above about 2 MB, and a character takes up to 3 bytes. */
const MAX_CACHED_VALUE_LENGTH = 600_000;

type Entries = Record<string, unknown>;

async function writeEntry(
  services: AppServices,
  userId: string,
  section: StorageSection,
  name: string,
  value: unknown,
): Promise<void> {
  const { storage } = services;
  const key = getStoragePrefix(userId, section) + name;
  const text = JSON.stringify(value);
  if (
    text === undefined ||
    (section === 'readCache' && text.length > MAX_CACHED_VALUE_LENGTH)
  ) {
    return storage.removeItem(key);
  }
  try {
    await storage.setItem(key, text);
  } catch {
    // Storage is full. Cached reads can be fetched again, so they give way to the user's own input.
    if (section !== 'readCache') {
      await removeUserData(storage, userId, 'readCache');
      await storage.setItem(key, text);
    }
  }
}

function findChangedNames(previous: Entries, current: Entries): string[] {
  const names =
    previous === current
      ? []
      : new Set([...Object.keys(current), ...Object.keys(previous)]);
  return [...names].filter(name => previous[name] !== current[name]);
}

async function saveChanges(
  services: AppServices,
  previous: RootState,
  current: RootState,
): Promise<void> {
  const { profile, tokens } = current.session;
  if (!profile) {
    return;
  }
  if (
    profile !== previous.session.profile ||
    tokens !== previous.session.tokens
  ) {
    await services.keystore.writeSecret(
      JSON.stringify({ ...tokens, userId: profile.id }),
    );
    await writeEntry(services, profile.id, 'session', 'profile', profile);
  }
  for (const section of STORED_SLICE_NAMES) {
    const entries: Entries = current[section];
    for (const name of findChangedNames(previous[section], entries)) {
      await writeEntry(services, profile.id, section, name, entries[name]);
    }
  }
}

/** Queued writes, drafts and preferences stay for the user's return, unless the account was deleted. */
async function clearDevice(
  services: AppServices,
  userId: string | undefined,
  isDeleted: boolean,
): Promise<void> {
  await services.keystore.clearSecret();
  if (userId) {
    await removeUserData(
      services.storage,
      userId,
      isDeleted ? undefined : 'readCache',
    );
    await removeUserData(services.storage, userId, 'session');
  }
  await services.push.cancelAll();
}

/** Mirrors the signed-in user's state to the device. Nothing is written until `profile` is set, which follows the first read. */
export function startPersistence(startListening: StartAppListening): void {
  startListening({
    predicate: (_, current, previous) =>
      current.session !== previous.session ||
      STORED_SLICE_NAMES.some(name => current[name] !== previous[name]),
    effect: (action, { dispatch, extra, getOriginalState, getState }) => {
      const previous = getOriginalState();
      const current = getState();
      extra.storageQueue = extra.storageQueue
        .then(() =>
          signedOut.match(action)
            ? clearDevice(
                extra.services,
                previous.session.profile?.id,
                action.payload.reason === 'deleted',
              )
            : saveChanges(extra.services, previous, current),
        )
        .catch(() =>
          dispatch(
            toastShown({ tone: 'error', message: i18next.t('errors.storage') }),
          ),
        );
    },
  });
}
