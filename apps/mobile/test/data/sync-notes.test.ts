import {CHANGE_PAGE_SIZE} from '@viewing-notes/domain/api/changes';
import times from 'lodash/times.js';
import {describe, expect, test} from 'vitest';
import {
  delayRequest,
  DELETE_NOTE,
  dropResponse,
  GET_CHANGES,
  holdResponse,
  listRoutes,
  PUT_NOTE,
  PUT_VISIBILITY,
} from './support/network-faults.ts';
import {startBackend} from './support/test-backend.ts';
import {buildContent} from './support/test-device.ts';

const {runSql, signInOtherUser, startPhone, startWithSyncedNote} = await startBackend();

describe('a new note', () => {
  test('is readable before any request is made', async () => {
    const {phone} = await startPhone();
    phone.network.requests.length = 0;

    const noteId = phone.createNote({title: 'Sunny flat'});

    expect(phone.getNote(noteId)).toMatchObject({content: {title: 'Sunny flat'}, visibility: 'private'});
    expect(phone.network.requests).toEqual([]);
  });

  test('is pending while offline', async () => {
    const {phone} = await startPhone();
    phone.network.setOnline(false);

    const noteId = phone.createNote();
    await phone.waitUntilIdle();

    expect(phone.getNote(noteId).isPending).toBe(true);
    expect(phone.account.sync.getStatus()).toEqual({pendingCount: 1, failure: 'network'});
  });

  test('syncs when the connection returns', async () => {
    const {phone, owner} = await startPhone();
    phone.network.setOnline(false);
    const noteId = phone.createNote({title: 'Sunny flat'});
    await phone.waitUntilIdle();

    phone.network.setOnline(true);
    await phone.waitUntilIdle();

    expect(await owner.getNote(noteId)).toMatchObject({title: 'Sunny flat', visibility: 'private'});
    expect(phone.account.sync.getStatus()).toEqual({pendingCount: 0, failure: null});
  });

  test('reaches a second device with the same content', async () => {
    const content = buildContent({
      dealType: 'buy',
      price: 10_000_000_000,
      areaPing: 35.2,
      floor: -1,
      city: '臺北市',
      district: '大安區',
      location: {latitude: 25.033961, longitude: 121.543217},
      viewedOn: '2027-01-01',
      notes: '採光好 🌞\n"quoted"',
      electricityPricePerKwh: 5.55,
      agentRating: {partyType: 'agent', rating: 4, comment: '準時'},
      privateDetails: {checklistAnswers: {noise: 'problem'}, offerPrice: 28_000_000},
    });

    const {tablet, noteId} = await startWithSyncedNote(content);

    expect(tablet.getNote(noteId).content).toEqual(content);
  });
});

describe('a lost response', () => {
  test('is followed by the same mutation, which applies once', async () => {
    const {phone, owner, noteId} = await startWithSyncedNote();
    dropResponse(phone.network, PUT_NOTE);
    phone.editNote(noteId, {title: 'Edited'});
    await phone.waitUntilIdle();

    await phone.syncFully();

    expect(phone.network.requests[1]).toEqual(phone.network.requests[0]);
    expect(await owner.getNote(noteId)).toMatchObject({title: 'Edited', revision: 2});
  });

  test('is replayed before a newer edit, also after a restart', async () => {
    const {phone, noteId} = await startWithSyncedNote();
    dropResponse(phone.network, PUT_NOTE);
    phone.editNote(noteId, {title: 'First'});
    await phone.waitUntilIdle();
    phone.network.setOnline(false);
    phone.editNote(noteId, {title: 'Second'});

    await phone.restartApp();
    await phone.syncFully();

    const [lostRequest, replay, newerRequest] = phone.network.requests;
    expect(replay).toEqual(lostRequest);
    expect(newerRequest.json).toMatchObject({title: 'Second', baseRevision: 2});
  });

  test('does not make its edit overwrite a later one from another device', async () => {
    const {phone, tablet, noteId} = await startWithSyncedNote();
    dropResponse(phone.network, PUT_NOTE);
    phone.editNote(noteId, {title: 'Phone'});
    await phone.waitUntilIdle();
    await tablet.syncFully();
    tablet.editNote(noteId, {title: 'Tablet'});
    await tablet.waitUntilIdle();

    await phone.syncFully();

    expect(phone.getNote(noteId).content.title).toBe('Tablet');
  });
});

describe('an edit during a request', () => {
  test('is sent after the running push', async () => {
    const {phone, owner, noteId} = await startWithSyncedNote();
    const hold = holdResponse(phone.network, PUT_NOTE);
    phone.editNote(noteId, {title: 'First'});
    const releaseResponse = await hold;

    phone.editNote(noteId, {price: 18_000});
    releaseResponse();
    await phone.waitUntilIdle();

    expect(await owner.getNote(noteId)).toMatchObject({title: 'First', price: 18_000});
  });

  test('can restore the value from before the running push', async () => {
    const {phone, owner, noteId} = await startWithSyncedNote({title: 'Original'});
    const hold = holdResponse(phone.network, PUT_NOTE);
    phone.editNote(noteId, {title: 'Mistake'});
    const releaseResponse = await hold;

    phone.editNote(noteId, {title: 'Original'});
    releaseResponse();
    await phone.waitUntilIdle();

    expect((await owner.getNote(noteId)).title).toBe('Original');
  });

  test('is not overwritten by the running pull', async () => {
    const {phone, tablet, noteId} = await startWithSyncedNote();
    tablet.editNote(noteId, {price: 18_000});
    await tablet.waitUntilIdle();
    const hold = holdResponse(phone.network, GET_CHANGES);
    phone.account.sync.syncNow();
    const releaseResponse = await hold;

    phone.editNote(noteId, {title: 'Phone'});
    releaseResponse();
    await phone.waitUntilIdle();

    expect(phone.getNote(noteId).content).toMatchObject({title: 'Phone', price: 18_000});
  });
});

