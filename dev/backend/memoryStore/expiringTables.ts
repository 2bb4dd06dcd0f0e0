import type { CodeTable, CounterTable, SessionTable } from '../../../server/store/store';
import { deleteRows, updateRow, type MemoryRows } from './rows';

export function createSessionTable(rows: MemoryRows): SessionTable {
  return {
    async insert(session) {
      rows.sessions.set(session.tokenHash, session);
    },
    async findWithUser(tokenHash) {
      const row = rows.sessions.get(tokenHash);
      if (!row) return undefined;
      const { userId, ...session } = row;
      const user = rows.users.get(userId);
      return user && { ...session, user };
    },
    setExpiry: async (tokenHash, expiresAt) => updateRow(rows.sessions, tokenHash, { expiresAt }),
    async delete(tokenHash) {
      rows.sessions.delete(tokenHash);
    },
    deleteByUser: async (userId, exceptTokenHash) =>
      deleteRows(
        rows.sessions,
        (row) => row.userId === userId && row.tokenHash !== exceptTokenHash,
      ),
  };
}

export function createCodeTable(rows: MemoryRows): CodeTable {
  return {
    async upsert(code) {
      rows.codes.set(code.key, code);
    },
    async incrementAttempts(key) {
      const code = rows.codes.get(key);
      if (code) updateRow(rows.codes, key, { attemptCount: code.attemptCount + 1 });
      return rows.codes.get(key);
    },
    deleteMatching: async (key, codeHash) =>
      rows.codes.get(key)?.codeHash === codeHash && rows.codes.delete(key),
  };
}

export function createCounterTable(rows: MemoryRows): CounterTable {
  return {
    async increment(key, now, expiresAt) {
      const stored = rows.counters.get(key);
      const counter =
        stored && stored.expiresAt > now
          ? { ...stored, count: stored.count + 1 }
          : { key, count: 1, expiresAt };
      rows.counters.set(key, counter);
      return counter;
    },
  };
}
