import {randomUUID} from 'node:crypto';
import times from 'lodash/times.js';
import {expect, test} from 'vitest';
import * as z from 'zod';
import {RATE_LIMITS} from '../../src/http/rate-limits.ts';
import {compileSerializer} from '../../src/http/schema-compilers.ts';
import {createImage} from '../support/images.ts';
import {describeError, useTestServer} from '../support/use-test-server.ts';

const {server, owner, reader} = useTestServer({isRateLimitEnabled: true});

async function sendRawRequest(method, path, body, contentType = 'application/json') {
  const headers = {authorization: `Bearer ${owner.sessionToken}`, 'content-type': contentType};
  const response = await fetch(server.baseUrl + path, {method, headers, body});
  return {status: response.status, body: await response.json()};
}

test.for([
  ['truncated JSON', '{"displayName":'],
  ['an empty body', ''],
  ['a JSON array', '[]'],
  ['deep nesting', '['.repeat(50_000) + ']'.repeat(50_000)],
  ['another content type', '<name/>', 'application/xml'],
])('answers %s with 400', async ([, body, contentType]) => {
  expect(await sendRawRequest('PATCH', '/v1/me', body, contentType)).toMatchObject(
    describeError(400, 'invalid_request'),
  );
});

test.for(['PUT', 'DELETE'])('accepts a %s that has a JSON content type and needs no body', async (method) => {
  const note = await reader.createPublicNote();

  expect((await sendRawRequest(method, `/v1/notes/${note.id}/like`)).status).toBe(200);
});

test.for(['/v1/feed', '/privacy', '/missing'])('sends the security headers with GET %s', async (path) => {
  const {headers} = await owner.request('GET', path);

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': expect.stringMatching(/^default-src '(self|none)'/),
    'x-content-type-options': 'nosniff',
  });
});

test('answers an oversized JSON body with 413', async () => {
  expect(await owner.request('PATCH', '/v1/me', {displayName: 'a'.repeat(140_000)})).toMatchObject(
    describeError(413, 'payload_too_large'),
  );
});

test.for(['/v1/notes/1', '/v1/notes/%E0%A4', '/v1/feed?limit=101', '/v1/feed?city=a&city=b'])(
  'answers GET %s with 400',
  async (path) => {
    expect(await owner.request('GET', path)).toMatchObject(describeError(400, 'invalid_request'));
  },
);

test('answers an unknown route in the error format', async () => {
  expect(await server.request('GET', '/v2/notes')).toMatchObject(describeError(404, 'not_found'));
});

test('serves the feature flags', async () => {
  expect((await server.request('GET', '/v1/config')).body).toEqual({import_enabled: true, max_photos: 10});
});

test('a serializer omits undeclared fields, also inside unions and nullable objects', () => {
  const itemSchema = z.object({title: z.string()});
  const serializeBody = compileSerializer({
    schema: z.object({nullable: itemSchema.nullable(), union: z.union([z.number(), itemSchema])}),
  });
  const item = {title: 'Public', secret: 'Private'};

  expect(JSON.parse(serializeBody({nullable: item, union: item, secret: 'Private'}))).toEqual({
    nullable: {title: 'Public'},
    union: {title: 'Public'},
  });
});

test('answers 429 with Retry-After to the user who exceeds a limit, and to no other', async () => {
  const report = {targetType: 'note', targetId: (await owner.createPublicNote()).id, reason: 'spam'};
  const putReport = (user) => user.request('PUT', `/v1/reports/${randomUUID()}`, report);
  await Promise.all(times(RATE_LIMITS.report.max, () => putReport(reader)));

  const response = await putReport(await server.signIn('reader'));

  expect(response).toMatchObject(describeError(429, 'rate_limited'));
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await putReport(await server.signIn())).status).toBe(200);
});

test('limits invalid tokens without affecting a valid session at the same address', async () => {
  const getProfile = () => server.request('GET', '/v1/me', undefined, {authorization: 'Bearer unknown'});
  await Promise.all(times(RATE_LIMITS.invalidSession.max, getProfile));

  const response = await getProfile();

  expect(response).toMatchObject(describeError(429, 'rate_limited'));
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await owner.request('GET', '/v1/me')).status).toBe(200);
});

test("lets a day's offline notes and photos sync at once", async () => {
  const image = await createImage(8, 8).png().toBuffer();

  await Promise.all(
    times(15, async () => {
      const note = await owner.createPublicNote({photos: times(10, () => ({id: randomUUID()}))});
      for (const photo of note.photos) {
        await owner.uploadPhoto(note.id, photo.id, image);
      }
    }),
  );

  expect((await reader.listFeed()).flatMap(({photos}) => photos)).toHaveLength(150);
});
