import {
  type Change,
  CHANGE_PAGE_SIZE,
  type ChangesPage,
  changesPageSchema,
  changesQuerySchema,
} from '@viewing-notes/domain/api/changes';
import {sql} from 'kysely';
import keyBy from 'lodash/keyBy.js';
import type {Database} from '../../database/connection.ts';
import type {Services} from '../../dependencies.ts';
import type {App} from '../../http/app-type.ts';
import {createInvalidCursorError} from '../../http/pagination.ts';
import {listOwnNotes} from '../notes/own-notes.ts';
import {listSavesByNoteId} from '../saves/save-queries.ts';
import {getUser} from '../users/user-queries.ts';

const CURSOR_PATTERN = /^\d{0,15}$/;

interface ChangeRow {
  recordType: Change['type'];
  recordId: string;
}

export function registerChangeRoutes(app: App, {database}: Services): void {
  app.get(
    '/v1/me/changes',
    {
      schema: {
        summary: 'List the records that changed after the cursor',
        querystring: changesQuerySchema,
        response: {200: changesPageSchema},
      },
    },
    ({userId, query}) => getChangesPage(database, userId, parseChangeCursor(query.cursor)),
  );
}

function parseChangeCursor(cursor = ''): number {
  if (!CURSOR_PATTERN.test(cursor)) {
    throw createInvalidCursorError();
  }
  return Number(cursor);
}

async function getChangesPage(database: Database, userId: string, cursor: number): Promise<ChangesPage> {
  // A cursor is ahead of the counter only after a restore from backup. The client then receives every record again.
  const startNumber = database
    .selectFrom('changeCounters')
    .select(sql<number>`case when last_change_number < ${cursor} then 0 else ${cursor}::bigint end`.as('startNumber'))
    .where('userId', '=', userId);
  const rows = await database
    .selectFrom('changes')
    .select(['recordType', 'recordId', 'changeNumber'])
    .where('userId', '=', userId)
    .where('changeNumber', '>', startNumber)
    .orderBy('changeNumber')
    .limit(sql.lit(CHANGE_PAGE_SIZE + 1))
    .execute();

  const pageRows = rows.slice(0, CHANGE_PAGE_SIZE);
  return {
    items: await loadRecords(database, userId, pageRows),
    nextCursor: String(pageRows.at(-1)?.changeNumber ?? cursor),
    hasMore: rows.length > CHANGE_PAGE_SIZE,
  };
}

/** A record can be newer than its change row. Its next change number then follows the cursor, and it is sent again. */
async function loadRecords(database: Database, userId: string, rows: ChangeRow[]): Promise<Change[]> {
  const noteIds = getRecordIds(rows, 'note');
  const savedNoteIds = getRecordIds(rows, 'save');
  const notesById = keyBy(noteIds.length > 0 ? await listOwnNotes(database, userId, noteIds) : [], 'id');
  const savesByNoteId = keyBy(
    savedNoteIds.length > 0 ? await listSavesByNoteId(database, userId, savedNoteIds) : [],
    'noteId',
  );

  const changes: Change[] = [];
  for (const {recordType, recordId} of rows) {
    if (recordType === 'note') {
      changes.push({type: 'note', noteId: recordId, note: notesById[recordId] ?? null});
    } else if (recordType === 'save') {
      changes.push({type: 'save', noteId: recordId, save: savesByNoteId[recordId] ?? null});
    } else {
      changes.push({type: 'user', user: await getUser(database, userId)});
    }
  }
  return changes;
}

function getRecordIds(rows: ChangeRow[], recordType: Change['type']): string[] {
  return rows.filter((row) => row.recordType === recordType).map((row) => row.recordId);
}
