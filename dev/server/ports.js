import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 120_000;

async function isListening(port) {
  const socket = connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Resolves once `port` accepts connections; rejects if the process `child` exits before that. */
export async function waitForPort(port, child) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isListening(port))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      throw new Error(`"${child.spawnargs.join(' ')}" did not start listening on port ${port}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Returns the port in the environment variable `variableName`; rejects if it is in use. */
export async function readFreePort(variableName, defaultPort) {
  const port = process.env[variableName] ?? defaultPort;
  if (!/^\d+$/.test(port)) throw new Error(`${variableName} must be a port number, got "${port}".`);
  if (await isListening(port)) throw new Error(`Port ${port} is in use. Set ${variableName}.`);
  return port;
}
