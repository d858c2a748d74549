import * as z from 'zod';

const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'too_long',
  'out_of_range',
  'not_a_number',
  'not_an_integer',
  'ambiguous_number',
  'unsupported_character',
  'floor_is_zero',
  'floor_above_total',
  'not_below_total',
  'unknown_city',
  'unknown_district',
  'outside_taiwan',
  'unsupported_url',
  'blocked_term',
] as const;

export const fieldErrorsSchema = z.record(z.string(), z.enum(FIELD_ERROR_CODES));

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

/** Maps a dot-separated field path, such as `agentRating.comment`, to its first error. */
export type FieldErrors = z.infer<typeof fieldErrorsSchema>;

/** Builds the options of a zod refinement whose failure maps to `code`. */
export function describeRefinement(
  code: FieldErrorCode,
  message: string,
): {message: string; params: {code: FieldErrorCode}} {
  return {message, params: {code}};
}

export function collectFieldErrors(issues: readonly z.core.$ZodIssue[]): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of issues) {
    fieldErrors[issue.path.join('.')] ??= getFieldErrorCode(issue);
  }
  return fieldErrors;
}

function getFieldErrorCode(issue: z.core.$ZodIssue): FieldErrorCode {
  switch (issue.code) {
    case 'custom':
      return issue.params?.code ?? 'invalid';
    case 'too_small':
      return issue.origin === 'string' ? 'required' : 'out_of_range';
    case 'too_big':
      return issue.origin === 'string' || issue.origin === 'array' ? 'too_long' : 'out_of_range';
    case 'invalid_type':
      return issue.expected === 'int' ? 'not_an_integer' : 'invalid';
    default:
      return 'invalid';
  }
}
