import {spawn} from 'node:child_process';
import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {once} from 'node:events';
import {constants, getPriority} from 'node:os';
import {setImmediate} from 'node:timers/promises';
import {expect, onTestFinished, test} from 'vitest';
import {InvalidImageError} from '../src/image/inspect-image.ts';
import {createProcessImageReader} from '../src/process-reader.ts';
import {renderAdImage, SALE_AD_FIELDS} from './support/render-ad-image.ts';
import {writeTemporaryFile} from './support/temporary-files.ts';

const saleAd = await renderAdImage();

function startReader() {
  const children = [];
  const recordChild = (message) => children.push(message.process);
  subscribe('child_process', recordChild);
  const reader = createProcessImageReader({openDataDirectory: 'nonexistent-directory'});
  onTestFinished(async () => {
    unsubscribe('child_process', recordChild);
    await reader.close();
  });
  function readBytes(bytes, signal = new AbortController().signal) {
    return reader.readImage(writeTemporaryFile('ad', bytes), signal);
  }
  return {reader, children, readBytes};
}

async function abortReadInProgress(readBytes) {
  const controller = new AbortController();
  const result = readBytes(saleAd, controller.signal);
  await setImmediate();
  controller.abort();
  await expect(result).rejects.toMatchObject({name: 'AbortError'});
}

test('gives each of two concurrent reads its own result from one process', async () => {
  const {readBytes, children} = startReader();
  const rentAd = await renderAdImage(['租金 21,500元/月']);

  const results = await Promise.all([readBytes(saleAd), readBytes(rentAd)]);

  expect(results).toMatchObject([SALE_AD_FIELDS, {price: 21_500}]);
  expect(children).toHaveLength(1);
});

test('runs the process at a low priority', async () => {
  const {readBytes, children} = startReader();

  await readBytes(saleAd);

  expect(getPriority(children[0].pid)).toBeGreaterThan(constants.priority.PRIORITY_NORMAL);
});

test('rejects a truncated image with InvalidImageError', async () => {
  const {readBytes} = startReader();

  await expect(readBytes(saleAd.subarray(0, 2000))).rejects.toBeInstanceOf(InvalidImageError);
});

test('kills the process when a read is aborted', async () => {
  const {readBytes, children} = startReader();

  await abortReadInProgress(readBytes);

  expect(children[0].signalCode).toBe('SIGKILL');
});

test('reads again after an abort', async () => {
  const {readBytes} = startReader();

  await abortReadInProgress(readBytes);

  expect(await readBytes(saleAd)).toMatchObject(SALE_AD_FIELDS);
});

test('completes the read in progress when a queued read is aborted', async () => {
  const {readBytes} = startReader();

  const results = await Promise.allSettled([readBytes(saleAd), readBytes(saleAd, AbortSignal.abort())]);

  expect(results).toMatchObject([{value: SALE_AD_FIELDS}, {status: 'rejected'}]);
});

test('fails only the read in progress when the process crashes', async () => {
  const {readBytes, children} = startReader();
  const results = Promise.allSettled([readBytes(saleAd), readBytes(saleAd)]);
  await setImmediate();

  process.kill(children[0].pid, 'SIGKILL');

  expect(await results).toMatchObject([
    {reason: {message: 'The reader process exited with SIGKILL'}},
    {value: SALE_AD_FIELDS},
  ]);
});

test('fails no read when the process crashes while idle', async () => {
  const {readBytes, children} = startReader();

  process.kill(children[0].pid, 'SIGKILL');
  await once(children[0], 'close');

  expect(await readBytes(saleAd)).toMatchObject(SALE_AD_FIELDS);
});

test('starts no process after it is closed', async () => {
  const {reader, readBytes, children} = startReader();

  await reader.close();

  await expect(readBytes(saleAd)).rejects.toThrow('closed');
  expect(children).toMatchObject([{signalCode: 'SIGKILL'}]);
});

test('exits when its parent is killed', async () => {
  const script = `
    const {createProcessImageReader} = await import('${new URL('../src/process-reader.ts', import.meta.url)}');
    const reader = createProcessImageReader({openDataDirectory: 'nonexistent-directory'});
    await reader.readImage(process.argv[1], new AbortController().signal);
    process.kill(process.pid, 'SIGKILL');`;
  const parent = spawn(process.execPath, ['--input-type=module', '--eval', script, writeTemporaryFile('ad', saleAd)]);

  // The reader process inherits the parent's stderr pipe, so 'close' is emitted only after both have exited.
  expect(await once(parent, 'close')).toEqual([null, 'SIGKILL']);
});
