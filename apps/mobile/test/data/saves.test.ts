import {describe, expect, test, vi} from 'vitest';
import {
  createHtmlResponse,
  delayRequest,
  DELETE_SAVE,
  dropResponse,
  GET_CHANGES,
  holdResponse,
  interceptOnce,
  PUT_SAVE,
} from './support/network-faults.ts';
import {startBackend} from './support/test-backend.ts';

const {signInOtherUser, startPhone} = await startBackend();

async function startWithPublicNote() {
  const author = await signInOtherUser();
  const {id: noteId} = await author.createPublicNote({title: 'Shared'});
  const {phone, owner: reader, startOtherDevice} = await startPhone();
  return {author, phone, reader, noteId, startOtherDevice, note: await phone.account.api.fetchNote(noteId)};
}

async function startWithSave(memo = '') {
  const {author, phone, reader, noteId, note, startOtherDevice} = await startWithPublicNote();
  phone.account.saves.addSave(noteId, note);
  await syncMemo(phone, noteId, memo);
  return {author, phone, reader, noteId, note, tablet: await startOtherDevice()};
}

async function syncMemo(device, noteId, memo) {
  device.account.saves.setMemo(noteId, memo);
  await device.waitUntilIdle();
}

describe('a new save', () => {
  test('is readable offline with its note and memo, also after a restart', async () => {
    const {phone, noteId, note} = await startWithPublicNote();
    phone.network.setOnline(false);
    phone.account.saves.addSave(noteId, note);
    phone.account.saves.setMemo(noteId, 'Ask about parking');

    await phone.restartApp();

    expect(phone.account.saves.getSave(noteId)).toMatchObject({memo: 'Ask about parking', note, isPending: true});
  });

  test('reaches a second device', async () => {
    const {tablet, noteId} = await startWithSave('Ask about parking');

    expect(tablet.account.saves.getSave(noteId)).toMatchObject({memo: 'Ask about parking', note: {title: 'Shared'}});
  });

  test('is listed first', async () => {
    const {phone, noteId} = await startWithSave();
    const ownNoteId = phone.createNote();

    phone.account.saves.addSave(ownNoteId, null);

    expect(phone.account.saves.listSavedNoteIds()).toEqual([ownNoteId, noteId]);
  });

  test('of an own note waits for that note to be created', async () => {
    const {phone, owner} = await startPhone();
    phone.network.setOnline(false);
    const noteId = phone.createNote();
    phone.account.saves.addSave(noteId, null);
    await phone.waitUntilIdle();

    await phone.syncFully();

    expect(await owner.listSaves()).toMatchObject([{noteId}]);
    expect(phone.account.saves.getSave(noteId)).toMatchObject({isOwnNote: true, note: null, isPending: false});
  });

  test('is rolled back and reported when the server refuses it', async () => {
    const {author, phone, noteId, note} = await startWithPublicNote();
    await author.setVisibility(noteId, 'private');
    const onRejection = vi.fn();
    phone.account.sync.subscribeToRejections(onRejection);

    phone.account.saves.addSave(noteId, note);
    await phone.waitUntilIdle();

    expect(phone.account.saves.getSave(noteId)).toBeNull();
    expect(onRejection.mock.calls).toEqual([['not_found']]);
  });

  test('that was refused with a memo is sent again when the note is available', async () => {
    const {author, phone, reader, noteId, note} = await startWithPublicNote();
    await author.setVisibility(noteId, 'private');
    phone.account.saves.addSave(noteId, note);
    await syncMemo(phone, noteId, 'Ask about parking');
    await author.setVisibility(noteId, 'public');

    phone.account.saves.refreshSavedNote(noteId, note);
    await phone.waitUntilIdle();

    expect(await reader.listSaves()).toMatchObject([{memo: 'Ask about parking'}]);
  });
});

