// The entry point of debug builds. scripts/run-expo.ts writes the files in generated/.
import '../../src/native/polyfills.ts';
import {registerRootComponent} from 'expo';
import {NativeModules} from 'react-native';
import settings from '../../generated/dev-settings.json';
import {App} from '../../src/app/app.tsx';
import {createFacilityService} from '../../src/native/facilities.ts';
import {createNativeServices} from '../../src/native/native-services.ts';
import {createFakeIdentityService} from '../fake-identity.ts';

/** The dev API runs beside Metro, whose host name differs between a simulator, an emulator and a device. */
function getDevServerUrl() {
  const {hostname} = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  return `http://${hostname}:${settings.apiPort}`;
}

const services = createNativeServices({
  apiBaseUrl: settings.apiBaseUrl ?? getDevServerUrl(),
  crashReports: {setUserId: () => {}, reportError: (error) => console.error(error)},
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would be evaluated at startup.
  facilities: createFacilityService(() => require('../../generated/dev-facilities.json')),
  identity: createFakeIdentityService(),
});

registerRootComponent(() => <App services={services} />);
