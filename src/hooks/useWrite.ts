import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { WriteDefinition } from '../store/writeQueue/writeDefinition';
import {
  documentEdited,
  selectQueuedWrites,
  writeQueued,
} from '../store/writeQueue/writeQueueSlice';

/** Returns a function that queues a write. Its effect shows at once, and it is sent when the server is reachable. */
export function useWrite<Argument, Result>(
  definition: WriteDefinition<Argument, Result>,
): (argument: Argument) => void {
  const dispatch = useAppDispatch();
  const { ids } = useServices();

  return useCallback(
    argument => {
      const write = {
        id: ids.createUuid(),
        endpointName: definition.endpointName,
        argument,
        occurredAt: new Date().toISOString(),
      };
      dispatch(
        definition.isDocument ? documentEdited(write) : writeQueued(write),
      );
    },
    [definition, dispatch, ids],
  );
}

/** Returns the arguments of the writes of `definition` that the server has not confirmed yet. */
export function useQueuedWrites<Argument, Result>(
  definition: WriteDefinition<Argument, Result>,
): Argument[] {
  return useAppSelector(
    state =>
      selectQueuedWrites(state)
        .filter(write => write.endpointName === definition.endpointName)
        .map(write => write.argument as Argument),
    shallowEqual,
  );
}
