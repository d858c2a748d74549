import {defineConfig} from '@playwright/test';
import {findChromium, PHONE_VIEWPORT} from './support/browser.ts';

export default defineConfig({
  testMatch: '*.test.ts',
  outputDir: '../test-results',
  reporter: 'list',
  // The tests share one `npm run dev`.
  workers: 1,
  timeout: 240_000,
  expect: {timeout: 30_000},
  use: {launchOptions: {executablePath: findChromium()}, viewport: PHONE_VIEWPORT, locale: 'en-US'},
});
