import { type EndpointResult, getCacheKey } from '../api/endpointTypes';
import { selectIsOffline } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type {
  DocumentDefinition,
  DocumentEndpoint,
} from '../store/writeQueue/writeDefinition';
import {
  documentRebased,
  type QueuedWrite,
  selectQueuedWrites,
  writeRemoved,
} from '../store/writeQueue/writeQueueSlice';
import type { QueryState } from './queryState';
import { useCachedQuery } from './useCachedQuery';
import { useWrite } from './useWrite';

export type DocumentSaveStatus =
  'saved' | 'saving' | 'savedOnDevice' | 'notSaved';

export interface DocumentConflict<Content> {
  localContent: Content;
  serverContent: Content;
  keepLocal: () => void;
  keepServer: () => void;
}

export interface EditableDocument<Result extends { content: unknown }> {
  /** `query.data.content` already has every local edit. */
  query: QueryState<Result>;
  saveContent: (content: Result['content']) => void;
  status: DocumentSaveStatus;
  conflict: DocumentConflict<Result['content']> | undefined;
}

function getSaveStatus(
  latestSave: QueuedWrite | undefined,
  isOffline: boolean,
): DocumentSaveStatus {
  if (!latestSave) {
    return 'saved';
  }
  if (latestSave.status !== 'pending') {
    return 'notSaved';
  }
  return isOffline || latestSave.attemptCount > 1 ? 'savedOnDevice' : 'saving';
}

/** Edits a revisioned document. `saveContent` is cheap enough to call on every keystroke. */
export function useDocument<Query extends DocumentEndpoint>(
  definition: DocumentDefinition<Query>,
): EditableDocument<EndpointResult<Query>> {
  const { endpointName } = definition.write;
  const dispatch = useAppDispatch();
  const query = useCachedQuery<Query>(definition.query, undefined);
  const queueSave = useWrite(definition.write);
  const isOffline = useAppSelector(selectIsOffline);
  const latestSave = useAppSelector(state =>
    selectQueuedWrites(state)
      .filter(write => write.endpointName === endpointName)
      .at(-1),
  );
  const serverVersion = useAppSelector(
    state =>
      state.readCache[getCacheKey(definition.query, undefined)]?.data as
        EndpointResult<Query> | undefined,
  );
  const localVersion = query.data;

  // The choice is offered only once the other device's version has been fetched.
  const hasConflict =
    latestSave?.status === 'conflict' &&
    localVersion &&
    serverVersion &&
    serverVersion.revision !== localVersion.revision;

  return {
    query,
    status: getSaveStatus(latestSave, isOffline),
    saveContent: content => {
      if (localVersion) {
        queueSave({ body: { content, baseRevision: localVersion.revision } });
      }
    },
    conflict: hasConflict
      ? {
          localContent: localVersion.content,
          serverContent: serverVersion.content,
          keepLocal: () =>
            dispatch(
              documentRebased({
                endpointName,
                revision: serverVersion.revision,
              }),
            ),
          keepServer: () => dispatch(writeRemoved(latestSave.id)),
        }
      : undefined,
  };
}
