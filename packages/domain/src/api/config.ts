import * as z from 'zod';
import {MAX_PHOTO_COUNT} from '../notes/note-limits.ts';

export const remoteConfigSchema = z.object({
  import_enabled: z.boolean(),
  max_photos: z.number().int().min(0).max(MAX_PHOTO_COUNT),
});

export type RemoteConfig = z.infer<typeof remoteConfigSchema>;

export const DEFAULT_REMOTE_CONFIG: RemoteConfig = {import_enabled: true, max_photos: MAX_PHOTO_COUNT};
