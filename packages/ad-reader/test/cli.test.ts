import {spawnSync} from 'node:child_process';
import {join} from 'node:path';
import {expect, test} from 'vitest';
import {renderAdImage, SALE_AD_FIELDS} from './support/render-ad-image.ts';
import {writeTemporaryFile} from './support/temporary-files.ts';

function runCli(imagePaths) {
  return spawnSync(process.execPath, [join(import.meta.dirname, '../src/cli.ts'), ...imagePaths], {encoding: 'utf8'});
}

test('prints one JSON line for each image, also after a failure', async () => {
  const imagePaths = [
    'missing.png',
    writeTemporaryFile('ad.pdf', '%PDF-1.7'),
    writeTemporaryFile('blank.png', await renderAdImage([])),
    writeTemporaryFile('ad.png', await renderAdImage()),
  ];

  const outputLines = runCli(imagePaths).stdout.trim().split('\n');

  expect(outputLines.map((line) => JSON.parse(line))).toMatchObject([
    {imagePath: imagePaths[0], error: expect.stringContaining('no such file')},
    {imagePath: imagePaths[1], error: 'Image format is not JPEG, PNG or HEIC'},
    {imagePath: imagePaths[2], error: expect.stringContaining('No listing found')},
    {imagePath: imagePaths[3], extracted: SALE_AD_FIELDS},
  ]);
});

test('prints its usage without arguments', () => {
  expect(runCli([])).toMatchObject({status: 2, stderr: expect.stringContaining('Usage')});
});
