import type {PriceReferenceQuery} from '@viewing-notes/domain/api/prices';
import {parseAddress} from '@viewing-notes/domain/geography/address';
import type {BuildingType} from '@viewing-notes/domain/notes/note-enums';
import {type RawBuilder, sql} from 'kysely';
import type {Database} from '../../database/connection.ts';
import {buildDissimilarity} from './dissimilarity.ts';
import {
  CITIES_WITHOUT_REGISTERED_DISTRICTS,
  MAX_TRANSACTION_AGE_DAYS,
  type PriceTransaction,
  UNREGISTERED_AGE_YEARS,
} from './price-transaction.ts';

const MAX_COMPARABLE_COUNT = 20;
/** One new project can have hundreds of sales, which would otherwise fill the list. */
const MAX_COUNT_PER_OTHER_BUILDING = 3;
const MAX_AREA_RATIO = 1.6;
/** Ages may differ by `baseYears` plus `fraction` of the home's age. */
const AGE_TOLERANCE = {baseYears: 10, fraction: 0.15};
/** Without `rentalType`, a smaller rental is taken to be a single room. */
const MIN_WHOLE_HOME_AREA_PING = 15;
/** A townhouse's price includes its whole plot, and the area of a home with an elevator includes more common space. */
const COMPARABLE_BUILDING_TYPES: Record<BuildingType, BuildingType[]> = {
  walk_up: ['walk_up'],
  mid_rise: ['mid_rise', 'high_rise'],
  high_rise: ['mid_rise', 'high_rise'],
  townhouse: ['townhouse'],
};

export type Comparable = PriceTransaction & {dissimilarity: number};

export function isParkingExcluded({dealType, parkingBasis}: PriceReferenceQuery): boolean {
  return dealType === 'buy' && parkingBasis !== 'included';
}

/** Returns the transactions that are comparable with the home in `query` on the ISO date `today`, most similar first. */
export async function findComparables(
  database: Database,
  query: PriceReferenceQuery,
  today: string,
): Promise<Comparable[]> {
  // A map lookup, because PostgreSQL underestimates the eligible rows and would plan a join as a nested loop.
  const priceLevel = sql`coalesce(((SELECT by_road_section FROM levels) -> road_section)::float8, 0)`;
  // The query has no house number, so the home's building is recognized by its road section, type, height and age.
  // Other buildings are told apart by their completion date.
  const {rows} = await sql<Comparable>`
    WITH levels AS (
      SELECT jsonb_object_agg(road_section, price_level) AS by_road_section
      FROM road_price_levels WHERE ${buildDistrictFilter(query)}
    ), home AS MATERIALIZED (
      SELECT *, ${priceLevel} AS price_level FROM (${buildHomeRow(query)}) AS parameters
    ), eligible AS (
      SELECT *, ${priceLevel} AS price_level FROM (${buildEligibleRows(query, today)}) AS filtered
    ), candidate AS (
      SELECT eligible.*,
        coalesce(eligible.road_section = home.road_section, false)
          AND coalesce(eligible.building_type = home.building_type, true)
          AND coalesce(eligible.total_floors = home.total_floors, true)
          AND coalesce(abs(eligible.age_years - home.age_years) < 0.6, true) AS is_same_building
      FROM eligible, home
    ), scored AS (
      SELECT candidate.*, ${buildDissimilarity(query.dealType)} AS dissimilarity FROM candidate, home
    ), ranked AS (
      SELECT *, row_number() OVER (PARTITION BY completed_on ORDER BY dissimilarity, id) AS rank_in_building FROM scored
    )
    SELECT price_transactions.*, dissimilarity
    FROM price_transactions JOIN (
      SELECT id, dissimilarity FROM ranked
      WHERE is_same_building OR completed_on IS NULL OR rank_in_building <= ${MAX_COUNT_PER_OTHER_BUILDING}
      ORDER BY dissimilarity, id
      LIMIT ${sql.lit(MAX_COMPARABLE_COUNT)}
    ) AS nearest USING (id)
    ORDER BY dissimilarity, id
  `.execute(database);
  return rows;
}

