import {randomUUID} from 'node:crypto';
import {DEFAULT_REMOTE_CONFIG} from '@viewing-notes/domain/api/config';
import {DEFAULT_COST_SETTINGS} from '@viewing-notes/domain/notes/cost-settings';
import times from 'lodash/times.js';
import {describe, expect, test, vi} from 'vitest';
import {MAX_CACHED_RESPONSE_COUNT} from '../../src/data/api/response-cache.ts';
import {holdResponse, interceptOnce} from './support/network-faults.ts';
import {startBackend} from './support/test-backend.ts';

const {runSql, startPhone, startWithSyncedNote} = await startBackend();
await runSql("INSERT INTO blocked_terms (term) VALUES ('casino')");

test('a write notifies subscribers with a higher version', async () => {
  const {phone} = await startPhone();
  const {getVersion, subscribe} = phone.account;
  const versions = [getVersion()];
  subscribe(() => versions.push(getVersion()));

  phone.createNote();

  expect(versions).toEqual([versions[0], versions[0] + 1]);
});

test("setDecisionStatus syncs the status and keeps the note's draft", async () => {
  const {phone, owner, noteId} = await startWithSyncedNote();
  phone.saveDraft(noteId, {title: 'Draft'});

  phone.account.notes.setDecisionStatus(noteId, 'shortlisted');
  await phone.waitUntilIdle();

  expect((await owner.getNote(noteId)).privateDetails.decisionStatus).toBe('shortlisted');
  expect(phone.account.drafts.getDraft(noteId).values.title).toBe('Draft');
});

describe('drafts', () => {
  test('survive a restart, the most recently edited first', async () => {
    const {phone} = await startPhone();
    const [firstId, secondId] = [randomUUID(), randomUUID()];
    [firstId, secondId, firstId].forEach((noteId) => phone.saveDraft(noteId, {}));

    await phone.restartApp();

    expect(phone.account.drafts.listDrafts()).toMatchObject([{noteId: firstId}, {noteId: secondId}]);
  });

  test('stay on the device', async () => {
    const {phone, owner, noteId} = await startWithSyncedNote({title: 'Saved'});
    phone.saveDraft(noteId, {title: 'Draft'});

    await phone.syncFully();

    expect((await owner.getNote(noteId)).title).toBe('Saved');
  });

  test('are deleted with their note', async () => {
    const {phone, noteId} = await startWithSyncedNote();
    phone.saveDraft(noteId, {title: 'Draft'});

    phone.account.notes.deleteNote(noteId);

    expect(phone.account.drafts.listDrafts()).toEqual([]);
  });
});

describe('a profile edit', () => {
  test('applies at once', async () => {
    const {phone} = await startPhone();

    phone.account.settings.updateProfile({displayName: ' 小美 '});

    expect(phone.account.settings.getProfile()).toMatchObject({displayName: '小美', isDisplayNameConfirmed: true});
  });

  test("keeps another device's edit of a different field", async () => {
    const {phone, tablet} = await startWithSyncedNote();
    tablet.account.settings.updateProfile({defaultVisibility: 'public'});
    await tablet.waitUntilIdle();

    phone.account.settings.updateProfile({displayName: '小美'});
    await phone.waitUntilIdle();

    expect(phone.account.settings.getProfile()).toMatchObject({displayName: '小美', defaultVisibility: 'public'});
  });

  test('during its push is sent afterward', async () => {
    const {phone, owner} = await startPhone();
    const hold = holdResponse(phone.network, 'PATCH /v1/me');
    phone.account.settings.updateProfile({defaultVisibility: 'public'});
    const releaseResponse = await hold;

    phone.account.settings.updateProfile({defaultVisibility: 'private'});
    releaseResponse();
    await phone.waitUntilIdle();

    expect((await owner.getProfile()).defaultVisibility).toBe('private');
  });

  test('rolls back and reports only the field that the server refuses', async () => {
    const {phone} = await startPhone();
    const onRejection = vi.fn();
    phone.account.sync.subscribeToRejections(onRejection);

    phone.account.settings.updateProfile({displayName: 'casino', defaultVisibility: 'public'});
    await phone.waitUntilIdle();

    expect(phone.account.settings.getProfile()).toMatchObject({
      isDisplayNameConfirmed: false,
      defaultVisibility: 'public',
    });
    expect(onRejection.mock.calls).toEqual([['blocked_term']]);
  });
});

test('preferences survive a restart, with defaults for the unset ones', async () => {
  const {phone} = await startPhone();
  phone.account.settings.updatePreferences({lastDealType: 'buy'});

  await phone.restartApp();

  expect(phone.account.settings.getPreferences()).toEqual({lastDealType: 'buy', costSettings: DEFAULT_COST_SETTINGS});
});

describe('the remote config', () => {
  test('starts as the bundled defaults', async () => {
    const {phone} = await startPhone();

    expect(phone.account.settings.getRemoteConfig()).toEqual(DEFAULT_REMOTE_CONFIG);
  });

  test('keeps its last fetched value when a refresh fails', async () => {
    const {phone} = await startPhone();
    const config = {import_enabled: false, max_photos: 3};
    interceptOnce(phone.network, 'GET /v1/config', () => Response.json(config));
    await phone.account.settings.refreshRemoteConfig();
    phone.network.setOnline(false);

    await phone.account.settings.refreshRemoteConfig();

    expect(phone.account.settings.getRemoteConfig()).toEqual(config);
  });
});

describe('the response cache', () => {
  test('survives a restart', async () => {
    const {phone} = await startPhone();
    phone.account.responseCache.setResponse('feed', {items: [1]});

    await phone.restartApp();

    expect(phone.account.responseCache.getResponse('feed')).toEqual({items: [1]});
  });

  test('evicts the oldest entry when it is full', async () => {
    const {phone} = await startPhone();
    const {getResponse, setResponse} = phone.account.responseCache;

    times(MAX_CACHED_RESPONSE_COUNT + 1, (index) => setResponse(`key-${index}`, index));

    expect([getResponse('key-0'), getResponse('key-1')]).toEqual([undefined, 1]);
  });
});
