import { getRetryDelayMs } from './backoff';

/**
 * Calls `onChange` whenever the server reports that there is something to pull, and reconnects
 * with backoff. Returns a function that disconnects.
 */
export function subscribeToLiveUpdates(
  apiUrl: string,
  token: string,
  onChange: () => void,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/sync/live`);
    // The token is a message because URLs are written to access logs.
    socket.onopen = () => socket.send(token);
    socket.onmessage = () => {
      failureCount = 0;
      onChange();
    };
    socket.onclose = () => {
      failureCount += 1;
      reconnectTimer = setTimeout(reconnect, getRetryDelayMs(failureCount));
    };
  }

  function reconnect(): void {
    // The socket may have been refused for its token, which only a sync's 401 reveals.
    onChange();
    connect();
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
