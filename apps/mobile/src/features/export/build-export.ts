import {formatSpreadsheetCsv, type CsvCell} from '@viewing-notes/domain/export/spreadsheet-csv';
import type {TFunction} from 'i18next';
import compact from 'lodash/compact.js';
import keyBy from 'lodash/keyBy.js';
import type {Account} from '../../data/account.ts';
import type {LocalSave} from '../../data/local-records.ts';
import {listHomeColumns, listOwnerColumns, type CsvColumn} from './csv-columns.ts';

const JSON_FORMAT_VERSION = 1;

/** One row for each of the user's notes, then one for each saved note of another user. */
export function buildCsvExport(account: Account, t: TFunction<['note', 'checklist', 'community', 'common']>): string {
  const homeColumns = listHomeColumns(t, account.settings.getPreferences().costSettings);
  const ownerColumns = listOwnerColumns(t);
  const saves = listSaves(account);
  const saveByNoteId = keyBy(saves, 'noteId');
  const sourceLabels = {own: t('common:tabs.myNotes'), saved: t('common:tabs.saved'), unavailable: t('unavailable')};

  const headingRow = [
    ...[...homeColumns, ...ownerColumns].map(({heading}) => heading),
    t('community:memo.title'),
    t('source'),
  ];
  const noteRows = account.notes
    .listAllNotes()
    .map((note) => [
      ...getCells(homeColumns, note.content),
      ...getCells(ownerColumns, note),
      saveByNoteId[note.id]?.memo ?? null,
      sourceLabels.own,
    ]);
  const saveRows = saves
    .filter((save) => !save.isOwnNote)
    .map((save) => [
      ...getCells(homeColumns, save.note),
      ...getCells(ownerColumns, null),
      save.memo,
      save.note === null ? sourceLabels.unavailable : sourceLabels.saved,
    ]);
  return formatSpreadsheetCsv([headingRow, ...noteRows, ...saveRows]);
}

export function buildJsonExport(account: Account): string {
  const notes = account.notes
    .listAllNotes()
    .map(({id, visibility, createdAt, content}) => ({id, visibility, createdAt, ...content}));
  const saves = listSaves(account).map(({noteId, memo, createdAt, note}) => ({noteId, memo, createdAt, note}));
  const drafts = account.drafts.listDrafts().map(({noteId, updatedAt, values}) => ({noteId, updatedAt, values}));
  return JSON.stringify({formatVersion: JSON_FORMAT_VERSION, notes, saves, drafts}, null, 2);
}

function listSaves({saves}: Account): LocalSave[] {
  return compact(saves.listSavedNoteIds().map((noteId) => saves.getSave(noteId)));
}

function getCells<Source>(columns: CsvColumn<Source>[], source: Source | null): CsvCell[] {
  return columns.map((column) => (source === null ? null : column.getCell(source)));
}
