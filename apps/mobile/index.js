// The entry point of release builds. scripts/prepare-release.ts writes the files in generated/.
import './src/native/polyfills.ts';
import {registerRootComponent} from 'expo';
import settings from './generated/settings.json';
import {App} from './src/app/app.tsx';
import {startCrashReporting} from './src/native/crash-reports.ts';
import {createFacilityService} from './src/native/facilities.ts';
import {createIdentityService} from './src/native/identity.ts';
import {createNativeServices} from './src/native/native-services.ts';

const services = createNativeServices({
  apiBaseUrl: settings.apiBaseUrl,
  crashReports: startCrashReporting(),
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would be evaluated at startup.
  facilities: createFacilityService(() => require('./generated/facilities.json')),
  identity: createIdentityService(settings),
});

registerRootComponent(() => <App services={services} />);
