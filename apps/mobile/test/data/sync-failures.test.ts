import {randomUUID} from 'node:crypto';
import times from 'lodash/times.js';
import {describe, expect, test, vi} from 'vitest';
import {REQUEST_TIMEOUT_MS} from '../../src/data/api/http-client.ts';
import {MAX_BACKOFF_MS} from '../../src/data/sync/sync-worker.ts';
import {
  createErrorResponse,
  createHtmlResponse,
  DELETE_NOTE,
  interceptOnce,
  listRoutes,
  PUT_NOTE,
} from './support/network-faults.ts';
import {startBackend} from './support/test-backend.ts';
import {buildContent} from './support/test-device.ts';

const {runSql, startPhone, startWithSyncedNote} = await startBackend();
await runSql("INSERT INTO blocked_terms (term) VALUES ('casino')");

describe('a retryable failure', () => {
  test.each([
    ['a server error', () => createErrorResponse('internal_error'), 'server'],
    ['a rate limit', () => createErrorResponse('rate_limited'), 'server'],
    ['a captive portal', () => createHtmlResponse(200), 'network'],
    ['JSON from a captive portal', () => Response.json({status: 'login_required'}), 'network'],
    ['a 401 page from a proxy', () => createHtmlResponse(401), 'server'],
    ['a 403 page from a proxy', () => createHtmlResponse(403), 'server'],
    ['a 410 page from a proxy', () => createHtmlResponse(410), 'server'],
    ['a 502 page from a proxy', () => createHtmlResponse(502), 'server'],
  ])('such as %s is retried automatically', async (_name, createResponse, failure) => {
    const {phone, owner} = await startPhone();
    interceptOnce(phone.network, PUT_NOTE, createResponse);
    phone.createNote();
    await phone.waitUntilIdle();
    expect(phone.account.sync.getStatus()).toEqual({pendingCount: 1, failure});

    vi.advanceTimersByTime(MAX_BACKOFF_MS);
    await phone.waitUntilIdle();

    expect((await owner.getProfile()).noteCount).toBe(1);
  });

  test.each([200, 404])('does not count a page with status %i as a completed deletion', async (status) => {
    const {phone, noteId} = await startWithSyncedNote();
    interceptOnce(phone.network, DELETE_NOTE, () => createHtmlResponse(status));

    phone.account.notes.deleteNote(noteId);
    await phone.waitUntilIdle();

    expect(phone.account.sync.getStatus().pendingCount).toBe(1);
  });

  test('doubles the delay before each retry, up to a limit', async () => {
    const {phone} = await startPhone();
    phone.network.setInterceptor(() => createErrorResponse('internal_error'));
    await phone.syncFully();

    for (const backoffSeconds of [2, 4, 8, 16, 32, 60, 60]) {
      phone.network.requests.length = 0;
      let elapsedSeconds = 0;
      while (phone.network.requests.length === 0 && elapsedSeconds <= backoffSeconds) {
        vi.advanceTimersByTime(1000);
        await phone.waitUntilIdle();
        elapsedSeconds += 1;
      }
      expect(elapsedSeconds).toBeGreaterThanOrEqual(backoffSeconds / 2);
      expect(elapsedSeconds).toBeLessThanOrEqual(backoffSeconds);
    }
  });

  test('of one note blocks neither other notes nor the pull', async () => {
    const {phone, owner} = await startPhone();
    await owner.createNote({title: 'Pulled'});
    phone.network.setInterceptor((request, forwardRequest) =>
      request.json?.title === 'Failing' ? createErrorResponse('internal_error') : forwardRequest(),
    );

    phone.createNote({title: 'Failing'});
    const noteId = phone.createNote({title: 'Pushed'});
    await phone.waitUntilIdle();

    expect(phone.getNote(noteId).isPending).toBe(false);
    expect(phone.listTitles()).toContain('Pulled');
  });

  test('of every note stops the push after three requests', async () => {
    const {phone} = await startPhone();
    phone.network.setInterceptor(() => createErrorResponse('service_unavailable'));

    times(10, () => phone.createNote());
    await phone.waitUntilIdle();

    expect(listRoutes(phone.network).filter((route) => route === PUT_NOTE)).toHaveLength(3);
  });
});

describe('Retry-After', () => {
  async function startThrottledPhone() {
    const {phone} = await startPhone();
    interceptOnce(phone.network, PUT_NOTE, () => createErrorResponse('rate_limited', {'Retry-After': '120'}));
    times(2, () => phone.createNote());
    await phone.waitUntilIdle();
    phone.network.requests.length = 0;
    return phone;
  }

  test('holds back even a manual sync until it elapses', async () => {
    const phone = await startThrottledPhone();

    vi.advanceTimersByTime(119_000);
    await phone.syncFully();

    expect(phone.network.requests).toEqual([]);
    expect(phone.account.sync.getStatus()).toEqual({pendingCount: 2, failure: 'server'});
  });

  test('is followed by an automatic sync', async () => {
    const phone = await startThrottledPhone();

    vi.advanceTimersByTime(120_000);
    await phone.waitUntilIdle();

    expect(phone.account.sync.getStatus()).toEqual({pendingCount: 0, failure: null});
  });
});

