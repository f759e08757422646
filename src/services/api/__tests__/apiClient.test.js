import { createSignedInServices } from '../../../../test/createSignedInServices.js';
import { listRequestLines } from '../../../../test/syncDevices.js';
import { createApiClient } from '../apiClient.js';
import { NetworkError } from '../apiErrors.js';

async function createClient() {
  const { services, server } = await createSignedInServices();
  const { tokenStorage, httpAdapter, config } = services;
  const onSessionExpired = jest.fn();
  const client = createApiClient({ ...config, httpAdapter, tokenStorage, onSessionExpired });
  return {
    requestPull: () => client.request({ url: '/sync' }),
    server,
    tokenStorage,
    onSessionExpired,
  };
}

test('a lost connection is a NetworkError with a message for the owner', async () => {
  const { requestPull, server } = await createClient();
  server.isOffline = true;

  await expect(requestPull()).rejects.toThrow(
    'Can’t reach Stayline. Check your connection and try again.',
  );
});

test('an expired access token is refreshed and the request is repeated', async () => {
  const { requestPull, server } = await createClient();
  server.expireAccessTokens();

  await requestPull();

  expect(listRequestLines(server)).toEqual(['GET /sync', 'POST /auth/refresh', 'GET /sync']);
});

test('concurrent requests share one refresh', async () => {
  const { requestPull, server } = await createClient();
  server.expireAccessTokens();

  await Promise.all([requestPull(), requestPull()]);

  expect(server.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
});

test('a rejected refresh token expires the session', async () => {
  const { requestPull, server, onSessionExpired } = await createClient();
  server.revokeAllTokens();

  await expect(requestPull()).rejects.toMatchObject({ status: 401 });

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test.each([
  ['a 401 from a Wi-Fi portal', { status: 401, body: '<html>Log in</html>' }],
  ['JSON without a token', { status: 200, body: {} }],
])('a refresh that gets %s keeps the session', async (_description, response) => {
  const { requestPull, server, onSessionExpired } = await createClient();
  server.expireAccessTokens();
  server.setRoute('POST /auth/refresh', () => response);

  await expect(requestPull()).rejects.toBeInstanceOf(NetworkError);

  expect(onSessionExpired).not.toHaveBeenCalled();
});

test('a refresh that ends after sign-out stores no token', async () => {
  const { requestPull, server, tokenStorage } = await createClient();
  server.expireAccessTokens();
  server.setRoute('POST /auth/refresh', async (request, handleRequest) => {
    await tokenStorage.clearTokens();
    return handleRequest(request);
  });

  await expect(requestPull()).rejects.toMatchObject({ status: 401 });

  expect(tokenStorage.tokens).toBeNull();
});
