import {noteContentSchema} from '@viewing-notes/domain/notes/note-content';
import sortBy from 'lodash/sortBy.js';
import {expect, test} from 'vitest';
import {startBackend} from '../support/test-backend.ts';
import {createNetworkScheduler} from './network-scheduler.ts';
import {createSeededRandom} from './seeded-random.ts';
import {createSyncModel, splitLines} from './sync-model.ts';
import {createOperationRunner} from './user-operations.ts';

const SEED = process.env.SYNC_MODEL_SEED ?? '1';
const OPERATION_COUNT = Number(process.env.SYNC_MODEL_OPERATION_COUNT ?? 600);
const OPERATIONS_PER_CHECK = 50;
const MAX_NETWORK_STEPS_PER_OPERATION = 4;
const TIMEOUT_MS_PER_OPERATION = 500;

const {startPhone} = await startBackend();

function expectEditsAccountedFor(model, devices) {
  for (const [noteId, note] of model.notes) {
    note.expectEditsAccountedFor(devices);
    note.memo.expectNothingLost((device) => splitLines(device.account.saves.getSave(noteId)?.memo));
  }
}

/** Acts as a user who dismisses what sync kept on one device only: drafts, rejections and memos of deleted notes. */
function dismissLocalLeftovers({account: {drafts, notes, saves}}, countEvent) {
  for (const {noteId, origin} of drafts.listDrafts()) {
    countEvent(`draft_${origin}`);
    drafts.deleteDraft(noteId);
  }
  for (const {id} of notes.listAllNotes().filter(({rejection}) => rejection?.code === 'revision_conflict')) {
    countEvent('stalePublication');
    notes.retryNote(id);
  }
  const orphanedSaveIds = saves.listSavedNoteIds().filter((id) => saves.getSave(id).rejection && !notes.getNote(id));
  orphanedSaveIds.forEach((noteId) => saves.removeSave(noteId));
}

async function expectConvergence(model, devices, owner) {
  const noteIds = [...model.notes.keys()].filter((noteId) => !model.notes.get(noteId).isDeleted).sort();
  const expectedNotes = (await Promise.all(noteIds.map(owner.getNote))).map((note) => ({
    id: note.id,
    content: noteContentSchema.parse(note),
    visibility: note.visibility,
    saveCount: note.saveCount,
    photos: note.photos.map(({id}) => ({id, uploadState: 'uploaded'})),
  }));
  const expectedThumbnails = expectedNotes.flatMap(({photos}) => photos.map(({id}) => `${id}.thumbnail.jpg`));
  const expectedSaves = sortBy(await owner.listSaves(), 'noteId').map(({noteId, memo}) => ({noteId, memo}));

  for (const device of devices) {
    const {notes, saves, sync} = device.account;
    expect(device.services.crashReports.reportError).not.toHaveBeenCalled();
    expect(sync.getStatus()).toEqual({pendingCount: 0, failure: null});
    expect(sortBy(notes.listAllNotes(), 'id')).toMatchObject(expectedNotes);
    expect(saves.listSavedNoteIds().sort().map(saves.getSave)).toMatchObject(expectedSaves);
    expect(device.listPhotoFileNames()).toEqual(expect.arrayContaining(expectedThumbnails));
  }
}

test(
  `three devices lose and leak nothing in ${OPERATION_COUNT} random operations with seed ${SEED}`,
  {timeout: OPERATION_COUNT * TIMEOUT_MS_PER_OPERATION},
  async ({annotate}) => {
    const {phone, owner, startOtherDevice} = await startPhone();
    const devices = [phone, await startOtherDevice(), await startOtherDevice()];
    const eventCounts = {};
    const countEvent = (name) => (eventCounts[name] = (eventCounts[name] ?? 0) + 1);
    const random = createSeededRandom(SEED);
    const model = createSyncModel();
    const network = createNetworkScheduler(devices, {random, observeRequest: model.observeRequest, countEvent});
    const runRandomOperation = createOperationRunner(model, random);

    for (let operationNumber = 1; operationNumber <= OPERATION_COUNT; operationNumber++) {
      countEvent(await runRandomOperation(random.pickItem(devices)));
      const stepCount = random.drawInteger(MAX_NETWORK_STEPS_PER_OPERATION + 1);
      for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
        await network.runRandomStep();
      }

      if (operationNumber % OPERATIONS_PER_CHECK === 0 || operationNumber === OPERATION_COUNT) {
        // The second sync pulls what the other devices pushed during the first.
        await network.syncAllDevices();
        await network.syncAllDevices();
        expectEditsAccountedFor(model, devices);
        devices.forEach((device) => dismissLocalLeftovers(device, countEvent));
        await network.syncAllDevices();
        await expectConvergence(model, devices, owner);
      }
    }

    expect(eventCounts).not.toHaveProperty('status500');
    await annotate(JSON.stringify(eventCounts, Object.keys(eventCounts).sort()));
  },
);
