import {describe, expect, test} from 'vitest';
import {startBackend} from './support/test-backend.ts';

const {runSql, startWithSyncedNote} = await startBackend();

test('an edit recreates a note that a restored backup lacks', async () => {
  const {phone, owner, noteId} = await startWithSyncedNote({notes: 'Written after the backup'}, 'public');
  await runSql('DELETE FROM notes WHERE id = $1', [noteId]);

  phone.editNote(noteId, {title: 'Edited'});
  await phone.waitUntilIdle();

  expect(await owner.getNote(noteId)).toMatchObject({notes: 'Written after the backup', visibility: 'private'});
});

test('a note that a restored backup made public again is shown as public', async () => {
  const {phone, noteId} = await startWithSyncedNote({}, 'public');
  phone.account.notes.setVisibility(noteId, 'private');
  await phone.waitUntilIdle();
  await runSql("UPDATE notes SET visibility = 'public', visibility_revision = 1 WHERE id = $1", [noteId]);

  await phone.syncFully();

  expect(phone.getNote(noteId).visibility).toBe('public');
});

describe('a note edited since the backup', () => {
  async function startWithRestoredNote() {
    const {phone, owner, noteId} = await startWithSyncedNote({notes: 'Before'});
    const photo = await phone.addPhoto();
    phone.editNote(noteId, {notes: 'After', photos: [photo]});
    await phone.waitUntilIdle();
    await runSql(
      "UPDATE notes SET notes = 'Before', photos = '[]', revision = 1, visibility_revision = 10000 WHERE id = $1",
      [noteId],
    );
    return {phone, owner, noteId, photo};
  }

  test('becomes a draft, with its photos, when a pull reverts the note', async () => {
    const {phone, noteId, photo} = await startWithRestoredNote();

    await phone.syncFully();

    expect(phone.account.drafts.listDrafts()).toMatchObject([{noteId, values: {notes: 'After', photos: [photo]}}]);
  });

  test('becomes a draft together with an unsent edit', async () => {
    const {phone, noteId} = await startWithRestoredNote();

    phone.editNote(noteId, {title: 'Edited'});
    await phone.waitUntilIdle();

    expect(phone.account.drafts.listDrafts()).toMatchObject([{noteId, values: {title: 'Edited', notes: 'After'}}]);
  });

  test("is not published with the backup's text", async () => {
    const {phone, owner, noteId} = await startWithRestoredNote();

    phone.account.notes.setVisibility(noteId, 'public');
    await phone.waitUntilIdle();

    expect((await owner.getNote(noteId)).visibility).toBe('private');
  });

  test('returns to the server when that version is saved', async () => {
    const {phone, owner, noteId, photo} = await startWithRestoredNote();
    await phone.syncFully();

    phone.editNote(noteId, {notes: 'After', photos: [photo]});
    await phone.waitUntilIdle();

    expect(await owner.getNote(noteId)).toMatchObject({notes: 'After', photos: [{uploadState: 'uploaded'}]});
  });
});

describe('a memo edited since the backup', () => {
  async function startWithRestoredMemo() {
    const {phone, owner, noteId} = await startWithSyncedNote();
    for (const memo of ['Before', 'Before\nAfter']) {
      phone.account.saves.setMemo(noteId, memo);
      await phone.waitUntilIdle();
    }
    await runSql("UPDATE saves SET memo = 'Before', revision = 1 WHERE note_id = $1", [noteId]);
    return {phone, owner, noteId};
  }

  test('returns to the server in the sync after the pull', async () => {
    const {phone, owner} = await startWithRestoredMemo();
    await phone.syncFully();

    await phone.syncFully();

    expect(await owner.listSaves()).toMatchObject([{memo: 'Before\nAfter'}]);
  });

  test('keeps its lines at the next edit', async () => {
    const {phone, owner, noteId} = await startWithRestoredMemo();

    phone.account.saves.setMemo(noteId, 'Before\nAfter\nLatest');
    await phone.waitUntilIdle();

    expect(await owner.listSaves()).toMatchObject([{memo: 'Before\nAfter\nLatest'}]);
  });
});
