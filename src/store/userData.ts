import { createAction } from '@reduxjs/toolkit';

/** The slices that are stored on the device for each user, one storage value per entry. */
export const STORED_SLICE_NAMES = [
  'readCache',
  'writeQueue',
  'drafts',
  'preferences',
] as const;

export type StoredSliceName = (typeof STORED_SLICE_NAMES)[number];
export type UserData = Record<StoredSliceName, Record<string, unknown>>;

export const userDataLoaded = createAction<UserData>('userData/loaded');
