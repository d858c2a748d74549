import {parseNoteForm} from '@viewing-notes/domain/notes/note-form';
import {describe, expect, test} from 'vitest';
import {startBackend} from './support/test-backend.ts';

const {startWithSyncedNote} = await startBackend();

// Each is valid alone, and together they exceed the length limit of `notes`.
const PHONE_TEXT = '甲'.repeat(1500);
const TABLET_TEXT = '乙'.repeat(1500);

/** The phone edits offline, the tablet's edit reaches the server first, and then both devices sync. */
async function editOnBothDevices({phone, tablet, noteId}, phoneChanges, tabletChanges) {
  phone.network.setOnline(false);
  phone.editNote(noteId, phoneChanges);
  tablet.editNote(noteId, tabletChanges);
  await syncInOrder(tablet, phone, tablet);
}

async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.syncFully();
  }
}

function saveDraftAsNote(device, {noteId, values, baseContent}) {
  const {content} = parseNoteForm(values);
  return device.account.notes.saveNote({noteId, content, baseContent, visibility: values.visibility});
}

describe('two devices that edit one note', () => {
  test('keep changes to different fields', async () => {
    const {phone, tablet, noteId} = await startWithSyncedNote();

    await editOnBothDevices({phone, tablet, noteId}, {title: 'Phone'}, {areaPing: 20});

    expect(tablet.getNote(noteId).content).toMatchObject({title: 'Phone', areaPing: 20});
    expect(phone.getNote(noteId).content).toEqual(tablet.getNote(noteId).content);
  });

  test('keep both long texts', async () => {
    const {phone, tablet, noteId} = await startWithSyncedNote({notes: '採光好'});

    await editOnBothDevices({phone, tablet, noteId}, {notes: '採光好\n有壁癌'}, {notes: '採光好\n近捷運'});

    expect(tablet.getNote(noteId).content.notes).toBe('採光好\n近捷運\n有壁癌');
  });

  test('keep answers to different checklist items', async () => {
    const {phone, tablet, noteId} = await startWithSyncedNote();

    await editOnBothDevices(
      {phone, tablet, noteId},
      {privateDetails: {checklistAnswers: {noise: 'problem'}}},
      {privateDetails: {checklistAnswers: {daylight: 'ok'}}},
    );

    expect(tablet.getNote(noteId).content.privateDetails.checklistAnswers).toEqual({noise: 'problem', daylight: 'ok'});
  });

  test('keep and upload the photos that each added', async () => {
    const {phone, tablet, noteId} = await startWithSyncedNote();
    const phonePhoto = await phone.addPhoto();
    const tabletPhoto = await tablet.addPhoto();

    await editOnBothDevices({phone, tablet, noteId}, {photos: [phonePhoto]}, {photos: [tabletPhoto]});

    expect(tablet.getNote(noteId).photos).toMatchObject([
      {id: tabletPhoto.id, uploadState: 'uploaded'},
      {id: phonePhoto.id, uploadState: 'uploaded'},
    ]);
  });
});

describe('an invalid merge', () => {
  test('keeps the server version and turns the local one into a draft', async () => {
    const {phone, tablet, noteId} = await startWithSyncedNote();

    await editOnBothDevices({phone, tablet, noteId}, {notes: PHONE_TEXT}, {notes: TABLET_TEXT});

    expect(phone.getNote(noteId)).toMatchObject({content: {notes: TABLET_TEXT}, isPending: false});
    expect(phone.account.drafts.listDrafts()).toMatchObject([
      {noteId, origin: 'conflict', values: {notes: PHONE_TEXT}},
    ]);
  });

  test('leaves a draft that updates the note when saved', async () => {
    const {phone, tablet, owner, noteId} = await startWithSyncedNote();
    await editOnBothDevices({phone, tablet, noteId}, {notes: PHONE_TEXT}, {notes: TABLET_TEXT});

    saveDraftAsNote(phone, phone.account.drafts.getDraft(noteId));
    await phone.waitUntilIdle();

    expect((await owner.getNote(noteId)).notes).toBe(PHONE_TEXT);
    expect(phone.account.drafts.listDrafts()).toEqual([]);
  });

  test('cancels the switch to public that came with the local version', async () => {
    const {phone, tablet, owner, noteId} = await startWithSyncedNote({notes: 'Door code 1234'});
    phone.network.setOnline(false);
    phone.editNote(noteId, {notes: PHONE_TEXT}, 'public');
    tablet.editNote(noteId, {notes: `Door code 1234 ${TABLET_TEXT}`});

    await syncInOrder(tablet, phone);

    expect((await owner.getNote(noteId)).visibility).toBe('private');
    expect(phone.getNote(noteId)).toMatchObject({visibility: 'private', rejection: {code: 'revision_conflict'}});
  });

  test('does not replace an existing editor draft', async () => {
    const {phone, tablet, noteId} = await startWithSyncedNote();
    phone.network.setOnline(false);
    phone.editNote(noteId, {notes: PHONE_TEXT});
    phone.saveDraft(noteId, {notes: 'Still typing'});
    tablet.editNote(noteId, {notes: TABLET_TEXT});

    await syncInOrder(tablet, phone);

    expect(phone.account.drafts.listDrafts()).toMatchObject([
      {origin: 'conflict', baseContent: null, values: {notes: PHONE_TEXT, visibility: 'private'}},
      {origin: 'editor', noteId, values: {notes: 'Still typing'}},
    ]);
  });

  test('leaves a draft that an already open editor cannot overwrite', async () => {
    const {phone, tablet, noteId} = await startWithSyncedNote();
    const editorBaseContent = {...phone.getNote(noteId).content, notes: PHONE_TEXT};
    await editOnBothDevices({phone, tablet, noteId}, {notes: PHONE_TEXT}, {notes: TABLET_TEXT});

    phone.saveDraft(noteId, {title: 'Renamed'}, editorBaseContent);
    saveDraftAsNote(phone, phone.account.drafts.getDraft(noteId));

    expect(phone.account.drafts.listDrafts()).toMatchObject([{origin: 'conflict', values: {notes: PHONE_TEXT}}]);
  });
});

