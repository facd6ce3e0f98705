import type { RootState } from '../createStore';
import { getWriteDefinition } from '../writes/writeRegistry';
import type { QueryPatch } from './queryPatch';
import { type QueuedWrite, selectQueuedWrites } from './writeQueueSlice';

const patchesByWrite = new WeakMap<QueuedWrite, QueryPatch[]>();

function getPendingPatches(write: QueuedWrite): QueryPatch[] {
  const patches =
    patchesByWrite.get(write) ??
    getWriteDefinition(write.endpointName).getPatches?.(
      write.argument,
      undefined,
    ) ??
    [];
  patchesByWrite.set(write, patches);
  return patches;
}

/** Returns, in order, the queued writes' patches for the read cached under `key`. Each keeps its identity. */
export function selectPendingPatches(
  state: RootState,
  key: string,
): QueryPatch[] {
  return selectQueuedWrites(state)
    .flatMap(getPendingPatches)
    .filter(patch => patch.key === key);
}

/** Returns `cachedData` with `patches` applied, or undefined when nothing is cached. */
export function applyPatches(
  cachedData: unknown,
  patches: QueryPatch[],
): unknown {
  return cachedData === undefined
    ? undefined
    : patches.reduce<unknown>(
        (result, patch) => patch.apply(result),
        cachedData,
      );
}
