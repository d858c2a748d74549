import * as z from 'zod';
import {
  homeDescriptionSchema,
  noteContentSchema,
  photoReferenceSchema,
  privateDetailsSchema,
} from '../notes/note-content.ts';
import {UPLOAD_STATES, VISIBILITIES} from '../notes/note-enums.ts';
import {idSchema, timestampSchema} from '../validation/text-schemas.ts';
import {errorResponseSchema} from './errors.ts';
import {authorSchema} from './users.ts';

export const revisionSchema = z.int32().min(0);

/** Identifies a write for replay, and the revision that it was based on; 0 creates the record. */
export const mutationShape = {mutationId: idSchema, baseRevision: revisionSchema};

export const noteParamsSchema = z.object({noteId: idSchema});

const engagementCountsSchema = z.object({
  likeCount: z.number().int(),
  saveCount: z.number().int(),
  commentCount: z.number().int(),
});

const commonNoteSchema = homeDescriptionSchema.extend({
  ...engagementCountsSchema.shape,
  id: idSchema,
  ownerId: idSchema,
  overallScore: z.number(),
  visibility: z.enum(VISIBILITIES),
  publishedAt: timestampSchema.nullable(),
  popularity: z.number(),
  updatedAt: timestampSchema,
});

/** The server reports `pending` or `uploaded`; only the phone knows `failed`. */
const ownPhotoSchema = photoReferenceSchema.extend({
  width: z.number().int().nullable(),
  height: z.number().int().nullable(),
  uploadState: z.enum(UPLOAD_STATES),
});

/** A note as its owner receives it. */
export const ownNoteSchema = commonNoteSchema.extend({
  photos: z.array(ownPhotoSchema),
  privateDetails: privateDetailsSchema,
  revision: revisionSchema,
  /** 0 on creation. */
  visibilityRevision: revisionSchema,
  hidden: z.boolean(),
  unreadCommentCount: z.number().int(),
  createdAt: timestampSchema,
});

/** The allowlist of what readers receive. `photos` holds the uploaded photos other than ad images. */
export const publicNoteSchema = commonNoteSchema.extend({
  photos: z.array(z.object({id: idSchema, width: z.number().int(), height: z.number().int()})),
  owner: authorSchema,
  isLiked: z.boolean(),
  /** Whether `saveCount` includes the caller's save. */
  isSaved: z.boolean(),
});

/** Response of GET /v1/notes/:noteId. */
export const noteResponseSchema = z.union([ownNoteSchema, publicNoteSchema]);

/** Body of PUT /v1/notes/:noteId, which responds with the own note. */
export const noteWriteSchema = noteContentSchema.safeExtend(mutationShape);

/** Body of PUT /v1/notes/:noteId/visibility, which responds with the own note. */
export const visibilityWriteSchema = z.object({
  visibility: z.enum(VISIBILITIES),
  baseVisibilityRevision: revisionSchema,
  /** Without it, a replayed switch to private applies again and reverses a later switch to public. */
  mutationId: idSchema.optional(),
});

/** The 409 response of both note writes. */
export const noteConflictSchema = errorResponseSchema.extend({note: ownNoteSchema});

/** Response of PUT and DELETE /v1/notes/:noteId/like. */
export const likeStateSchema = engagementCountsSchema.extend({isLiked: z.boolean()});

export type EngagementCounts = z.infer<typeof engagementCountsSchema>;
export type OwnPhoto = z.infer<typeof ownPhotoSchema>;
export type OwnNote = z.infer<typeof ownNoteSchema>;
export type PublicNote = z.infer<typeof publicNoteSchema>;
export type NoteWrite = z.infer<typeof noteWriteSchema>;
export type VisibilityWrite = z.infer<typeof visibilityWriteSchema>;
export type LikeState = z.infer<typeof likeStateSchema>;
