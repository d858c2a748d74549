// Usage: node scripts/run-expo.ts start|run:ios|run:android [EXPO_OPTION...]
import {pathToFileURL} from 'node:url';
import {EXPO_CLI_PATH, generateDevInputs, generateReleaseInputs, runBuildScript} from './build-steps.ts';

const [command, ...options] = process.argv.slice(2);

runBuildScript(() => {
  generateDevInputs();
  // With `--configuration Release` or `--variant release`, the CLI bundles index.js before the native build starts.
  if (options.some((option) => /(^|=)release$/i.test(option))) {
    generateReleaseInputs({requireCredentials: true});
  }
});

// Metro serves the repository's source, so it stays on the loopback interface unless the dev API leaves it too.
if (command === 'start' && !process.env.LISTEN_HOST) {
  process.argv.push('--localhost');
  // Without an explicit host name, --localhost answers 403 to the Android emulator, whose Host header is 10.0.2.2.
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??= 'localhost';
}

// The CLI reads process.argv. It runs in this process, so that it receives the signals that stop the script.
await import(pathToFileURL(EXPO_CLI_PATH).href);
