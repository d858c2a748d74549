import {generateKeyPairSync} from 'node:crypto';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {parseEnv} from 'node:util';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {loadSettings, settingsSchema} from '../../src/settings/settings.ts';
import {createProductionEnvironment} from '../support/production-environment.ts';
import {createTlsCertificate} from '../support/tls-certificate.ts';

const WITHOUT_CERTIFICATE = {TLS_CERTIFICATE_FILE: undefined, TLS_PRIVATE_KEY_FILE: undefined};
const EXAMPLE_FILE_URL = new URL('../../../../.env.example', import.meta.url);

let directory;
let environment;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'settings-'));
  environment = await createProductionEnvironment({directory, certificate: await createTlsCertificate()});
});
afterAll(() => rm(directory, {recursive: true}));

function loadWith(overrides) {
  return loadSettings({...environment, ...overrides});
}

async function writeKeyFile(content) {
  const path = join(directory, 'other-key.pem');
  await writeFile(path, content);
  return path;
}

test('applies the defaults', () => {
  expect(loadWith({})).toMatchObject({PORT: 3000, SMTP_PORT: 587, IMPORT_ENABLED: true, MAX_PHOTOS: 10});
});

test('names every missing setting in one error', () => {
  for (const name of Object.keys(environment)) {
    expect(() => loadSettings({})).toThrow(name);
  }
});

test('treats a blank variable as missing', () => {
  expect(() => loadWith({OPERATOR_NAME: '  '})).toThrow('OPERATOR_NAME is required');
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/notes', 'must have the form postgres://'],
  ['PORT', 'https', 'must be an integer from 0 to 65535'],
  ['STORAGE_DIRECTORY', 'missing-volume', 'must be the path of a writable directory'],
  ['API_BASE_URL', 'http://notes.example', 'must be an https URL'],
  ['APPLE_BASE_URL', 'http://127.0.0.1', 'must be an https URL'],
  ['LOG_LEVEL', 'verbose', 'must be one of'],
  ['IMPORT_ENABLED', 'maybe', 'must be true or false'],
  ['MAX_PHOTOS', '11', 'must be an integer from 0 to 10'],
  ['TLS_CERTIFICATE_FILE', 'missing.pem', 'must be the path of a PEM file'],
  ['TLS_PROXY_ADDRESSES', 'true', 'must list IP addresses or CIDR ranges'],
  ['OPERATOR_EMAIL', 'support', 'must be an email address'],
  ['APPLE_PRIVATE_KEY_FILE', 'missing.p8', 'must be the path of a private key'],
  ['TOKEN_ENCRYPTION_KEYS', 'c2hvcnQ=', 'must list base64 keys of 32 bytes'],
  ['BUGSNAG_SERVER_API_KEY', 'key', 'must be 32 hexadecimal digits'],
  ['SMTP_USER', 'mailer', 'and SMTP_PASSWORD must be set together'],
])('rejects %s=%s', (name, value, expectedProblem) => {
  expect(() => loadWith({[name]: value})).toThrow(`${name} ${expectedProblem}`);
});

test('quotes no invalid secret', () => {
  expect(() => loadWith({DATABASE_URL: 'notes:secret@localhost', TOKEN_ENCRYPTION_KEYS: 'secret'})).toThrow(
    expect.objectContaining({message: expect.not.stringContaining('secret')}),
  );
});

test('rejects an Apple key of another type', async () => {
  const path = await writeKeyFile(generateKeyPairSync('ed25519').privateKey.export({type: 'pkcs8', format: 'pem'}));

  expect(() => loadWith({APPLE_PRIVATE_KEY_FILE: path})).toThrow('APPLE_PRIVATE_KEY_FILE must hold a P-256 key');
});

test('refuses to run without a certificate or a TLS proxy', () => {
  expect(() => loadWith(WITHOUT_CERTIFICATE)).toThrow('or TLS_PROXY_ADDRESSES, are required');
});

test('accepts a declared TLS proxy instead of a certificate', () => {
  const settings = loadWith({...WITHOUT_CERTIFICATE, TLS_PROXY_ADDRESSES: '10.0.0.0/8, ::1'});

  expect(settings.TLS_PROXY_ADDRESSES).toEqual(['10.0.0.0/8', '::1']);
});

test('rejects a certificate without a key', () => {
  expect(() => loadWith({TLS_PRIVATE_KEY_FILE: undefined})).toThrow('must be set together');
});

test("rejects another certificate's key", async () => {
  const path = await writeKeyFile((await createTlsCertificate()).key);

  expect(() => loadWith({TLS_PRIVATE_KEY_FILE: path})).toThrow('must hold a certificate and its private key');
});

test('removes the trailing slash of API_BASE_URL', () => {
  expect(loadWith({API_BASE_URL: 'https://notes.example/'}).API_BASE_URL).toBe('https://notes.example');
});

test('.env.example lists every setting', async () => {
  const example = await readFile(EXAMPLE_FILE_URL, 'utf8');

  expect(Object.keys(settingsSchema.shape).filter((name) => !example.includes(`\n# ${name}=`))).toEqual([]);
});

test('.env.example sets no variable, so an unchanged copy keeps the dev defaults', async () => {
  expect(Object.keys(parseEnv(await readFile(EXAMPLE_FILE_URL, 'utf8')))).toEqual([]);
});
