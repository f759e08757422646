import { focusManager } from '@tanstack/react-query';

import { buildUnit } from '../../../test/builders.js';
import { OWNER_CREDENTIALS } from '../../../test/createSignedInServices.js';
import { createSignedInDevice, listRequestLines } from '../../../test/syncDevices.js';

let stopSync;

function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns a device that syncs automatically and has finished the sync of its launch. */
async function startDevice() {
  const context = await createSignedInDevice();
  stopSync = context.device.startSync();
  await advanceTime();
  context.server.requests.length = 0;
  return context;
}

beforeEach(() => {
  // Each backoff delay takes its upper bound: 1 s, 2 s, 4 s and so on.
  jest.spyOn(Math, 'random').mockReturnValue(1);
  focusManager.setFocused(true);
});

afterEach(() => {
  stopSync();
  jest.mocked(Math.random).mockRestore();
});

describe('a sync starts', () => {
  test('at launch', async () => {
    const { device, server } = await createSignedInDevice();

    stopSync = device.startSync();
    await advanceTime();

    expect(listRequestLines(server)).toEqual(['GET /sync']);
  });

  test('on save, with no second pull for the device’s own notification', async () => {
    const { device, server } = await startDevice();

    await device.saveUnit(buildUnit({ id: 'loft' }));
    await advanceTime();

    expect(listRequestLines(server)).toEqual(['PUT /units/loft', 'GET /sync']);
  });

  test('on a change notification', async () => {
    const { device, server } = await startDevice();

    server.writeRecords('unit', [buildUnit()]);
    await advanceTime();

    expect(device.getRecords().units).toHaveLength(1);
  });

  test('on reconnect, and not while offline', async () => {
    const { device, server, services } = await startDevice();
    services.network.setOnline(false);
    await device.saveUnit(buildUnit({ id: 'loft' }));
    await advanceTime(60_000);
    expect(server.requests).toEqual([]);

    services.network.setOnline(true);
    await advanceTime();

    expect(listRequestLines(server)).toEqual(['PUT /units/loft', 'GET /sync']);
  });

  test('on foreground, and not in the background', async () => {
    const { server } = await startDevice();
    focusManager.setFocused(false);
    await advanceTime(100_000);

    focusManager.setFocused(true);
    await advanceTime();

    expect(listRequestLines(server)).toEqual(['GET /sync']);
  });

  test('every 30 s', async () => {
    const { server } = await startDevice();

    await advanceTime(61_000);

    expect(listRequestLines(server)).toEqual(['GET /sync', 'GET /sync']);
  });
});

test('a save during a pull is sent after that pull', async () => {
  const { device, server } = await startDevice();
  server.delayMs = 100;
  device.syncNow();
  await advanceTime(50);

  await device.saveUnit(buildUnit({ id: 'loft' }));
  await advanceTime(1_000);

  expect(listRequestLines(server)).toEqual(['GET /sync', 'PUT /units/loft', 'GET /sync']);
});

describe('a failed sync', () => {
  async function startFailingDevice(response = { status: 502 }) {
    const context = await startDevice();
    const startTime = Date.now();
    const attemptTimes = [];
    context.server.setRoute('GET /sync', () => {
      attemptTimes.push((Date.now() - startTime) / 1000);
      return response;
    });
    await context.device.syncNow();
    return { ...context, attemptTimes };
  }

  test('is retried with a backoff that is capped at 30 s', async () => {
    const { attemptTimes } = await startFailingDevice();

    await advanceTime(100_000);

    expect(attemptTimes).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  test('is retried up to half earlier, by jitter', async () => {
    jest.mocked(Math.random).mockReturnValue(0);
    const { attemptTimes } = await startFailingDevice();

    await advanceTime(2_000);

    expect(attemptTimes).toEqual([0, 0.5, 1.5]);
  });

  test('waits for Retry-After', async () => {
    const { attemptTimes } = await startFailingDevice({
      status: 429,
      body: { code: 'rate_limited', message: 'Wait.' },
      headers: { 'retry-after': '45' },
    });

    await advanceTime(50_000);

    expect(attemptTimes).toEqual([0, 45]);
  });

  test('is retried at once by syncNow, which restarts the backoff', async () => {
    const { device, attemptTimes } = await startFailingDevice();
    await advanceTime(4_000);

    await device.syncNow();
    await advanceTime(4_000);

    expect(attemptTimes).toEqual([0, 1, 3, 4, 5, 7]);
  });

  test('recovers unaided when the server returns', async () => {
    const { device, server } = await startDevice();
    server.isOffline = true;
    await device.updateSettings({ theme: 'dark' });
    await advanceTime(5_000);

    server.isOffline = false;
    await advanceTime(2_000);

    expect(device.getSyncState()).toMatchObject({ isServerReachable: true, pendingCount: 0 });
  });
});

describe('the WebSocket', () => {
  test('reconnects with a refreshed token and catches up', async () => {
    const { device, server } = await startDevice();
    server.closeSockets();
    server.expireAccessTokens();
    await advanceTime(3_000);

    server.writeRecords('unit', [buildUnit()]);
    await advanceTime();

    expect(device.getRecords().units).toHaveLength(1);
  });

  test.each([
    ['in the background', () => focusManager.setFocused(false)],
    ['after sign-out', (device) => device.signOut()],
  ])('stays closed %s', async (_description, deactivate) => {
    const { device, server } = await startDevice();

    await deactivate(device);
    await advanceTime(60_000);

    expect(server.countSockets()).toBe(0);
  });
});

test('a slow response to a password change does not expire the session', async () => {
  const { device, server } = await startDevice();
  server.setRoute('POST /auth/password-change', async (request, handleRequest) => {
    const response = handleRequest(request);
    await device.syncNow();
    return response;
  });

  await device.changePassword({ ...OWNER_CREDENTIALS, newPassword: 'another-long-password' });

  expect(device.getSession().expiredEmail).toBeNull();
});
