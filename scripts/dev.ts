// Runs the API, Metro and the browser preview. When one of them exits, the others are stopped.
import concurrently from 'concurrently';
import pickBy from 'lodash/pickBy.js';
import {DEFAULT_PORT} from '../apps/server/src/settings/defaults.ts';

const {PORT = DEFAULT_PORT, RCT_METRO_PORT = 8081, PREVIEW_PORT = 5173} = pickBy(process.env);
const apiUrl = `http://127.0.0.1:${PORT}`;

console.log(`Browser preview: http://127.0.0.1:${PREVIEW_PORT}`);
console.log(`API:             ${apiUrl}`);
console.log(`Metro:           http://localhost:${RCT_METRO_PORT}\n`);

const {result} = concurrently(
  [
    {name: 'api', command: 'node apps/server/dev/main.ts'},
    {name: 'metro', command: 'npm run --silent start --workspace apps/mobile'},
    {
      name: 'preview',
      command: `vite apps/mobile/dev/preview --port ${Number(PREVIEW_PORT)}`,
      env: {VITE_API_BASE_URL: apiUrl},
    },
  ],
  {killOthersOn: ['failure', 'success']},
);

// Each command has already printed its own error.
await result.catch(() => {
  process.exitCode = 1;
});
