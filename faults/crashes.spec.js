import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { expectConvergence, GUEST_NAME } from './support/devices.js';
import { test } from './support/fixtures.js';
import { pauseWrites } from './support/pauseWrites.js';
import { LOG_PATH } from '../e2e/support/processes.js';

/** Stores 20 reservations, then calls `injectFault` in the middle of the first of 20 more writes. */
async function interruptWrite({ environment, owner, devices }, injectFault) {
  await Promise.all(devices.map((device) => device.saveReservations(10)));
  await expectConvergence({ owner, devices, reservationCount: 20 });
  const { waitForPausedWrite, resumeWrites } = await pauseWrites(environment.DATABASE_URL);
  await devices[0].saveReservations(10);
  await waitForPausedWrite();
  await devices[1].saveReservations(10);
  await injectFault();
  await resumeWrites();
}

test('no write is lost when a web process is killed mid-write', async ({
  environment,
  webProcesses,
  owner,
  devices,
}) => {
  await interruptWrite({ environment, owner, devices }, webProcesses[0].kill);

  await expectConvergence({ owner, devices, reservationCount: 40 });
});

test('no write is lost when PostgreSQL crashes mid-write', async ({
  environment,
  postgres,
  owner,
  devices,
}) => {
  await interruptWrite({ environment, owner, devices }, postgres.crashInstance);

  await postgres.startInstance();

  await expectConvergence({ owner, devices, reservationCount: 40 });
});

test('a write returns 503 while PostgreSQL is down', async ({ postgres, owner }) => {
  await postgres.crashInstance();

  await expect(owner.saveUnit()).rejects.toMatchObject({ status: 503 });
});

test('the log of an outage has no token, email address or guest data', async ({
  environment,
  postgres,
  redis,
  owner,
  devices,
}) => {
  await interruptWrite({ environment, owner, devices }, () =>
    Promise.all([postgres.crashInstance(), redis.kill()]),
  );
  await Promise.allSettled([owner.saveUnit()]);

  const log = await readFile(LOG_PATH, 'utf8');

  expect(log).toContain('Database or task broker is unreachable');
  // All tokens start with the same header.
  const [tokenHeader] = owner.accessToken.split('.');
  expect([tokenHeader, owner.email, GUEST_NAME].filter((text) => log.includes(text))).toEqual([]);
});
