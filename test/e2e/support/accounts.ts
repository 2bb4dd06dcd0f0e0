import { randomBytes } from 'node:crypto';

import { createDevReceipt } from '../../../dev/backend/receipts';

export function createCredentials(prefix = 'user') {
  return { username: `${prefix}-${randomBytes(4).toString('hex')}`, password: 'correct horse' };
}

/** Signs the open app in to a new account without using its screens. Returns the credentials. */
export async function signInAsFreeUser(page, credentials = createCredentials()) {
  await page.waitForFunction(() => Boolean(globalThis.lipidarySession));
  await page.evaluate(async (input) => {
    const session = globalThis.lipidarySession;
    await session.start(await session.sendRequest('register', input));
  }, credentials);
  return credentials;
}

/** Like `signInAsFreeUser`, with Premium granted by the server. */
export async function signInAsPremiumUser(page) {
  const credentials = await signInAsFreeUser(page);
  await page.evaluate(async (receipt) => {
    const session = globalThis.lipidarySession;
    // Restarting the session discards any account reply that predates the purchase.
    const account = await session.sendRequest('redeemReceipt', { receipt });
    await session.start({ token: null, account });
  }, createDevReceipt(credentials.username));
  return credentials;
}

/** Makes the server report that Premium has ended, and applies that to the open app. */
export async function expirePremium(page) {
  const account = {
    ...(await page.evaluate(() => globalThis.lipidarySession.account.getValue())),
    premiumUntil: '2020-01-01T12:00:00.000Z',
  };
  await page.route('/account', (route) =>
    route.request().isNavigationRequest() ? route.fallback() : route.fulfill({ json: account }),
  );
  await page.evaluate((reply) => globalThis.lipidarySession.start(reply), { token: null, account });
}
