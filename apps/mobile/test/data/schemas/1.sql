CREATE TABLE cached_responses (key TEXT PRIMARY KEY, value_json TEXT NOT NULL) STRICT;
CREATE TRIGGER decrement_note_count AFTER DELETE ON note_photos BEGIN
      UPDATE photo_files SET note_count = note_count - 1 WHERE photo_id = OLD.photo_id;
    END;
CREATE TABLE drafts (
      note_id TEXT PRIMARY KEY,
      draft_json TEXT NOT NULL
    ) STRICT;
CREATE TRIGGER increment_note_count AFTER INSERT ON note_photos BEGIN
      UPDATE photo_files SET note_count = note_count + 1 WHERE photo_id = NEW.photo_id;
    END;
CREATE TABLE note_photos (
      note_id TEXT NOT NULL REFERENCES notes ON DELETE CASCADE,
      photo_id TEXT NOT NULL,
      needs_thumbnail INTEGER NOT NULL,
      PRIMARY KEY (note_id, photo_id)
    ) STRICT;
CREATE INDEX note_photos_needs_thumbnail ON note_photos (needs_thumbnail) WHERE needs_thumbnail = 1;
CREATE INDEX note_photos_photo_id ON note_photos (photo_id);
CREATE TABLE note_summaries (
      sequence INTEGER PRIMARY KEY,
      note_id TEXT NOT NULL UNIQUE REFERENCES notes ON DELETE CASCADE,
      created_at_ms INTEGER NOT NULL,
      deal_type TEXT NOT NULL,
      city TEXT,
      decision_status TEXT,
      price INTEGER,
      price_per_ping REAL,
      overall_score REAL NOT NULL,
      viewed_on TEXT,
      visibility TEXT NOT NULL,
      like_count INTEGER NOT NULL,
      search_text TEXT NOT NULL
    ) STRICT;
CREATE INDEX note_summaries_city_created_at_ms ON note_summaries (city, created_at_ms, sequence, deal_type, decision_status);
CREATE INDEX note_summaries_city_overall_score_created_at_ms ON note_summaries (city, overall_score, created_at_ms, sequence, deal_type, decision_status);
CREATE INDEX note_summaries_city_price_created_at_ms ON note_summaries (city, price DESC, created_at_ms, sequence, deal_type, decision_status);
CREATE INDEX note_summaries_city_price_per_ping_created_at_ms ON note_summaries (city, price_per_ping DESC, created_at_ms, sequence, deal_type, decision_status);
CREATE INDEX note_summaries_city_viewed_on_created_at_ms ON note_summaries (city, viewed_on, created_at_ms, sequence, deal_type, decision_status);
CREATE INDEX note_summaries_counts ON note_summaries (visibility, like_count);
CREATE INDEX note_summaries_created_at_ms ON note_summaries (created_at_ms, sequence, deal_type, city, decision_status);
CREATE INDEX note_summaries_deal_type_created_at_ms ON note_summaries (deal_type, created_at_ms, sequence, city, decision_status);
CREATE INDEX note_summaries_deal_type_overall_score_created_at_ms ON note_summaries (deal_type, overall_score, created_at_ms, sequence, city, decision_status);
CREATE INDEX note_summaries_deal_type_price_created_at_ms ON note_summaries (deal_type, price DESC, created_at_ms, sequence, city, decision_status);
CREATE INDEX note_summaries_deal_type_price_per_ping_created_at_ms ON note_summaries (deal_type, price_per_ping DESC, created_at_ms, sequence, city, decision_status);
CREATE INDEX note_summaries_deal_type_viewed_on_created_at_ms ON note_summaries (deal_type, viewed_on, created_at_ms, sequence, city, decision_status);
CREATE INDEX note_summaries_decision_status_created_at_ms ON note_summaries (decision_status, created_at_ms, sequence, deal_type, city);
CREATE INDEX note_summaries_decision_status_overall_score_created_at_ms ON note_summaries (decision_status, overall_score, created_at_ms, sequence, deal_type, city);
CREATE INDEX note_summaries_decision_status_price_created_at_ms ON note_summaries (decision_status, price DESC, created_at_ms, sequence, deal_type, city);
CREATE INDEX note_summaries_decision_status_price_per_ping_created_at_ms ON note_summaries (decision_status, price_per_ping DESC, created_at_ms, sequence, deal_type, city);
CREATE INDEX note_summaries_decision_status_viewed_on_created_at_ms ON note_summaries (decision_status, viewed_on, created_at_ms, sequence, deal_type, city);
CREATE INDEX note_summaries_overall_score_created_at_ms ON note_summaries (overall_score, created_at_ms, sequence, deal_type, city, decision_status);
CREATE INDEX note_summaries_price_created_at_ms ON note_summaries (price DESC, created_at_ms, sequence, deal_type, city, decision_status);
CREATE INDEX note_summaries_price_per_ping_created_at_ms ON note_summaries (price_per_ping DESC, created_at_ms, sequence, deal_type, city, decision_status);
CREATE INDEX note_summaries_viewed_on_created_at_ms ON note_summaries (viewed_on, created_at_ms, sequence, deal_type, city, decision_status);
CREATE TABLE notes (
      id TEXT PRIMARY KEY,
      created_at TEXT NOT NULL,
      server_state_json TEXT NOT NULL,
      content_json TEXT NOT NULL
    ) STRICT;
CREATE TABLE outbox (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      record_id TEXT NOT NULL,
      kind TEXT NOT NULL,
      failure_count INTEGER NOT NULL DEFAULT 0,
      rejection_json TEXT NOT NULL DEFAULT 'null',
      data_json TEXT NOT NULL
    ) STRICT;
CREATE INDEX outbox_record_id ON outbox (record_id, kind);
CREATE TABLE photo_files (
      photo_id TEXT NOT NULL,
      size TEXT NOT NULL,
      is_complete INTEGER NOT NULL,
      note_count INTEGER NOT NULL,
      PRIMARY KEY (photo_id, size)
    ) STRICT, WITHOUT ROWID;
CREATE INDEX photo_files_without_note ON photo_files (note_count) WHERE note_count = 0;
CREATE TABLE saves (
      note_id TEXT PRIMARY KEY,
      created_at TEXT NOT NULL,
      revision INTEGER NOT NULL,
      memo TEXT NOT NULL,
      note_json TEXT NOT NULL
    ) STRICT;
CREATE INDEX saves_created_at ON saves (created_at);
CREATE TABLE settings (key TEXT PRIMARY KEY, value_json TEXT NOT NULL) STRICT;
CREATE TABLE sqlite_sequence(name,seq);
