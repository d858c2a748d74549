import {describe, expect, test} from 'vitest';
import {
  createErrorResponse,
  createHtmlResponse,
  delayRequest,
  dropResponse,
  GET_CHANGES,
  holdResponse,
  interceptOnce,
  listRoutes,
  PUT_NOTE,
  PUT_PHOTO,
  PUT_VISIBILITY,
} from './support/network-faults.ts';
import {startBackend} from './support/test-backend.ts';

const {runSql, startPhone, startWithSyncedNote} = await startBackend();
await runSql("INSERT INTO blocked_terms (term) VALUES ('casino')");

/** Resolves when the server has acknowledged the switch, whatever other requests are running. */
function switchToPrivate(device, noteId) {
  device.account.notes.setVisibility(noteId, 'private');
  return new Promise<void>((resolve) => {
    device.account.subscribe(() => {
      if (!device.getNote(noteId).isStillPublic) {
        resolve();
      }
    });
  });
}

async function switchAndSync(device, noteId, ...visibilities) {
  for (const visibility of visibilities) {
    device.account.notes.setVisibility(noteId, visibility);
    await device.waitUntilIdle();
  }
}

describe('a switch to private', () => {
  test('says that the note is still public until it is acknowledged', async () => {
    const {phone, noteId} = await startWithSyncedNote({}, 'public');
    phone.network.setOnline(false);

    await switchAndSync(phone, noteId, 'private');
    expect(phone.getNote(noteId)).toMatchObject({visibility: 'private', isStillPublic: true});

    await phone.syncFully();
    expect(phone.getNote(noteId)).toMatchObject({visibility: 'private', isStillPublic: false});
  });

  test('does not say so when the switch to public was never sent', async () => {
    const {phone} = await startPhone();
    phone.network.setOnline(false);
    const noteId = phone.createNote({}, 'public');
    await phone.waitUntilIdle();

    await switchAndSync(phone, noteId, 'private');

    expect(phone.getNote(noteId).isStillPublic).toBe(false);
  });

  test('is sent before an earlier edit of the note', async () => {
    const {phone, noteId} = await startWithSyncedNote({}, 'public');
    phone.network.setOnline(false);
    phone.editNote(noteId, {notes: 'Door code 1234'});
    await switchAndSync(phone, noteId, 'private');

    await phone.syncFully();

    expect(listRoutes(phone.network)).toEqual([PUT_VISIBILITY, PUT_NOTE, GET_CHANGES]);
  });

  test.each([
    ['a server error', () => createErrorResponse('internal_error')],
    ['a refusal', () => createErrorResponse('forbidden')],
    ['a 404 page from a proxy', () => createHtmlResponse(404)],
    ['a captive portal', () => createHtmlResponse(200)],
  ])('stays pending after %s, and holds back the edit that came with it', async (_name, createResponse) => {
    const {phone, owner, noteId} = await startWithSyncedNote({}, 'public');
    interceptOnce(phone.network, PUT_VISIBILITY, createResponse);

    phone.editNote(noteId, {notes: 'Door code 1234'}, 'private');
    await phone.waitUntilIdle();

    expect(await owner.getNote(noteId)).toMatchObject({visibility: 'public', notes: null});
    expect(phone.getNote(noteId)).toMatchObject({isStillPublic: true, isPending: true, rejection: null});
  });

  test.each([PUT_PHOTO, PUT_NOTE, GET_CHANGES])('does not wait for a slow %s', async (route) => {
    const {phone, owner, noteId} = await startWithSyncedNote({}, 'public');
    const hold = holdResponse(phone.network, route);
    phone.editNote(noteId, {photos: [await phone.addPhoto()]});
    await hold;

    await switchToPrivate(phone, noteId);

    expect((await owner.getNote(noteId)).visibility).toBe('private');
  });

  test("does not wait for another request's Retry-After", async () => {
    const {phone, owner, noteId} = await startWithSyncedNote({}, 'public');
    interceptOnce(phone.network, PUT_NOTE, () => createErrorResponse('rate_limited', {'Retry-After': '600'}));
    phone.createNote();
    await phone.waitUntilIdle();

    await switchAndSync(phone, noteId, 'private');

    expect((await owner.getNote(noteId)).visibility).toBe('private');
  });

  test('is not undone on the device by an older response that arrives later', async () => {
    const {phone, noteId} = await startWithSyncedNote({}, 'public');
    const hold = holdResponse(phone.network, PUT_NOTE);
    phone.editNote(noteId, {title: 'Edited'});
    const releaseResponse = await hold;
    await switchToPrivate(phone, noteId);
    phone.network.setOnline(false);

    releaseResponse();
    await phone.waitUntilIdle();

    expect(phone.getNote(noteId).visibility).toBe('private');
  });

  test('is not undone on the server by a switch to public that arrives later', async () => {
    const {phone, owner, noteId} = await startWithSyncedNote();
    const deliverPublish = delayRequest(phone.network, PUT_VISIBILITY);
    await switchAndSync(phone, noteId, 'public', 'private');

    await deliverPublish();

    expect((await owner.getNote(noteId)).visibility).toBe('private');
  });

  test('applies from a device that missed the publication', async () => {
    const {phone, tablet, owner, noteId} = await startWithSyncedNote();
    await switchAndSync(tablet, noteId, 'public');

    await switchAndSync(phone, noteId, 'private');

    expect((await owner.getNote(noteId)).visibility).toBe('private');
  });

  test('resends an edit that was refused as public text', async () => {
    const {phone, owner, noteId} = await startWithSyncedNote({}, 'public');
    phone.editNote(noteId, {notes: 'Next to a casino'});
    await phone.waitUntilIdle();

    await switchAndSync(phone, noteId, 'private');

    expect((await owner.getNote(noteId)).notes).toBe('Next to a casino');
  });
});

