import { sql, type Migration } from 'kysely';

export const initialSchema: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE users (
        id uuid PRIMARY KEY,
        username text NOT NULL UNIQUE,
        password_hash text NOT NULL,
        email text UNIQUE,
        sms text UNIQUE,
        premium_until timestamptz,
        share_with_friends boolean NOT NULL,
        time_zone text NOT NULL,
        epoch uuid NOT NULL,
        last_stamp bigint NOT NULL,
        record_count integer NOT NULL,
        record_bytes bigint NOT NULL
      );

      CREATE TABLE sessions (
        token_hash text PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        is_browser boolean NOT NULL,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX sessions_by_user ON sessions (user_id);
      CREATE INDEX sessions_by_expiry ON sessions (expires_at);

      CREATE TABLE codes (
        key text PRIMARY KEY,
        user_id uuid REFERENCES users ON DELETE CASCADE,
        code_hash text NOT NULL,
        attempt_count integer NOT NULL,
        expires_at timestamptz NOT NULL
      );

      -- json is text because jsonb rejects the escapes of NUL and of lone surrogates.
      CREATE TABLE records (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        stamp bigint NOT NULL,
        byte_count integer NOT NULL,
        key text COLLATE "C" NOT NULL,
        table_name text COLLATE "C" NOT NULL,
        date text COLLATE "C",
        updated_at text NOT NULL,
        json text NOT NULL,
        PRIMARY KEY (user_id, key)
      );
      CREATE UNIQUE INDEX records_by_stamp ON records (user_id, stamp) INCLUDE (byte_count);
      CREATE INDEX records_by_date ON records (user_id, table_name, date) WHERE date IS NOT NULL;

      CREATE TABLE friendships (
        id uuid PRIMARY KEY,
        inviter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        invitee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        is_accepted boolean NOT NULL,
        CHECK (inviter_id <> invitee_id)
      );
      CREATE UNIQUE INDEX friendships_by_pair
        ON friendships (least(inviter_id, invitee_id), greatest(inviter_id, invitee_id));
      CREATE INDEX friendships_by_inviter ON friendships (inviter_id);
      CREATE INDEX friendships_by_invitee ON friendships (invitee_id);

      CREATE TABLE purchases (
        id text PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
      );
      CREATE INDEX purchases_by_user ON purchases (user_id);

      CREATE TABLE products (
        barcode text COLLATE "C" PRIMARY KEY,
        json text NOT NULL
      );

      -- Unlogged so that counting a request does not wait for the disk. A crash resets the counts.
      CREATE UNLOGGED TABLE counters (
        key text COLLATE "C" PRIMARY KEY,
        count integer NOT NULL,
        expires_at timestamptz NOT NULL
      );
    `.execute(database);
  },
};
