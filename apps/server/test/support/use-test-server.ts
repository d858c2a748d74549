import {afterAll, beforeAll, beforeEach} from 'vitest';
import type {Dependencies} from '../../src/dependencies.ts';
import type {TestUser} from './api-client.ts';
import {startTestServer, type TestServer} from './test-server.ts';

/** Runs one server for the test file. Each test starts with empty tables and two new users. */
export function useTestServer(overrides?: Partial<Dependencies>) {
  const server = {} as TestServer;
  const owner = {} as TestUser;
  const reader = {} as TestUser;

  beforeAll(async () => {
    Object.assign(server, await startTestServer(overrides));
  });
  beforeEach(async () => {
    await server.runSql('DELETE FROM sessions; DELETE FROM users; DELETE FROM blocked_terms');
    Object.assign(owner, await server.signIn('owner'));
    Object.assign(reader, await server.signIn('reader'));
  });
  afterAll(() => server.stop?.());

  return {server, owner, reader};
}

/** A pattern for `toMatchObject` on a response. */
export function describeError(status: number, code: string, fieldErrors?: object) {
  return {status, body: {error: {code, ...(fieldErrors && {fieldErrors})}}};
}