describe.each([
  {action: 'addSave', route: PUT_SAVE, wasSaved: false, expectedCount: 2},
  {action: 'removeSave', route: DELETE_SAVE, wasSaved: true, expectedCount: 1},
])("the owner's $action on a note that a reader has saved", ({action, route, wasSaved, expectedCount}) => {
  async function startWithOwnNote() {
    const {phone, owner} = await startPhone();
    const {id: noteId} = await owner.createPublicNote();
    await (await signInOtherUser()).saveNote(noteId);
    if (wasSaved) {
      await owner.saveNote(noteId);
    }
    await phone.syncFully();
    return {phone, noteId};
  }

  test('is counted offline', async () => {
    const {phone, noteId} = await startWithOwnNote();
    phone.network.setOnline(false);

    phone.account.saves[action](noteId, null);

    expect(phone.getNote(noteId).saveCount).toBe(expectedCount);
  });

  test('is counted once between its acknowledgement and the pull', async () => {
    const {phone, noteId} = await startWithOwnNote();
    dropResponse(phone.network, GET_CHANGES);

    phone.account.saves[action](noteId, null);
    await phone.waitUntilIdle();

    expect(phone.getNote(noteId).saveCount).toBe(expectedCount);
  });

  test('is counted once when a pull precedes its acknowledgement', async () => {
    const {phone, noteId} = await startWithOwnNote();
    interceptOnce(phone.network, route, async (_request, forwardRequest) => {
      await forwardRequest();
      return createHtmlResponse(504);
    });
    phone.account.saves[action](noteId, null);
    await phone.waitUntilIdle();

    await phone.syncFully();

    expect(phone.getNote(noteId).saveCount).toBe(expectedCount);
  });

  test('is counted once after the pull', async () => {
    const {phone, noteId} = await startWithOwnNote();

    phone.account.saves[action](noteId, null);
    await phone.waitUntilIdle();

    expect(phone.getNote(noteId).saveCount).toBe(expectedCount);
  });
});

describe('a memo', () => {
  test('stays, without the note, when the note becomes private', async () => {
    const {author, phone, noteId} = await startWithSave('Ask about parking');
    await author.setVisibility(noteId, 'private');

    await phone.syncFully();

    expect(phone.account.saves.getSave(noteId)).toMatchObject({
      memo: 'Ask about parking',
      note: null,
      isOwnNote: false,
    });
  });

  test('that is not synced stays on the device when the note is deleted', async () => {
    const {author, phone, noteId} = await startWithSave();
    await author.deleteNote(noteId);

    await syncMemo(phone, noteId, 'Ask about parking');

    expect(phone.account.saves.getSave(noteId)).toMatchObject({
      memo: 'Ask about parking',
      note: null,
      rejection: {code: 'not_found'},
    });
  });

  test('edited on two devices keeps both texts', async () => {
    const {phone, tablet, reader, noteId} = await startWithSave('Bright');

    await syncMemo(tablet, noteId, 'Bright\nNoisy');
    await syncMemo(phone, noteId, 'Bright\nNo lift');

    expect(await reader.listSaves()).toMatchObject([{memo: 'Bright\nNoisy\nNo lift'}]);
  });

  test('that is too long once merged keeps both texts for the user to shorten', async () => {
    const {phone, tablet, noteId} = await startWithSave();

    await syncMemo(tablet, noteId, 'a'.repeat(400));
    await syncMemo(phone, noteId, 'b'.repeat(400));

    expect(phone.account.saves.getSave(noteId)).toMatchObject({
      memo: `${'a'.repeat(400)}\n${'b'.repeat(400)}`,
      rejection: {fieldErrors: {memo: 'too_long'}},
    });
  });

  test('from a sheet that was open during a sync keeps the synced text', async () => {
    const {phone, tablet, noteId} = await startWithSave('Bright');
    await syncMemo(tablet, noteId, 'Bright\nNoisy');
    await phone.syncFully();

    phone.account.saves.setMemo(noteId, 'Bright\nNo lift', 'Bright');

    expect(phone.account.saves.getSave(noteId).memo).toBe('Bright\nNoisy\nNo lift');
  });

  test('edited during its push is sent afterward', async () => {
    const {phone, reader, noteId} = await startWithSave();
    const hold = holdResponse(phone.network, PUT_SAVE);
    phone.account.saves.setMemo(noteId, 'First');
    const releaseResponse = await hold;

    phone.account.saves.setMemo(noteId, 'Second');
    releaseResponse();
    await phone.waitUntilIdle();

    expect(await reader.listSaves()).toMatchObject([{memo: 'Second'}]);
  });

  test('edited after a lost response replaces the earlier text', async () => {
    const {phone, reader, noteId} = await startWithSave();
    dropResponse(phone.network, PUT_SAVE);
    await syncMemo(phone, noteId, 'First');

    await syncMemo(phone, noteId, 'Second');

    expect(await reader.listSaves()).toMatchObject([{memo: 'Second'}]);
  });

  test('edited after another device removed the save restores the save', async () => {
    const {phone, tablet, reader, noteId} = await startWithSave();
    tablet.account.saves.removeSave(noteId);
    await tablet.waitUntilIdle();

    await syncMemo(phone, noteId, 'Ask about parking');

    expect(await reader.listSaves()).toMatchObject([{memo: 'Ask about parking'}]);
  });
});