test('a restart keeps every kind of outbox entry', async () => {
  const {phone, owner, noteId: unpublishedId} = await startWithSyncedNote({}, 'public');
  const deletedId = phone.createNote();
  phone.account.saves.addSave(unpublishedId, null);
  await phone.waitUntilIdle();
  phone.network.setOnline(false);
  const createdId = phone.createNote({photos: [await phone.addPhoto()]}, 'public');
  phone.editNote(unpublishedId, {title: 'Edited'}, 'private');
  phone.account.notes.deleteNote(deletedId);
  phone.account.saves.removeSave(unpublishedId);
  phone.account.saves.addSave(createdId, null);
  phone.account.saves.setMemo(createdId, 'Call back');
  phone.account.settings.updateProfile({displayName: '小美'});

  await phone.restartApp();
  await phone.syncFully();

  expect(await owner.getNote(createdId)).toMatchObject({visibility: 'public', photos: [{uploadState: 'uploaded'}]});
  expect(await owner.getNote(unpublishedId)).toMatchObject({visibility: 'private', title: 'Edited'});
  expect(await owner.listSaves()).toMatchObject([{noteId: createdId, memo: 'Call back'}]);
  expect(await owner.getProfile()).toMatchObject({displayName: '小美', noteCount: 2});
});

describe('deleting a note', () => {
  test('removes it from the other device', async () => {
    const {phone, tablet, noteId} = await startWithSyncedNote();

    phone.account.notes.deleteNote(noteId);
    await phone.waitUntilIdle();
    await tablet.syncFully();

    expect(tablet.getNote(noteId)).toBeNull();
    expect(tablet.account.drafts.listDrafts()).toEqual([]);
  });

  test('is not undone by a pull that was already running', async () => {
    const {phone, tablet, noteId} = await startWithSyncedNote();
    tablet.editNote(noteId, {title: 'Tablet'});
    await tablet.waitUntilIdle();
    const hold = holdResponse(phone.network, GET_CHANGES);
    phone.account.sync.syncNow();
    const releaseResponse = await hold;
    phone.network.setOnline(false);

    phone.account.notes.deleteNote(noteId);
    releaseResponse();
    await phone.waitUntilIdle();

    expect(phone.getNote(noteId)).toBeNull();
  });

  test('is not undone when its creation reaches the server late', async () => {
    const {phone, owner} = await startPhone();
    const deliverCreation = delayRequest(phone.network, PUT_NOTE);
    const noteId = phone.createNote();
    await phone.waitUntilIdle();

    phone.account.notes.deleteNote(noteId);
    await phone.waitUntilIdle();
    await deliverCreation();

    expect((await owner.getProfile()).noteCount).toBe(0);
  });
});

describe('a pull', () => {
  test('follows every page of changes', async () => {
    const {phone, owner} = await startPhone();
    await Promise.all(times(CHANGE_PAGE_SIZE + 1, () => owner.createNote()));

    await phone.syncFully();

    expect(phone.account.settings.getProfile().noteCount).toBe(CHANGE_PAGE_SIZE + 1);
  });

  test('brings likes and unread comments', async () => {
    const {phone, noteId} = await startWithSyncedNote({}, 'public');
    const reader = await signInOtherUser();
    await reader.likeNote(noteId);
    await reader.postComment(noteId, 'Is it quiet?');

    await phone.syncFully();

    expect(phone.getNote(noteId)).toMatchObject({likeCount: 1, commentCount: 1, unreadCommentCount: 1});
    expect(phone.account.settings.getProfile()).toMatchObject({publicNoteCount: 1, likesReceivedCount: 1});
  });

  test('brings the hidden flag that a moderator set in SQL', async () => {
    const {phone, noteId} = await startWithSyncedNote({}, 'public');
    await runSql('UPDATE notes SET hidden = true WHERE id = $1', [noteId]);

    await phone.syncFully();

    expect(phone.getNote(noteId).hidden).toBe(true);
  });
});

describe('request counts with 20 other notes', () => {
  test.each([
    ['an idle sync', (phone) => phone.account.sync.syncNow(), [GET_CHANGES]],
    ['an edit', (phone, noteId) => phone.editNote(noteId, {title: 'Edited'}), [PUT_NOTE, GET_CHANGES]],
    ['a save without changes', (phone, noteId) => phone.editNote(noteId, {}), [GET_CHANGES]],
    ['a deletion', (phone, noteId) => phone.account.notes.deleteNote(noteId), [DELETE_NOTE, GET_CHANGES]],
    ['a visibility switch', (phone, noteId) => phone.editNote(noteId, {}, 'public'), [PUT_VISIBILITY, GET_CHANGES]],
    [
      'ten consecutive edits',
      (phone, noteId) => times(10, (index) => phone.editNote(noteId, {price: index + 1})),
      [PUT_NOTE, GET_CHANGES],
    ],
  ])('%s', async (_name, runAction, expectedRoutes) => {
    const {phone} = await startPhone();
    const noteId = phone.createNote({photos: [await phone.addPhoto()]});
    times(20, () => phone.createNote());
    await phone.waitUntilIdle();
    phone.network.requests.length = 0;

    runAction(phone, noteId);
    await phone.waitUntilIdle();

    expect(listRoutes(phone.network)).toEqual(expectedRoutes);
  });
});
