import {commentSchema} from '@viewing-notes/domain/api/comments';
import {feedPageSchema} from '@viewing-notes/domain/api/feed';
import {importJobSchema} from '@viewing-notes/domain/api/imports';
import {likeStateSchema, noteResponseSchema} from '@viewing-notes/domain/api/notes';
import {createPageSchema} from '@viewing-notes/domain/api/pagination';
import {priceReferenceSchema} from '@viewing-notes/domain/api/prices';
import {reportReceiptSchema} from '@viewing-notes/domain/api/reports';
import {authorSchema, profileSchema, userSchema, type Profile} from '@viewing-notes/domain/api/users';
import type {SyncController} from '../account.ts';
import type {AccountContext} from '../account-context.ts';
import {findEntry} from '../outbox/outbox-rows.ts';
import {writeSetting} from '../settings/setting-rows.ts';
import type {ApiClient} from './api-client.ts';
import type {HttpRequest} from './http-client.ts';

const commentPageSchema = createPageSchema(commentSchema);
const authorPageSchema = createPageSchema(authorSchema);

export function createApiClient({http, database}: AccountContext, sync: SyncController): ApiClient {
  /** For requests that change locally stored records, such as a note's comment count or a save's availability. */
  async function syncAfterResponse<Result>(response: Promise<Result>): Promise<Result> {
    const result = await response;
    void sync.syncNow();
    return result;
  }

  async function changeAvatar(request: Omit<HttpRequest, 'path'>): Promise<Profile> {
    const profile = await http.requestJson({...request, path: '/v1/me/avatar'}, profileSchema);
    database.runTransaction(() => writeSetting(database, 'user', userSchema.parse(profile)));
    return profile;
  }

  return {
    fetchFeed: (query, signal) => http.requestJson({method: 'GET', path: '/v1/feed', query, signal}, feedPageSchema),
    fetchNote: (noteId, signal) =>
      http.requestJson({method: 'GET', path: `/v1/notes/${noteId}`, signal}, noteResponseSchema),
    setLike: (noteId, isLiked) =>
      http.requestJson({method: isLiked ? 'PUT' : 'DELETE', path: `/v1/notes/${noteId}/like`}, likeStateSchema),
    fetchComments: (noteId, cursor) =>
      http.requestJson({method: 'GET', path: `/v1/notes/${noteId}/comments`, query: {cursor}}, commentPageSchema),
    async putComment(noteId, commentId, text) {
      // The comment must appear under the name that the user has just chosen.
      if (findEntry(database, 'displayName', 'profile')) {
        await sync.syncNow();
      }
      const path = `/v1/notes/${noteId}/comments/${commentId}`;
      return syncAfterResponse(http.requestJson({method: 'PUT', path, json: {text}}, commentSchema));
    },
    deleteComment: (noteId, commentId) =>
      syncAfterResponse(http.requestNoContent({method: 'DELETE', path: `/v1/notes/${noteId}/comments/${commentId}`})),
    markCommentsRead: (noteId, commentId) =>
      syncAfterResponse(
        http.requestNoContent({method: 'PUT', path: `/v1/notes/${noteId}/comment-read-marker`, json: {commentId}}),
      ),
    putReport: (reportId, report) =>
      http.requestJson({method: 'PUT', path: `/v1/reports/${reportId}`, json: report}, reportReceiptSchema),
    fetchBlockedUsers: (cursor) =>
      http.requestJson({method: 'GET', path: '/v1/me/blocks', query: {cursor}}, authorPageSchema),
    setBlock: (userId, isBlocked) =>
      syncAfterResponse(http.requestNoContent({method: isBlocked ? 'PUT' : 'DELETE', path: `/v1/me/blocks/${userId}`})),
    startImport: (jobId, imageUri, signal) =>
      http.requestJson({method: 'PUT', path: `/v1/imports/${jobId}`, imageUri, signal}, importJobSchema),
    fetchImport: (jobId, signal) =>
      http.requestJson({method: 'GET', path: `/v1/imports/${jobId}`, signal}, importJobSchema),
    cancelImport: (jobId) => http.requestNoContent({method: 'DELETE', path: `/v1/imports/${jobId}`}),
    fetchPriceReference: (query) =>
      http.requestJson({method: 'GET', path: '/v1/prices/reference', query}, priceReferenceSchema),
    uploadAvatar: (imageUri) => changeAvatar({method: 'PUT', imageUri}),
    deleteAvatar: () => changeAvatar({method: 'DELETE'}),
    locateAvatar: (avatarUrl) => http.locateImage(avatarUrl),
  };
}
