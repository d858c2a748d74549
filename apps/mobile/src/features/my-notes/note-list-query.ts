import {normalizeSearchText} from '@viewing-notes/domain/text/normalize-text';
import type {NoteListQuery} from '../../data/account.ts';
import type {Draft} from '../../data/local-records.ts';

export const DEFAULT_QUERY: NoteListQuery = {
  sort: 'newest',
  dealType: null,
  city: null,
  decisionStatus: null,
  searchText: '',
};

export function hasFilter({dealType, city, decisionStatus, searchText}: NoteListQuery): boolean {
  return dealType !== null || city !== null || decisionStatus !== null || searchText.trim() !== '';
}

/** Applies the list's filters to a draft. The search covers its title, address and notes. */
export function isDraftMatching({values}: Draft, query: NoteListQuery): boolean {
  const fullAddress = [values.city, values.district, values.address].join('');
  const draftText = normalizeSearchText([values.title, fullAddress, values.notes].join('\n'));
  const searchWords = normalizeSearchText(query.searchText).split(/\s+/);
  return (
    (query.dealType === null || query.dealType === values.dealType) &&
    (query.city === null || query.city === values.city) &&
    (query.decisionStatus === null || query.decisionStatus === values.privateDetails.decisionStatus) &&
    searchWords.every((word) => draftText.includes(word))
  );
}
