const ABNORMAL_CLOSE_CODE = 1006;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The server's side of `/ws/sync`. Events are delivered asynchronously, as on a real socket. */
export function createSocketHub({ registry, isOffline }) {
  const connections = new Set();

  function emitEvent(socket, handlerName, event) {
    Promise.resolve().then(() => socket[handlerName]?.(event));
  }

  function closeConnection(connection, code) {
    if (connections.delete(connection)) {
      emitEvent(connection.socket, 'onclose', { code });
    }
  }

  function notifyConnection(connection) {
    let cursor;
    try {
      cursor = registry.authenticateToken(connection.accessToken, 'access').database.getCursor();
    } catch {
      closeConnection(connection, UNAUTHORIZED_CLOSE_CODE);
      return;
    }
    if (cursor !== connection.lastCursor) {
      connection.lastCursor = cursor;
      emitEvent(connection.socket, 'onmessage', { data: JSON.stringify({ cursor }) });
    }
  }

  function createWebSocket() {
    const socket = {
      send(text) {
        connection.accessToken = JSON.parse(text).accessToken;
        notifyConnection(connection);
      },
      close: () => closeConnection(connection, ABNORMAL_CLOSE_CODE),
    };
    const connection = { socket, accessToken: null, lastCursor: null };
    connections.add(connection);
    if (isOffline()) {
      socket.close();
    } else {
      emitEvent(socket, 'onopen');
    }
    return socket;
  }

  return {
    createWebSocket,
    countSockets: () => connections.size,
    closeSockets: () => connections.forEach(({ socket }) => socket.close()),
    publishChanges() {
      [...connections].filter(({ accessToken }) => accessToken).forEach(notifyConnection);
    },
  };
}
