import type {PhotoSize} from '@viewing-notes/domain/api/images';

export interface NoteKey {
  ownerId: string;
  noteId: string;
}

/** The directories that hold every file of a user. */
export function getUserDirectories(userId: string): string[] {
  return [`photos/${userId}`, `avatars/${userId}`, `imports/${userId}`];
}

export function getPhotoDirectory({ownerId, noteId}: NoteKey): string {
  return `photos/${ownerId}/${noteId}`;
}

export function getPhotoPath(noteKey: NoteKey, photoId: string, size: PhotoSize): string {
  return `${getPhotoDirectory(noteKey)}/${photoId}${size === 'thumbnail' ? '.thumbnail' : ''}.jpg`;
}

export function getAvatarPath(userId: string): string {
  return `avatars/${userId}/avatar.jpg`;
}

export function getImportImagePath(userId: string, jobId: string): string {
  return `imports/${userId}/${jobId}`;
}
