import {randomUUID} from 'node:crypto';
import {test as baseTest} from '@playwright/test';
import {signInUser} from '../../apps/server/test/support/api-client.ts';
import {startDevEnvironment} from './dev-environment.ts';

export const test = baseTest.extend({
  devEnvironment: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      const devEnvironment = await startDevEnvironment();
      await provideFixture(devEnvironment);
      await devEnvironment.stop();
    },
    {scope: 'worker'},
  ],

  /** A new user's API client. `openApp` signs the same user in on a page. */
  user: async ({devEnvironment}, provideFixture) => {
    const subject = randomUUID();
    await provideFixture({
      ...(await signInUser(devEnvironment.apiUrl, subject)),
      async openApp(page) {
        await page.goto(`${devEnvironment.previewUrl}/?user=${subject}`);
        await page.getByRole('button', {name: 'Sign in with Google'}).click();
        await page.getByRole('heading', {name: 'My Notes'}).waitFor();
      },
    });
  },
});
