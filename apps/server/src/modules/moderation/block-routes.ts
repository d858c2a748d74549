import {createPageSchema, type Page, type PageQuery, pageQuerySchema} from '@viewing-notes/domain/api/pagination';
import {type Author, authorSchema, userParamsSchema} from '@viewing-notes/domain/api/users';
import type {Database, DatabaseTransaction} from '../../database/connection.ts';
import type {Services} from '../../dependencies.ts';
import type {App} from '../../http/app-type.ts';
import {HttpError} from '../../http/http-error.ts';
import {buildPage, parseCursor} from '../../http/pagination.ts';
import {RATE_LIMITS} from '../../http/rate-limits.ts';
import {NO_CONTENT_RESPONSE} from '../../http/schema-compilers.ts';
import {authorJson} from '../users/user-queries.ts';
import {createAccountDeletedError} from '../users/user-transaction.ts';

interface Block {
  blockerId: string;
  blockedId: string;
}

const BLOCK_SCHEMA = {params: userParamsSchema, response: NO_CONTENT_RESPONSE};

export function registerBlockRoutes(app: App, {database}: Services): void {
  app.get(
    '/v1/me/blocks',
    {
      schema: {
        summary: 'List the blocked users',
        querystring: pageQuerySchema,
        response: {200: createPageSchema(authorSchema)},
      },
    },
    ({userId, query}) => getBlockedUserPage(database, userId, query),
  );

  app.put(
    '/v1/me/blocks/:userId',
    {config: {rateLimit: RATE_LIMITS.block}, schema: {summary: 'Block a user', ...BLOCK_SCHEMA}},
    async ({userId, params}, reply) => {
      await createBlock(database, {blockerId: userId, blockedId: params.userId});
      return reply.code(204).send(null);
    },
  );

  app.delete(
    '/v1/me/blocks/:userId',
    {config: {rateLimit: RATE_LIMITS.block}, schema: {summary: 'Unblock a user', ...BLOCK_SCHEMA}},
    async ({userId, params}, reply) => {
      await deleteBlock(database, {blockerId: userId, blockedId: params.userId});
      return reply.code(204).send(null);
    },
  );
}

async function createBlock(database: Database, block: Block): Promise<void> {
  if (block.blockedId === block.blockerId) {
    throw new HttpError('invalid_request', "userId must not be the caller's own ID", {
      fieldErrors: {userId: 'invalid'},
    });
  }
  await database.transaction().execute(async (transaction) => {
    const lockedUserIds = await lockUsers(transaction, block);
    if (!lockedUserIds.includes(block.blockerId)) {
      throw createAccountDeletedError();
    }
    if (!lockedUserIds.includes(block.blockedId)) {
      throw new HttpError('not_found', `userId ${block.blockedId} names no user`);
    }
    await transaction
      .insertInto('blocks')
      .values(block)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

async function deleteBlock(database: Database, block: Block): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, block);
    await transaction
      .deleteFrom('blocks')
      .where((builder) => builder.and(block))
      .execute();
  });
}

/** Waits for both users' running writes, so that no save or comment commits unseen by the block's change trigger. */
async function lockUsers(transaction: DatabaseTransaction, {blockerId, blockedId}: Block): Promise<string[]> {
  const users = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', 'in', [blockerId, blockedId])
    .where('deletedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return users.map((user) => user.id);
}

async function getBlockedUserPage(
  database: Database,
  blockerId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<Author>> {
  const after = parseCursor(cursor);
  let query = database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['blocks.createdAt', authorJson.as('author')])
    .where('blockerId', '=', blockerId)
    .where('users.deletedAt', 'is', null);
  if (after) {
    query = query.where(({eb, refTuple, tuple}) =>
      eb(refTuple('blocks.createdAt', 'blockedId'), '<', tuple(new Date(after.sortKey), after.id)),
    );
  }
  const rows = await query
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('blockedId', 'desc')
    .limit(limit + 1)
    .execute();
  // The block hides the avatar too, which may be the reason for it.
  const pageRows = rows.map(({author, createdAt}) => ({
    item: {...author, avatarUrl: null},
    id: author.id,
    sortKey: createdAt.getTime(),
  }));
  return buildPage(pageRows, limit);
}
