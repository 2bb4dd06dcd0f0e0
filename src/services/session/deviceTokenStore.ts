import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './tokenStore';

const TOKEN_KEY = 'sessionToken';

/** A sync can continue after the screen locks, and the token never moves to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStore: TokenStore = {
  async getRequestHeaders(): Promise<Record<string, string>> {
    const token = await SecureStore.getItemAsync(TOKEN_KEY, OPTIONS);
    return token ? { authorization: `Bearer ${token}` } : {};
  },
  saveToken: (token) =>
    token === null
      ? SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS)
      : SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
};
