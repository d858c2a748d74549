import {defineConfig} from 'vitest/config';

const INTEGRATION_TIMEOUT_MS = 120_000;
const timeouts = {testTimeout: INTEGRATION_TIMEOUT_MS, hookTimeout: INTEGRATION_TIMEOUT_MS};

export default defineConfig({
  test: {
    projects: [
      {test: {name: 'domain', include: ['packages/domain/**/*.test.ts'], ...timeouts}},
      {test: {name: 'ad-reader', include: ['packages/ad-reader/**/*.test.ts'], ...timeouts}},
      {test: {name: 'server', include: ['apps/server/**/*.test.ts'], ...timeouts}},
      {test: {name: 'mobile-data', include: ['apps/mobile/{test/data,scripts}/**/*.test.ts'], ...timeouts}},
      {test: {name: 'scripts', include: ['{scripts,benchmarks}/**/*.test.ts'], ...timeouts}},
    ],
  },
});
