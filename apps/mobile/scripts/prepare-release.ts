// Xcode and Gradle run this script before they bundle a release build.
import {generateReleaseInputs, runBuildScript} from './build-steps.ts';

runBuildScript(() => generateReleaseInputs({requireCredentials: true}));
