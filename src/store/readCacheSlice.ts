import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { userDataLoaded } from './userData';

const MAX_CACHE_ENTRY_COUNT = 500;

interface CacheEntry {
  data: unknown;
  /** When the request that produced `data` started, in epoch milliseconds. */
  requestedAt: number;
}

type ReadCache = Record<string, CacheEntry>;

const initialState: ReadCache = {};

function evictOldestEntry(cache: ReadCache): void {
  const keys = Object.keys(cache);
  if (keys.length > MAX_CACHE_ENTRY_COUNT) {
    const oldestKey = keys.reduce((left, right) =>
      cache[left].requestedAt <= cache[right].requestedAt ? left : right,
    );
    delete cache[oldestKey];
  }
}

/** The last known response of each cached read, without the effect of queued writes. */
export const readCacheSlice = createSlice({
  name: 'readCache',
  initialState,
  reducers: {
    responseCached(
      state,
      {
        payload,
      }: PayloadAction<CacheEntry & { key: string; receivedAt: number }>,
    ) {
      const previous = original(state)?.[payload.key];
      // An entry from the future was stored before the device clock was corrected.
      const isOutdated =
        previous &&
        previous.requestedAt > payload.requestedAt &&
        previous.requestedAt <= payload.receivedAt;
      if (!isOutdated) {
        state[payload.key] = {
          data: copyWithStructuralSharing(previous?.data, payload.data),
          requestedAt: payload.requestedAt,
        };
        evictOldestEntry(state);
      }
    },
    readCacheCleared: () => initialState,
  },
  extraReducers: builder =>
    builder.addCase(
      userDataLoaded,
      (_, { payload }) => payload.readCache as ReadCache,
    ),
});

export const { responseCached, readCacheCleared } = readCacheSlice.actions;
