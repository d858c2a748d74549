import {collectFieldErrors} from '@viewing-notes/domain/validation/field-errors';
import buildSerializer, {type Schema} from 'fast-json-stringify';
import type {FastifySchemaCompiler, FastifySerializerCompiler} from 'fastify';
import * as z from 'zod';
import {HttpError} from './http-error.ts';

const MAX_REPORTED_ISSUE_COUNT = 50;
const VALUE_CONSTRAINT_KEYWORDS = ['format', 'pattern', 'minimum', 'maximum', 'minLength', 'maxLength', 'default'];

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({schema, httpPart}) =>
  (input) => {
    const result = schema.safeParse(input);
    if (result.success) {
      return {value: result.data};
    }
    const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    const message = issues.map((issue) => `${[httpPart, ...issue.path].join('.')}: ${issue.message}`).join('; ');
    return {error: new HttpError('invalid_request', message, {fieldErrors: collectFieldErrors(issues)})};
  };

/**
 * Compiles a serializer that writes only the fields that `schema` declares, which makes each response schema an
 * allowlist. Value constraints are dropped, so that stored data stays readable after an input rule is tightened.
 */
export function buildAllowlistSerializer(schema: z.ZodType): (value: unknown) => string {
  const jsonSchema = z.toJSONSchema(schema, {
    // This target writes `nullable`. The others write `anyOf`, which the serializer resolves by validating each value.
    target: 'openapi-3.0',
    override: (node) => {
      for (const keyword of VALUE_CONSTRAINT_KEYWORDS) {
        delete node.jsonSchema[keyword];
      }
      // An undeclared field is omitted either way, but `false` would also stop its object from matching in a union.
      if (node.jsonSchema.additionalProperties === false) {
        delete node.jsonSchema.additionalProperties;
      }
    },
  });
  return buildSerializer(jsonSchema as Schema);
}

export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({schema}) => buildAllowlistSerializer(schema);

/** The `response` of a route that answers 204. */
export const NO_CONTENT_RESPONSE = {204: z.null().describe('No content')};
