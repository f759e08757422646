import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { findFreePort } from './processes.js';
import { startServer } from './startServer.js';

const EXPORT_DIRECTORY = 'dev/dist';

async function exportWebApp() {
  if (process.env.REUSE_EXPORT) {
    await mkdir(EXPORT_DIRECTORY, { recursive: true });
  } else {
    await promisify(execFile)('npx', ['expo', 'export', 'dev', '--platform', 'web']);
  }
}

/** Serves the web export and starts the server. Workers read both from `STAYLINE_TEST_SERVER`. */
export default async function setUpTestRun() {
  const appPort = await findFreePort();
  const appUrl = `http://127.0.0.1:${appPort}`;
  const [exportResult, serverResult] = await Promise.allSettled([
    exportWebApp(),
    startServer({ environment: { CORS_ALLOWED_ORIGINS: appUrl } }),
  ]);
  const server = serverResult.value;
  const error = exportResult.reason ?? serverResult.reason;
  if (error) {
    await server?.stop();
    throw error;
  }

  const appServer = createServer(sirv(EXPORT_DIRECTORY)).listen(appPort, '127.0.0.1');
  await once(appServer, 'listening');
  process.env.STAYLINE_TEST_SERVER = JSON.stringify({ ...server, appUrl });

  return async function tearDownTestRun() {
    appServer.close();
    await server.stop();
  };
}
