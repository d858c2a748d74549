import type {Page, PageQuery} from '@viewing-notes/domain/api/pagination';
import type {Save} from '@viewing-notes/domain/api/saves';
import {type SelectQueryBuilder, sql} from 'kysely';
import type {Database} from '../../database/connection.ts';
import {type BindParameter, createQueryTemplate} from '../../database/query-template.ts';
import type {Tables} from '../../database/tables.ts';
import {buildPage, parseCursor} from '../../http/pagination.ts';
import {isNoteReadableBy, type ViewerId} from '../notes/note-access.ts';
import {buildPublicNoteJson} from '../notes/public-notes.ts';

type SaveRow = Omit<Save, 'createdAt'> & {createdAt: Date};

const findSaves = createQueryTemplate((database, bindParameter: BindParameter<{userId: string; noteIds: string[]}>) => {
  const userId = bindParameter((input) => input.userId);
  const noteIds = bindParameter((input) => input.noteIds);
  return selectSaves(database, userId).where('saves.noteId', '=', sql<string>`any(${noteIds})`);
});

export async function listSavesByNoteId(database: Database, userId: string, noteIds: string[]): Promise<Save[]> {
  const rows = await findSaves(database, {userId, noteIds});
  return rows.map(toSave);
}

/** Lists the newest first. */
export async function getSavePage(database: Database, userId: string, {cursor, limit}: PageQuery): Promise<Page<Save>> {
  const after = parseCursor(cursor);
  let query = selectSaves(database, userId).orderBy('saves.createdAt', 'desc').orderBy('saves.noteId', 'desc');
  if (after) {
    query = query.where(({eb, refTuple, tuple}) =>
      eb(refTuple('saves.createdAt', 'saves.noteId'), '<', tuple(new Date(after.sortKey), after.id)),
    );
  }
  const rows = await query.limit(limit + 1).execute();
  const pageRows = rows.map((row) => ({item: toSave(row), id: row.noteId, sortKey: row.createdAt.getTime()}));
  return buildPage(pageRows, limit);
}

function selectSaves(database: Database, userId: ViewerId): SelectQueryBuilder<Tables, 'saves', SaveRow> {
  return database
    .selectFrom('saves')
    .select(['saves.noteId', 'saves.memo', 'saves.revision', 'saves.createdAt'])
    .select(({selectFrom}) =>
      selectFrom('notes')
        .select(buildPublicNoteJson(userId).as('note'))
        .whereRef('notes.id', '=', 'saves.noteId')
        .where(isNoteReadableBy(userId))
        .as('note'),
    )
    .where('saves.userId', '=', userId);
}

function toSave(row: SaveRow): Save {
  return {...row, createdAt: row.createdAt.toISOString()};
}
