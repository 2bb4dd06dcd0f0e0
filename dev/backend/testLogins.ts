import { DEV_PREMIUM_UNTIL } from './receipts';

export const TEST_LOGINS = {
  free: {
    username: 'free',
    password: 'lipidary-dev',
    email: 'free@example.com',
    premiumUntil: null,
  },
  premium: {
    username: 'premium',
    password: 'lipidary-dev',
    email: 'premium@example.com',
    premiumUntil: DEV_PREMIUM_UNTIL,
  },
};
