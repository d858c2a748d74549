import {createRoot} from 'react-dom/client';
import {App} from '../../src/app/app.tsx';
import {createBrowserServices} from './browser-services.ts';

const MAX_PHONE_WIDTH = 500;

// LegendList's browser build passes these ScrollView props, which a phone needs, to a div, and React logs an error.
const NATIVE_SCROLL_PROPS = ['keyboardShouldPersistTaps', 'keyboardDismissMode'];
const logError = console.error;
console.error = (...logArguments): void => {
  if (!NATIVE_SCROLL_PROPS.some((propName) => logArguments.includes(propName))) {
    logError(...logArguments);
  }
};

const root = createRoot(document.getElementById('root')!);
if (window.innerWidth > MAX_PHONE_WIDTH) {
  root.render(
    <iframe id="phone" title="Phone preview" src={window.location.href} allow="geolocation; clipboard-write" />,
  );
} else {
  root.render(<App services={await createBrowserServices()} />);
}
