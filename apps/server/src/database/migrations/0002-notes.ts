import {type Kysely, sql} from 'kysely';

async function createNoteTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE notes (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      updated_at timestamptz(3) NOT NULL DEFAULT now(),
      revision integer NOT NULL DEFAULT 1,

      visibility text NOT NULL DEFAULT 'private' CHECK (visibility IN ('private', 'public')),
      visibility_revision integer NOT NULL DEFAULT 0,
      published_at timestamptz(3) CHECK (visibility = 'private' OR published_at IS NOT NULL),
      hidden boolean NOT NULL DEFAULT false,
      is_owner_active boolean NOT NULL DEFAULT true,
      is_listed boolean NOT NULL GENERATED ALWAYS AS (visibility = 'public' AND NOT hidden AND is_owner_active) STORED,

      like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
      save_count integer NOT NULL DEFAULT 0 CHECK (save_count >= 0),
      comment_count integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
      popularity double precision NOT NULL DEFAULT 0,
      last_read_comment_number bigint NOT NULL DEFAULT 0,

      title text NOT NULL,
      deal_type text NOT NULL CHECK (deal_type IN ('rent', 'buy')),
      price bigint,
      area_ping numeric(5, 1),
      floor smallint,
      total_floors smallint,
      building_age_years smallint,
      address text,
      city text COLLATE "C",
      district text COLLATE "C",
      location jsonb,
      viewed_on date,
      score_layout smallint NOT NULL,
      score_build smallint NOT NULL,
      score_surroundings smallint NOT NULL,
      agent_rating jsonb NOT NULL,
      notes text,
      complex_name text,
      building_type text,
      rental_type text,
      bedroom_count smallint,
      living_room_count smallint,
      bathroom_count smallint,
      is_rooftop_addition boolean,
      interior_area_ping numeric(5, 1),
      parking_price bigint,
      parking_area_ping numeric(5, 1),
      management_fee integer,
      other_monthly_fees integer,
      electricity_price_per_kwh numeric(4, 2),
      deposit_months numeric(3, 1),
      photos jsonb NOT NULL,
      private_details jsonb NOT NULL,

      overall_score numeric(2, 1) NOT NULL,
      complex_key text COLLATE "C",
      public_address text,
      public_location jsonb,
      public_photos jsonb NOT NULL GENERATED ALWAYS AS (
        jsonb_path_query_array(photos, '$[*] ? (@.uploadState == "uploaded" && @.isAdImage == false)')
      ) STORED
    );
    CREATE INDEX notes_owner ON notes (owner_id) INCLUDE (visibility, like_count);

    -- One index for each feed sort and area. The included columns let the feed select a page from the index alone.
    CREATE INDEX notes_latest ON notes (published_at, id) INCLUDE (deal_type, owner_id) WHERE is_listed;
    CREATE INDEX notes_popular ON notes (popularity, id) INCLUDE (deal_type, owner_id) WHERE is_listed;
    CREATE INDEX notes_latest_by_city ON notes (city, published_at, id) INCLUDE (deal_type, owner_id) WHERE is_listed;
    CREATE INDEX notes_popular_by_city ON notes (city, popularity, id) INCLUDE (deal_type, owner_id) WHERE is_listed;
    CREATE INDEX notes_latest_by_district ON notes (district, city, published_at, id)
      INCLUDE (deal_type, owner_id) WHERE is_listed;
    CREATE INDEX notes_popular_by_district ON notes (district, city, popularity, id)
      INCLUDE (deal_type, owner_id) WHERE is_listed;
    CREATE INDEX notes_latest_by_complex ON notes (complex_key, published_at, id)
      WHERE is_listed AND complex_key IS NOT NULL;
    CREATE INDEX notes_popular_by_complex ON notes (complex_key, popularity, id)
      WHERE is_listed AND complex_key IS NOT NULL;
    -- Without it the planner multiplies the two selectivities, expects a near-empty district, and sorts all of it.
    CREATE STATISTICS notes_region (dependencies) ON city, district FROM notes;

    CREATE TABLE note_mutations (
      note_id uuid NOT NULL REFERENCES notes ON DELETE CASCADE,
      mutation_id uuid NOT NULL,
      PRIMARY KEY (note_id, mutation_id)
    );

    CREATE TABLE note_tombstones (
      note_id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      was_stored boolean NOT NULL
    );
    CREATE INDEX note_tombstones_user ON note_tombstones (user_id);
  `.execute(database);
}

export {createNoteTables as up};
