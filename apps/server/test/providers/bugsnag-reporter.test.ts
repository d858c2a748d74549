import {afterEach, beforeEach, expect, test} from 'vitest';
import {createBugsnagReporter} from '../../src/providers/bugsnag-reporter.ts';
import {BUGSNAG_API_KEY, startBugsnagServer} from '../support/bugsnag-server.ts';

// Bugsnag attaches the source lines around each frame, so the text is defined away from the errors.
const PRIVATE_TEXT = '和平東路二段96巷15號';

let server;
let reporter;

beforeEach(async () => {
  server = await startBugsnagServer();
  reporter = createBugsnagReporter({apiKey: BUGSNAG_API_KEY, notifyUrl: server.url});
});
afterEach(() => server.stop());

async function deliverReport(error, context = {operation: 'erase-account'}) {
  reporter.reportError(error, context);
  await reporter.flushReports();
  return server.reports.at(-1).events[0];
}

test('reports the error class, the throwing file and the operation', async () => {
  const event = await deliverReport(new RangeError('out of range'), {operation: 'PUT /v1/notes/:noteId'});

  expect(event.context).toBe('PUT /v1/notes/:noteId');
  expect(event.exceptions[0].errorClass).toBe('RangeError');
  expect(event.exceptions[0].stacktrace[0].file).toContain('bugsnag-reporter.test.ts');
});

test('identifies the user by ID only', async () => {
  const event = await deliverReport(new Error('failed'), {operation: 'GET /v1/me', userId: 'user-1'});

  expect(event.user).toEqual({id: 'user-1'});
});

test('carries neither the user nor a breadcrumb over to the next report', async () => {
  await deliverReport(new Error('first'), {operation: 'GET /v1/me', userId: 'user-1'});

  const {user, breadcrumbs} = await deliverReport(new Error('second'));

  expect({user, breadcrumbs}).toEqual({user: {}, breadcrumbs: []});
});

test("sends no text from the error's message, properties or cause", async () => {
  await deliverReport(Object.assign(new Error(PRIVATE_TEXT, {cause: new Error(PRIVATE_TEXT)}), {detail: PRIVATE_TEXT}));

  expect(JSON.stringify(server.reports)).not.toContain(PRIVATE_TEXT);
});

test('drops reports beyond 20 pending ones', async () => {
  for (let index = 0; index < 50; index++) {
    reporter.reportError(new Error('failed'), {operation: 'GET /v1/feed'});
  }
  await reporter.flushReports();

  expect(server.reports).toHaveLength(20);
});

test('does not fail when Bugsnag is unreachable', async () => {
  await server.stop();

  reporter.reportError(new Error('failed'), {operation: 'GET /v1/feed'});

  await expect(reporter.flushReports()).resolves.toBeUndefined();
});
