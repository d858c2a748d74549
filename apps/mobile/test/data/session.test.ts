import {randomUUID} from 'node:crypto';
import {readdirSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {describe, expect, test, vi} from 'vitest';
import {NetworkError} from '../../src/data/api/api-errors.ts';
import {dropResponse, GET_CHANGES, holdResponse, listRoutes, PUT_NOTE} from './support/network-faults.ts';
import {startBackend} from './support/test-backend.ts';

const {runSql, startPhone, startWithSyncedNote} = await startBackend();

/** The device's databases, photos and secrets. */
function listStoredFiles(device) {
  return readdirSync(device.directory, {recursive: true, withFileTypes: true})
    .filter((entry) => entry.isFile() && entry.parentPath !== device.directory)
    .map((entry) => entry.name);
}

async function expireSession(device) {
  const {userId, sync} = device.account;
  await runSql("UPDATE sessions SET last_used_at = '2000-01-01' WHERE user_id = $1", [userId]);
  device.network.setOnline(true);
  await sync.waitUntilIdle();
}

async function startWithUnsyncedNote() {
  const {phone, owner} = await startPhone();
  phone.network.setOnline(false);
  const noteId = phone.createNote({title: 'Unsynced', photos: [await phone.addPhoto()]});
  await phone.waitUntilIdle();
  return {phone, owner, noteId};
}

describe('signing in', () => {
  test('gives the user ID to crash reports', async () => {
    const {phone, owner} = await startPhone();

    expect(phone.services.crashReports.setUserId).toHaveBeenLastCalledWith(owner.id);
  });

  test('changes nothing when the user cancels', async () => {
    const {phone} = await startPhone();
    await phone.sessions.signOut();
    const signedOutState = phone.sessions.getState();
    phone.services.identity.requestCredential.mockResolvedValueOnce(null);

    await phone.sessions.signIn('apple');

    expect(phone.sessions.getState()).toBe(signedOutState);
  });

  test('rejects without a connection', async () => {
    const {phone} = await startPhone();
    await phone.sessions.signOut();
    phone.network.setOnline(false);

    await expect(phone.signIn()).rejects.toThrow(NetworkError);
  });
});

describe('a launch', () => {
  test('opens the notes without waiting for the network', async () => {
    const {phone} = await startWithSyncedNote({title: 'Stored'});
    phone.network.setInterceptor(() => new Promise(() => {}));

    await phone.restartApp();

    expect(phone.listTitles()).toEqual(['Stored']);
  });

  test('after a reinstall discards the session that stayed in the Keychain', async () => {
    const {phone} = await startPhone();
    await phone.sessions.close();
    rmSync(join(phone.directory, 'databases'), {recursive: true});

    await phone.restartApp();

    expect(phone.sessions.getState()).toEqual({status: 'signed_out', reason: null});
    expect(listStoredFiles(phone)).toEqual([]);
  });

  test('that cannot read the session keeps it for the next launch', async () => {
    const {phone} = await startWithUnsyncedNote();
    vi.spyOn(phone.services.secrets, 'getSecret').mockRejectedValueOnce(new Error('Keychain is locked'));
    await phone.restartApp();

    await phone.restartApp();

    expect(phone.listTitles()).toEqual(['Unsynced']);
  });

  test('that cannot decrypt the session asks for a sign-in, which reopens the notes', async () => {
    const {phone} = await startWithUnsyncedNote();
    vi.spyOn(phone.services.secrets, 'getSecret').mockRejectedValue(new Error('Keystore key is invalid'));
    await phone.restartApp();
    expect(phone.sessions.getState().status).toBe('signed_out');

    phone.network.setOnline(true);
    await phone.signIn();

    expect(phone.listTitles()).toEqual(['Unsynced']);
  });
});

describe('signing out', () => {
  test('erases the database, the photos and the session, also offline', async () => {
    const {phone} = await startWithUnsyncedNote();

    await phone.sessions.signOut();

    expect(listStoredFiles(phone)).toEqual([]);
  });

  test("clears the image cache, shared files, provider account and crash reports' user ID", async () => {
    const {phone} = await startPhone();

    await phone.sessions.signOut();

    const {imageCache, sharing, identity, crashReports} = phone.services;
    expect(imageCache.clearImageCache).toHaveBeenCalledOnce();
    expect(sharing.deleteSharedFiles).toHaveBeenCalledOnce();
    expect(identity.signOut).toHaveBeenCalledExactlyOnceWith('google');
    expect(crashReports.setUserId).toHaveBeenLastCalledWith(null);
  });

  test('completes when one of its steps fails', async () => {
    const {phone} = await startWithUnsyncedNote();
    phone.services.imageCache.clearImageCache.mockRejectedValue(new Error('cache is busy'));

    await phone.sessions.signOut();

    expect(listStoredFiles(phone)).toEqual([]);
  });

  test('revokes the session on the server', async () => {
    const {phone} = await startPhone();
    const {uri, headers} = phone.account.api.locateAvatar('/v1/me');
    const revocation = holdResponse(phone.network, 'DELETE /v1/sessions/current');

    await phone.sessions.signOut();
    await revocation;

    expect((await fetch(uri, {headers})).status).toBe(401);
  });

  test('leaves empty results for screens that still read', async () => {
    const {phone, noteId} = await startWithUnsyncedNote();
    const {notes, drafts, saves, settings, sync, userId} = phone.account;

    await phone.sessions.signOut();

    expect([notes.getNote(noteId), drafts.getDraft(noteId), saves.getSave(noteId)]).toEqual([null, null, null]);
    expect([notes.listAllNotes(), notes.listCities(), drafts.listDrafts()]).toEqual([[], [], []]);
    expect(settings.getProfile()).toMatchObject({id: userId, noteCount: 0});
    expect(sync.getStatus().pendingCount).toBe(0);
  });

  test("keeps a late response out of the next user's account", async () => {
    const {phone, owner} = await startPhone();
    await owner.createNote();
    const hold = holdResponse(phone.network, GET_CHANGES);
    phone.account.sync.syncNow();
    const releaseResponse = await hold;
    await phone.sessions.signOut();
    await phone.signIn(randomUUID());

    releaseResponse();
    await phone.syncFully();

    expect(phone.listTitles()).toEqual([]);
    expect(phone.services.crashReports.reportError).not.toHaveBeenCalled();
  });
});

describe('an expired session', () => {
  test('signs the user out with that reason', async () => {
    const {phone} = await startPhone();

    await expireSession(phone);

    expect(phone.sessions.getState()).toEqual({status: 'signed_out', reason: 'expired'});
  });

  test('keeps the outbox for the next sign-in', async () => {
    const {phone, noteId} = await startWithUnsyncedNote();
    await expireSession(phone);
    await phone.restartApp();

    await phone.signIn();

    expect(phone.getNote(noteId)).toMatchObject({isPending: false, photos: [{uploadState: 'uploaded'}]});
  });

  test('lets an unmounting editor save its draft', async () => {
    const {phone, noteId} = await startWithUnsyncedNote();
    phone.saveDraft(noteId, {});
    const {drafts} = phone.account;
    const draft = drafts.getDraft(noteId);
    await expireSession(phone);

    drafts.saveDraft({...draft, values: {...draft.values, notes: 'Last words'}});
    await phone.signIn();

    expect(phone.account.drafts.getDraft(noteId).values.notes).toBe('Last words');
  });

  test('neither shows nor sends its notes when another user signs in', async () => {
    const {phone} = await startWithUnsyncedNote();
    await expireSession(phone);
    phone.network.requests.length = 0;

    await phone.signIn(randomUUID());

    expect(phone.listTitles()).toEqual([]);
    expect(listRoutes(phone.network)).not.toContain(PUT_NOTE);
  });

  test("keeps its notes through another user's sign-out", async () => {
    const {phone} = await startWithUnsyncedNote();
    await expireSession(phone);
    await phone.signIn(randomUUID());
    await phone.sessions.signOut();

    await phone.signIn();

    expect(phone.listTitles()).toEqual(['Unsynced']);
  });
});

describe('deleting the account', () => {
  test('erases the device, and the next sign-in is empty', async () => {
    const {phone} = await startWithSyncedNote();

    await phone.sessions.deleteAccount();
    expect(listStoredFiles(phone)).toEqual([]);

    await phone.signIn();
    expect(phone.listTitles()).toEqual([]);
  });

  test("revokes the app's access at the provider", async () => {
    const {phone} = await startPhone();

    await phone.sessions.deleteAccount();

    expect(phone.services.identity.revokeAccess).toHaveBeenCalledExactlyOnceWith('google');
  });

  test('erases another device at its next sync', async () => {
    const {phone, tablet} = await startWithSyncedNote();
    await phone.sessions.deleteAccount();

    await tablet.syncFully();
    await tablet.sessions.close();

    expect(tablet.sessions.getState()).toEqual({status: 'signed_out', reason: 'account_deleted'});
    expect(listStoredFiles(tablet)).toEqual([]);
  });

  test('rejects and erases nothing without a connection', async () => {
    const {phone} = await startWithUnsyncedNote();

    await expect(phone.sessions.deleteAccount()).rejects.toThrow(NetworkError);
    expect(phone.listTitles()).toEqual(['Unsynced']);
  });

  test('succeeds when it is repeated after a lost response', async () => {
    const {phone} = await startPhone();
    dropResponse(phone.network, 'DELETE /v1/me');
    await expect(phone.sessions.deleteAccount()).rejects.toThrow(NetworkError);

    await phone.sessions.deleteAccount();

    expect(phone.sessions.getState()).toEqual({status: 'signed_out', reason: 'account_deleted'});
  });
});
