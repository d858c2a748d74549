import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {findNearbyFacilities} from '@viewing-notes/domain/facilities/find-nearby';
import {expect, test} from 'vitest';
import {runScript} from '../../server/test/support/run-script.ts';
import {createTemporaryDirectory} from '../../server/test/support/temporary-directory.ts';

const DAAN = {latitude: 25.033, longitude: 121.5436};
const NATIONWIDE_CSV = 'name,type,latitude,longitude\n臺北公園,park,25.034,121.544\n高雄公園,park,22.62,120.3\n';

async function runGenerator(openDataDirectory, ...flags) {
  const outputDirectory = createTemporaryDirectory();
  const command = ['apps/mobile/scripts/generate-facilities.ts', '--output-directory', outputDirectory, ...flags];
  return {outputDirectory, ...(await runScript(command, {OPEN_DATA_DIRECTORY: openDataDirectory}))};
}

function summarizeBundle(outputDirectory, fileName) {
  const {isNationwide, dataset} = JSON.parse(readFileSync(join(outputDirectory, fileName), 'utf8'));
  return {isNationwide, nearestName: findNearbyFacilities(dataset, DAAN)[0].facility.name};
}

test('generates the release dataset from OPEN_DATA_DIRECTORY', async () => {
  const {outputDirectory} = await runGenerator(createTemporaryDirectory({'facilities.csv': NATIONWIDE_CSV}));

  expect(summarizeBundle(outputDirectory, 'facilities.json')).toEqual({isNationwide: true, nearestName: '臺北公園'});
});

test('stops a release without data and names the command to run', async () => {
  const result = await runGenerator(createTemporaryDirectory());

  expect(result).toMatchObject({exitCode: 1, stderr: expect.stringContaining('npm run data:download')});
});

test('names the file and line of an invalid row', async () => {
  const result = await runGenerator(createTemporaryDirectory({'facilities.csv': `${NATIONWIDE_CSV}公園,park,,`}));

  expect(result).toMatchObject({exitCode: 1, stderr: expect.stringContaining('facilities.csv: line 4: latitude')});
});

test('resolves a relative OPEN_DATA_DIRECTORY against the repository root', async () => {
  const {outputDirectory} = await runGenerator('apps/mobile/dev/sample-open-data');

  expect(summarizeBundle(outputDirectory, 'facilities.json')).toEqual({isNationwide: false, nearestName: '捷運大安站'});
});

test('falls back to the sample with --allow-sample', async () => {
  const {outputDirectory} = await runGenerator(createTemporaryDirectory(), '--allow-sample');

  expect(summarizeBundle(outputDirectory, 'dev-facilities.json')).toEqual({
    isNationwide: false,
    nearestName: '捷運大安站',
  });
});

test('prefers the real data to the sample', async () => {
  const openDataDirectory = createTemporaryDirectory({'facilities.csv': NATIONWIDE_CSV});

  const {outputDirectory} = await runGenerator(openDataDirectory, '--allow-sample');

  expect(summarizeBundle(outputDirectory, 'dev-facilities.json').nearestName).toBe('臺北公園');
});
