import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { openSocket, type SocketStatus } from '../api/openSocket';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refreshProfile } from '../store/sessionThunks';
import { useAppState } from './useAppState';

interface SocketHandlers<Event> {
  /** Called after each connection. Fetch here to catch up, because missed events are not replayed. */
  onReady: () => void;
  onEvent: (event: Event) => void;
  /** Called when the user may not use this socket. It does not reconnect. */
  onRefused?: () => void;
}

/**
 * Receives the events of the API socket at `path` while the screen is focused, in the foreground and
 * online. A null `path` opens nothing. `handlers` may change on every render.
 */
export function useSocket<Event>(
  path: string | null,
  handlers: SocketHandlers<Event>,
): SocketStatus {
  const dispatch = useAppDispatch();
  const { apiBaseUrl } = useServices();
  const accessToken = useAppSelector(
    state => state.session.tokens?.accessToken,
  );
  const isNetworkAvailable = useAppSelector(
    state => state.connection.isNetworkAvailable,
  );
  const isFocused = useIsFocused();
  const isInForeground = useAppState() !== 'background';
  const [status, setStatus] = useState<SocketStatus>('connecting');
  const latest = useRef({ accessToken, handlers });
  latest.current = { accessToken, handlers };
  const isEnabled =
    accessToken !== undefined &&
    isNetworkAvailable &&
    isFocused &&
    isInForeground;

  useEffect(() => {
    if (path === null || !isEnabled) {
      return;
    }
    return openSocket<Event>({
      url: apiBaseUrl.replace(/^http/, 'ws') + path,
      getAccessToken: () => latest.current.accessToken,
      renewAccessToken: () => dispatch(refreshProfile()),
      onEvent: event => latest.current.handlers.onEvent(event),
      onStatus: newStatus => {
        setStatus(newStatus);
        if (newStatus === 'ready') {
          latest.current.handlers.onReady();
        } else if (newStatus === 'refused') {
          latest.current.handlers.onRefused?.();
        }
      },
    });
  }, [apiBaseUrl, dispatch, isEnabled, path]);

  return path !== null && isEnabled ? status : 'connecting';
}
