import { BROWSER_HEADER } from '@/domain/api/endpoint';

import type { TokenStore } from './tokenStore';

/** The token is in an HttpOnly cookie, which only the server can set or clear. */
export const deviceTokenStore: TokenStore = {
  getRequestHeaders: async () => ({ [BROWSER_HEADER]: '1' }),
  saveToken: async () => undefined,
};
