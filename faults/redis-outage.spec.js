import { expect } from '@playwright/test';

import { expectConvergence } from './support/devices.js';
import { test } from './support/fixtures.js';
import { openSyncSocket } from '../e2e/support/openSyncSocket.js';
import { signInOwner } from '../e2e/support/registerOwner.js';

test('devices converge while Redis is down', async ({ redis, owner, devices }) => {
  await redis.kill();

  await devices[0].saveReservations(10);

  await expectConvergence({ owner, devices, reservationCount: 10 });
});

for (const [state, signal] of [
  ['down', 'SIGKILL'],
  ['unresponsive', 'SIGSTOP'],
]) {
  test(`an owner signs in and writes while Redis is ${state}`, async ({
    redis,
    proxies,
    owner: { email, password },
  }) => {
    redis.sendSignal(signal);

    const session = await signInOwner(proxies[0], { email, password });

    expect(await session.saveUnit({ name: 'Loft' })).toMatchObject({ name: 'Loft' });
  });
}

test('an open socket is notified again after Redis restarts', async ({ redis, proxies, owner }) => {
  const socket = await openSyncSocket({
    apiUrl: proxies[1].apiUrl,
    accessToken: owner.accessToken,
  });
  let notificationCount = 0;
  socket.on('message', () => (notificationCount += 1));

  await redis.kill();
  await redis.start();

  await expect(async () => {
    await owner.updateSettings({ theme: 'dark' });
    expect(notificationCount).toBeGreaterThan(0);
  }).toPass();
  socket.close();
});
