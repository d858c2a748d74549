import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {describe, expect, test} from 'vitest';
import {parseDevSettings, parseReleaseSettings} from './build-settings.ts';

const VALID_ENVIRONMENT = {
  API_BASE_URL: 'https://api.example.com',
  APPLE_SERVICES_ID: 'com.example.sign-in',
  GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  BUGSNAG_APP_API_KEY: '0123456789abcdef0123456789abcdef',
};

function parseWithOverrides(overrides) {
  return parseReleaseSettings({...VALID_ENVIRONMENT, ...overrides}, {requireCredentials: true});
}

describe('parseReleaseSettings', () => {
  test('returns the public settings and no other variable', () => {
    expect(parseWithOverrides({DATABASE_URL: 'postgres://user:password@localhost/notes'})).toEqual({
      apiBaseUrl: 'https://api.example.com',
      appleServicesId: 'com.example.sign-in',
      googleWebClientId: '1-web.apps.googleusercontent.com',
      googleIosClientId: '1-ios.apps.googleusercontent.com',
      googleUrlScheme: 'com.googleusercontent.apps.1-ios',
      bugsnagApiKey: '0123456789abcdef0123456789abcdef',
    });
  });

  test.each([undefined, '', 'http://api.example.com', 'api.example.com'])('rejects API_BASE_URL %j', (url) => {
    expect(() => parseWithOverrides({API_BASE_URL: url})).toThrow('API_BASE_URL must be an https URL');
  });

  test('normalizes whitespace, letter case and a trailing slash in API_BASE_URL', () => {
    expect(parseWithOverrides({API_BASE_URL: ' HTTPS://API.example.com/ '}).apiBaseUrl).toBe('https://api.example.com');
  });

  test('states the format of an invalid credential', () => {
    expect(() => parseWithOverrides({BUGSNAG_APP_API_KEY: 'abc'})).toThrow('must be 32 hexadecimal characters');
  });

  test.each(Object.keys(VALID_ENVIRONMENT))('names %s when every variable is missing', (name) => {
    expect(() => parseReleaseSettings({}, {requireCredentials: true})).toThrow(name);
  });

  test('accepts API_BASE_URL alone when credentials are not required', () => {
    const settings = parseReleaseSettings({API_BASE_URL: 'https://api.example.com'}, {requireCredentials: false});

    expect(settings).toEqual({apiBaseUrl: 'https://api.example.com'});
  });
});

describe('parseDevSettings', () => {
  test('requires no variable', () => {
    expect(parseDevSettings({})).toEqual({apiBaseUrl: null, apiPort: 3000});
  });

  test('accepts a cleartext API_BASE_URL', () => {
    expect(parseDevSettings({API_BASE_URL: 'http://localhost:4000'}).apiBaseUrl).toBe('http://localhost:4000');
  });
});

test('prepare-release.ts stops the build when API_BASE_URL is cleartext', () => {
  const {status, stderr} = spawnSync(process.execPath, [path.join(import.meta.dirname, 'prepare-release.ts')], {
    env: {...VALID_ENVIRONMENT, API_BASE_URL: 'http://api.example.com'},
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toContain('API_BASE_URL must be an https URL');
});
