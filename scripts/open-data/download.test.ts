import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {DateTime} from 'luxon';
import {describe, expect, test} from 'vitest';
import {buildPriceArchive, createSaleRow} from '../../apps/server/test/support/price-archive.ts';
import {downloadOpenData} from './download-open-data.ts';
import {readFacilityRecords} from './facility-bundle.ts';
import {resolveOpenDataDirectory} from '../../apps/server/src/settings/open-data-directory.ts';
import {HTML_PAGE, OVERPASS_ELEMENTS, ROAD_NAMES_CSV, startPublisherServer} from './test/publisher-server.ts';
import {runScript} from '../../apps/server/test/support/run-script.ts';
import {createTemporaryDirectory} from '../../apps/server/test/support/temporary-directory.ts';

const NOW = DateTime.fromISO('2027-01-08');
const ARCHIVE = await buildPriceArchive({sales: [createSaleRow()]});
const EMPTY_ARCHIVE = await buildPriceArchive({});
const LATEST_ARCHIVE_PATH = 'actual-prices/2026-q4.zip';
const REAL_ROAD_NAMES_PATH = join(resolveOpenDataDirectory(process.env), 'road-names.csv');

async function runDownload(responses = {}, previousFiles = {}) {
  const {urls, requests} = await startPublisherServer(responses);
  const outputDirectory = createTemporaryDirectory(previousFiles);
  const messages = [];
  const failureCount = await downloadOpenData({outputDirectory, urls, now: NOW, log: (line) => messages.push(line)});
  return {outputDirectory, failureCount, messages, requests};
}

function listArchives(outputDirectory) {
  return readdirSync(join(outputDirectory, 'actual-prices'));
}

function respondWithStatus(status) {
  return (response) => response.writeHead(status).end(HTML_PAGE);
}

function disconnectDuringBody(response) {
  response.writeHead(200, {'content-length': 1000}).write('PK', () => response.destroy());
}

test('converts named nodes, ways and relations to facilities.csv', async () => {
  const {outputDirectory} = await runDownload();

  expect(await readFacilityRecords(outputDirectory)).toEqual([
    {name: '範例超商', type: 'convenience_store', latitude: 25.034, longitude: 121.5441},
    {name: '範例公園', type: 'park', latitude: 25.03, longitude: 121.5358},
    {name: '範例國小', type: 'school', latitude: 25.0317, longitude: 121.5422},
    {name: 'Fresh, "Daily"', type: 'supermarket', latitude: 25.0308, longitude: 121.545},
    {name: '範例站', type: 'transit_station', latitude: 25.0333, longitude: 121.543},
  ]);
});

test('posts an Overpass query for JSON with the centers of areas', async () => {
  const {requests} = await runDownload();

  const {body} = requests.find(({method}) => method === 'POST');
  expect(new URLSearchParams(body).get('data')).toMatch(
    /^\[out:json\].*nwr\["amenity"="school"\]\(area\.taiwan\);.*out center;$/s,
  );
});

test('stores the road names unmodified', async () => {
  const {outputDirectory} = await runDownload();

  expect(readFileSync(join(outputDirectory, 'road-names.csv'), 'utf8')).toBe(ROAD_NAMES_CSV);
});

test.runIf(existsSync(REAL_ROAD_NAMES_PATH))("accepts the publisher's real road names", async () => {
  const {messages} = await runDownload({roads: readFileSync(REAL_ROAD_NAMES_PATH)});

  expect(messages).toContain('road-names.csv: saved');
});

test('downloads the last four quarters', async () => {
  const {outputDirectory} = await runDownload();

  expect(listArchives(outputDirectory)).toEqual(['2026-q1.zip', '2026-q2.zip', '2026-q3.zip', '2026-q4.zip']);
});

test('requests a quarter by its ROC year', async () => {
  const {requests} = await runDownload();

  expect(requests.map(({url}) => url)).toContain('/DownloadSeason?season=115S4&type=zip&fileName=lvr_landcsv.zip');
});

