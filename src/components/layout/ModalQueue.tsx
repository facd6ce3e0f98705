import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useId,
  useReducer,
} from 'react';
import { Platform } from 'react-native';

/** Outlasts UIKit's fade. A modal reports no event if it is unmounted while open. */
export const DISMISSAL_DURATION_MS = Platform.OS === 'ios' ? 400 : 0;

interface QueueState {
  ids: string[];
  isDismissing: boolean;
}

type QueueAction =
  { type: 'opened' | 'closed'; id: string } | { type: 'dismissed' };

function getVisibleId({ ids, isDismissing }: QueueState): string | undefined {
  return isDismissing ? undefined : ids[0];
}

function reduceQueue(state: QueueState, action: QueueAction): QueueState {
  switch (action.type) {
    case 'opened':
      return { ...state, ids: [...state.ids, action.id] };
    case 'closed':
      return {
        ids: state.ids.filter(id => id !== action.id),
        isDismissing: state.isDismissing || action.id === getVisibleId(state),
      };
    case 'dismissed':
      return { ...state, isDismissing: false };
  }
}

const ModalQueueContext = createContext<{
  visibleId: string | undefined;
  dispatch: Dispatch<QueueAction>;
} | null>(null);

/**
 * Shows the modals among `children` one at a time, in the order they opened. iOS ignores a modal that
 * is presented while a sibling is visible or fading out, and React Native does not present it again.
 */
export function ModalQueue({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [state, dispatch] = useReducer(reduceQueue, {
    ids: [],
    isDismissing: false,
  });

  useEffect(() => {
    if (state.isDismissing) {
      const timer = setTimeout(
        () => dispatch({ type: 'dismissed' }),
        DISMISSAL_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [state.isDismissing]);

  return (
    <ModalQueueContext value={{ visibleId: getVisibleId(state), dispatch }}>
      {children}
    </ModalQueueContext>
  );
}

/** Queues a modal while `isOpen`. Returns whether it may be visible. */
export function useModalQueue(isOpen: boolean): boolean {
  const id = useId();
  const queue = useContext(ModalQueueContext);
  if (!queue) {
    throw new Error('useModalQueue must be called inside a ModalQueue.');
  }
  const { visibleId, dispatch } = queue;

  useEffect(() => {
    if (isOpen) {
      dispatch({ type: 'opened', id });
      return () => dispatch({ type: 'closed', id });
    }
  }, [dispatch, id, isOpen]);

  return isOpen && visibleId === id;
}