describe('removing a save', () => {
  test('removes it from the other device', async () => {
    const {phone, tablet, noteId} = await startWithSave();

    phone.account.saves.removeSave(noteId);
    await phone.waitUntilIdle();
    await tablet.syncFully();

    expect(tablet.account.saves.listSavedNoteIds()).toEqual([]);
  });

  test('is undone when another device has synced a memo that this one never showed', async () => {
    const {phone, tablet, reader, noteId} = await startWithSave();
    await syncMemo(tablet, noteId, 'Ask about parking');

    phone.account.saves.removeSave(noteId);
    await phone.waitUntilIdle();

    expect(await reader.listSaves()).toMatchObject([{memo: 'Ask about parking'}]);
    expect(phone.account.saves.getSave(noteId)).toMatchObject({memo: 'Ask about parking', isPending: false});
  });

  test('applies after a memo edit whose response was lost', async () => {
    const {phone, reader, noteId} = await startWithSave();
    dropResponse(phone.network, PUT_SAVE);
    await syncMemo(phone, noteId, 'Ask about parking');

    phone.account.saves.removeSave(noteId);
    await phone.waitUntilIdle();

    expect(await reader.listSaves()).toEqual([]);
  });

  test('with a retry still receives a save that another device added in between', async () => {
    const {phone, tablet, noteId} = await startWithSave();
    interceptOnce(phone.network, DELETE_SAVE, async (_request, forwardRequest) => {
      await forwardRequest();
      await syncMemo(tablet, noteId, 'Ask about parking');
      return createHtmlResponse(504);
    });
    phone.account.saves.removeSave(noteId);
    await phone.waitUntilIdle();

    await phone.syncFully();

    expect(phone.account.saves.getSave(noteId)).toMatchObject({memo: 'Ask about parking'});
  });

  test('and adding it again leaves it saved, without the old memo', async () => {
    const {phone, reader, noteId, note} = await startWithSave('Old');

    phone.account.saves.removeSave(noteId);
    phone.account.saves.addSave(noteId, note);
    await phone.waitUntilIdle();

    expect(await reader.listSaves()).toMatchObject([{noteId, memo: ''}]);
  });

  test('is not undone when its creation reaches the server late', async () => {
    const {phone, reader, noteId, note} = await startWithPublicNote();
    const deliverCreation = delayRequest(phone.network, PUT_SAVE);
    phone.account.saves.addSave(noteId, note);
    await phone.waitUntilIdle();

    phone.account.saves.removeSave(noteId);
    await phone.waitUntilIdle();
    await deliverCreation();

    expect(await reader.listSaves()).toEqual([]);
  });

  test('follows from deleting the own note', async () => {
    const {phone} = await startPhone();
    const noteId = phone.createNote();
    phone.account.saves.addSave(noteId, null);

    phone.account.notes.deleteNote(noteId);

    expect(phone.account.saves.listSavedNoteIds()).toEqual([]);
    expect(phone.account.sync.getStatus().pendingCount).toBe(0);
  });
});
