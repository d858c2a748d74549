import type {PublicNote} from '@viewing-notes/domain/api/notes';
import type {HomeDescription} from '@viewing-notes/domain/notes/note-content';
import {type Expression, expressionBuilder, type RawBuilder, sql} from 'kysely';
import {jsonBuildObject} from 'kysely/helpers/postgres';
import type {Database} from '../../database/connection.ts';
import {type BindParameter, createQueryTemplate} from '../../database/query-template.ts';
import type {Tables} from '../../database/tables.ts';
import {authorJson} from '../users/user-queries.ts';
import {createNoteNotFoundError, isNoteReadableBy, type NoteRequest, type ViewerId} from './note-access.ts';
import {DESCRIPTION_COLUMNS} from './note-columns.ts';

type DescriptionExpressions = {[Field in keyof HomeDescription]: Expression<HomeDescription[Field]>};

const {ref, selectFrom} = expressionBuilder<Tables, 'notes'>();

const descriptionExpressions = Object.fromEntries(
  DESCRIPTION_COLUMNS.map((column): [string, Expression<unknown>] => [column, ref(`notes.${column}`)]),
) as DescriptionExpressions;

/**
 * A `notes` row as a reader receives it. The enclosing query must apply a condition of note-access.ts.
 * PostgreSQL's json_build_object takes at most 50 fields.
 */
export function buildPublicNoteJson(viewerId: ViewerId): RawBuilder<PublicNote> {
  return jsonBuildObject({
    ...descriptionExpressions,
    address: ref('notes.publicAddress'),
    location: ref('notes.publicLocation'),
    photos: ref('notes.publicPhotos'),
    id: ref('notes.id'),
    ownerId: ref('notes.ownerId'),
    overallScore: ref('notes.overallScore'),
    visibility: ref('notes.visibility'),
    likeCount: ref('notes.likeCount'),
    saveCount: ref('notes.saveCount'),
    commentCount: ref('notes.commentCount'),
    popularity: ref('notes.popularity'),
    publishedAt: formatTimestamp(ref('notes.publishedAt')),
    updatedAt: formatTimestamp(ref('notes.updatedAt')).$notNull(),
    owner: selectFrom('users')
      .select(authorJson.as('author'))
      .whereRef('users.id', '=', 'notes.ownerId')
      .$asScalar()
      .$notNull(),
    isLiked: hasViewerRow('likes', viewerId),
    isSaved: hasViewerRow('saves', viewerId),
  });
}

const findPublicNotes = createQueryTemplate((database, bindParameter: BindParameter<NoteRequest>) => {
  const userId = bindParameter((request) => request.userId);
  const noteId = bindParameter((request) => request.noteId);
  return database
    .selectFrom('notes')
    .select(buildPublicNoteJson(userId).as('note'))
    .where('id', '=', noteId)
    .where(isNoteReadableBy(userId));
});

export async function getPublicNote(database: Database, request: NoteRequest): Promise<PublicNote> {
  const [row] = await findPublicNotes(database, request);
  if (!row) {
    throw createNoteNotFoundError();
  }
  return row.note;
}

/** With EXISTS, PostgreSQL may read all of the viewer's rows in `table` instead of looking up one. */
function hasViewerRow(table: 'likes' | 'saves', viewerId: ViewerId): Expression<boolean> {
  const viewerRow = selectFrom(table)
    .select('noteId')
    .whereRef('noteId', '=', 'notes.id')
    .where('userId', '=', viewerId);
  return sql`${viewerRow} is not null`;
}

function formatTimestamp(timestamp: Expression<Date | null>): RawBuilder<string | null> {
  return sql`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
