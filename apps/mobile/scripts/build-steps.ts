import {spawnSync} from 'node:child_process';
import {existsSync, mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {BuildError, parseDevSettings, parseReleaseSettings} from './build-settings.ts';

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const EXPO_CLI_PATH = fileURLToPath(import.meta.resolve('expo/bin/cli'));
const REPOSITORY_DIRECTORY = path.resolve(APP_DIRECTORY, '../..');
export const GENERATED_DIRECTORY = path.join(APP_DIRECTORY, 'generated');
const GENERATE_FACILITIES_PATH = path.join(import.meta.dirname, 'generate-facilities.ts');
const EXPO_ENVIRONMENT = {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1'};

export function runCommand(command: string, commandArguments: string[], workingDirectory = APP_DIRECTORY): void {
  const {status, error} = spawnSync(command, commandArguments, {cwd: workingDirectory, stdio: 'inherit'});
  if (status !== 0) {
    const cause = error?.message ?? `exit code ${status}`;
    throw new BuildError(`${path.basename(command)} ${commandArguments[0]} failed: ${cause}`);
  }
}

function writeGeneratedFile(fileName: string, content: object): void {
  mkdirSync(GENERATED_DIRECTORY, {recursive: true});
  writeFileSync(path.join(GENERATED_DIRECTORY, fileName), JSON.stringify(content));
}

/** Writes the files that index.js imports. */
export function generateReleaseInputs(options: {requireCredentials: boolean}): void {
  writeGeneratedFile('settings.json', parseReleaseSettings(process.env, options));
  runCommand(process.execPath, [GENERATE_FACILITIES_PATH], REPOSITORY_DIRECTORY);
}

/** Writes the files that dev/phone/index.js imports. */
export function generateDevInputs(): void {
  writeGeneratedFile('dev-settings.json', parseDevSettings(process.env));
  runCommand(process.execPath, [GENERATE_FACILITIES_PATH, '--allow-sample'], REPOSITORY_DIRECTORY);
}

/** Runs `main` with the root .env loaded, and prints a BuildError in the format that Xcode lists as an issue. */
export function runBuildScript(main: () => void): void {
  const environmentPath = path.join(REPOSITORY_DIRECTORY, '.env');
  if (existsSync(environmentPath)) {
    process.loadEnvFile(environmentPath);
  }
  Object.assign(process.env, EXPO_ENVIRONMENT);
  try {
    main();
  } catch (error) {
    if (!(error instanceof BuildError)) {
      throw error;
    }
    console.error(`error: ${error.message}`);
    process.exit(1);
  }
}
