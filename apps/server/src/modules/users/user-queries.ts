import type {Author, Profile, User} from '@viewing-notes/domain/api/users';
import {expressionBuilder, type RawBuilder, sql} from 'kysely';
import {jsonBuildObject} from 'kysely/helpers/postgres';
import type {Database} from '../../database/connection.ts';
import type {Tables} from '../../database/tables.ts';
import {createAccountDeletedError} from './user-transaction.ts';

const users = expressionBuilder<Tables, 'users'>();

// Null without an avatar. The version makes image caches fetch a replaced one.
const avatarUrl = sql<string | null>`'/v1/users/' || users.id || '/avatar?version=' || users.avatar_version`;

/** A `users` row as other users see it. */
export const authorJson: RawBuilder<Author> = jsonBuildObject({
  id: users.ref('users.id'),
  displayName: users.case().when(users.ref('users.isDisplayNameConfirmed')).then(users.ref('users.displayName')).end(),
  avatarUrl,
});

export async function getUser(database: Database, userId: string): Promise<User> {
  const row = await database
    .selectFrom('users')
    .select(['id', 'authProvider', 'displayName', 'isDisplayNameConfirmed', 'defaultVisibility', 'createdAt'])
    .select(avatarUrl.as('avatarUrl'))
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createAccountDeletedError());
  return {...row, createdAt: row.createdAt.toISOString()};
}

export async function getProfile(database: Database, userId: string): Promise<Profile> {
  const user = await getUser(database, userId);
  const counts = await database
    .selectFrom('notes')
    .select(({fn, lit}) => [
      fn.countAll<number>().as('noteCount'),
      fn.countAll<number>().filterWhere('visibility', '=', 'public').as('publicNoteCount'),
      fn.coalesce(fn.sum<number>('likeCount'), lit(0)).as('likesReceivedCount'),
    ])
    .where('ownerId', '=', userId)
    .executeTakeFirstOrThrow();
  return {...user, ...counts};
}
