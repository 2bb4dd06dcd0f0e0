import { wipeRecords } from '@/db/recordRemoval';
import { enqueueAllRecords } from '@/db/syncQueue';
import type { UserDatabase } from '@/db/userDatabase';
import { hasErrorCode } from '@/services/api/api';

import { markSignOut } from '../sync/ownership';
import type { Session } from './session';

interface AccountServices {
  database: UserDatabase;
  session: Session;
}

/** Signs out on this device without calling the server. The records stay. */
async function signOutLocally({ database, session }: AccountServices): Promise<void> {
  await database.runTransaction(markSignOut);
  await session.end('signedOut');
}

/** Also works offline: the device then forgets a token that the server lets expire. */
export async function signOut(services: AccountServices): Promise<void> {
  await services.session.sendRequest('signOut').catch(() => undefined);
  await signOutLocally(services);
}

/** Rejects if the server cannot be reached, because only the server can clear the session cookie. */
export async function signOutOfBrowser(
  services: AccountServices,
  { clearsCopy }: { clearsCopy: boolean },
): Promise<void> {
  await services.session.sendRequest('signOut').catch((error: unknown) => {
    if (!hasErrorCode(error, 'unauthorized', 'sessionEnded')) throw error;
  });
  await signOutLocally(services);
  if (clearsCopy) await services.database.runTransaction(wipeRecords);
}

/** Signs out, since a sync would bring the records back, and removes them from this device only. */
export async function wipeDevice(services: AccountServices): Promise<void> {
  if (services.session.account.getValue()) await signOut(services);
  await services.database.runTransaction(wipeRecords);
}

/** Deletes the server's copy. This device keeps its records, all of which are then unsent. */
export async function deleteAccount(services: AccountServices, password: string): Promise<void> {
  await services.session.sendRequest('deleteAccount', { password });
  await signOutLocally(services);
  await services.database.runTransaction((transaction) =>
    enqueueAllRecords(transaction, transaction.getCurrentTime()),
  );
}
