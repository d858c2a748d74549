import difference from 'lodash/difference.js';
import mapValues from 'lodash/mapValues.js';
import {expect} from 'vitest';
import type {Draft} from '../../../src/data/local-records.ts';
import type {LoggedRequest} from '../../support/test-network.ts';
import {DELETE_SAVE, getRoute, PUT_NOTE, PUT_PHOTO, PUT_SAVE, PUT_VISIBILITY} from '../support/network-faults.ts';
import type {TestDevice} from '../support/test-device.ts';
import {createValueLedger} from './value-ledger.ts';
import {createVisibilityModel} from './visibility-model.ts';

export function splitLines(text: string | null | undefined) {
  return text ? text.split('\n') : [];
}

/** Each reads a note's content, a server note or a draft's values. */
const VALUE_READERS = {
  title: ({title}) => [title],
  contactDetails: ({privateDetails}) => splitLines(privateDetails.contactDetails),
  lines: ({notes}) => splitLines(notes),
  photos: ({photos}) => photos.map(({id}) => id),
};
const SINGLE_VALUED_FIELDS = ['title', 'contactDetails'];

export type SyncModel = ReturnType<typeof createSyncModel>;

/** `label` is the note's `complexName`, by which a draft with a new note ID is traced to it. */
function createNoteModel(label: string) {
  const fields = Object.values(
    mapValues(VALUE_READERS, (readValues, name) => ({
      readValues,
      ledger: createValueLedger(name, {isSingleValued: SINGLE_VALUED_FIELDS.includes(name)}),
    })),
  );
  const visibility = createVisibilityModel();
  const memo = createValueLedger('memo lines');
  const lastWriteByDevice = new Map<TestDevice, LoggedRequest['json']>();
  let discardedDrafts: {author: TestDevice; draft: Draft}[] = [];

  return {
    visibility,
    memo,
    isDeleted: false,
    recordEdit(device: TestDevice, baseContent, content) {
      for (const {ledger, readValues} of fields) {
        const oldValues = baseContent ? readValues(baseContent) : [];
        ledger.recordEdit(device, oldValues, readValues(content));
        visibility.recordSavedValues(device, difference(readValues(content), oldValues));
      }
    },
    recordDeletion(device: TestDevice) {
      this.isDeleted = true;
      fields.forEach(({ledger}) => ledger.recordDeletion(device));
      memo.recordDeletion(device);
    },
    recordDiscardedDraft: (author: TestDevice, draft: Draft) => discardedDrafts.push({author, draft}),
    /** Returns what `write` must equal. Any answer advances `baseRevision`, so an unchanged one marks a retry. */
    recordWrite(device: TestDevice, write: LoggedRequest['json']) {
      const lastWrite = lastWriteByDevice.get(device);
      lastWriteByDevice.set(device, write);
      return lastWrite?.baseRevision === write.baseRevision ? lastWrite : write;
    },
    observeServerNote(serverNote, requestChoice) {
      fields.forEach(({ledger, readValues}) => ledger.observeServerValues(readValues(serverNote)));
      visibility.observeServerNote(serverNote, requestChoice);
    },
    /** Call when every device has synced. */
    expectEditsAccountedFor(devices: TestDevice[]) {
      const listDrafts = (device) => [
        ...device.account.drafts.listDrafts().filter(({values}) => values.complexName === label),
        ...discardedDrafts.filter(({author}) => author === device).map(({draft}) => draft),
      ];
      const hasInvalidMerge = devices.flatMap(listDrafts).some(({origin}) => origin === 'conflict');
      for (const {ledger, readValues} of fields) {
        ledger.expectNothingLost((device) => listDrafts(device).flatMap(({values}) => readValues(values)));
        if (!this.isDeleted && !hasInvalidMerge) {
          ledger.expectRemovalsApplied();
        }
        ledger.clearRemovals();
      }
      discardedDrafts = [];
      if (!this.isDeleted) {
        visibility.expectLastPrivateChoiceApplied();
      }
    },
  };
}

/** What the users did, checked against each state that the server passes through. */
export function createSyncModel() {
  const notes = new Map<string, ReturnType<typeof createNoteModel>>();

  return {
    notes,
    addNote(noteId: string, label: string) {
      notes.set(noteId, createNoteModel(label));
      return notes.get(noteId);
    },
    observeRequest(device: TestDevice, request: LoggedRequest) {
      const route = getRoute(request);
      const note = notes.get(request.path.split('/')[3]);
      const requestChoice = note?.visibility.findLatestChoice(device, request.json?.visibility);
      const expectedJson = route === PUT_NOTE ? note.recordWrite(device, request.json) : request.json;
      return async (response: Response) => {
        expect(request.json, 'a retried mutation').toEqual(expectedJson);
        if (!response.ok) {
          return;
        }
        if ([PUT_NOTE, PUT_VISIBILITY, PUT_PHOTO].includes(route)) {
          note.observeServerNote(await response.json(), requestChoice);
        } else if (route === PUT_SAVE) {
          note.memo.observeServerValues(splitLines((await response.json()).memo));
        } else if (route === DELETE_SAVE) {
          const mutationId = new URLSearchParams(request.path.split('?')[1]).get('mutationId');
          note.memo.observeServerDeletion(mutationId, {isNoteDeleted: note.isDeleted});
        }
      };
    },
  };
}
