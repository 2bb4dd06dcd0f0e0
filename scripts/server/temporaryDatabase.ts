import { randomBytes } from 'node:crypto';

import { Client, type QueryResultRow } from 'pg';

interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Runs one statement on its own connection. */
export async function runQuery(
  databaseUrl: string,
  text: string,
  values: unknown[] = [],
): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at `DATABASE_URL`, whose own database is not modified. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const adminUrl = process.env.DATABASE_URL;
  if (!adminUrl) {
    throw new Error(
      'DATABASE_URL is not set. Set it to a PostgreSQL address whose role may create databases, ' +
        'such as postgres://USER:PASSWORD@127.0.0.1:5432/postgres',
    );
  }
  const name = `lipidary_test_${randomBytes(8).toString('hex')}`;
  await runQuery(adminUrl, `CREATE DATABASE ${name}`);

  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    url: url.href,
    async drop() {
      await runQuery(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