test('reports the progress of a file', async () => {
  const {messages} = await runDownload({roads: ROAD_NAMES_CSV.repeat(100)});

  expect(messages).toEqual(expect.arrayContaining(['road-names.csv: received 1.5 MB', 'road-names.csv: saved']));
});

describe.each([
  ['an HTML page', HTML_PAGE],
  ['an empty body', ''],
  ['status 404', respondWithStatus(404)],
])('when the unpublished latest quarter answers with %s', (_description, response) => {
  test('downloads the four quarters before it', async () => {
    const {outputDirectory} = await runDownload({'115S4': response});

    expect(listArchives(outputDirectory)).toEqual(['2025-q4.zip', '2026-q1.zip', '2026-q2.zip', '2026-q3.zip']);
  });

  test('counts no failure', async () => {
    expect(await runDownload({'115S4': response})).toMatchObject({failureCount: 0});
  });
});

test('continues after a failed quarter and leaves no temporary file', async () => {
  const {outputDirectory} = await runDownload({'115S3': HTML_PAGE});

  expect(listArchives(outputDirectory)).toEqual(['2026-q1.zip', '2026-q2.zip', '2026-q4.zip']);
});

describe.each([
  {
    relativePath: 'facilities.csv',
    responseKey: 'overpass',
    failures: [
      ['an HTML page with status 200', HTML_PAGE, 'not valid JSON'],
      [
        'a timeout remark with status 200',
        JSON.stringify({elements: OVERPASS_ELEMENTS, remark: 'runtime error: Query timed out in "query" at line 3'}),
        'Query timed out',
      ],
      ['a result without parks', JSON.stringify({elements: OVERPASS_ELEMENTS.slice(0, 4)}), 'no facility of type park'],
    ],
  },
  {
    relativePath: 'road-names.csv',
    responseKey: 'roads',
    failures: [
      ['an HTML page with status 200', HTML_PAGE, 'header city,site_id,road'],
      ['a truncated file', ROAD_NAMES_CSV.slice(0, 2000), 'districts; expected at least'],
    ],
  },
  {
    relativePath: LATEST_ARCHIVE_PATH,
    responseKey: '115S4',
    failures: [
      ['an HTML page with status 200', HTML_PAGE, 'not a ZIP archive'],
      ['a truncated file', ARCHIVE.subarray(0, 500), 'truncated'],
      ['an archive without rows', EMPTY_ARCHIVE, 'no transactions'],
    ],
  },
])('$relativePath', ({relativePath, responseKey, failures}) => {
  test.each([
    ['status 503', respondWithStatus(503), 'HTTP 503'],
    ['a lost connection', disconnectDuringBody, 'terminated'],
    ...failures,
  ])('keeps the previous file after %s', async (_description, response, expectedCause) => {
    const {outputDirectory, messages} = await runDownload({[responseKey]: response}, {[relativePath]: 'previous'});

    expect(readFileSync(join(outputDirectory, relativePath), 'utf8')).toBe('previous');
    expect(messages.find((message) => message.includes('failed, previous file kept'))).toContain(expectedCause);
  });
});

test.each([
  [0, 'every download succeeds', {}],
  [1, 'a download fails', {roads: HTML_PAGE}],
])('the command exits with %d when %s', async (exitCode, _description, responses) => {
  const {urls} = await startPublisherServer(responses);

  const result = await runScript(['scripts/open-data/download.ts'], {
    OPEN_DATA_DIRECTORY: createTemporaryDirectory(),
    OVERPASS_URL: urls.overpass,
    ROAD_NAMES_URL: urls.roadNames,
    ACTUAL_PRICES_URL: urls.actualPrices,
  });

  expect(result).toMatchObject({exitCode, stdout: expect.stringContaining('facilities.csv: saved')});
});
