import {beforeEach, expect, test} from 'vitest';
import {createFileStorage} from '../../src/storage/file-storage.ts';
import {createTemporaryDirectory} from '../support/temporary-directory.ts';

let storage;

beforeEach(() => {
  storage = createFileStorage(createTemporaryDirectory());
});

test('concurrent writes to one path leave one complete file', async () => {
  const contents = ['a', 'b', 'c'].map((character) => Buffer.alloc(2_000_000, character));

  await Promise.all(contents.map((content) => storage.writeFile('photos/file', content)));

  const storedContent = await storage.readFile('photos/file');
  expect(contents.filter((content) => content.equals(storedContent))).toHaveLength(1);
  expect(await storage.listFiles('photos')).toEqual(['photos/file']);
});

test('a failed write leaves no temporary file', async () => {
  await storage.writeFile('photos/directory/file', Buffer.from('content'));

  await expect(storage.writeFile('photos/directory', Buffer.from('content'))).rejects.toMatchObject({
    syscall: 'rename',
  });

  expect(await storage.listFiles('photos')).toEqual(['photos/directory']);
});

test('reads a missing file as null', async () => {
  expect(await storage.readFile('photos/missing')).toBeNull();
});

test.for(['', '../sibling'])('refuses the path "%s"', (path) => {
  expect(() => storage.getAbsolutePath(path)).toThrow(RangeError);
});
