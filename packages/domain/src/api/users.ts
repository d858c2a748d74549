import * as z from 'zod';
import {VISIBILITIES} from '../notes/note-enums.ts';
import {createTextSchema, idSchema, timestampSchema} from '../validation/text-schemas.ts';

export const AUTH_PROVIDERS = ['apple', 'google'] as const;
export type AuthProvider = (typeof AUTH_PROVIDERS)[number];

export const MAX_DISPLAY_NAME_LENGTH = 30;
const MAX_PROVIDER_NAME_LENGTH = 500;
const MAX_CREDENTIAL_LENGTH = 8192;

export const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1);

export const userParamsSchema = z.object({userId: idSchema});

/** A path relative to the API's base URL. It changes with each upload and requires a session. */
const avatarUrlSchema = z.string().nullable();

export const userSchema = z.object({
  id: idSchema,
  authProvider: z.enum(AUTH_PROVIDERS),
  /** Empty when the provider supplied no name and the user has not chosen one. */
  displayName: z.string(),
  isDisplayNameConfirmed: z.boolean(),
  avatarUrl: avatarUrlSchema,
  defaultVisibility: z.enum(VISIBILITIES),
  createdAt: timestampSchema,
});

/** Response of GET and PATCH /v1/me, and of PUT and DELETE /v1/me/avatar. */
export const profileSchema = userSchema.extend({
  noteCount: z.number().int(),
  publicNoteCount: z.number().int(),
  likesReceivedCount: z.number().int(),
});

/** Body of PATCH /v1/me. Sending `displayName` also confirms it. */
export const profileUpdateSchema = z.object({
  displayName: displayNameSchema.optional(),
  defaultVisibility: z.enum(VISIBILITIES).optional(),
});

/** A user as other users see them; also an item of GET /v1/me/blocks. */
export const authorSchema = z.object({
  id: idSchema,
  /** Null until confirmed, because the provider supplies a legal name. */
  displayName: z.string().nullable(),
  avatarUrl: avatarUrlSchema,
});

/** Body of POST /v1/sessions. The server truncates `displayName` to MAX_DISPLAY_NAME_LENGTH. */
export const sessionRequestSchema = z.object({
  provider: z.enum(AUTH_PROVIDERS),
  identityToken: createTextSchema(MAX_CREDENTIAL_LENGTH).min(1),
  nonce: createTextSchema(MAX_CREDENTIAL_LENGTH).optional(),
  authorizationCode: createTextSchema(MAX_CREDENTIAL_LENGTH).optional(),
  displayName: createTextSchema(MAX_PROVIDER_NAME_LENGTH).optional(),
});

export const sessionSchema = z.object({sessionToken: z.string(), user: userSchema});

export type User = z.infer<typeof userSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
export type Author = z.infer<typeof authorSchema>;
export type SessionRequest = z.infer<typeof sessionRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
