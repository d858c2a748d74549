import type {NoteListQuery} from '../../data/account.ts';

/** Bopomofo letters and tone marks. */
const ZHUYIN_PATTERN = /[ㄅ-ㄩˉˊˇˋ˙]/g;

export const DEFAULT_QUERY: NoteListQuery = {
  sort: 'newest',
  dealType: null,
  city: null,
  decisionStatus: null,
  searchText: '',
};

/** A text input also reports the syllable that a Zhuyin keyboard is still composing, which would match no note. */
export function removeComposingText(query: NoteListQuery): NoteListQuery {
  return {...query, searchText: query.searchText.replace(ZHUYIN_PATTERN, ' ')};
}
