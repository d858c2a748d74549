import {fileURLToPath} from 'node:url';
import {open} from '@op-engineering/op-sqlite';
import {createDatabaseService} from '../../src/native/databases.ts';
import {Directory, File, Paths, registerContainerHooks} from './fake-file-system.ts';

jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));
jest.mock('expo-file-system', () => jest.requireActual('./fake-file-system.ts'));
registerContainerHooks();

test('openDatabase passes a decoded path, not a URI', async () => {
  await createDatabaseService().openDatabase('a.db');

  expect(open).toHaveBeenCalledWith({name: 'a.db', location: `${fileURLToPath(Paths.document.uri)}/databases`});
});

test('deleteDatabase deletes one database with its journal files', async () => {
  const directory = new Directory(Paths.document, 'databases');
  for (const fileName of ['a.db', 'a.db-wal', 'a.db-shm', 'b.db']) {
    new File(directory, fileName).create({intermediates: true});
  }

  await createDatabaseService().deleteDatabase('a.db');

  expect(directory.list().map((file) => file.name)).toEqual(['b.db']);
});
