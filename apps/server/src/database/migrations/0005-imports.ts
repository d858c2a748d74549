import {type Kysely, sql} from 'kysely';

async function createImportTable(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE import_jobs (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      image_path text NOT NULL,
      state text NOT NULL CHECK (state IN ('uploading', 'reading', 'done', 'failed')),
      extracted jsonb,
      error text,
      deadline_at timestamptz(3) NOT NULL,
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX import_jobs_user ON import_jobs (user_id);
    CREATE INDEX import_jobs_created ON import_jobs (created_at);
  `.execute(database);
}

export {createImportTable as up};
