import { getRetryDelay } from "./backoff";

const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Keeps a WebSocket open, reconnecting with backoff. `onRevision` is called after each connection
 * and whenever the account changes on the server.
 */
export function openLiveConnection(
  { apiUrl, createWebSocket },
  token,
  { onRevision, onUnauthorized },
) {
  const url = `${apiUrl.replace(/^http/, "ws").replace(/\/$/, "")}/sync/live`;
  let failureCount = 0;
  let socket;
  let timeoutId;

  function openSocket() {
    socket = createWebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = () => {
      failureCount = 0;
      onRevision();
    };
    socket.onclose = ({ code }) => {
      failureCount += 1;
      if (code === UNAUTHORIZED_CLOSE_CODE) onUnauthorized();
      else timeoutId = setTimeout(openSocket, getRetryDelay(failureCount));
    };
  }

  function closeSocket() {
    clearTimeout(timeoutId);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  openSocket();
  return {
    close: closeSocket,

    /** Replaces the socket, which may have died unnoticed while suspended or changing networks. */
    reconnect() {
      closeSocket();
      openSocket();
    },
  };
}
