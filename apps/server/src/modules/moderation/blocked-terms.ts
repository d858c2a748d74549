import {normalizeSearchText} from '@viewing-notes/domain/text/normalize-text';
import escapeRegExp from 'lodash/escapeRegExp.js';
import type {Database} from '../../database/connection.ts';
import {HttpError} from '../../http/http-error.ts';

/** Rejects with `blocked_term` when a text of `textsByField` contains a term of the moderator's table. */
export async function rejectBlockedTerms(
  database: Database,
  textsByField: Record<string, string | null>,
): Promise<void> {
  const rows = await database.selectFrom('blockedTerms').select('term').execute();
  const terms = rows.map(({term}) => removeSpaces(normalizeSearchText(term))).filter((term) => term !== '');
  const blockedFields = Object.keys(textsByField).filter((field) => containsAnyTerm(textsByField[field] ?? '', terms));
  if (blockedFields.length > 0) {
    throw new HttpError('blocked_term', `A blocked term occurs in ${blockedFields.join(', ')}`, {
      fieldErrors: Object.fromEntries(blockedFields.map((field) => [field, 'blocked_term'])),
    });
  }
}

function containsAnyTerm(text: string, terms: string[]): boolean {
  const normalizedText = normalizeSearchText(text);
  const compactText = removeSpaces(normalizedText);
  return terms.some((term) => compactText.includes(term) && buildTermPattern(term).test(normalizedText));
}

/** Allows spaces between the characters. A Latin term matches whole words only, so that "ass" allows "glass". */
function buildTermPattern(term: string): RegExp {
  const startBoundary = /^[a-z]/.test(term) ? '(?<![a-z])' : '';
  const endBoundary = /[a-z]$/.test(term) ? '(?![a-z])' : '';
  return new RegExp(startBoundary + [...term].map(escapeRegExp).join('\\s*') + endBoundary);
}

function removeSpaces(text: string): string {
  return text.replaceAll(/\s/g, '');
}
