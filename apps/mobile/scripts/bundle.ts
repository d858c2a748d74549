// Bundles index.js and compiles it with Hermes for both platforms, with the options that Xcode and Gradle use.
import {mkdirSync, readFileSync, rmSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {BuildError} from './build-settings.ts';
import {
  APP_DIRECTORY,
  EXPO_CLI_PATH,
  GENERATED_DIRECTORY,
  generateReleaseInputs,
  runBuildScript,
  runCommand,
} from './build-steps.ts';
import {assertNoDevelopmentCode, assertSizeLimits, type BundleSizes} from './bundle-checks.ts';
import {HERMES_COMPILER_PATH} from './hermes-compiler.ts';

const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'build');
const INTERMEDIATE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'intermediates');

/** Returns the path of the JavaScript bundle. */
function bundleJavaScript(platform: string): string {
  const bundlePath = path.join(INTERMEDIATE_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  runCommand(process.execPath, [
    EXPO_CLI_PATH,
    'export:embed',
    ...['--entry-file', path.join(APP_DIRECTORY, 'index.js'), '--platform', platform],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
  ]);
  const indexMap: {sections: {map: {sources: string[]}}[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  assertNoDevelopmentCode(indexMap.sections.flatMap((section) => section.map.sources));
  return bundlePath;
}

/** Returns the byte length of the bytecode. */
function compileBytecode(bundlePath: string, bytecodePath: string): number {
  runCommand(HERMES_COMPILER_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

/** Metro embeds a JSON file verbatim, so replacing that text gives the same bundle without the data. */
function measureWithoutFacilities(bundlePath: string): number {
  const bundle = readFileSync(bundlePath, 'utf8');
  const facilityJson = readFileSync(path.join(GENERATED_DIRECTORY, 'facilities.json'), 'utf8');
  if (!bundle.includes(facilityJson)) {
    throw new BuildError(`${bundlePath} does not contain facilities.json`);
  }
  const codePath = bundlePath.replace(/\.js$/, '-without-facilities.js');
  writeFileSync(codePath, bundle.replace(facilityJson, '{}'));
  return compileBytecode(codePath, `${codePath}.hbc`);
}

function formatMegabytes(byteLength: number): string {
  return `${(byteLength / 1_000_000).toFixed(2)} MB`;
}

function buildPlatform(platform: string): BundleSizes {
  const bundlePath = bundleJavaScript(platform);
  const totalByteLength = compileBytecode(bundlePath, path.join(OUTPUT_DIRECTORY, `${platform}.hbc`));
  const codeByteLength = measureWithoutFacilities(bundlePath);
  const facilityByteLength = totalByteLength - codeByteLength;
  console.log(
    `${platform}.hbc: ${formatMegabytes(totalByteLength)}; ${formatMegabytes(codeByteLength)} without the facility ` +
      `data, which adds ${formatMegabytes(facilityByteLength)}`,
  );
  return {codeByteLength, facilityByteLength};
}

runBuildScript(() => {
  // These bundles verify the build and are not shipped, so CI needs no provider credentials.
  generateReleaseInputs({requireCredentials: false});
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  mkdirSync(INTERMEDIATE_DIRECTORY, {recursive: true});
  const sizesByPlatform = ['ios', 'android'].map(buildPlatform);
  sizesByPlatform.forEach(assertSizeLimits);
});
