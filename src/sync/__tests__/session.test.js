import { buildUnit } from '../../../test/builders.js';
import { OWNER_CREDENTIALS } from '../../../test/createSignedInServices.js';
import { createFakeLocale } from '../../../test/fakes/deviceFakes.js';
import {
  createSignedInDevice,
  launchDevice,
  signInOtherDevice,
} from '../../../test/syncDevices.js';
import { getOwnerStorageKey } from '../../stores/storageKeys.js';

const SIGNED_OUT = { owner: null, expiredEmail: null };
const unit = buildUnit();

function createDevice() {
  return createSignedInDevice({ units: [unit] });
}

test('registration stores the currency of the device’s locale', async () => {
  const locale = createFakeLocale({ currencyCode: 'JPY' });

  const { device } = await createSignedInDevice({ services: { locale } });

  expect(device.getRecords().settings.currency).toBe('JPY');
});

test('a launch opens the last account without a request', async () => {
  const { device, server } = await createDevice();

  expect(device.getRecords().units).toMatchObject([{ name: 'Garden Villa' }]);
  expect(server.requests).toEqual([]);
});

test('a launch with unreadable tokens asks for that owner’s sign-in', async () => {
  const { services } = await createDevice();
  jest.spyOn(services.tokenStorage, 'getTokens').mockRejectedValue(new Error('Decryption failed'));

  const device = await launchDevice(services);

  expect(device.getSession()).toEqual({ owner: null, expiredEmail: 'owner@example.com' });
});

describe('an expired session', () => {
  async function expireSessionWithEdit() {
    const context = await createDevice();
    await context.device.saveUnit({ id: unit.id, name: 'Loft' });
    context.server.revokeAllTokens();
    await expect(context.device.runSync()).rejects.toMatchObject({ status: 401 });
    return context;
  }

  test('asks for that owner’s sign-in, also after a restart', async () => {
    const { device, services } = await expireSessionWithEdit();

    const expectedSession = { owner: null, expiredEmail: 'owner@example.com' };
    expect(device.getSession()).toEqual(expectedSession);
    expect((await launchDevice(services)).getSession()).toEqual(expectedSession);
  });

  test('keeps the outbox for the same owner', async () => {
    const { device, server } = await expireSessionWithEdit();

    await device.signIn(OWNER_CREDENTIALS);
    await device.runSync();

    expect(server.listRecords('unit')).toMatchObject([{ name: 'Loft' }]);
  });

  test('shows nothing to another owner', async () => {
    const { device } = await expireSessionWithEdit();

    await device.register({ ...OWNER_CREDENTIALS, email: 'other@example.com' });

    expect(device.getRecords().units).toEqual([]);
    expect(device.getSyncState().pendingCount).toBe(0);
  });
});

describe('sign-out', () => {
  test('removes the tokens and every key of the owner, also offline', async () => {
    const { device, server, services } = await createDevice();
    await device.saveUnit({ id: unit.id, name: 'Loft' });
    await services.storage.setItem(getOwnerStorageKey(device.getSession().owner.id, 'logo'), '');
    await services.storage.setItem('device-setting', '');
    server.isOffline = true;

    await device.signOut();

    expect([...services.storage.values.keys()]).toEqual(['device-setting']);
    expect(services.tokenStorage.tokens).toBeNull();
  });

  test('empties the stores', async () => {
    const { device } = await createDevice();

    await device.signOut();

    expect(device.getSession()).toEqual(SIGNED_OUT);
    expect(device.getRecords().units).toEqual([]);
  });

  test('revokes the refresh token', async () => {
    const { device, server, services } = await createDevice();
    const { refreshToken } = services.tokenStorage.tokens;
    const logoutRequest = new Promise((resolve) => server.setRoute('POST /auth/logout', resolve));

    await device.signOut();

    expect((await logoutRequest).body).toEqual({ refreshToken });
  });

  test('stores nothing from a pull that was in flight', async () => {
    const { device, server, services } = await createDevice();
    server.setRoute('GET /sync', async (request, handleRequest) => {
      await device.signOut();
      return handleRequest(request);
    });

    await expect(device.runSync()).rejects.toThrow('closed replica');

    expect(services.storage.values.size).toBe(0);
  });
});

test('a password change keeps this device signed in', async () => {
  const { device } = await createDevice();

  await device.changePassword({ ...OWNER_CREDENTIALS, newPassword: 'another-long-password' });
  await device.runSync();

  expect(device.getSession().owner.email).toBe('owner@example.com');
});

describe('account deletion', () => {
  test('removes the local data', async () => {
    const { device, services } = await createDevice();

    await device.deleteAccount(OWNER_CREDENTIALS);

    expect(services.storage.values.size).toBe(0);
  });

  test('with a wrong password keeps the local data', async () => {
    const { device } = await createDevice();

    await expect(device.deleteAccount({ password: 'wrong' })).rejects.toMatchObject({
      status: 422,
    });

    expect(device.getRecords().units).toHaveLength(1);
  });

  test('on another device removes the local data at the next sync', async () => {
    const { device, server, services } = await createDevice();
    await (await signInOtherDevice(server)).deleteAccount(OWNER_CREDENTIALS);

    await expect(device.runSync()).rejects.toMatchObject({ code: 'account_deleted' });

    expect(device.getSession()).toEqual(SIGNED_OUT);
    expect(services.storage.values.size).toBe(0);
  });
});
