import { isDay } from '@/domain/days';

import type { Store } from './store/store';
import { rotateEpoch } from './sync/epoch';

const USAGE = `Usage:
  npm start                                       Run the server
  npm start -- grant-premium USERNAME YYYY-MM-DD  Set the last day of Premium, in UTC
  npm start -- rotate-epoch                       Make all devices upload again, after a restore`;

/** Resolves to the message to print. */
type OperatorCommand = (store: Store) => Promise<string>;

async function grantPremium(store: Store, username: string, lastDay: string): Promise<string> {
  const user = await store.users.findBy('username', username.toLowerCase());
  if (!user) throw new Error(`No user has username "${username}"`);
  const premiumUntil = new Date(`${lastDay}T23:59:59.999Z`);
  await store.users.update(user.id, { premiumUntil });
  return `Set premiumUntil of ${user.username} to ${premiumUntil.toISOString()}`;
}

export function parseOperatorCommand([name, ...operands]: readonly string[]): OperatorCommand {
  if (name === 'rotate-epoch' && operands.length === 0) {
    return async (store) => {
      await rotateEpoch(store);
      return 'Rotated the sync epoch of every account';
    };
  }
  if (name === 'grant-premium' && operands.length === 2) {
    const [username = '', lastDay = ''] = operands;
    if (!isDay(lastDay)) throw new Error(`Expected a date as YYYY-MM-DD, got "${lastDay}"`);
    return (store) => grantPremium(store, username, lastDay);
  }
  throw new Error(USAGE);
}
