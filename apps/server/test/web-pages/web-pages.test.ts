import {globSync, readFileSync} from 'node:fs';
import {APPLE_RETURN_PATH, getWebPagePath, WEB_PAGE_NAMES} from '@viewing-notes/domain/api/web-pages';
import cloneDeepWith from 'lodash/cloneDeepWith.js';
import difference from 'lodash/difference.js';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {ENGLISH_CONTENT} from '../../src/modules/web-pages/content-en.ts';
import {TRADITIONAL_CHINESE_CONTENT} from '../../src/modules/web-pages/content-zh-tw.ts';
import {startTestServer} from '../support/test-server.ts';

/** Text that the pages quote and that is no label of the app. */
const OTHER_QUOTATIONS = ['we', '我們', 'DELETE', '隱藏我的電子郵件'];

let server;

beforeAll(async () => {
  server = await startTestServer({operator: {name: 'Homes & <b>Co</b>', email: "o'neil@notes.example"}});
});
afterAll(() => server.stop());

test.each([
  ['terms', 'en', 'Terms'],
  ['terms', 'zh-TW', '服務條款'],
  ['privacy', 'en', 'Privacy policy'],
  ['privacy', 'zh-TW', '隱私權政策'],
  ['support', 'en', 'Support'],
  ['support', 'zh-TW', '說明與支援'],
  ['delete-account', 'en', 'Delete account'],
  ['delete-account', 'zh-TW', '刪除帳號'],
])('serves %s in %s without a session', async (pageName, language, expectedTitle) => {
  const {headers, body} = await server.request('GET', getWebPagePath(pageName, language));

  expect(headers.get('content-type')).toBe('text/html; charset=utf-8');
  expect(body).toContain(`<html lang="${language}">`);
  expect(body).toContain(`<h1>${expectedTitle}</h1>`);
});

test.each(WEB_PAGE_NAMES)('shows the escaped operator name and address on %s', async (pageName) => {
  const {body} = await server.request('GET', getWebPagePath(pageName, 'en'));

  expect(body).toContain('Homes &amp; &lt;b&gt;Co&lt;/b&gt;');
  expect(body).toContain('href="mailto:o&#39;neil@notes.example?subject=');
});

test.each(['', '?language=fr', '?language=en&language=en'])('falls back to zh-TW for the query "%s"', async (query) => {
  expect((await server.request('GET', `/terms${query}`)).body).toContain('<html lang="zh-TW">');
});

test('credits OpenStreetMap on the support page', async () => {
  expect((await server.request('GET', '/support')).body).toContain('© OpenStreetMap contributors');
});

test('has the same sections and items in both languages', () => {
  const removeText = (content) => cloneDeepWith(content, (value) => (typeof value === 'string' ? '' : undefined));

  expect(removeText(TRADITIONAL_CHINESE_CONTENT)).toEqual(removeText(ENGLISH_CONTENT));
});

test.each([ENGLISH_CONTENT, TRADITIONAL_CHINESE_CONTENT])(
  'quotes only labels of the app in $languageName',
  (content) => {
    const messageSource = globSync('apps/mobile/src/i18n/messages/*.ts')
      .map((path) => readFileSync(path, 'utf8'))
      .join();
    const labels = [content.appName, ...JSON.stringify(content.pages).match(/(?<=[“「])[^”」]+/g)];

    const unknownLabels = labels.filter((label) => !messageSource.includes(`'${label}'`));

    expect(difference(unknownLabels, OTHER_QUOTATIONS)).toEqual([]);
  },
);

test("answers Apple's form post without content", async () => {
  const body = new URLSearchParams({state: 'state', code: 'code', id_token: 'token'});

  const response = await fetch(server.baseUrl + APPLE_RETURN_PATH, {method: 'POST', body});

  expect(response.status).toBe(204);
});