/** An omitted parameter is NULL, so that queries share a few prepared statements. */
function buildHomeRow(query: PriceReferenceQuery): RawBuilder<unknown> {
  const {road, section, lane} = parseAddress(`${query.city}${query.district}${query.road ?? ''}${query.lane ?? ''}`);
  // buildingAgeYears counts completed years, so the exact age is half a year more on average.
  return sql`
    SELECT ${road}::text AS road,
      ${road && [road, section].join('')}::text AS road_section,
      ${road && [road, section, lane].join('')}::text AS road_section_lane,
      ${query.buildingType ?? null}::text AS building_type,
      ${query.rentalType ?? null}::text AS rental_type,
      ${query.buildingAgeYears ?? null}::float8 + 0.5 AS age_years,
      ${query.areaPing ?? null}::float8 AS area_ping,
      ${query.floor ?? null}::float8 AS floor,
      ${query.totalFloors ?? null}::float8 AS total_floors
  `;
}

/** Selects the transactions that are similar enough to be listed at all. */
function buildEligibleRows(query: PriceReferenceQuery, today: string): RawBuilder<unknown> {
  const {areaPing, buildingAgeYears} = query;
  const filters = [query.dealType === 'buy' ? buildSaleFilter(query) : buildRentalFilter(query)];
  if (areaPing !== undefined) {
    filters.push(sql`compared_area_ping BETWEEN ${areaPing / MAX_AREA_RATIO} AND ${areaPing * MAX_AREA_RATIO}`);
  }
  if (buildingAgeYears !== undefined) {
    filters.push(buildAgeFilter(buildingAgeYears, today));
  }
  return sql`
    SELECT * FROM (
      SELECT *, road || coalesce(section, '') AS road_section,
        coalesce(abs(${today}::date - completed_on)::float8 / 365.25, ${UNREGISTERED_AGE_YEARS}) AS age_years,
        abs(${today}::date - transacted_on)::float8 / 365.25 AS years_since_transaction,
        ${isParkingExcluded(query) ? sql`area_ping - coalesce(parking_area_ping, 0)` : sql`area_ping`} AS compared_area_ping
      FROM price_transactions
      WHERE ${buildDistrictFilter(query)} AND transacted_on >= ${today}::date - ${MAX_TRANSACTION_AGE_DAYS}::int
    ) AS recent
    WHERE ${sql.join(filters, sql` AND `)}
  `;
}

function buildDistrictFilter({dealType, city, district}: PriceReferenceQuery): RawBuilder<unknown> {
  const isSameDistrict = CITIES_WITHOUT_REGISTERED_DISTRICTS.includes(city)
    ? sql`district IS NULL`
    : sql`district = ${district}`;
  return sql`deal_type = ${dealType} AND city = ${city} AND ${isSameDistrict}`;
}

/** Expressed as a range of `completed_on`, which is indexed. */
function buildAgeFilter(ageYears: number, today: string): RawBuilder<unknown> {
  const toleranceYears = AGE_TOLERANCE.baseYears + AGE_TOLERANCE.fraction * ageYears;
  const minAgeDays = Math.round((ageYears - toleranceYears) * 365.25);
  const maxAgeDays = Math.round((ageYears + toleranceYears) * 365.25);
  const isInRange = sql`completed_on BETWEEN ${today}::date - ${maxAgeDays}::int AND ${today}::date - ${minAgeDays}::int`;
  return Math.abs(UNREGISTERED_AGE_YEARS - ageYears) <= toleranceYears
    ? sql`(${isInRange} OR completed_on IS NULL)`
    : isInRange;
}

function buildSaleFilter(query: PriceReferenceQuery): RawBuilder<unknown> {
  const hasSameParkingBasis = isParkingExcluded(query)
    ? sql`(NOT has_parking OR (parking_price IS NOT NULL AND parking_area_ping IS NOT NULL))`
    : sql`has_parking`;
  if (query.buildingType === undefined) {
    return hasSameParkingBasis;
  }
  return sql`${hasSameParkingBasis} AND building_type = ANY(${COMPARABLE_BUILDING_TYPES[query.buildingType]})`;
}

/** Single rooms rent for far more per ping than whole homes. */
function buildRentalFilter({rentalType, areaPing = Infinity}: PriceReferenceQuery): RawBuilder<unknown> {
  const isWholeHome = rentalType === undefined ? areaPing >= MIN_WHOLE_HOME_AREA_PING : rentalType === 'whole_home';
  return sql`(rental_type = 'whole_home') = ${isWholeHome}`;
}
