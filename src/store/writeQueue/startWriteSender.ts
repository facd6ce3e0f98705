import { isAnyOf } from '@reduxjs/toolkit';
import { baseApi } from '../../api/baseApi';
import { getRetryDelayMs } from '../../utils/getRetryDelayMs';
import { networkChanged } from '../connectionSlice';
import type { RootState, StartAppListening } from '../createStore';
import { signedOut } from '../sessionSlice';
import { getWriteDefinition } from '../writes/writeRegistry';
import { sendWrite } from './sendWrite';
import { type QueuedWrite, selectQueuedWrites } from './writeQueueSlice';

const MAX_RETRY_DELAY_MS = 60_000;
/** Groups the keystrokes of a document into one save. */
const DOCUMENT_SAVE_DELAY_MS = 1500;

const isRetryTrigger = isAnyOf(
  networkChanged,
  baseApi.internalActions.onFocus,
  baseApi.internalActions.onOnline,
);

function selectNextWrite(state: RootState): QueuedWrite | undefined {
  const canSend =
    state.session.profile?.status === 'active' &&
    state.connection.isNetworkAvailable;
  return canSend
    ? selectQueuedWrites(state).find(write => write.status === 'pending')
    : undefined;
}

/** Sends the signed-in user's queued writes one at a time, in order. */
export function startWriteSender(startListening: StartAppListening): void {
  startListening({
    predicate: (_, state) => selectNextWrite(state) !== undefined,
    effect: async (
      _,
      { dispatch, getState, condition, unsubscribe, subscribe, signal },
    ) => {
      unsubscribe();
      try {
        for (
          let write = selectNextWrite(getState());
          write;
          write = selectNextWrite(getState())
        ) {
          if (
            getWriteDefinition(write.endpointName).isDocument &&
            write.attemptCount === 0
          ) {
            await condition(signedOut.match, DOCUMENT_SAVE_DELAY_MS);
            write = selectNextWrite(getState());
          }
          const error = write && (await dispatch(sendWrite(write)));
          if (write && error) {
            await condition(
              action =>
                signedOut.match(action) ||
                (!error.retryAfterMs && isRetryTrigger(action)),
              error.retryAfterMs ??
                getRetryDelayMs(write.attemptCount, MAX_RETRY_DELAY_MS),
            );
          }
        }
      } finally {
        if (!signal.aborted) {
          subscribe();
        }
      }
    },
  });
}
