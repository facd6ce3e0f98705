import i18next from 'i18next';
import {
  type ApiError,
  NO_RESPONSE_STATUS,
  toApiError,
} from '../../api/apiError';
import { baseApi } from '../../api/baseApi';
import type { Reward } from '../../api/generated/careersApi';
import type { AppThunk } from '../createStore';
import { draftSaved } from '../draftsSlice';
import { presentReward } from '../presentReward';
import { refreshProfile } from '../sessionThunks';
import { toastShown } from '../toastsSlice';
import { getWriteDefinition } from '../writes/writeRegistry';
import { commitPatches } from './queryPatch';
import type { WriteHeaders } from './writeDefinition';
import {
  documentRebased,
  documentRefused,
  type QueuedWrite,
  writeAttempted,
  writeRemoved,
} from './writeQueueSlice';

const RETRYABLE_STATUSES = [NO_RESPONSE_STATUS, 401, 408, 429];
/** The account is paused, not the write invalid: the write is sent once the account is active again. */
const PAUSED_ACCOUNT_CODES = ['consent_required', 'password_change_required'];
const PROGRESS_TAGS = ['world', 'quests'];

interface WriteResult {
  reward: Reward | null;
  revision?: number;
}

interface MutationEndpoint {
  initiate: (
    argument: WriteHeaders,
    options: { track: false },
  ) => AppThunk<Promise<{ data?: WriteResult; error?: unknown }>>;
}

function invalidateTags(
  tags: string[],
): ReturnType<typeof baseApi.util.invalidateTags> {
  // The tag types are added by the generated modules, so `baseApi` itself knows none.
  return baseApi.util.invalidateTags(tags as never[]);
}

function completeWrite(
  write: QueuedWrite,
  result: WriteResult,
  sentAt: number,
): AppThunk {
  return dispatch => {
    const {
      endpointName,
      getPatches,
      invalidatedTags = [],
      isDocument,
    } = getWriteDefinition(write.endpointName);
    dispatch(commitPatches(getPatches?.(write.argument, result) ?? [], sentAt));
    dispatch(writeRemoved(write.id));
    if (isDocument && result.revision !== undefined) {
      dispatch(documentRebased({ endpointName, revision: result.revision }));
    }
    if (result.reward) {
      dispatch(presentReward(result.reward, sentAt));
    }
    dispatch(
      invalidateTags(
        result.reward
          ? [...invalidatedTags, ...PROGRESS_TAGS]
          : invalidatedTags,
      ),
    );
  };
}

function rejectWrite(write: QueuedWrite, error: ApiError): AppThunk {
  return dispatch => {
    const { endpointName, isDocument, getDraft } = getWriteDefinition(
      write.endpointName,
    );
    const isConflict = isDocument && error.code === 'revision_conflict';
    if (isDocument) {
      dispatch(
        documentRefused({
          endpointName,
          status: isConflict ? 'conflict' : 'rejected',
        }),
      );
    } else {
      const draft = getDraft?.(write.argument);
      if (draft) {
        dispatch(draftSaved(draft));
      }
      dispatch(writeRemoved(write.id));
    }
    dispatch(
      toastShown({
        tone: 'error',
        message: isConflict
          ? i18next.t('documents.conflictToast')
          : error.message,
      }),
    );
  };
}

/** Sends `write` once. Resolves to the error if the write stays queued for a retry. */
export function sendWrite(
  write: QueuedWrite,
): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, getState, context) => {
    const { generation } = getState().session;
    const isSameSession = (): boolean =>
      getState().session.generation === generation;
    const endpoint = (baseApi.endpoints as Record<string, MutationEndpoint>)[
      write.endpointName
    ];
    const headers = {
      'Idempotency-Key': write.id,
      'Occurred-At': write.occurredAt,
      'Sent-At': new Date().toISOString(),
    };

    dispatch(writeAttempted(write.id));
    // After a restart, a save that is stored as unattempted would be replaced under the same key.
    await context.storageQueue;
    if (!isSameSession()) {
      return undefined;
    }
    const sentAt = Date.now();
    const result = await dispatch(
      endpoint.initiate(
        { ...(write.argument as object), ...headers },
        { track: false },
      ),
    );
    if (!isSameSession()) {
      return undefined;
    }
    if (result.data) {
      dispatch(completeWrite(write, result.data, sentAt));
      return undefined;
    }

    const error = toApiError(result.error);
    if (PAUSED_ACCOUNT_CODES.includes(error.code)) {
      dispatch(refreshProfile());
      return error;
    }
    if (error.status >= 500 || RETRYABLE_STATUSES.includes(error.status)) {
      return error;
    }
    dispatch(rejectWrite(write, error));
    return undefined;
  };
}
