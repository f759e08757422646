import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream/promises';

async function connectToFirstOpenPort([port, ...fallbackPorts]) {
  const socket = connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return socket;
  } catch (error) {
    if (fallbackPorts.length === 0) throw error;
    return connectToFirstOpenPort(fallbackPorts);
  }
}

/** Acts as the load balancer: forwards each connection to the first of `ports` that accepts it. */
export async function startFailoverProxy(ports) {
  const server = createServer(async (clientSocket) => {
    try {
      await pipeline(clientSocket, await connectToFirstOpenPort(ports), clientSocket);
    } catch {
      clientSocket.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { apiUrl: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}
