import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, onTestFinished, test, vi} from 'vitest';
import {openDatabase} from '../../src/data/database/database.ts';
import {MIGRATIONS} from '../../src/data/database/migrations.ts';
import {readSetting, writeSetting} from '../../src/data/settings/setting-rows.ts';
import {createNodeServices} from '../support/node-services.ts';

const FILE_NAME = 'account.sqlite';

function createStorage() {
  const directory = mkdtempSync(join(tmpdir(), 'viewing-notes-database-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));
  const {databases} = createNodeServices({apiBaseUrl: '', directory});
  const onCommit = vi.fn();

  async function openTestDatabase() {
    const database = await openDatabase(databases, FILE_NAME, onCommit);
    onTestFinished(database.close);
    onCommit.mockClear();
    return database;
  }

  return {databases, onCommit, openTestDatabase, filePath: join(directory, 'databases', FILE_NAME)};
}

// A difference means that a released migration was edited. A new migration gets a new snapshot file.
test('the migrations produce the recorded schema of their version', async () => {
  const database = await createStorage().openTestDatabase();

  const rows = database.selectRows('SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name');

  await expect(rows.map(({sql}) => `${sql};\n`).join('')).toMatchFileSnapshot(`schemas/${MIGRATIONS.length}.sql`);
});

test.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['checkpoint_fullfsync', 1],
  ['foreign_keys', 1],
])('a reopened database has %s = %s', async (pragma, expectedValue) => {
  const {openTestDatabase} = createStorage();
  (await openTestDatabase()).close();

  const database = await openTestDatabase();

  expect(database.selectRows(`PRAGMA ${pragma}`)).toEqual([{[pragma]: expectedValue}]);
});

test('a database from a later app version is refused and left unchanged', async () => {
  const {databases, openTestDatabase, filePath} = createStorage();
  const connection = await databases.openDatabase(FILE_NAME);
  connection.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  connection.close();
  const originalBytes = readFileSync(filePath);

  await expect(openTestDatabase()).rejects.toThrow('exceeds the supported version');

  expect(readFileSync(filePath)).toEqual(originalBytes);
});

test('a committed transaction notifies once', async () => {
  const {openTestDatabase, onCommit} = createStorage();
  const database = await openTestDatabase();

  database.runTransaction(() => ['1', '2'].forEach((cursor) => writeSetting(database, 'changeCursor', cursor)));

  expect(onCommit).toHaveBeenCalledOnce();
});

test('a failed transaction changes nothing and does not notify', async () => {
  const {openTestDatabase, onCommit} = createStorage();
  const database = await openTestDatabase();
  function writeAndFail() {
    writeSetting(database, 'changeCursor', '1');
    throw new Error('operation failed');
  }

  expect(() => database.runTransaction(writeAndFail)).toThrow('operation failed');

  expect(readSetting(database, 'changeCursor')).toBeNull();
  expect(onCommit).not.toHaveBeenCalled();
});
