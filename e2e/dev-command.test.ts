import {expect, test} from '@playwright/test';
import getPort from 'get-port';
import {spawnDevCommand, startDevEnvironment} from './support/dev-environment.ts';

test('Ctrl-C stops the API, the preview and Metro', async () => {
  const devEnvironment = await startDevEnvironment();

  await devEnvironment.stop();

  await expect.poll(devEnvironment.checkHealth).toEqual([false, false, false]);
});

test('an unreachable database stops the command with a message that names DATABASE_URL', async () => {
  const command = await spawnDevCommand({DATABASE_URL: `postgres://127.0.0.1:${await getPort()}/viewing_notes`});

  expect(await command.waitForExitCode()).toBe(1);
  expect(command.getOutput()).toMatch(/Cannot connect to PostgreSQL.*set DATABASE_URL/);
});
