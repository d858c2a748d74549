import {type Kysely, sql} from 'kysely';

async function createAccountTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      auth_provider text NOT NULL CHECK (auth_provider IN ('apple', 'google')),
      provider_subject text,
      email text,
      display_name text NOT NULL DEFAULT '',
      is_display_name_confirmed boolean NOT NULL DEFAULT false,
      avatar_version uuid,
      default_visibility text NOT NULL DEFAULT 'private' CHECK (default_visibility IN ('private', 'public')),
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      suspended_at timestamptz(3),
      deleted_at timestamptz(3),
      is_active boolean NOT NULL GENERATED ALWAYS AS (suspended_at IS NULL AND deleted_at IS NULL) STORED
    );
    -- The index is partial so that clearing provider_subject is no key update, which would block foreign key checks.
    CREATE UNIQUE INDEX users_identity ON users (auth_provider, provider_subject) WHERE provider_subject IS NOT NULL;

    CREATE TABLE sessions (
      token_hash bytea PRIMARY KEY,
      user_id uuid REFERENCES users ON DELETE SET NULL,
      last_used_at timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX sessions_user ON sessions (user_id);

    CREATE TABLE apple_refresh_tokens (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      client_id text NOT NULL,
      encrypted_token text NOT NULL,
      PRIMARY KEY (user_id, client_id)
    );
  `.execute(database);
}

export {createAccountTables as up};
