import type {FeedQuery, FeedSort} from '@viewing-notes/domain/api/feed';
import {DEFAULT_PAGE_SIZE} from '@viewing-notes/domain/api/pagination';
import type {DistrictKey} from '@viewing-notes/domain/geography/districts';
import type {DealType} from '@viewing-notes/domain/notes/note-enums';
import {type Compilable, type Expression, sql, type SqlBool} from 'kysely';
import memoize from 'lodash/memoize.js';
import type {Database} from '../../database/connection.ts';
import {type BindParameter, createQueryTemplate} from '../../database/query-template.ts';
import type {Keyset} from '../../http/pagination.ts';
import {isNoteListedFor} from '../notes/note-access.ts';
import {buildPublicNoteJson} from '../notes/public-notes.ts';

/** A null filter matches every note. */
export interface FeedSelection extends Pick<FeedQuery, 'sort' | 'limit' | 'city'> {
  viewerId: string;
  districts: DistrictKey[] | null;
  dealType: DealType | null;
  complexKey: string | null;
  after: Keyset | null;
}

/** The properties of a selection that change its SQL text. */
interface QueryShape {
  sort: FeedSort;
  hasDefaultLimit: boolean;
  hasCity: boolean;
  hasDistricts: boolean;
  hasDealType: boolean;
  hasComplexKey: boolean;
  hasCursor: boolean;
}

export interface FeedRow {
  /** A PublicNote as JSON text. */
  noteJson: string;
}

const SORT_COLUMNS = {latest: 'notes.publishedAt', popular: 'notes.popularity'} as const;

const getTemplate = memoize(
  (shape: QueryShape) =>
    createQueryTemplate<FeedSelection, FeedRow>((database, bindParameter) =>
      buildFeedQuery(database, shape, bindParameter),
    ),
  (shape) => Object.values(shape).join(),
);

/** Reads up to `limit + 1` notes with one statement, which is compiled once for each shape. */
export function queryFeed(database: Database, selection: FeedSelection): Promise<FeedRow[]> {
  return getTemplate(getQueryShape(selection))(database, selection);
}

function getQueryShape(selection: FeedSelection): QueryShape {
  return {
    sort: selection.sort,
    hasDefaultLimit: selection.limit === DEFAULT_PAGE_SIZE,
    hasCity: selection.city !== null,
    hasDistricts: selection.districts !== null,
    hasDealType: selection.dealType !== null,
    hasComplexKey: selection.complexKey !== null,
    hasCursor: selection.after !== null,
  };
}

/** Selects the keys of the page from an index, and then reads only those notes. */
function buildFeedQuery(
  database: Database,
  shape: QueryShape,
  bindParameter: BindParameter<FeedSelection>,
): Compilable<FeedRow> {
  const viewerId = bindParameter((selection) => selection.viewerId);
  const city = bindParameter((selection) => selection.city);
  const dealType = bindParameter((selection) => selection.dealType);
  const complexKey = bindParameter((selection) => selection.complexKey);
  const cityNames = bindParameter((selection) => selection.districts?.map((key) => key.city));
  const districtNames = bindParameter((selection) => selection.districts?.map((key) => key.district));
  // PostgreSQL reuses a prepared plan only when the limit is a constant.
  const rowLimit = shape.hasDefaultLimit
    ? sql.lit(DEFAULT_PAGE_SIZE + 1)
    : bindParameter((selection) => selection.limit + 1);

  const matchingKeys = database
    .selectFrom('notes')
    .select(({ref}) => ['notes.id', ref(SORT_COLUMNS[shape.sort]).as('sortKey')])
    .where(isNoteListedFor(viewerId))
    .$if(shape.hasCity, (query) => query.where('notes.city', '=', city))
    .$if(shape.hasDealType, (query) => query.where('notes.dealType', '=', dealType))
    .$if(shape.hasComplexKey, (query) => query.where('notes.complexKey', '=', complexKey))
    .$if(shape.hasCursor, (query) => query.where(isAfterCursor(shape.sort, bindParameter)))
    .orderBy(SORT_COLUMNS[shape.sort], 'desc')
    .orderBy('notes.id', 'desc')
    .limit(rowLimit);

  // An index orders the notes of one district only, so each district supplies a page, and the pages are merged.
  const searchedDistricts = sql<DistrictKey>`unnest(${cityNames}::text[], ${districtNames}::text[])`;
  const districtKeys = matchingKeys.where(
    sql<SqlBool>`notes.city = searched.city and notes.district = searched.district`,
  );
  const mergedKeys = database
    .selectFrom(searchedDistricts.as<'searched'>(sql`searched(city, district)`))
    .crossJoinLateral(districtKeys.as('districtKeys'))
    .select(['districtKeys.id', 'districtKeys.sortKey'])
    .orderBy('sortKey', 'desc')
    .orderBy('id', 'desc')
    .limit(rowLimit);

  return database
    .selectFrom(shape.hasDistricts ? mergedKeys.as('page') : matchingKeys.as('page'))
    .innerJoin('notes', 'notes.id', 'page.id')
    .select(({cast}) => cast<string>(buildPublicNoteJson(viewerId), 'text').as('noteJson'))
    .orderBy('page.sortKey', 'desc')
    .orderBy('page.id', 'desc');
}

function isAfterCursor(sort: FeedSort, bindParameter: BindParameter<FeedSelection>): Expression<SqlBool> {
  const sortKey = bindParameter(({after}) => (after && sort === 'latest' ? new Date(after.sortKey) : after?.sortKey));
  const id = bindParameter(({after}) => after?.id);
  return sql`(${sql.ref(SORT_COLUMNS[sort])}, notes.id) < (${sortKey}, ${id})`;
}
