import type {PriceReferenceQuery} from '@viewing-notes/domain/api/prices';
import {parseAddress} from '@viewing-notes/domain/geography/address';
import type {DealType} from '@viewing-notes/domain/notes/note-enums';
import {type RawBuilder, sql} from 'kysely';

/** Fitted on the development split of benchmarks/prices. */
const WEIGHTS = {
  isOtherRoad: {buy: 0.5, rent: 0.1},
  isOtherSection: {buy: 0.2, rent: 0.1},
  isOtherLane: {buy: 0.1, rent: 0.5},
  isOtherBuildingType: {buy: 0.1, rent: 0.25},
  isElevatorMismatch: {buy: 0.6, rent: 0},
  isOtherRentalType: {buy: 0, rent: 0.5},
  logAgeRatio: {buy: 1.3, rent: 1.2},
  isOtherAge: {buy: 0.2, rent: 0},
  logAreaRatio: {buy: 0.5, rent: 2},
  isOtherBuildingHeight: {buy: 0.3, rent: 0.1},
  isGroundFloorMismatch: {buy: 0.6, rent: 0.5},
  floorDifference: {buy: 0.02, rent: 0},
  yearsSinceTransaction: {buy: 0.25, rent: 0.3},
} satisfies Record<string, Record<DealType, number>>;

/** Added to both ages before taking their ratio, so that one and three years do not differ like 15 and 45. */
const AGE_OFFSET_YEARS = 10;
/** Buildings without a registered completion date are mostly old. */
const UNREGISTERED_AGE_YEARS = 50;

type DifferenceName = keyof typeof WEIGHTS;

export function isParkingExcluded({dealType, parkingBasis}: PriceReferenceQuery): boolean {
  return dealType === 'buy' && parkingBasis !== 'included';
}

/** Builds the weighted sum of the differences between a `price_transactions` row and the home in `query`. */
export function buildDissimilarity(query: PriceReferenceQuery, today: string): RawBuilder<number> {
  const terms = Object.entries(buildDifferences(query, today)).map(
    ([name, difference]) =>
      sql`coalesce(${WEIGHTS[name as DifferenceName][query.dealType]}::float8 * ${difference}, 0)`,
  );
  return sql<number>`${sql.join(terms, sql` + `)}`;
}

/** A difference is NULL when `query` omits its parameter, so that all queries share one prepared statement. */
function buildDifferences(query: PriceReferenceQuery, today: string): Record<DifferenceName, RawBuilder<unknown>> {
  const {buildingType = null, rentalType = null, areaPing = null, floor = null, totalFloors = null} = query;
  const {road, section, lane} = parseAddress(`${query.city}${query.district}${query.road ?? ''}${query.lane ?? ''}`);
  const roadWithSection = road && [road, section].join('');
  const roadWithLane = road && [road, section, lane].join('');
  // buildingAgeYears counts completed years, so the exact age is half a year more on average.
  const ageYears = sql`(${query.buildingAgeYears ?? null}::float8 + 0.5)`;
  const rowAgeYears = sql`coalesce(abs(${today}::date - completed_on)::float8 / 365.25, ${UNREGISTERED_AGE_YEARS})`;
  const rowAreaPing = sql`(area_ping - ${isParkingExcluded(query)}::boolean::int * coalesce(parking_area_ping, 0))`;
  return {
    isOtherRoad: sql`(coalesce(road, '') <> ${road})::int`,
    isOtherSection: sql`(concat(road, section) <> ${roadWithSection})::int`,
    isOtherLane: sql`(concat(road, section, lane) <> ${roadWithLane})::int`,
    isOtherBuildingType: sql`(building_type <> ${buildingType})::int`,
    isElevatorMismatch: sql`((building_type = 'walk_up') <> (${buildingType} = 'walk_up'))::int`,
    isOtherRentalType: sql`(rental_type <> ${rentalType})::int`,
    logAgeRatio: sql`abs(ln((${rowAgeYears} + ${AGE_OFFSET_YEARS}) / (${ageYears} + ${AGE_OFFSET_YEARS})))`,
    isOtherAge: sql`(abs(${rowAgeYears} - ${ageYears}) > 1)::int`,
    logAreaRatio: sql`abs(ln(${rowAreaPing} / ${areaPing}))`,
    isOtherBuildingHeight: sql`(coalesce(total_floors, 0) <> ${totalFloors}::float8)::int`,
    isGroundFloorMismatch: sql`((coalesce(floor, 0) = 1) <> (${floor}::float8 = 1))::int`,
    floorDifference: sql`abs(floor - ${floor}::float8)`,
    yearsSinceTransaction: sql`abs(${today}::date - transacted_on)::float8 / 365.25`,
  };
}
