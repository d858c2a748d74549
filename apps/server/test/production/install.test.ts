import {execFile} from 'node:child_process';
import {existsSync, globSync} from 'node:fs';
import {cp} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {renderAdImage, SALE_AD_FIELDS} from '@viewing-notes/ad-reader/test/support/render-ad-image';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {buildNoteWrite} from '../support/api-client.ts';
import {runImport} from '../support/import-client.ts';
import {createDeployment} from '../support/production-deployment.ts';
import {findTraces} from '../support/user-traces.ts';
import {POLLING_OPTIONS, waitUntil} from '../support/wait-until.ts';

// Omitting dev/ and test/ shows that the server needs neither.
const DEPLOYED_PATHS = [
  'package*.json',
  '.npmrc',
  '{apps,packages}/*/package.json',
  'apps/server/src',
  'packages/*/{src,model}',
];
const INSTALL_ARGUMENTS = ['ci', '--omit=dev', '--workspace=apps/server', '--include-workspace-root'];
const INSTALL_TIMEOUT_MS = 600_000;

let deployment;
let rootDirectory;
let server;

beforeAll(async () => {
  deployment = await createDeployment();
  rootDirectory = join(deployment.directory, 'app');
  for (const path of globSync(DEPLOYED_PATHS)) {
    await cp(path, join(rootDirectory, path), {recursive: true});
  }
  await promisify(execFile)('npm', [...INSTALL_ARGUMENTS, '--prefer-offline', '--no-audit'], {cwd: rootDirectory});
  server = await deployment.startServer({rootDirectory});
}, INSTALL_TIMEOUT_MS);
afterAll(() => deployment.remove());

test.each(['vitest', '@fastify/cors', 'react-native'])('runs without %s', (packageName) => {
  expect(existsSync(join(rootDirectory, 'node_modules', packageName))).toBe(false);
});

test('loads the price import from the deployed files alone', async () => {
  const execution = promisify(execFile)(process.execPath, ['apps/server/src/import-prices.ts'], {
    cwd: rootDirectory,
    env: {},
  });

  await expect(execution).rejects.toThrow('open-data/actual-prices has no ZIP archive');
});

test('serves HTTPS with HSTS', async () => {
  const {status, headers} = await server.request('GET', '/health');

  expect(server.baseUrl).toMatch(/^https:/);
  expect(status).toBe(200);
  expect(headers.get('strict-transport-security')).toBe('max-age=31536000; includeSubDomains');
});

test('does not answer cleartext HTTP', async () => {
  await expect(fetch(`${server.baseUrl.replace('https', 'http')}/health`)).rejects.toThrow('fetch failed');
});

test.each(['apple', 'google'])('rejects a test token for %s', async (provider) => {
  const response = await server.request('POST', '/v1/sessions', {provider, identityToken: 'test-token:mei'});

  expect(response.status).toBe(401);
});

test('signs in with a Google token', async () => {
  const identityToken = await deployment.identityProvider.signToken('google');

  const response = await server.request('POST', '/v1/sessions', {provider: 'google', identityToken});

  expect(response.body.user).toMatchObject({authProvider: 'google'});
});

test("stores Apple's refresh token only in encrypted form", async () => {
  const user = await deployment.signIn(server);
  const refreshTokens = deployment.identityProvider.listActiveRefreshTokens(user.subject);

  expect(refreshTokens).toHaveLength(1);
  expect(await findTraces(deployment, refreshTokens)).toEqual([]);
});

test('revokes the Apple token on account deletion', async () => {
  const user = await deployment.signIn(server);

  await user.fetchBody('DELETE', '/v1/me');

  await expect
    .poll(() => deployment.identityProvider.listActiveRefreshTokens(user.subject), POLLING_OPTIONS)
    .toEqual([]);
});

test('mails the confirmation over STARTTLS on account deletion', async () => {
  const user = await deployment.signIn(server);

  await user.fetchBody('DELETE', '/v1/me');

  await expect
    .poll(() => deployment.smtpServer.messages, POLLING_OPTIONS)
    .toContainEqual(expect.objectContaining({isSecure: true, recipients: [`${user.subject}@example.com`]}));
});

test('reads an ad with the real reader', async () => {
  const importJob = await runImport(await deployment.signIn(server), await renderAdImage());

  expect(importJob).toMatchObject({state: 'done', extracted: SALE_AD_FIELDS});
});

test('reports and logs a database error with the user ID and no other user data', async () => {
  const privateText = 'private-note-text';
  const user = await deployment.signIn(server);
  const note = await user.createNote();
  // PostgreSQL quotes the whole row when it reports a violated constraint.
  await deployment.runSql(`ALTER TABLE notes ADD CONSTRAINT refused_title CHECK (title <> '${privateText}')`);

  await user.request(
    'PUT',
    `/v1/notes/${note.id}?road=${privateText}`,
    buildNoteWrite({title: privateText}, note.revision),
  );

  const {reports} = deployment.bugsnagServer;
  const report = await waitUntil(() =>
    reports.find((candidate) => JSON.stringify(candidate).includes('refused_title')),
  );
  await waitUntil(() => server.getOutput().includes('refused_title'));
  expect(report.events).toEqual([expect.objectContaining({context: 'PUT /v1/notes/:noteId', user: {id: user.id}})]);
  for (const secret of [privateText, user.sessionToken, user.subject]) {
    expect(JSON.stringify(reports) + server.getOutput()).not.toContain(secret);
  }
});
