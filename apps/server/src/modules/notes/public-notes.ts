import type {PublicNote} from '@viewing-notes/domain/api/notes';
import type {HomeDescription} from '@viewing-notes/domain/notes/note-content';
import {type Expression, expressionBuilder, type RawBuilder, sql} from 'kysely';
import {jsonBuildObject} from 'kysely/helpers/postgres';
import type {Database} from '../../database/connection.ts';
import type {Tables} from '../../database/tables.ts';
import {authorJson} from '../users/user-queries.ts';
import {createNoteNotFoundError, isNoteReadableBy, type NoteRequest, type ViewerId} from './note-access.ts';
import {DESCRIPTION_COLUMNS} from './note-columns.ts';

type DescriptionExpressions = {[Field in keyof HomeDescription]: Expression<HomeDescription[Field]>};

const {ref, exists, selectFrom} = expressionBuilder<Tables, 'notes'>();

const descriptionExpressions = Object.fromEntries(
  DESCRIPTION_COLUMNS.map((column): [string, Expression<unknown>] => [column, ref(`notes.${column}`)]),
) as DescriptionExpressions;

/** A `notes` row as a reader receives it. The enclosing query must apply a condition of note-access.ts. */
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

export async function getPublicNote(database: Database, {userId, noteId}: NoteRequest): Promise<PublicNote> {
  const {note} = await database
    .selectFrom('notes')
    .select(buildPublicNoteJson(userId).as('note'))
    .where('id', '=', noteId)
    .where(isNoteReadableBy(userId))
    .executeTakeFirstOrThrow(() => createNoteNotFoundError());
  return note;
}

function hasViewerRow(table: 'likes' | 'saves', viewerId: ViewerId): Expression<boolean> {
  return exists(
    selectFrom(table).whereRef('noteId', '=', 'notes.id').where('userId', '=', viewerId),
  ).$castTo<boolean>();
}

function formatTimestamp(timestamp: Expression<Date | null>): RawBuilder<string | null> {
  return sql`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
