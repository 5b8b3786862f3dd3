import { getApiBaseUrl, getSessionToken } from '@/utils/api/client';

const ACCESS_DENIED_CLOSE_CODE = 4403;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export interface CentreChange {
  centreId: string;
  isCareOnly: boolean;
}

type ServerMessage = { type: 'subscribed' } | ({ type: 'centreChanged' } & CentreChange);

interface SocketListeners {
  /** `isReconnection` is true when events may have been missed. */
  onSubscribe: (isReconnection: boolean) => void;
  onChange: (change: CentreChange) => void;
  onClose: (isAccessDenied: boolean) => void;
}

/** Exponential backoff. The jitter spreads the reconnections that follow a server restart. */
function getReconnectDelay(failureCount: number): number {
  const limit = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return limit * (0.5 + Math.random() / 2);
}

/** Keeps a socket open until the returned function is called. */
export function subscribeToCentreChanges(listeners: SocketListeners): () => void {
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let socket: WebSocket;

  function handleMessage(message: ServerMessage): void {
    if (message.type === 'centreChanged') {
      listeners.onChange(message);
    } else {
      listeners.onSubscribe(failureCount > 0);
      failureCount = 0;
    }
  }

  function openSocket(): void {
    socket = new WebSocket(`${getApiBaseUrl().replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(getSessionToken() ?? '');
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => {
      listeners.onClose(code === ACCESS_DENIED_CLOSE_CODE);
      reconnectTimer = setTimeout(openSocket, getReconnectDelay(failureCount));
      failureCount += 1;
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
