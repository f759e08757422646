import { test as baseTest } from '@playwright/test';

import { signInDevice } from './devices.js';
import { startFailoverProxy } from './failoverProxy.js';
import { startPostgres } from './postgres.js';
import { prepareDatabase } from '../../dev/server/python.js';
import { findFreePort, startApi, startRedis } from '../../e2e/support/processes.js';
import { registerOwner } from '../../e2e/support/registerOwner.js';
import { buildServerEnvironment } from '../../e2e/support/startServer.js';

/** Calls `startProcess(port)` with a free port, now and on every later `start()`. */
async function startRestartableProcess(startProcess) {
  const port = await findFreePort();
  let child = await startProcess(port);
  return {
    port,
    sendSignal: (signal) => process.kill(child.pid, signal),
    kill: () => child.stop('SIGKILL'),
    async start() {
      child = await startProcess(port);
    },
  };
}

/** Each check gets its own PostgreSQL, Redis and two web processes, and no Celery worker. */
export const test = baseTest.extend({
  async postgres({}, provide) {
    const postgres = await startPostgres();
    await provide(postgres);
    await postgres.removeInstance();
  },

  async redis({}, provide) {
    const redis = await startRestartableProcess(startRedis);
    await provide(redis);
    await redis.kill();
  },

  async environment({ postgres, redis }, provide, testInfo) {
    const environment = buildServerEnvironment({
      databaseUrl: postgres.getUrl('stayline'),
      redisUrl: `redis://127.0.0.1:${redis.port}/0`,
      dataDirectory: testInfo.outputPath(),
    });
    await prepareDatabase(environment);
    await provide(environment);
  },

  async webProcesses({ environment }, provide) {
    const startWebProcess = () => startRestartableProcess((port) => startApi(port, environment));
    const webProcesses = [await startWebProcess(), await startWebProcess()];
    await provide(webProcesses);
    await Promise.all(webProcesses.map((webProcess) => webProcess.kill()));
  },

  /** Proxy 0 prefers web process 0, and proxy 1 prefers web process 1. */
  async proxies({ webProcesses }, provide) {
    const ports = webProcesses.map(({ port }) => port);
    const proxies = await Promise.all([ports, ports.toReversed()].map(startFailoverProxy));
    await provide(proxies);
    proxies.forEach((proxy) => proxy.stop());
  },

  owner: async ({ proxies }, provide) => provide(await registerOwner(proxies[0])),

  /** One signed-in device per proxy, each running the app's sync engine on its own unit. */
  async devices({ owner, proxies }, provide) {
    const devices = await Promise.all(
      proxies.map(({ apiUrl }, index) => signInDevice(apiUrl, owner, `Room ${index}`)),
    );
    await provide(devices);
    devices.forEach((device) => device.stopSync());
  },
});
