import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { userDataLoaded } from '../userData';
import type { DocumentArgument } from './writeDefinition';

export interface QueuedWrite {
  /** The idempotency key. */
  id: string;
  sequence: number;
  endpointName: string;
  argument: unknown;
  occurredAt: string;
  attemptCount: number;
  /** Only a document is kept as `conflict` or `rejected`. Neither is sent. */
  status: 'pending' | 'conflict' | 'rejected';
}

type WriteQueue = Record<string, QueuedWrite>;
type NewWrite = Pick<
  QueuedWrite,
  'id' | 'endpointName' | 'argument' | 'occurredAt'
>;

const initialState: WriteQueue = {};

function appendWrite(
  queue: WriteQueue,
  write: NewWrite,
  status: QueuedWrite['status'],
): void {
  const sequence =
    1 +
    Object.values(queue).reduce(
      (maximum, queued) => Math.max(maximum, queued.sequence),
      0,
    );
  queue[write.id] = { ...write, sequence, attemptCount: 0, status };
}

function findWrites(queue: WriteQueue, endpointName: string): QueuedWrite[] {
  return Object.values(queue)
    .filter(write => write.endpointName === endpointName)
    .sort((left, right) => left.sequence - right.sequence);
}

export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState,
  reducers: {
    writeQueued: (state, { payload }: PayloadAction<NewWrite>) =>
      appendWrite(state, payload, 'pending'),
    writeAttempted(state, { payload }: PayloadAction<string>) {
      state[payload].attemptCount += 1;
    },
    writeRemoved(state, { payload }: PayloadAction<string>) {
      delete state[payload];
    },
    /** Replaces the document's unsent save. An attempted save stays, because the server may have applied it. */
    documentEdited(state, { payload }: PayloadAction<NewWrite>) {
      const previous = findWrites(state, payload.endpointName).at(-1);
      if (
        previous &&
        (previous.attemptCount === 0 || previous.status !== 'pending')
      ) {
        state[previous.id] = {
          ...previous,
          argument: payload.argument,
          occurredAt: payload.occurredAt,
          attemptCount: 0,
          status: previous.status === 'conflict' ? 'conflict' : 'pending',
        };
      } else {
        appendWrite(state, payload, 'pending');
      }
    },
    /** Makes the document's remaining saves follow `revision`, and sends them. */
    documentRebased(
      state,
      { payload }: PayloadAction<{ endpointName: string; revision: number }>,
    ) {
      for (const write of findWrites(state, payload.endpointName)) {
        (write.argument as DocumentArgument).body.baseRevision =
          payload.revision;
        write.status = 'pending';
        write.attemptCount = 0;
      }
    },
    /** Keeps only the document's latest save, with `status`. */
    documentRefused(
      state,
      {
        payload,
      }: PayloadAction<{
        endpointName: string;
        status: 'conflict' | 'rejected';
      }>,
    ) {
      findWrites(state, payload.endpointName).forEach(
        (write, index, writes) => {
          if (index === writes.length - 1) {
            write.status = payload.status;
          } else {
            delete state[write.id];
          }
        },
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(
      userDataLoaded,
      (_, { payload }) => payload.writeQueue as WriteQueue,
    ),
  selectors: {
    selectQueuedWrites: createSelector([(queue: WriteQueue) => queue], queue =>
      Object.values(queue).sort(
        (left, right) => left.sequence - right.sequence,
      ),
    ),
    selectUnsyncedWriteCount: queue => Object.keys(queue).length,
  },
});

export const {
  writeQueued,
  writeAttempted,
  writeRemoved,
  documentEdited,
  documentRebased,
  documentRefused,
} = writeQueueSlice.actions;
export const { selectQueuedWrites, selectUnsyncedWriteCount } =
  writeQueueSlice.selectors;
