import {noteContentSchema, type NoteContent} from '@viewing-notes/domain/notes/note-content';
import {NOTE_MAX_LENGTHS} from '@viewing-notes/domain/notes/note-limits';
import without from 'lodash/without.js';
import type {LocalNote} from '../../../src/data/local-records.ts';
import {buildContent, type TestDevice} from '../support/test-device.ts';
import type {SeededRandom} from './seeded-random.ts';
import {splitLines, type SyncModel} from './sync-model.ts';

/** Few notes, so that devices often change the same one. */
const MAX_NOTE_COUNT = 4;
const MAX_MEMO_LINE_COUNT = 8;

const OPERATION_WEIGHTS = {
  createNote: 6,
  editNote: 40,
  openEditor: 5,
  switchVisibility: 18,
  deleteNote: 3,
  editMemo: 12,
  removeSave: 4,
  toggleConnection: 6,
  restartApp: 3,
  syncNow: 3,
};

/** Returns a function that performs one random user operation on a device and resolves with its name. */
export function createOperationRunner(model: SyncModel, random: SeededRandom) {
  const noteInOpenEditor = new Map<TestDevice, LocalNote>();
  let valueCount = 0;

  function createUniqueValue() {
    valueCount += 1;
    return `<${valueCount}>`;
  }

  function removeRandomItem<Item>(items: Item[]) {
    return without(items, random.pickItem(items));
  }

  function insertAtRandomIndex<Item>(items: Item[], item: Item) {
    return items.toSpliced(random.drawInteger(items.length + 1), 0, item);
  }

  async function changeContent(device: TestDevice, content: NoteContent): Promise<NoteContent> {
    const lines = splitLines(content.notes);
    // Two concurrent lines of this length exceed the limit, which makes their merge invalid.
    const longLineLength = 0.6 * (NOTE_MAX_LENGTHS.notes - lines.join('\n').length);
    const createChanges = random.pickItem([
      () => ({title: createUniqueValue()}),
      () => ({privateDetails: {contactDetails: createUniqueValue()}}),
      () => ({notes: insertAtRandomIndex(lines, createUniqueValue()).join('\n')}),
      () => ({notes: [...lines, createUniqueValue().padEnd(longLineLength, '.')].join('\n')}),
      () => ({notes: removeRandomItem(removeRandomItem(lines)).join('\n')}),
      async () => ({photos: insertAtRandomIndex(content.photos, await device.addPhoto())}),
      () => ({photos: removeRandomItem(content.photos)}),
      () => ({photos: content.photos.toReversed()}),
    ]);
    return noteContentSchema.safeParse({...content, ...(await createChanges())}).data ?? changeContent(device, content);
  }

  /** The editor shows the note's draft, if it has one, and this user discards it. */
  function openEditor(device: TestDevice, note: LocalNote) {
    const draft = device.account.drafts.getDraft(note.id);
    if (draft) {
      device.account.drafts.deleteDraft(note.id);
      model.notes.get(note.id).recordDiscardedDraft(device, draft);
    }
    noteInOpenEditor.set(device, note);
    return note;
  }

  const operations: Record<keyof typeof OPERATION_WEIGHTS, (device: TestDevice, note: LocalNote) => unknown> = {
    createNote(device) {
      const content = buildContent({title: createUniqueValue(), complexName: createUniqueValue()});
      const visibility = random.pickItem(['private', 'public'] as const);
      const noteModel = model.addNote(device.createNote(content, visibility), content.complexName);
      noteModel.recordEdit(device, null, content);
      noteModel.visibility.recordChoice(device, visibility);
    },
    async editNote(device, note) {
      const {id: noteId, content: baseContent} = noteInOpenEditor.get(device) ?? openEditor(device, note);
      noteInOpenEditor.delete(device);
      const content = await changeContent(device, baseContent);
      const savedNoteId = device.account.notes.saveNote({noteId, content, baseContent, visibility: null});
      const noteModel = model.notes.get(savedNoteId) ?? model.addNote(savedNoteId, content.complexName);
      noteModel.recordEdit(device, baseContent, content);
    },
    openEditor,
    switchVisibility(device, note) {
      const visibility = note.visibility === 'private' && random.drawChance(80) ? 'public' : 'private';
      device.account.notes.setVisibility(note.id, visibility);
      model.notes.get(note.id).visibility.recordChoice(device, visibility);
    },
    deleteNote(device, note) {
      device.account.notes.deleteNote(note.id);
      model.notes.get(note.id).recordDeletion(device);
    },
    editMemo(device, note) {
      device.account.saves.addSave(note.id, null);
      const oldLines = splitLines(device.account.saves.getSave(note.id).memo);
      const isAddition = oldLines.length < MAX_MEMO_LINE_COUNT && random.drawChance(70);
      const newLines = isAddition ? [...oldLines, createUniqueValue()] : removeRandomItem(oldLines);
      device.account.saves.setMemo(note.id, newLines.join('\n'));
      model.notes.get(note.id).memo.recordEdit(device, oldLines, newLines);
    },
    removeSave(device, note) {
      const oldLines = splitLines(device.account.saves.getSave(note.id)?.memo);
      device.account.saves.removeSave(note.id);
      model.notes.get(note.id).memo.recordEdit(device, oldLines, []);
    },
    toggleConnection: (device) => device.network.setOnline(random.drawChance(70)),
    restartApp(device) {
      noteInOpenEditor.delete(device);
      return device.restartApp();
    },
    syncNow: (device) => void device.account.sync.syncNow(),
  };

  return async (device: TestDevice) => {
    const notes = [...model.notes.keys()].flatMap((noteId) => device.getNote(noteId) ?? []);
    const weights = notes.length < MAX_NOTE_COUNT ? OPERATION_WEIGHTS : {...OPERATION_WEIGHTS, createNote: 0};
    const operationName = notes.length === 0 ? 'createNote' : random.pickWeighted(weights);
    await operations[operationName](device, random.pickItem(notes));
    return operationName;
  };
}
