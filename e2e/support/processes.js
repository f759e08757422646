import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { waitForPort } from '../../dev/server/ports.js';
import { spawnPython } from '../../dev/server/python.js';

export const LOG_PATH = path.resolve('test-results/server.log');

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a process that logs to `LOG_PATH`, and waits for `port` if one is given. */
async function startProcess(spawnChild, port) {
  mkdirSync(path.dirname(LOG_PATH), { recursive: true });
  const logDescriptor = openSync(LOG_PATH, 'a');
  const child = spawnChild(['ignore', logDescriptor, logDescriptor]);
  closeSync(logDescriptor);
  await once(child, 'spawn');

  const terminateChild = () => child.kill();
  process.once('exit', terminateChild);
  const exitPromise = once(child, 'exit').then(() => process.off('exit', terminateChild));

  try {
    if (port) await waitForPort(port, child);
  } catch (error) {
    terminateChild();
    throw new Error(`${error.message} See ${LOG_PATH}.`);
  }
  return {
    pid: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exitPromise;
    },
  };
}

export function startRedis(port) {
  const args = ['--port', String(port), '--bind', '127.0.0.1', '--save', ''];
  return startProcess((stdio) => spawn('redis-server', args, { stdio }), port);
}

export function startApi(port, environment) {
  const args = [
    ...['-m', 'uvicorn', 'config.asgi:application', '--lifespan', 'off', '--no-access-log'],
    ...['--port', String(port), '--timeout-graceful-shutdown', '2'],
  ];
  return startProcess((stdio) => spawnPython(args, { environment, stdio }), port);
}

/** Resolves before the worker is ready; tasks wait in Redis until then. */
export function startWorker(environment, concurrency = 2) {
  const args = [
    ...['-m', 'celery', '--app', 'config', 'worker', '--concurrency', String(concurrency)],
    ...['--without-gossip', '--without-mingle'],
  ];
  return startProcess((stdio) => spawnPython(args, { environment, stdio }));
}

/** `schedulePath` is the file in which Celery beat keeps the time of each task's last run. */
export function startBeat(environment, schedulePath) {
  const args = ['-m', 'celery', '--app', 'config', 'beat', '--schedule', schedulePath];
  return startProcess((stdio) => spawnPython(args, { environment, stdio }));
}
