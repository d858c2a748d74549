import type {OwnPhoto} from '@viewing-notes/domain/api/notes';
import {buildPublicAddress} from '@viewing-notes/domain/geography/address';
import {type HomeDescription, homeDescriptionSchema, type NoteContent} from '@viewing-notes/domain/notes/note-content';
import {calculateOverallScore} from '@viewing-notes/domain/notes/scores';
import {normalizeSearchText} from '@viewing-notes/domain/text/normalize-text';
import type {Insertable} from 'kysely';
import mapValues from 'lodash/mapValues.js';
import round from 'lodash/round.js';
import type {NotesTable} from '../../database/tables.ts';

// Three decimals place a home within about 100 m.
const PUBLIC_LOCATION_PRECISION = 3;

const PENDING_PHOTO = {width: null, height: null, uploadState: 'pending'} as const;

/** Each field of a home's description is stored in the column of the same name. */
export const DESCRIPTION_COLUMNS = homeDescriptionSchema.keyof().options;

/** Maps `content` to columns, with the values derived from it. A photo in `storedPhotos` keeps its upload state. */
export function toContentColumns(
  content: NoteContent,
  storedPhotos: OwnPhoto[],
): Omit<Insertable<NotesTable>, 'id' | 'ownerId'> {
  const photos: OwnPhoto[] = content.photos.map((photo) => ({
    ...(storedPhotos.find(({id}) => id === photo.id) ?? PENDING_PHOTO),
    ...photo,
  }));
  return {
    ...content,
    photos: JSON.stringify(photos),
    overallScore: calculateOverallScore(content),
    complexKey: toComplexKey(content.complexName),
    publicAddress: buildPublicAddress(content),
    publicLocation:
      content.location && mapValues(content.location, (degrees) => round(degrees, PUBLIC_LOCATION_PRECISION)),
  };
}

/** The form in which two spellings of a complex name are equal. */
export function toComplexKey(complexName: string | null): string | null {
  return complexName === null ? null : normalizeSearchText(complexName).replaceAll(/\s/g, '');
}

/** The typed texts that readers receive, by field path. */
export function getPublicTexts(description: HomeDescription): Record<string, string | null> {
  return {
    title: description.title,
    address: buildPublicAddress(description),
    complexName: description.complexName,
    notes: description.notes,
    'agentRating.comment': description.agentRating.comment,
  };
}
