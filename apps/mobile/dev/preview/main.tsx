import {createRoot} from 'react-dom/client';
import {App} from '../../src/app/app.tsx';
import {createBrowserServices} from './browser-services.ts';

const MAX_PHONE_WIDTH = 500;

const root = createRoot(document.getElementById('root')!);
if (window.innerWidth > MAX_PHONE_WIDTH) {
  root.render(
    <iframe id="phone" title="Phone preview" src={window.location.href} allow="geolocation; clipboard-write" />,
  );
} else {
  root.render(<App services={await createBrowserServices()} />);
}
