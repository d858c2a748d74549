import {inspect} from 'node:util';
import pg from 'pg';
import {expect, test} from 'vitest';
import {ProviderUnavailableError} from '../../src/providers/provider-types.ts';
import {redactError} from '../../src/providers/redact-error.ts';

const PRIVATE_TEXT = '和平東路二段96巷15號';

function createDatabaseError() {
  return Object.assign(new pg.DatabaseError(`invalid input: "${PRIVATE_TEXT}"`, 0, 'error'), {
    code: '23514',
    constraint: 'notes_price_check',
    detail: `Failing row contains (${PRIVATE_TEXT})`,
    where: `JSON data, line 1: ${PRIVATE_TEXT}`,
  });
}

test.each([
  ['a message', new Error(PRIVATE_TEXT)],
  ['a message line that resembles a stack frame', new Error(`first line\n    at ${PRIVATE_TEXT}`)],
  ['a cause', new Error('failed', {cause: new Error(PRIVATE_TEXT)})],
  ['an aggregated error', new AggregateError([new Error(PRIVATE_TEXT)])],
  ['the fields of a PostgreSQL error', createDatabaseError()],
  ['a thrown string', PRIVATE_TEXT],
  ['a thrown object', {message: PRIVATE_TEXT}],
])('removes the text of %s', (_description, error) => {
  expect(inspect(redactError(error), {depth: null, showHidden: true})).not.toContain(PRIVATE_TEXT);
});

test('keeps the class, SQLSTATE and constraint of a PostgreSQL error', () => {
  expect(String(redactError(createDatabaseError()))).toBe('DatabaseError: code=23514, constraint=notes_price_check');
});

test('keeps the stack frames', () => {
  expect(redactError(createDatabaseError()).stack).toContain('at createDatabaseError');
});

test("keeps a provider error's message and the code of its cause", () => {
  const cause = Object.assign(new Error(PRIVATE_TEXT), {code: 'ECONNREFUSED'});

  expect(redactError(new ProviderUnavailableError('Apple is unreachable', {cause})).message).toBe(
    'Apple is unreachable, caused by Error: code=ECONNREFUSED',
  );
});
