// Usage: npm run data:download. Fills OPEN_DATA_DIRECTORY from the publishers; see docs/open-data.md.
import {DateTime} from 'luxon';
import {downloadOpenData} from './download-open-data.ts';
import {resolveOpenDataDirectory} from '../../apps/server/src/settings/open-data-directory.ts';

const outputDirectory = resolveOpenDataDirectory(process.env);
const urls = {
  overpass: process.env.OVERPASS_URL || 'https://overpass-api.de/api/interpreter',
  roadNames:
    process.env.ROAD_NAMES_URL ||
    'https://opdadm.moi.gov.tw/api/v1/no-auth/resource/api/dataset/E2EDC47D-2D3F-4EB1-878A-4DEB6160FD4C/resource/6E8E059B-9E8E-403F-B3B7-BC6B95074C18/download',
  actualPrices: process.env.ACTUAL_PRICES_URL || 'https://plvr.land.moi.gov.tw/DownloadSeason',
};

const failureCount = await downloadOpenData({outputDirectory, urls, now: DateTime.now(), log: console.log});
if (failureCount === 0) {
  console.log(`${outputDirectory} is up to date. Load the prices with \`npm run data:import-prices\`.`);
} else {
  console.error(`${failureCount} of the downloads failed. Run \`npm run data:download\` again later.`);
  process.exitCode = 1;
}
