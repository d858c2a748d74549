import * as z from 'zod';
import {describeRefinement} from './field-errors.ts';

// PostgreSQL rejects U+0000 in text and unpaired surrogates in jsonb. The u flag excludes paired surrogates.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

/** IDs are lowercased because they also name files, which PostgreSQL's case-insensitive uuid type does not cover. */
export const idSchema = z.uuid().toLowerCase();

export const timestampSchema = z.iso.datetime();

/** Trimmed text of 0 to `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      describeRefinement('unsupported_character', 'text must not contain U+0000 or an unpaired surrogate'),
    );
}

/** Like `createTextSchema`, but missing or blank text becomes null. */
export function createOptionalTextSchema(maxLength: number): z.ZodDefault<z.ZodNullable<z.ZodString>> {
  return createTextSchema(maxLength)
    .nullable()
    .overwrite((text) => (text === '' ? null : text))
    .default(null);
}
