import type {Comment} from '@viewing-notes/domain/api/comments';
import type {FeedQuery} from '@viewing-notes/domain/api/feed';
import type {ImportJob} from '@viewing-notes/domain/api/imports';
import type {LikeState, OwnNote, PublicNote} from '@viewing-notes/domain/api/notes';
import type {Page} from '@viewing-notes/domain/api/pagination';
import type {PriceReference, PriceReferenceQuery} from '@viewing-notes/domain/api/prices';
import type {ReportReceipt, ReportWrite} from '@viewing-notes/domain/api/reports';
import type {Author, Profile} from '@viewing-notes/domain/api/users';
import type {ImageLocator} from '../../platform/storage-services.ts';

/** The requests that need a connection. Each rejects with `ApiError` or `NetworkError`. */
export interface ApiClient {
  fetchFeed(query: Partial<FeedQuery>, signal?: AbortSignal): Promise<Page<PublicNote>>;
  fetchNote(noteId: string, signal?: AbortSignal): Promise<OwnNote | PublicNote>;
  setLike(noteId: string, isLiked: boolean): Promise<LikeState>;
  fetchComments(noteId: string, cursor?: string): Promise<Page<Comment>>;
  putComment(noteId: string, commentId: string, text: string): Promise<Comment>;
  deleteComment(noteId: string, commentId: string): Promise<void>;
  markCommentsRead(noteId: string, newestCommentId: string): Promise<void>;
  putReport(reportId: string, report: ReportWrite): Promise<ReportReceipt>;
  fetchBlockedUsers(cursor?: string): Promise<Page<Author>>;
  setBlock(userId: string, isBlocked: boolean): Promise<void>;
  startImport(jobId: string, imageUri: string, signal: AbortSignal): Promise<ImportJob>;
  fetchImport(jobId: string, signal: AbortSignal): Promise<ImportJob>;
  cancelImport(jobId: string): Promise<void>;
  fetchPriceReference(query: PriceReferenceQuery): Promise<PriceReference>;
  uploadAvatar(imageUri: string): Promise<Profile>;
  deleteAvatar(): Promise<Profile>;
  locateAvatar(avatarUrl: string): ImageLocator;
}
