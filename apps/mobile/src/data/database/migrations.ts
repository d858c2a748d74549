import difference from 'lodash/difference.js';

/**
 * One index for each pair of a My Notes filter and sort. The list queries scan them backward, and test any further
 * filters on the trailing columns.
 */
const INITIAL_LIST_INDEXES = [[], ['deal_type'], ['city'], ['decision_status']].flatMap((filterColumns) =>
  [[], ['price DESC'], ['price_per_ping DESC'], ['overall_score'], ['viewed_on']].map((sortColumns) => {
    const columns = [...filterColumns, ...sortColumns, 'created_at_ms'];
    const trailingColumns = difference(['deal_type', 'city', 'decision_status'], filterColumns);
    const indexName = `note_summaries_${columns.join('_').replace(' DESC', '')}`;
    return `CREATE INDEX ${indexName} ON note_summaries (${[...columns, 'sequence', ...trailingColumns].join(', ')})`;
  }),
);

/**
 * The statements of each schema version; `PRAGMA user_version` counts the applied ones. Append a migration for any
 * change to a table or to the shape of a `_json` column, and never edit a released one.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE notes (
      id TEXT PRIMARY KEY,
      created_at TEXT NOT NULL,
      server_state_json TEXT NOT NULL,
      content_json TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE note_summaries (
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
    ) STRICT`,
    ...INITIAL_LIST_INDEXES,
    'CREATE INDEX note_summaries_counts ON note_summaries (visibility, like_count)',
    `CREATE TABLE note_photos (
      note_id TEXT NOT NULL REFERENCES notes ON DELETE CASCADE,
      photo_id TEXT NOT NULL,
      needs_thumbnail INTEGER NOT NULL,
      PRIMARY KEY (note_id, photo_id)
    ) STRICT`,
    'CREATE INDEX note_photos_photo_id ON note_photos (photo_id)',
    'CREATE INDEX note_photos_needs_thumbnail ON note_photos (needs_thumbnail) WHERE needs_thumbnail = 1',
    `CREATE TABLE photo_files (
      photo_id TEXT NOT NULL,
      size TEXT NOT NULL,
      is_complete INTEGER NOT NULL,
      note_count INTEGER NOT NULL,
      PRIMARY KEY (photo_id, size)
    ) STRICT, WITHOUT ROWID`,
    'CREATE INDEX photo_files_without_note ON photo_files (note_count) WHERE note_count = 0',
    `CREATE TRIGGER increment_note_count AFTER INSERT ON note_photos BEGIN
      UPDATE photo_files SET note_count = note_count + 1 WHERE photo_id = NEW.photo_id;
    END`,
    `CREATE TRIGGER decrement_note_count AFTER DELETE ON note_photos BEGIN
      UPDATE photo_files SET note_count = note_count - 1 WHERE photo_id = OLD.photo_id;
    END`,
    `CREATE TABLE drafts (
      note_id TEXT PRIMARY KEY,
      draft_json TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE saves (
      note_id TEXT PRIMARY KEY,
      created_at TEXT NOT NULL,
      revision INTEGER NOT NULL,
      memo TEXT NOT NULL,
      note_json TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX saves_created_at ON saves (created_at)',
    // AUTOINCREMENT prevents ID reuse, so a response cannot acknowledge an entry that replaced the sent one.
    `CREATE TABLE outbox (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      record_id TEXT NOT NULL,
      kind TEXT NOT NULL,
      failure_count INTEGER NOT NULL DEFAULT 0,
      rejection_json TEXT NOT NULL DEFAULT 'null',
      data_json TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX outbox_record_id ON outbox (record_id, kind)',
    'CREATE TABLE settings (key TEXT PRIMARY KEY, value_json TEXT NOT NULL) STRICT',
    'CREATE TABLE cached_responses (key TEXT PRIMARY KEY, value_json TEXT NOT NULL) STRICT',
  ],
];
