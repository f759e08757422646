import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort, startApi, startRedis, startWorker } from './processes.js';
import { dropDatabase, getDatabaseUrl, prepareDatabase } from '../../dev/server/python.js';

const UNLIMITED_RATE = '10000/second';

function buildTemporaryDatabaseUrl() {
  const url = new URL(getDatabaseUrl());
  url.pathname = `/stayline_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
}

/** Production settings over plain HTTP on loopback, with mail and media under `dataDirectory`. */
export function buildServerEnvironment({ databaseUrl, redisUrl, dataDirectory }) {
  return {
    DJANGO_SETTINGS_MODULE: 'config.settings.production',
    SECRET_KEY: randomBytes(32).toString('hex'),
    ALLOWED_HOSTS: '127.0.0.1',
    SECURE_SSL_REDIRECT: 'false',
    TRUSTED_PROXY_COUNT: '0',
    DATABASE_URL: databaseUrl,
    REDIS_URL: redisUrl,
    EMAIL_URL: `filemail:///${path.join(dataDirectory, 'mail')}`,
    MEDIA_ROOT: path.join(dataDirectory, 'media'),
    CALENDAR_FEED_ALLOWED_HOSTS: '127.0.0.1',
    RATE_LIMIT_AUTH: UNLIMITED_RATE,
    RATE_LIMIT_CALENDAR_FEED: UNLIMITED_RATE,
    RATE_LIMIT_PASSWORD_ATTEMPT: UNLIMITED_RATE,
    RATE_LIMIT_PASSWORD_RESET: UNLIMITED_RATE,
    RATE_LIMIT_UPLOAD: UNLIMITED_RATE,
  };
}

/** Starts the API and a Celery worker on a temporary database, a private Redis and free ports. */
export async function startServer({ environment: overrides, hasWorker = true } = {}) {
  const [apiPort, redisPort] = await Promise.all([findFreePort(), findFreePort()]);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'stayline-'));
  const mailDirectory = path.join(dataDirectory, 'mail');
  const environment = {
    ...buildServerEnvironment({
      databaseUrl: buildTemporaryDatabaseUrl(),
      redisUrl: `redis://127.0.0.1:${redisPort}/0`,
      dataDirectory,
    }),
    ...overrides,
  };
  let redis, worker, api;

  async function stop() {
    // SIGQUIT is Celery's cold shutdown, which does not wait for running tasks.
    await Promise.all([api?.stop(), worker?.stop('SIGQUIT')]);
    await redis?.stop();
    await rm(dataDirectory, { recursive: true });
    await dropDatabase(environment);
  }

  try {
    await mkdir(mailDirectory);
    redis = await startRedis(redisPort);
    if (hasWorker) worker = await startWorker(environment);
    await prepareDatabase(environment);
    api = await startApi(apiPort, environment);
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    apiUrl: `http://127.0.0.1:${apiPort}`,
    apiPid: api.pid,
    environment,
    mailDirectory,
    stop,
  };
}
