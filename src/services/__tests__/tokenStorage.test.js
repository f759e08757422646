import { tokenStorage } from '../tokenStorage.js';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, String(value)),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

test('getTokens returns the stored tokens', async () => {
  await tokenStorage.setTokens({ accessToken: 'access', refreshToken: 'refresh' });

  expect(await tokenStorage.getTokens()).toEqual({
    accessToken: 'access',
    refreshToken: 'refresh',
  });
});

test('getTokens returns null after clearTokens', async () => {
  await tokenStorage.setTokens({ accessToken: 'access', refreshToken: 'refresh' });

  await tokenStorage.clearTokens();

  expect(await tokenStorage.getTokens()).toBeNull();
});
