import type { Profile } from '../api/generated/profileApi';
import type { AppServices } from '../services/types';
import { STORED_SLICE_NAMES, type UserData } from './userData';

/** The version of everything under a user's key prefix. */
const FORMAT_VERSION = 1;

type Storage = AppServices['storage'];
export type StorageSection = (typeof STORED_SLICE_NAMES)[number] | 'session';

export function getStoragePrefix(
  userId: string,
  section?: StorageSection,
): string {
  return `v${FORMAT_VERSION}/${userId}/${section ? `${section}/` : ''}`;
}

/** Returns undefined for missing or corrupt `text`, so that one bad value loses nothing else. */
export function parseStoredValue(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function listKeys(storage: Storage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

async function readSection(
  storage: Storage,
  userId: string,
  section: StorageSection,
): Promise<Record<string, unknown>> {
  const prefix = getStoragePrefix(userId, section);
  const values = await storage.getMany(await listKeys(storage, prefix));
  return Object.fromEntries(
    Object.entries(values)
      .map(([key, text]) => [key.slice(prefix.length), parseStoredValue(text)])
      .filter(([, value]) => value !== undefined),
  );
}

export async function readUserData(
  storage: Storage,
  userId: string,
): Promise<UserData> {
  const sections = await Promise.all(
    STORED_SLICE_NAMES.map(async name => [
      name,
      await readSection(storage, userId, name),
    ]),
  );
  return Object.fromEntries(sections);
}

export async function readStoredProfile(
  storage: Storage,
  userId: string,
): Promise<Profile | undefined> {
  return (await readSection(storage, userId, 'session')).profile as
    Profile | undefined;
}

/** Removes one `section` of a user's data, or all of it. */
export async function removeUserData(
  storage: Storage,
  userId: string,
  section?: StorageSection,
): Promise<void> {
  await storage.removeMany(
    await listKeys(storage, getStoragePrefix(userId, section)),
  );
}
