import { useCallback, useEffect, useRef, useState } from 'react';
import { type ApiError, toApiError } from '../../api/apiError';
import {
  chatApi,
  type ChatHistory,
  type RoomId,
} from '../../api/generated/chatApi';
import type { SocketStatus } from '../../api/openSocket';
import { useAppDispatch } from '../../store/hooks';
import type { QueryState } from '../queryState';
import { useSocket } from '../useSocket';
import { useToast } from '../useToast';
import {
  applyMessageEvent,
  type ChatSocketEvent,
  type MessageEvent,
} from './chatEvents';

interface ChatRoom {
  history: QueryState<ChatHistory>;
  socketStatus: SocketStatus;
  applyEvent: (event: MessageEvent) => void;
  loadEarlier: () => Promise<void>;
}

/** The live messages of an open room. `onAccessChanged` must keep its identity between renders. */
export function useChatRoom(
  roomId: RoomId,
  onAccessChanged: () => void,
): ChatRoom {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [history, setHistory] = useState<ChatHistory>();
  const [error, setError] = useState<ApiError>();
  // Events that arrived during the running request, whose response may predate them.
  const eventsDuringLoad = useRef<MessageEvent[] | null>(null);
  const runningLoad = useRef(Promise.resolve());

  const fetchPage = useCallback(
    (beforeId?: number) =>
      dispatch(
        chatApi.endpoints.listChatMessages.initiate(
          { roomId, beforeId },
          { forceRefetch: true, subscribe: false },
        ),
      ),
    [dispatch, roomId],
  );

  // Loads run one after another, because RTK Query would answer a second one with the first's response.
  const loadLatest = useCallback(() => {
    runningLoad.current = runningLoad.current.then(async () => {
      const events: MessageEvent[] = [];
      eventsDuringLoad.current = events;
      const result = await fetchPage();
      eventsDuringLoad.current = null;
      setError(result.isSuccess ? undefined : toApiError(result.error));
      if (result.isSuccess) {
        setHistory({
          ...result.data,
          items: events.reduce(applyMessageEvent, result.data.items),
        });
      }
    });
  }, [fetchPage]);
  useEffect(loadLatest, [loadLatest]);

  function applyEvent(event: MessageEvent): void {
    eventsDuringLoad.current?.push(event);
    setHistory(
      current =>
        current && {
          ...current,
          items: applyMessageEvent(current.items, event),
        },
    );
  }

  async function loadEarlier(): Promise<void> {
    const beforeId = history?.items[0]?.id;
    const result = await fetchPage(beforeId);
    if (!result.isSuccess) {
      showToast('error', toApiError(result.error).message);
      return;
    }
    setHistory(current =>
      current && current.items[0]?.id === beforeId
        ? { ...result.data, items: [...result.data.items, ...current.items] }
        : current,
    );
  }

  const socketStatus = useSocket<ChatSocketEvent>(
    `/chat/rooms/${roomId}/socket`,
    {
      onReady: loadLatest,
      onRefused: onAccessChanged,
      onEvent: event => {
        if (event.type === 'accessChanged') {
          loadLatest();
          onAccessChanged();
        } else {
          applyEvent(event);
        }
      },
    },
  );

  return {
    history: {
      data: history,
      error,
      isOffline: false,
      isFetching: !history && !error,
      refetch: loadLatest,
    },
    socketStatus,
    applyEvent,
    loadEarlier,
  };
}
