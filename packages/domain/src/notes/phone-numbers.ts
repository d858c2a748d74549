import uniq from 'lodash/uniq.js';

// A Taiwanese mobile or landline number has 9 or 10 digits, of which +886 replaces the leading 0.
// No separator precedes its last digit, so a digit of the following text is not appended to a 9-digit number.
const PHONE_NUMBER_PATTERN = /(?<!\d)(?:\+886[ -]?0?|0)([2-9](?:[ ().-]{0,2}\d){6,7}\d)(?!\d)/g;

/** Returns the phone numbers in free text, as national numbers without separators. */
export function findPhoneNumbers(text: string): string[] {
  const matches = Array.from(text.normalize('NFKC').matchAll(PHONE_NUMBER_PATTERN));
  return uniq(matches.map((match) => `0${match[1]}`.replace(/\D/g, '')));
}
