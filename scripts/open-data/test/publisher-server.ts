import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {CITIES} from '@viewing-notes/domain/geography/districts';
import {onTestFinished} from 'vitest';
import {buildPriceArchive, createSaleRow} from '../../../apps/server/test/support/price-archive.ts';

export const OVERPASS_ELEMENTS = [
  {type: 'node', id: 1, lat: 25.0333012, lon: 121.5430049, tags: {railway: 'station', name: '範例站'}},
  {type: 'way', id: 2, center: {lat: 25.0317, lon: 121.5422}, tags: {amenity: 'school', name: '範例國小'}},
  {type: 'node', id: 3, lat: 25.0308, lon: 121.545, tags: {shop: 'supermarket', name: 'Fresh, "Daily"'}},
  {type: 'node', id: 4, lat: 25.034, lon: 121.5441, tags: {shop: 'convenience', brand: '範例超商'}},
  {type: 'relation', id: 5, center: {lat: 25.03, lon: 121.5358}, tags: {leisure: 'park', name: '範例公園'}},
  {type: 'way', id: 6, center: {lat: 25.04, lon: 121.53}, tags: {leisure: 'park'}},
];

export const ROAD_NAMES_CSV = [
  '\uFEFFcity,site_id,road\r\n',
  ...CITIES.flatMap((city) => city.districts.map(({name}) => `${city.name},${city.name}${name},範例路\r\n`)),
].join('');

export const HTML_PAGE = '<!DOCTYPE html><html><body>系統維護中</body></html>';

/**
 * Serves the three publishers' documented formats until the test ends. `responses` is keyed by `overpass`, `roads`
 * or a season such as `115S4`; a value is the body of a 200 response, or a function that writes the response.
 */
export async function startPublisherServer(responses = {}) {
  const archive = await buildPriceArchive({sales: [createSaleRow()]});
  const defaults = {overpass: JSON.stringify({version: 0.6, elements: OVERPASS_ELEMENTS}), roads: ROAD_NAMES_CSV};
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({method: request.method, url: request.url, body: await text(request)});
    const url = new URL(request.url, 'http://localhost');
    const key = url.searchParams.get('season') ?? url.pathname.slice(1);
    const bodyOrHandler = responses[key] ?? defaults[key] ?? archive;
    if (typeof bodyOrHandler === 'function') {
      bodyOrHandler(response);
    } else {
      response.end(bodyOrHandler);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const origin = `http://127.0.0.1:${server.address().port}`;
  const urls = {overpass: `${origin}/overpass`, roadNames: `${origin}/roads`, actualPrices: `${origin}/DownloadSeason`};
  return {urls, requests};
}
