import uniq from 'lodash/uniq.js';

// A Taiwanese mobile or landline number has 9 or 10 digits, of which +886 replaces the leading 0.
const PHONE_NUMBER_PATTERN = /(?<!\d)(?:\+886[ -]?0?|0)([2-9](?:[ ().-]{0,2}\d){7,8})(?!\d)/g;

/** Returns the phone numbers in free text, as national numbers without separators. */
export function findPhoneNumbers(text: string): string[] {
  const matches = Array.from(text.normalize('NFKC').matchAll(PHONE_NUMBER_PATTERN));
  return uniq(matches.map((match) => `0${match[1]}`.replace(/\D/g, '')));
}
