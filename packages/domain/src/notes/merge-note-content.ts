import difference from 'lodash/difference.js';
import get from 'lodash/get.js';
import intersection from 'lodash/intersection.js';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';
import {mergeText, type MergeVersions} from './merge-text.ts';
import {noteContentSchema, type NoteContent, type PhotoReference} from './note-content.ts';

/**
 * Three-way merge of a note. A change on one side applies. Where both sides changed a field, long texts are both kept
 * and otherwise the local value wins. Returns null when the result violates `noteContentSchema`.
 */
export function mergeNoteContent(versions: MergeVersions<NoteContent>): NoteContent | null {
  const agentRating = selectField(versions, 'agentRating');
  const privateDetails = selectField(versions, 'privateDetails');
  const mergedContent: NoteContent = {
    ...mergeByKey(versions),
    ...mergeFieldGroup(versions, ['dealType', 'price']),
    ...mergeFieldGroup(versions, ['floor', 'totalFloors']),
    ...mergeFieldGroup(versions, ['address', 'city', 'district']),
    notes: mergeOptionalText(selectField(versions, 'notes')),
    photos: mergePhotos(selectField(versions, 'photos')),
    agentRating: {...mergeByKey(agentRating), comment: mergeOptionalText(selectField(agentRating, 'comment'))},
    privateDetails: {
      ...mergeByKey(privateDetails),
      checklistAnswers: mergeByKey(selectField(privateDetails, 'checklistAnswers')),
      privateRemarks: mergeOptionalText(selectField(privateDetails, 'privateRemarks')),
    },
  };
  return noteContentSchema.safeParse(mergedContent).data ?? null;
}

/**
 * Whether a switch to public that came with `local` still holds for its merge result. Keeping both versions of a text
 * can bring back words that the user deleted in order to publish.
 */
export function isSafeToPublish({base, local}: MergeVersions<NoteContent>, mergedContent: NoteContent | null): boolean {
  const publicTextPaths = ['notes', 'agentRating.comment'];
  return (
    mergedContent !== null &&
    publicTextPaths.every(
      (path) => get(local, path) === get(base, path) || get(local, path) === get(mergedContent, path),
    )
  );
}

function selectField<Value, Key extends keyof Value>(
  versions: MergeVersions<Value>,
  key: Key,
): MergeVersions<Value[Key]> {
  return mapValues(versions, (version) => version[key]);
}

function mergeValue<Value>({base, local, remote}: MergeVersions<Value>): Value {
  return isEqual(local, base) ? remote : local;
}

/** A key that one side deleted is omitted. */
function mergeByKey<Value extends object>(versions: MergeVersions<Value>): Value {
  const keys = Object.keys({...versions.local, ...versions.remote}) as (keyof Value)[];
  const entries = keys.map((key) => [key, mergeValue(selectField(versions, key))]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/** Takes all of `fields` from one side, since a monthly rent must not become a sale price. */
function mergeFieldGroup<Field extends keyof NoteContent>(
  versions: MergeVersions<NoteContent>,
  fields: Field[],
): Pick<NoteContent, Field> {
  return mergeValue(mapValues(versions, (content) => pick(content, fields)));
}

function mergeOptionalText(versions: MergeVersions<string | null>): string {
  return mergeText(mapValues(versions, (text) => text ?? ''));
}

/** Applies both sides' additions and removals. The order is the local one if it changed, and otherwise the remote. */
function mergePhotos(versions: MergeVersions<PhotoReference[]>): PhotoReference[] {
  const {base, local, remote} = mapValues(versions, (photos) => photos.map(({id}) => id));
  const isReorderedLocally = !isEqual(local, union(intersection(base, local), local));
  const orderedIds = isReorderedLocally ? union(local, remote) : union(remote, local);
  const removedIds = difference(base, intersection(local, remote));
  const allPhotos = [...versions.local, ...versions.remote];
  return difference(orderedIds, removedIds).map((id) => ({
    id,
    // Readers never see an ad image, so that flag wins a disagreement.
    isAdImage: allPhotos.some((photo) => photo.id === id && photo.isAdImage),
  }));
}
