import { getRetryDelayMs } from '../utils/getRetryDelayMs';

const CLOSE_CODE_UNAUTHORIZED = 4401;
const CLOSE_CODE_FORBIDDEN = 4403;
const READY_TIMEOUT_MS = 10_000;
const MAX_RETRY_DELAY_MS = 30_000;

export type SocketStatus = 'connecting' | 'ready' | 'reconnecting' | 'refused';

interface SocketOptions<Event> {
  url: string;
  getAccessToken: () => string | undefined;
  renewAccessToken: () => Promise<void>;
  onStatus: (status: SocketStatus) => void;
  onEvent: (event: Event) => void;
}

/** Keeps an authenticated socket open until the server refuses it. Returns the function that closes it. */
export function openSocket<Event>(options: SocketOptions<Event>): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function discardSocket(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
  }

  async function handleClose(code?: number): Promise<void> {
    discardSocket();
    if (code === CLOSE_CODE_FORBIDDEN) {
      options.onStatus('refused');
      return;
    }
    options.onStatus('reconnecting');
    if (code === CLOSE_CODE_UNAUTHORIZED) {
      await options.renewAccessToken();
    }
    if (!isClosed) {
      timer = setTimeout(
        connectSocket,
        getRetryDelayMs(failureCount, MAX_RETRY_DELAY_MS),
      );
      failureCount += 1;
    }
  }

  function handleMessage(message: { type?: string }): void {
    if (message.type === 'ready') {
      clearTimeout(timer);
      failureCount = 0;
      options.onStatus('ready');
    } else {
      options.onEvent(message as Event);
    }
  }

  function connectSocket(): void {
    socket = new WebSocket(options.url);
    timer = setTimeout(() => handleClose(), READY_TIMEOUT_MS);
    // The token travels in the first message, because URLs end up in logs.
    socket.onopen = () =>
      socket?.send(JSON.stringify({ token: options.getAccessToken() }));
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => handleClose(code);
  }

  options.onStatus('connecting');
  connectSocket();
  return () => {
    isClosed = true;
    discardSocket();
  };
}
