import type { RateLimits } from './http/rateLimits';
import type { Providers } from './providers';
import type { Store } from './store/store';

/** The dependencies and policies that an entry point passes to the routes. */
export interface ServerContext {
  store: Store;
  providers: Providers;
  rateLimits: RateLimits;
  requiresPremiumForWeb: boolean;
  getCurrentTime(): Date;
}