describe('an editor that was open during a sync', () => {
  test('saves without reverting the synced change', async () => {
    const {phone, tablet, noteId} = await startWithSyncedNote();
    phone.saveDraft(noteId, {title: 'Phone'});
    tablet.editNote(noteId, {areaPing: 20});
    await syncInOrder(tablet, phone);

    saveDraftAsNote(phone, phone.account.drafts.getDraft(noteId));

    expect(phone.getNote(noteId).content).toMatchObject({title: 'Phone', areaPing: 20});
  });

  test('keeps an edit that cannot be merged as a draft, and does not publish', async () => {
    const {phone, tablet, noteId} = await startWithSyncedNote();
    const baseContent = phone.getNote(noteId).content;
    tablet.editNote(noteId, {notes: TABLET_TEXT});
    await syncInOrder(tablet, phone);

    const content = {...baseContent, notes: PHONE_TEXT};
    phone.account.notes.saveNote({noteId, content, baseContent, visibility: 'public'});

    expect(phone.getNote(noteId)).toMatchObject({content: {notes: TABLET_TEXT}, visibility: 'private'});
    expect(phone.account.drafts.getDraft(noteId)).toMatchObject({origin: 'conflict', values: {notes: PHONE_TEXT}});
  });

  test('saves as a new private note when the note was deleted elsewhere', async () => {
    const {phone, tablet, owner, noteId} = await startWithSyncedNote({}, 'public');
    phone.saveDraft(noteId, {title: 'Phone'});
    tablet.account.notes.deleteNote(noteId);
    await syncInOrder(tablet, phone);

    const newNoteId = saveDraftAsNote(phone, phone.account.drafts.getDraft(noteId));
    await phone.waitUntilIdle();

    expect(newNoteId).not.toBe(noteId);
    expect(await owner.getNote(newNoteId)).toMatchObject({title: 'Phone', visibility: 'private'});
  });
});

describe('a note deleted elsewhere', () => {
  async function editDeletedNote({phone, tablet, noteId}, changes) {
    tablet.account.notes.deleteNote(noteId);
    await tablet.waitUntilIdle();
    phone.editNote(noteId, changes);
    await phone.waitUntilIdle();
  }

  test('is not recreated by a stale device, whose edit becomes a draft', async () => {
    const {phone, tablet, owner, noteId} = await startWithSyncedNote();

    await editDeletedNote({phone, tablet, noteId}, {title: 'Phone'});

    expect((await owner.getProfile()).noteCount).toBe(0);
    expect(phone.listTitles()).toEqual([]);
    expect(phone.account.drafts.listDrafts()).toMatchObject([{origin: 'deleted_elsewhere', values: {title: 'Phone'}}]);
  });

  test('leaves a draft with the photos whose files are on this device', async () => {
    const {phone, tablet, owner, noteId} = await startWithSyncedNote();
    const tabletPhoto = await tablet.addPhoto();
    tablet.editNote(noteId, {photos: [tabletPhoto]});
    await syncInOrder(tablet, phone);
    const phonePhoto = await phone.addPhoto();
    await editDeletedNote({phone, tablet, noteId}, {photos: [tabletPhoto, phonePhoto]});
    await phone.restartApp();

    const newNoteId = saveDraftAsNote(phone, phone.account.drafts.listDrafts()[0]);
    await phone.waitUntilIdle();

    expect((await owner.getNote(newNoteId)).photos).toMatchObject([{id: phonePhoto.id, uploadState: 'uploaded'}]);
  });
});
