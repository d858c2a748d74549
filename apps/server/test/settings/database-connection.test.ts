import pg from 'pg';
import {expect, onTestFinished, test, vi} from 'vitest';
import {buildDatabaseConnectionConfig} from '../../src/settings/database-connection.ts';

/** With empty options, Node verifies the certificate chain and the host name. */
const VERIFIED_TLS = {};

/** Returns the TLS options that pg derives, without connecting. */
function getTlsOptions(databaseUrl) {
  return new pg.Client(buildDatabaseConnectionConfig(databaseUrl)).ssl;
}

test.each([
  'postgres://notes@db.example/notes',
  'postgres://notes@db.example/notes?sslmode=disable',
  'postgres://notes@db.example/notes?sslmode=no-verify',
  'postgres://notes@db.example/notes?sslmode=verify-full&sslmode=disable',
  'postgres://notes@db.example/notes?ssl=0',
  'postgres://notes@db.example/notes?ssl=no-verify',
  'postgres://notes@db.example/notes?uselibpqcompat=true&sslmode=require',
  'postgres://notes@localhost/notes?host=db.example',
  'postgres://notes@localhost.example/notes',
])('requires verified TLS for %s', (databaseUrl) => {
  expect(getTlsOptions(databaseUrl)).toEqual(VERIFIED_TLS);
});

test('requires verified TLS for a remote PGHOST', () => {
  vi.stubEnv('PGHOST', 'db.example');
  onTestFinished(() => vi.unstubAllEnvs());

  expect(getTlsOptions('postgres:///notes')).toEqual(VERIFIED_TLS);
});

test.each([
  'postgres://notes@localhost/notes',
  'postgres://notes@127.0.0.1:5433/notes',
  'postgres://notes@[::1]/notes',
  'postgres:///notes?host=/var/run/postgresql',
  'postgres://%2Fvar%2Frun%2Fpostgresql/notes',
])('needs no TLS for %s', (databaseUrl) => {
  expect(getTlsOptions(databaseUrl)).toBe(false);
});

test('keeps an encoded password', () => {
  const client = new pg.Client(buildDatabaseConnectionConfig('postgres://notes:p%40ss%2Fword@db.example/notes'));

  expect(client.password).toBe('p@ss/word');
});

test('rejects a malformed URL without quoting it', () => {
  expect(() => buildDatabaseConnectionConfig('secret')).toThrow(
    new Error('DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE'),
  );
});
