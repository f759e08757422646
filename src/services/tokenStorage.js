import * as SecureStore from 'expo-secure-store';

const TOKENS_KEY = 'stayline.tokens';
// Readable by a sync that finishes after the screen locks, and never restored to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  getTokens: async () => JSON.parse(await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS)),
  setTokens: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
