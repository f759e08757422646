import { once } from 'node:events';

import { WebSocket } from 'ws';

/** Resolves with a WebSocket that the server has authenticated and subscribed to changes. */
export async function openSyncSocket({ apiUrl, accessToken }) {
  const socket = new WebSocket(`${apiUrl}/ws/sync`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ accessToken }));
  await once(socket, 'message');
  return socket;
}
