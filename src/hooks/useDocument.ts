import { useStore } from 'react-redux';
import { type EndpointResult, getCacheKey } from '../api/endpointTypes';
import { selectIsOffline } from '../store/connectionSlice';
import type { RootState } from '../store/createStore';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  applyPatches,
  selectPendingPatches,
} from '../store/writeQueue/pendingPatches';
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

type ContentUpdate<Content> = (content: Content) => Content;

export interface EditableDocument<Result extends { content: unknown }> {
  /** `query.data.content` already has every local edit. */
  query: QueryState<Result>;
  saveContent: (content: Result['content']) => void;
  /** Saves the result of `update` on the latest content, even if the caller has unmounted. */
  updateContent: (update: ContentUpdate<Result['content']>) => void;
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
  const store = useStore<RootState>();
  const key = getCacheKey(definition.query, undefined);
  const query = useCachedQuery<Query>(definition.query, undefined);
  const queueSave = useWrite(definition.write);
  const isOffline = useAppSelector(selectIsOffline);
  const latestSave = useAppSelector(state =>
    selectQueuedWrites(state)
      .filter(write => write.endpointName === endpointName)
      .at(-1),
  );
  const serverVersion = useAppSelector(
    state => state.readCache[key]?.data as EndpointResult<Query> | undefined,
  );
  const localVersion = query.data;

  // The choice is offered only once the other device's version has been fetched.
  const hasConflict =
    latestSave?.status === 'conflict' &&
    localVersion &&
    serverVersion &&
    serverVersion.revision !== localVersion.revision;

  function updateContent(
    update: ContentUpdate<EndpointResult<Query>['content']>,
  ): void {
    const state = store.getState();
    const latestVersion = applyPatches(
      state.readCache[key]?.data,
      selectPendingPatches(state, key),
    ) as EndpointResult<Query> | undefined;
    if (latestVersion) {
      queueSave({
        body: {
          content: update(latestVersion.content),
          baseRevision: latestVersion.revision,
        },
      });
    }
  }

  return {
    query,
    status: getSaveStatus(latestSave, isOffline),
    saveContent: content => updateContent(() => content),
    updateContent,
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