describe('a switch to public', () => {
  test('is sent after a later edit of the note', async () => {
    const {phone, noteId} = await startWithSyncedNote({notes: 'Door code 1234'});

    phone.account.notes.setVisibility(noteId, 'public');
    phone.editNote(noteId, {notes: null});
    await phone.waitUntilIdle();

    expect(listRoutes(phone.network)).toEqual([PUT_NOTE, PUT_VISIBILITY, GET_CHANGES]);
  });

  test("is not sent while the note's edit is rejected", async () => {
    const {phone, owner, noteId} = await startWithSyncedNote({notes: 'Door code 1234'});
    interceptOnce(phone.network, PUT_NOTE, () => createErrorResponse('invalid_request'));

    phone.editNote(noteId, {notes: null}, 'public');
    await phone.waitUntilIdle();

    expect((await owner.getNote(noteId)).visibility).toBe('private');
  });

  test('is rejected when a merge brings back text that the user deleted', async () => {
    const {phone, tablet, owner, noteId} = await startWithSyncedNote({notes: 'Bright. Door code 1234.'});
    tablet.editNote(noteId, {notes: 'Bright. Door code 1234. Noisy.'});
    await tablet.waitUntilIdle();

    phone.editNote(noteId, {notes: 'Bright.'}, 'public');
    await phone.waitUntilIdle();

    expect((await owner.getNote(noteId)).visibility).toBe('private');
    expect(phone.getNote(noteId).rejection).toEqual({code: 'revision_conflict'});
  });

  test('applies after a merge of different fields', async () => {
    const {phone, tablet, owner, noteId} = await startWithSyncedNote();
    tablet.editNote(noteId, {areaPing: 20});
    await tablet.waitUntilIdle();

    phone.editNote(noteId, {notes: 'Bright.'}, 'public');
    await phone.waitUntilIdle();

    expect((await owner.getNote(noteId)).visibility).toBe('public');
  });

  test('from a stale device is rejected and never retried', async () => {
    const {phone, tablet, owner, noteId} = await startWithSyncedNote();
    await switchAndSync(tablet, noteId, 'public', 'private');

    await switchAndSync(phone, noteId, 'public');
    expect(phone.getNote(noteId)).toMatchObject({visibility: 'private', rejection: {code: 'revision_conflict'}});

    phone.account.notes.retryNote(noteId);
    await phone.waitUntilIdle();
    expect(phone.getNote(noteId).rejection).toBeNull();
    expect((await owner.getNote(noteId)).visibility).toBe('private');
  });

  test('applies when the user chooses it again after a rejection', async () => {
    const {phone, tablet, noteId} = await startWithSyncedNote();
    await switchAndSync(tablet, noteId, 'public', 'private');

    await switchAndSync(phone, noteId, 'public', 'public');

    expect(phone.getNote(noteId)).toMatchObject({visibility: 'public', isPending: false, rejection: null});
  });

  test('succeeds after a lost response', async () => {
    const {phone, noteId} = await startWithSyncedNote();
    dropResponse(phone.network, PUT_VISIBILITY);
    await switchAndSync(phone, noteId, 'public');

    await phone.syncFully();

    expect(phone.getNote(noteId)).toMatchObject({visibility: 'public', isPending: false, rejection: null});
  });

  test("is not made stale by the same device's switch to private", async () => {
    const {phone, noteId} = await startWithSyncedNote({}, 'public');
    phone.network.setOnline(false);
    await switchAndSync(phone, noteId, 'private', 'public');

    await phone.syncFully();

    expect(phone.getNote(noteId)).toMatchObject({visibility: 'public', isPending: false, rejection: null});
  });

  test("is made stale by another device's switch, also when it follows an own switch to private", async () => {
    const {phone, tablet, owner, noteId} = await startWithSyncedNote({}, 'public');
    phone.network.setOnline(false);
    await switchAndSync(phone, noteId, 'private', 'public');
    await switchAndSync(tablet, noteId, 'private');

    await phone.syncFully();

    expect((await owner.getNote(noteId)).visibility).toBe('private');
  });

  test('that the server refuses names the field and leaves the note private', async () => {
    const {phone, noteId} = await startWithSyncedNote({notes: 'Next to a casino'});

    await switchAndSync(phone, noteId, 'public');

    expect(phone.getNote(noteId)).toMatchObject({
      visibility: 'private',
      rejection: {code: 'blocked_term', fieldErrors: {notes: 'blocked_term'}},
    });
  });
});

test('an edit from a device that still shows the note as public does not republish it', async () => {
  const {phone, tablet, owner, noteId} = await startWithSyncedNote({}, 'public');
  await switchAndSync(tablet, noteId, 'private');

  phone.editNote(noteId, {title: 'Edited'}, 'public');
  await phone.waitUntilIdle();

  expect(await owner.getNote(noteId)).toMatchObject({title: 'Edited', visibility: 'private'});
});
