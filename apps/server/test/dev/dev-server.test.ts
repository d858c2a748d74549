import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {signInUser} from '../support/api-client.ts';
import {runScript} from '../support/run-script.ts';
import {createTestDatabase} from '../support/test-database.ts';

const ENTRY_POINT = 'apps/server/dev/main.ts';

let testDatabase;
let environment;
let devServer;

async function startDevServer() {
  const child = spawn(process.execPath, [ENTRY_POINT], {env: environment, stdio: ['ignore', 'pipe', 'inherit']});
  const exit = once(child, 'exit');
  for await (const line of createInterface(child.stdout)) {
    if (line.startsWith('API: ')) {
      return {baseUrl: line.slice('API: '.length), stop: () => child.kill('SIGINT') && exit};
    }
  }
  throw new Error('The dev server exited before it printed its URL');
}

async function listFeed() {
  return (await signInUser(devServer.baseUrl)).listFeed();
}

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  // The dev server has to create the database itself.
  await testDatabase.drop();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'viewing-notes-storage-'));
  environment = {
    DATABASE_URL: testDatabase.databaseUrl,
    STORAGE_DIRECTORY: storageDirectory,
    PORT: '0',
    IMAGE_READER: 'fake',
  };
  devServer = await startDevServer();
});

afterAll(async () => {
  await devServer?.stop();
  await testDatabase.drop();
  await rm(environment.STORAGE_DIRECTORY, {recursive: true});
});

test('listens on loopback', () => {
  expect(new URL(devServer.baseUrl).hostname).toBe('127.0.0.1');
});

test('starts with sample notes that have an author, photos and likes', async () => {
  const notes = await listFeed();

  expect(
    notes.filter(({owner, photos, likeCount}) => owner.displayName && photos.length > 0 && likeCount > 0),
  ).toHaveLength(12);
});

test('changes no sample at the next start', async () => {
  const notes = await listFeed();

  await devServer.stop();
  devServer = await startDevServer();

  expect(await listFeed()).toEqual(notes);
});

test.for([
  ['http://localhost:5173', 'http://localhost:5173'],
  ['https://example.com', null],
])('answers origin %s with allowed origin %s, also on errors', async ([origin, expectedOrigin]) => {
  const response = await fetch(`${devServer.baseUrl}/v1/me`, {headers: {origin}});

  expect([response.status, response.headers.get('access-control-allow-origin')]).toEqual([401, expectedOrigin]);
});

test('prints one line that names DATABASE_URL when PostgreSQL is unreachable', async () => {
  const missingSocketUrl = `postgres://user@localhost/notes?host=${environment.STORAGE_DIRECTORY}`;

  const result = await runScript([ENTRY_POINT], {...environment, DATABASE_URL: missingSocketUrl});

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Cannot connect to PostgreSQL.*DATABASE_URL.*\n$/),
  });
});
