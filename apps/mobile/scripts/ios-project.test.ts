import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import {expect, test} from 'vitest';
import xcode from 'xcode';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../ios');

function readProjectFile(relativePath) {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

const project = xcode.project(path.join(PROJECT_DIRECTORY, 'ViewingNotes.xcodeproj/project.pbxproj')).parseSync();
const target = project.getFirstTarget();
const infoPlist = plist.parse(readProjectFile('ViewingNotes/Info.plist'));

test('App Transport Security has no exception', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({NSAllowsArbitraryLoads: false});
});

test.each(['en', 'zh-Hant'])('%s localizes the app name and every permission text', (language) => {
  const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  const localizedKeys = readProjectFile(`ViewingNotes/${language}.lproj/InfoPlist.strings`).match(
    /\w+(?=" = ".+";$)/gm,
  );

  expect(localizedKeys).toEqual(['CFBundleDisplayName', ...permissionKeys]);
});

test('the project registers both localizations', () => {
  const group = project.getPBXVariantGroupByKey(project.findPBXVariantGroupKey({name: 'InfoPlist.strings'}));

  expect(group.children.map((child) => child.comment)).toEqual(infoPlist.CFBundleLocalizations);
});

test.each(['InfoPlist.strings', 'PrivacyInfo.xcprivacy'])('the target copies %s into the app', (fileName) => {
  const {files} = project.pbxResourcesBuildPhaseObj(target.uuid);

  expect(files.map((file) => file.comment)).toContain(`${fileName} in Resources`);
});

test('every referenced app file exists', () => {
  const referencedPaths = Object.values(project.pbxFileReferenceSection())
    .flatMap((reference) => reference.path?.replaceAll('"', '') ?? [])
    .filter((filePath) => filePath.startsWith('ViewingNotes/'));

  expect(referencedPaths.length).toBeGreaterThan(0);
  expect(referencedPaths.filter((filePath) => !existsSync(path.join(PROJECT_DIRECTORY, filePath)))).toEqual([]);
});

test('the release configuration has the Sign in with Apple entitlement', () => {
  const entitlementsPath = project.getBuildProperty('CODE_SIGN_ENTITLEMENTS', 'Release');

  expect(plist.parse(readProjectFile(entitlementsPath))).toEqual({'com.apple.developer.applesignin': ['Default']});
});

test('only the debug configuration defines DEBUG, which selects the dev entry point', () => {
  expect(project.getBuildProperty('SWIFT_ACTIVE_COMPILATION_CONDITIONS', 'Debug')).toContain('DEBUG');
  expect(project.getBuildProperty('SWIFT_ACTIVE_COMPILATION_CONDITIONS', 'Release') ?? '').not.toContain('DEBUG');
});

test.each(['Name', 'EmailAddress', 'UserID', 'PhotosorVideos', 'PreciseLocation', 'OtherUserContent', 'CrashData'])(
  'the privacy manifest declares %s as linked to the user and not used for tracking',
  (dataType) => {
    const privacyManifest = plist.parse(readProjectFile('ViewingNotes/PrivacyInfo.xcprivacy'));

    expect(privacyManifest.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
      }),
    );
  },
);
