import {existsSync, globSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {parseStringPromise} from 'xml2js';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../../..');
const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../android');

function readProjectFile(filePath) {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, filePath), 'utf8');
}

function parseXmlFile(filePath) {
  return parseStringPromise(readProjectFile(filePath), {explicitRoot: false, attrkey: 'attributes'});
}

function getPermissionName(element) {
  return element.attributes['android:name'].replace('android.permission.', '');
}

const manifest = await parseXmlFile('app/src/main/AndroidManifest.xml');
const applicationAttributes = manifest.application[0].attributes;

test('the manifests of the app and its npm packages merge to five permissions', async () => {
  const pattern = path.join(REPOSITORY_DIRECTORY, 'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml');
  const libraryManifests = await Promise.all(globSync(pattern).map(parseXmlFile));
  const elements = [manifest, ...libraryManifests].flatMap((root) => root['uses-permission'] ?? []);
  const removedElements = elements.filter((element) => element.attributes['tools:node'] === 'remove');

  const mergedNames = new Set(elements.map(getPermissionName)).difference(
    new Set(removedElements.map(getPermissionName)),
  );

  expect(libraryManifests.length).toBeGreaterThan(0);
  expect([...mergedNames].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('only the build type can enable cleartext traffic', () => {
  expect(applicationAttributes['android:usesCleartextTraffic']).toBe('${usesCleartextTraffic}');
  expect(applicationAttributes).not.toHaveProperty('android:networkSecurityConfig');
});

test('the manifest disables backups', () => {
  expect(applicationAttributes).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes the databases and photos', async (section) => {
  const rules = await parseXmlFile('app/src/main/res/xml/data_extraction_rules.xml');

  expect(rules[section][0].exclude).toContainEqual({attributes: {domain: 'file', path: '.'}});
});

test('no build type refers to the debug signing configuration', () => {
  expect(readProjectFile('app/build.gradle').match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
});

test('release builds bundle index.js', () => {
  expect(readProjectFile('app/build.gradle')).toContain('entryFile = file("../../index.js")');
});

test('every hoisted path in the Gradle scripts exists', () => {
  const scripts = ['settings.gradle', 'build.gradle', 'app/build.gradle'].map(readProjectFile).join('\n');
  const modulePaths = scripts.match(/(?<=\.\.\/node_modules\/|nodeModulesDirectory, ")[^"%]+/g);
  const absolutePaths = modulePaths.map((modulePath) => path.join(REPOSITORY_DIRECTORY, 'node_modules', modulePath));

  expect(absolutePaths.filter((absolutePath) => !existsSync(absolutePath))).toEqual([]);
});
