import { randomUUID } from 'node:crypto';

import { openUserDatabase } from '@/db/userDatabase';

import { openNodeConnection } from '../../scripts/sqlite/nodeConnection';

/** Opens a real SQLite database through the real migrations. */
export function openTestDatabase({ path = ':memory:', getCurrentTime = () => new Date() } = {}) {
  return openUserDatabase(openNodeConnection(path), { createId: randomUUID, getCurrentTime });
}

/** Commits `changes` and returns the changes that undo them. */
export function commitChanges(database, changes) {
  return database.runTransaction((transaction) => transaction.applyChanges(changes));
}