test.each([
  ['headers', () => new Promise<Response>(() => {})],
  ['body', () => new Response(new ReadableStream())],
])('a connection that stalls before the response %s times out and keeps the note', async (_name, createResponse) => {
  const {phone} = await startPhone();
  const request = interceptOnce(phone.network, PUT_NOTE, createResponse);
  phone.createNote({title: 'Sunny flat'});
  await request;

  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 500);
  await phone.waitUntilIdle();

  expect(phone.account.sync.getStatus()).toEqual({pendingCount: 1, failure: 'network'});
  expect(phone.listTitles()).toEqual(['Sunny flat']);
});

describe('a rejected edit', () => {
  async function startWithRejectedEdit() {
    const {phone, noteId} = await startWithSyncedNote({}, 'public');
    phone.editNote(noteId, {notes: 'Next to a casino'});
    await phone.waitUntilIdle();
    return {phone, noteId};
  }

  test('stays on its note with the reason', async () => {
    const {phone, noteId} = await startWithRejectedEdit();

    expect(phone.getNote(noteId)).toMatchObject({
      content: {notes: 'Next to a casino'},
      rejection: {code: 'blocked_term', fieldErrors: {notes: 'blocked_term'}},
    });
    expect(phone.account.sync.getStatus()).toEqual({pendingCount: 1, failure: null});
  });

  test('blocks no other note', async () => {
    const {phone} = await startWithRejectedEdit();

    const otherNoteId = phone.createNote();
    await phone.waitUntilIdle();

    expect(phone.getNote(otherNoteId).isPending).toBe(false);
  });

  test('is replaced by a corrected edit', async () => {
    const {phone, noteId} = await startWithRejectedEdit();

    phone.editNote(noteId, {notes: 'Next to an arcade'});
    await phone.waitUntilIdle();

    expect(phone.account.sync.getStatus().pendingCount).toBe(0);
  });

  test('is sent again by retryNote only', async () => {
    const {phone, noteId} = await startWithSyncedNote();
    interceptOnce(phone.network, PUT_NOTE, () => createErrorResponse('forbidden'));
    phone.editNote(noteId, {title: 'Edited'});
    await phone.waitUntilIdle();

    await phone.syncFully();
    expect(phone.getNote(noteId).rejection).toEqual({code: 'forbidden'});

    phone.account.notes.retryNote(noteId);
    await phone.waitUntilIdle();
    expect(phone.account.sync.getStatus().pendingCount).toBe(0);
  });
});

describe('a full disk', () => {
  const LONG_TEXT = '長'.repeat(2000);
  const LARGE_CONTENT = {notes: LONG_TEXT, privateDetails: {privateRemarks: LONG_TEXT}};

  /** SQLite then fails with SQLITE_FULL whenever the file would grow. */
  function fillDisk(device) {
    device.connection.execute('PRAGMA max_page_count = 1');
  }

  test('fails the save and keeps the draft', async () => {
    const {phone} = await startPhone();
    const noteId = randomUUID();
    phone.saveDraft(noteId, LARGE_CONTENT);
    fillDisk(phone);

    const save = {noteId, content: buildContent(LARGE_CONTENT), baseContent: null, visibility: null};

    expect(() => phone.account.notes.saveNote(save)).toThrow('database or disk is full');
    expect(phone.account.drafts.getDraft(noteId).values.notes).toBe(LONG_TEXT);
    expect(phone.account.sync.getStatus().pendingCount).toBe(0);
  });

  test('fails the pull with its cause, and skips no change once there is space', async () => {
    const {phone, owner} = await startPhone();
    await owner.createNote({title: 'Pulled', ...LARGE_CONTENT});
    fillDisk(phone);

    await phone.syncFully();
    expect(phone.account.sync.getStatus().failure).toBe('device_storage');

    phone.connection.execute('PRAGMA max_page_count = 1000000');
    await phone.syncFully();
    expect(phone.listTitles()).toEqual(['Pulled']);
  });

  test('fails addPhoto and leaves no partial file', async () => {
    const {phone} = await startPhone();
    const {files} = phone.services;
    files.copyFile = async (_sourceUri, path) => {
      await files.writeFile(path, 'partial');
      throw new Error('ENOSPC');
    };

    await expect(phone.addPhoto()).rejects.toThrow('ENOSPC');
    expect(phone.listPhotoFileNames()).toEqual([]);
  });

  test('only skips the caching of a response', async () => {
    const {phone} = await startPhone();
    fillDisk(phone);

    phone.account.responseCache.setResponse('feed', LARGE_CONTENT);

    expect(phone.account.responseCache.getResponse('feed')).toBeUndefined();
  });
});
