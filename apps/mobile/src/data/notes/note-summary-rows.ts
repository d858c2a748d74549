import type {Profile, User} from '@viewing-notes/domain/api/users';
import {CITIES, findCity} from '@viewing-notes/domain/geography/districts';
import {calculatePricePerPing} from '@viewing-notes/domain/notes/costs';
import type {NoteContent} from '@viewing-notes/domain/notes/note-content';
import type {Visibility} from '@viewing-notes/domain/notes/note-enums';
import {calculateOverallScore} from '@viewing-notes/domain/notes/scores';
import {normalizeSearchText} from '@viewing-notes/domain/text/normalize-text';
import type {SqlValue} from '../../platform/storage-services.ts';
import type {NoteListQuery, NoteSort} from '../account.ts';
import type {Database} from '../database/database.ts';
import type {NoteRecord} from './note-rows.ts';

const NEWEST_FIRST = 'created_at_ms DESC, sequence DESC';

const ORDER_BY_SORT: Record<NoteSort, string> = {
  newest: NEWEST_FIRST,
  price: `price NULLS LAST, ${NEWEST_FIRST}`,
  pricePerPing: `price_per_ping NULLS LAST, ${NEWEST_FIRST}`,
  score: `overall_score DESC, ${NEWEST_FIRST}`,
  viewedOn: `viewed_on DESC NULLS LAST, ${NEWEST_FIRST}`,
};

/** Takes a JSON array of words. Unlike LIKE, instr has no wildcard characters. */
const CONTAINS_ALL_WORDS = 'NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(search_text, value) = 0)';

type NoteCounts = Omit<Profile, keyof User>;

export function writeNoteSummary(database: Database, note: NoteRecord, visibility: Visibility): void {
  const {content} = note;
  const row = {
    note_id: note.id,
    created_at_ms: Date.parse(note.createdAt),
    deal_type: content.dealType,
    city: content.city,
    decision_status: content.privateDetails.decisionStatus,
    price: content.price,
    price_per_ping: calculatePricePerPing(content),
    overall_score: calculateOverallScore(content),
    viewed_on: content.viewedOn,
    visibility,
    like_count: note.serverState.likeCount,
    search_text: buildSearchText(content),
  };
  const columns = Object.keys(row);
  database.executeStatement(
    `INSERT INTO note_summaries (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})
     ON CONFLICT (note_id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
    Object.values(row),
  );
}

function buildSearchText(content: NoteContent): string {
  const city = findCity(content.city ?? '');
  const district = city?.districts.find(({name}) => name === content.district);
  const fieldTexts = [
    content.title,
    // Joined without separators, as an address is typed: 臺北市大安區復興南路.
    [content.city, content.district, content.address].join(''),
    city?.englishName,
    district?.englishName,
    content.complexName,
    content.notes,
    content.agentRating.comment,
    content.privateDetails.contactDetails,
    content.privateDetails.privateRemarks,
  ];
  return normalizeSearchText(fieldTexts.join('\n'));
}

export function listNoteIds(database: Database, query: NoteListQuery, limit: number): string[] {
  const {whereClause, parameters} = buildFilter(query);
  const rows = database.selectRows<{note_id: string}>(
    `SELECT note_id FROM note_summaries ${whereClause} ORDER BY ${ORDER_BY_SORT[query.sort]} LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map((row) => row.note_id);
}

export function countMatchingNotes(database: Database, query: NoteListQuery): number {
  const {whereClause, parameters} = buildFilter(query);
  const [row] = database.selectRows<{note_count: number}>(
    `SELECT count(*) AS note_count FROM note_summaries ${whereClause}`,
    parameters,
  );
  return row?.note_count ?? 0;
}

function buildFilter(query: NoteListQuery): {whereClause: string; parameters: SqlValue[]} {
  const searchWords = normalizeSearchText(query.searchText).match(/\S+/g);
  const conditions = [
    {sql: 'deal_type = ?', value: query.dealType},
    {sql: 'city = ?', value: query.city},
    {sql: 'decision_status = ?', value: query.decisionStatus},
    // Rules out most rows before the slower subquery runs.
    {sql: 'instr(search_text, ?) > 0', value: searchWords?.[0] ?? null},
    {sql: CONTAINS_ALL_WORDS, value: searchWords && JSON.stringify(searchWords)},
  ].filter(({value}) => value !== null);
  const whereClause = conditions.length > 0 ? `WHERE ${conditions.map(({sql}) => sql).join(' AND ')}` : '';
  return {whereClause, parameters: conditions.map(({value}) => value)};
}

/** The cities that have a note, in the order of the city picker. */
export function listCities(database: Database): string[] {
  const rows = database.selectRows<{value: string}>(
    'SELECT value FROM json_each(?) WHERE EXISTS (SELECT 1 FROM note_summaries WHERE city = value) ORDER BY key',
    [JSON.stringify(CITIES.map(({name}) => name))],
  );
  return rows.map(({value}) => value);
}

export function countNotes(database: Database): NoteCounts {
  const [counts] = database.selectRows<NoteCounts>(
    `SELECT count(*) AS noteCount, total(visibility = 'public') AS publicNoteCount,
       total(like_count) AS likesReceivedCount
     FROM note_summaries`,
  );
  return counts ?? {noteCount: 0, publicNoteCount: 0, likesReceivedCount: 0};
}
