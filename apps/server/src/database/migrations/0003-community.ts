import {type Kysely, sql} from 'kysely';

const createTables = sql`
  CREATE TABLE likes (
    note_id uuid NOT NULL REFERENCES notes ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, note_id)
  );
  CREATE INDEX likes_note ON likes (note_id, user_id);

  CREATE TABLE saves (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    note_id uuid NOT NULL REFERENCES notes ON DELETE CASCADE,
    memo text NOT NULL,
    revision integer NOT NULL,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, note_id)
  );
  CREATE INDEX saves_note ON saves (note_id, user_id);
  CREATE INDEX saves_latest ON saves (user_id, created_at, note_id);

  CREATE TABLE save_mutations (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    note_id uuid NOT NULL REFERENCES notes ON DELETE CASCADE,
    mutation_id uuid NOT NULL,
    PRIMARY KEY (user_id, note_id, mutation_id)
  );
  CREATE INDEX save_mutations_note ON save_mutations (note_id, user_id);

  CREATE TABLE comments (
    id uuid PRIMARY KEY,
    note_id uuid NOT NULL REFERENCES notes ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    comment_number bigint GENERATED ALWAYS AS IDENTITY,
    text text NOT NULL,
    created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
    hidden boolean NOT NULL DEFAULT false,
    is_author_active boolean NOT NULL DEFAULT true,
    is_listed boolean NOT NULL GENERATED ALWAYS AS (NOT hidden AND is_author_active) STORED
  );
  CREATE INDEX comments_note ON comments (note_id, comment_number);
  CREATE INDEX comments_author ON comments (author_id, note_id);

  CREATE TABLE comment_tombstones (
    comment_id uuid PRIMARY KEY,
    note_id uuid NOT NULL REFERENCES notes ON DELETE CASCADE
  );
  CREATE INDEX comment_tombstones_note ON comment_tombstones (note_id);

  CREATE TABLE reports (
    id uuid PRIMARY KEY,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    note_id uuid NOT NULL REFERENCES notes ON DELETE CASCADE,
    comment_id uuid REFERENCES comments ON DELETE CASCADE,
    target_type text NOT NULL GENERATED ALWAYS AS (CASE WHEN comment_id IS NULL THEN 'note' ELSE 'comment' END) STORED,
    target_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(comment_id, note_id)) STORED,
    reason text NOT NULL,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    resolved_at timestamptz(3)
  );
  CREATE UNIQUE INDEX reports_open ON reports (target_id, reporter_id) WHERE resolved_at IS NULL;
  CREATE INDEX reports_reporter ON reports (reporter_id);
  CREATE INDEX reports_note ON reports (note_id);
  CREATE INDEX reports_comment ON reports (comment_id);

  CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (blocked_id <> blocker_id),
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    PRIMARY KEY (blocker_id, blocked_id)
  );
  CREATE INDEX blocks_blocked ON blocks (blocked_id, blocker_id);

  CREATE TABLE blocked_terms (term text PRIMARY KEY CHECK (btrim(term) <> ''));
`;

// Triggers maintain the counters, so that a moderator's SQL and cascading deletes keep them right too.
const createCounterTriggers = sql`
  -- The SQL form of calculatePopularity in packages/domain. A property test keeps the two equal.
  CREATE FUNCTION calculate_popularity(
    like_count integer, comment_count integer, save_count integer, published_at timestamptz, calculated_at timestamptz
  ) RETURNS double precision LANGUAGE sql IMMUTABLE
  RETURN CASE WHEN published_at IS NULL THEN 0 ELSE
    (like_count + 2 * comment_count + save_count)
      / (1 + greatest(date_part('epoch', calculated_at - published_at), 0) / 86400 / 14)
  END;

  CREATE FUNCTION update_popularity() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    NEW.popularity := calculate_popularity(NEW.like_count, NEW.comment_count, NEW.save_count, NEW.published_at, now());
    RETURN NEW;
  END $$;
  CREATE TRIGGER update_popularity BEFORE UPDATE OF like_count, comment_count, save_count, published_at ON notes
    FOR EACH ROW EXECUTE FUNCTION update_popularity();

  CREATE FUNCTION count_like_or_save() RETURNS trigger LANGUAGE plpgsql AS $$
  DECLARE
    count_delta integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
  BEGIN
    UPDATE notes SET
      like_count = greatest(like_count + CASE TG_TABLE_NAME WHEN 'likes' THEN count_delta ELSE 0 END, 0),
      save_count = greatest(save_count + CASE TG_TABLE_NAME WHEN 'saves' THEN count_delta ELSE 0 END, 0)
    WHERE id = coalesce(NEW.note_id, OLD.note_id);
    RETURN NULL;
  END $$;
  CREATE TRIGGER count_like AFTER INSERT OR DELETE ON likes FOR EACH ROW EXECUTE FUNCTION count_like_or_save();
  CREATE TRIGGER count_save AFTER INSERT OR DELETE ON saves FOR EACH ROW EXECUTE FUNCTION count_like_or_save();

  CREATE FUNCTION count_comment() RETURNS trigger LANGUAGE plpgsql AS $$
  DECLARE
    count_delta integer := coalesce(NEW.is_listed::integer, 0) - coalesce(OLD.is_listed::integer, 0);
  BEGIN
    UPDATE notes SET comment_count = greatest(comment_count + count_delta, 0)
    WHERE id = coalesce(NEW.note_id, OLD.note_id) AND count_delta <> 0;
    RETURN NULL;
  END $$;
  CREATE TRIGGER count_comment AFTER INSERT OR UPDATE OR DELETE ON comments
    FOR EACH ROW EXECUTE FUNCTION count_comment();
`;

const createUserStateTrigger = sql`
  CREATE FUNCTION copy_user_state() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM FROM notes
    WHERE id IN (SELECT id FROM notes WHERE owner_id = NEW.id UNION SELECT note_id FROM comments WHERE author_id = NEW.id)
    ORDER BY id FOR NO KEY UPDATE;

    UPDATE notes SET is_owner_active = NEW.is_active WHERE owner_id = NEW.id;
    UPDATE comments SET is_author_active = NEW.is_active WHERE author_id = NEW.id;
    RETURN NULL;
  END $$;
  CREATE TRIGGER copy_user_state AFTER UPDATE ON users
    FOR EACH ROW WHEN (OLD.is_active <> NEW.is_active) EXECUTE FUNCTION copy_user_state();
`;

async function createCommunityTables(database: Kysely<unknown>): Promise<void> {
  await createTables.execute(database);
  await createCounterTriggers.execute(database);
  await createUserStateTrigger.execute(database);
}

export {createCommunityTables as up};
