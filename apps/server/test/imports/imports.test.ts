import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {InvalidImageError} from '@viewing-notes/ad-reader/image/inspect-image';
import {renderAdImage} from '@viewing-notes/ad-reader/test/support/render-ad-image';
import {DEFAULT_REMOTE_CONFIG} from '@viewing-notes/domain/api/config';
import {MAX_IMAGE_BYTE_LENGTH} from '@viewing-notes/domain/api/images';
import sharp from 'sharp';
import {afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {createFailingImageReader, createFixedImageReader} from '../../dev/image-readers.ts';
import {DELETE_EXPIRED_IMPORTS_JOB, READ_IMPORT_JOB} from '../../src/modules/imports/import-jobs.ts';
import {createImage, readHeicPhoto} from '../support/images.ts';
import {runImport, startImport, waitForImport} from '../support/import-client.ts';
import {startTestServer} from '../support/test-server.ts';

const image = await renderAdImage();
const readImage = vi.fn(createFixedImageReader().readImage);
const reportError = vi.fn();

let server;
let user;

beforeAll(async () => {
  server = await startTestServer({
    imageReader: {...createFixedImageReader(), readImage},
    errorReporter: {reportError},
    serverOptions: {forceCloseConnections: true},
  });
});
afterAll(() => server.stop());
beforeEach(async () => {
  vi.resetAllMocks();
  user = await server.signIn();
});

/** Inserts an import that no worker is reading, as after a crash. */
async function insertUnqueuedImport(remainingTime) {
  const [{id}] = await server.runSql(
    `INSERT INTO import_jobs (id, user_id, image_path, state, deadline_at)
     VALUES (gen_random_uuid(), $1, 'imports/image', 'reading', now() + $2::interval) RETURNING id`,
    [user.id, remainingTime],
  );
  return id;
}

function listImportFiles() {
  return server.services.storage.listFiles(`imports/${user.id}`);
}

describe('reading', () => {
  test("returns the reader's fields", async () => {
    expect(await runImport(user, image)).toMatchObject({
      state: 'done',
      extracted: {
        price: 29_800_000,
        areaPing: 35.2,
        address: 'Sample district, Sample Rd 12',
        dealType: 'buy',
        floor: null,
      },
      error: null,
    });
  });

  test('gives the reader the upload at imports/{uid}/{jobId}', async () => {
    const {id} = await runImport(user, image);

    const expectedPath = join(server.storageDirectory, 'imports', user.id, id);
    expect(readImage).toHaveBeenCalledWith(expectedPath, expect.any(AbortSignal));
    expect(image.equals(await readFile(expectedPath))).toBe(true);
  });

  test('keeps the other fields when one is out of range', async () => {
    readImage.mockResolvedValue({price: 18_000, areaPing: 9000});

    expect(await runImport(user, image)).toMatchObject({state: 'done', extracted: {price: 18_000, areaPing: null}});
  });

  test('fails when the image has no price, area or district', async () => {
    readImage.mockResolvedValue({dealType: 'rent', floor: 3});

    expect(await runImport(user, image)).toMatchObject({state: 'failed', error: 'no_listing', extracted: null});
  });

  test('fails without a retry when the reader fails', async () => {
    readImage.mockImplementation(createFailingImageReader().readImage);

    expect(await runImport(user, image)).toMatchObject({state: 'failed', error: 'reader_failed'});
    expect(readImage).toHaveBeenCalledOnce();
  });

  test('reports a payload that is not an object', async () => {
    readImage.mockResolvedValue('refused');

    await runImport(user, image);

    expect(reportError).toHaveBeenCalledWith(expect.any(Error), {operation: 'read-import', userId: user.id});
  });

  test('names the cause when the reader cannot decode the image', async () => {
    readImage.mockRejectedValue(new InvalidImageError('image_corrupt', 'the HEIC data is truncated'));

    expect(await runImport(user, image)).toMatchObject({state: 'failed', error: 'image_corrupt'});
  });

  test('reads a repeated upload once', async () => {
    const jobId = randomUUID();
    await Promise.all([startImport(user, image, jobId), startImport(user, image, jobId)]);
    const finishedJob = await waitForImport(user, jobId);

    expect(await startImport(user, image, jobId)).toEqual(finishedJob);
    expect(readImage).toHaveBeenCalledOnce();
  });
});

describe('deadline', () => {
  test('is 30 seconds after the upload', async () => {
    const {id} = await runImport(user, image);

    const rows = await server.runSql(
      `SELECT id FROM import_jobs WHERE user_id = $1 AND deadline_at - interval '30 s' BETWEEN created_at AND now()`,
      [user.id],
    );
    expect(rows).toEqual([{id}]);
  });

  test('aborts the reader and fails the import', async () => {
    readImage.mockImplementation((_imagePath, signal) => once(signal, 'abort').then(() => signal.throwIfAborted()));
    const importId = await insertUnqueuedImport('2 seconds');

    await server.runJob(READ_IMPORT_JOB, {importId});

    const rows = await server.runSql('SELECT state, error FROM import_jobs WHERE id = $1', [importId]);
    expect(rows).toEqual([{state: 'failed', error: 'timeout'}]);
  });

  test('fails an import whose worker crashed', async () => {
    const importId = await insertUnqueuedImport('-1 second');

    expect(await waitForImport(user, importId)).toMatchObject({state: 'failed', error: 'timeout'});
  });

  test('skips an import that expired in the queue', async () => {
    await server.runJob(READ_IMPORT_JOB, {importId: await insertUnqueuedImport('-1 second')});

    expect(readImage).not.toHaveBeenCalled();
  });

  test('discards a result that arrives after the timeout was reported', async () => {
    const importId = await insertUnqueuedImport('30 seconds');
    readImage.mockImplementation(async () => {
      await server.runSql('UPDATE import_jobs SET deadline_at = now() WHERE id = $1', [importId]);
      await waitForImport(user, importId);
      return {price: 18_000};
    });

    await server.runJob(READ_IMPORT_JOB, {importId});

    expect(await waitForImport(user, importId)).toMatchObject({state: 'failed', extracted: null});
  });
});

describe('upload', () => {
  test.each([
    ['a HEIC image', readHeicPhoto],
    ['a CMYK JPEG', () => sharp(image).toColourspace('cmyk').jpeg().toBuffer()],
    ['a transparent PNG', () => createImage(270, 480).ensureAlpha(0).png().toBuffer()],
    ['a PNG with trailing data', () => Buffer.concat([image, Buffer.from('vendor trailer')])],
    ['a scrolling screenshot', () => createImage(1170, 12_000).png().toBuffer()],
  ])('accepts %s', async (_description, createUpload) => {
    expect(await runImport(user, await createUpload())).toMatchObject({state: 'done'});
  });

  test.each(['jpeg', 'png'])('does not decode a complete %s file in the API process', async (format) => {
    using decodeImage = vi.spyOn(server.services.imageDecoder, 'decodeImage');

    await runImport(user, await createImage().toFormat(format).toBuffer());

    expect(decodeImage).not.toHaveBeenCalled();
  });

  test.each([
    ['an image over 10 MB', 'image_too_large', () => Buffer.concat([image], MAX_IMAGE_BYTE_LENGTH + 1)],
    [
      'too many pixels',
      'image_too_many_pixels',
      () => createImage(8001, 8000).jpeg({optimiseCoding: false}).toBuffer(),
    ],
    ['a truncated PNG', 'image_corrupt', () => image.subarray(0, image.length / 2)],
    ['a truncated JPEG', 'image_corrupt', async () => (await sharp(image).jpeg().toBuffer()).subarray(0, 5000)],
    ['a WebP image', 'image_unsupported_format', () => createImage(8, 8).webp().toBuffer()],
  ])('refuses %s with %s and stores nothing', async (_description, expectedCode, createUpload) => {
    const response = await user.request('PUT', `/v1/imports/${randomUUID()}`, await createUpload());

    expect(response.body.error.code).toBe(expectedCode);
    expect(await listImportFiles()).toEqual([]);
  });

  test('is refused when import_enabled is false', async () => {
    const disabledServer = await startTestServer({config: {...DEFAULT_REMOTE_CONFIG, import_enabled: false}});
    onTestFinished(disabledServer.stop);

    const response = await (await disabledServer.signIn()).request('PUT', `/v1/imports/${randomUUID()}`, image);

    expect(response).toMatchObject({status: 403, body: {error: {code: 'import_disabled'}}});
  });
});

describe('cleanup', () => {
  async function runCleanupAfter(age) {
    await server.runSql('UPDATE import_jobs SET created_at = now() - $1::interval WHERE user_id = $2', [age, user.id]);
    await server.runJob(DELETE_EXPIRED_IMPORTS_JOB);
  }

  test('deletes the file and the result after 24 hours', async () => {
    const {id} = await runImport(user, image);

    await runCleanupAfter('24 hours 1 second');

    expect(await listImportFiles()).toEqual([]);
    expect((await user.request('GET', `/v1/imports/${id}`)).status).toBe(404);
  });

  test('keeps a newer import', async () => {
    const {id} = await runImport(user, image);

    await runCleanupAfter('23 hours');

    expect(await listImportFiles()).toEqual([`imports/${user.id}/${id}`]);
  });

  test('deletes the temporary file of an interrupted upload', async () => {
    const {id} = await runImport(user, image);
    await server.services.storage.writeFile(`imports/${user.id}/${id}.${randomUUID()}.tmp`, image);

    await runCleanupAfter('25 hours');

    expect(await listImportFiles()).toEqual([]);
  });
});
