import {createFileService} from '../../src/native/files.ts';
import {File, registerContainerHooks} from './fake-file-system.ts';

jest.mock('expo-file-system', () => jest.requireActual('./fake-file-system.ts'));
registerContainerHooks();

const CONTENT = new Uint8Array([1, 2, 3]);

test('writeFile replaces an existing file', async () => {
  const files = createFileService();
  await files.writeFile('account/photos/a.jpg', 'previous');

  await files.writeFile('account/photos/a.jpg', CONTENT);

  expect(await files.readFile(files.getFileUri('account/photos/a.jpg'))).toEqual(CONTENT);
});

test('a failed writeFile keeps the previous content', async () => {
  const files = createFileService();
  await files.writeFile('a.jpg', CONTENT);
  jest.spyOn(File.prototype, 'write').mockRejectedValueOnce(new Error('No space left on device'));

  await expect(files.writeFile('a.jpg', 'next')).rejects.toThrow('No space left on device');

  expect(await files.readFile(files.getFileUri('a.jpg'))).toEqual(CONTENT);
});

test('copyFile creates missing parent directories', async () => {
  const files = createFileService();
  await files.writeFile('a.jpg', CONTENT);

  await files.copyFile(files.getFileUri('a.jpg'), 'account/photos/b.jpg');

  expect(await files.readFile(files.getFileUri('account/photos/b.jpg'))).toEqual(CONTENT);
});

test.each(['deleteFile', 'deleteDirectory'])('%s accepts a missing path', async (methodName) => {
  await expect(createFileService()[methodName]('missing')).resolves.toBeUndefined();
});
