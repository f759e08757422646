import { calculateBackoffDelay } from './backoff.js';

/** The server closes with a code in the application range when it rejects the access token. */
const MIN_APPLICATION_CLOSE_CODE = 4000;

function parseCursor(messageText) {
  try {
    return JSON.parse(messageText).cursor;
  } catch {
    return undefined;
  }
}

/**
 * Keeps a WebSocket open and calls `onCursor(cursor)` for each change notification. Returns the
 * function that unsubscribes.
 */
export function subscribeToChanges({ services, onCursor, onTokenRejected }) {
  const { config, createWebSocket, tokenStorage } = services;
  const url = `${config.apiUrl.replace(/^http/, 'ws')}/ws/sync`;
  let activeSocket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  async function authenticateSocket(socket) {
    try {
      const { accessToken } = await tokenStorage.getTokens();
      socket.send(JSON.stringify({ accessToken }));
    } catch {
      socket.close();
    }
  }

  function handleMessage({ data }) {
    const cursor = parseCursor(data);
    if (cursor !== undefined) {
      failureCount = 0;
      onCursor(cursor);
    }
  }

  function handleClose({ code }) {
    reconnectTimer = setTimeout(connectSocket, calculateBackoffDelay(failureCount));
    failureCount += 1;
    if (code >= MIN_APPLICATION_CLOSE_CODE) {
      onTokenRejected();
    }
  }

  function connectSocket() {
    const socket = createWebSocket(url);
    socket.onopen = () => authenticateSocket(socket);
    socket.onmessage = handleMessage;
    // A close event follows every error event.
    socket.onerror = () => {};
    socket.onclose = handleClose;
    activeSocket = socket;
  }

  connectSocket();
  return function unsubscribe() {
    clearTimeout(reconnectTimer);
    Object.assign(activeSocket, { onopen: null, onmessage: null, onclose: null });
    activeSocket.close();
  };
}
