import type {DealType} from '@viewing-notes/domain/notes/note-enums';
import {type RawBuilder, sql} from 'kysely';

interface Difference {
  /** SQL over the `home` and `candidate` rows of find-comparables.ts. NULL, for an unknown value, counts as zero. */
  expression: string;
  /** Fitted on splits of the training archive of benchmarks/prices. */
  weights: Record<DealType, number>;
}

const DIFFERENCES: Difference[] = [
  {expression: '(NOT candidate.is_same_building)::int', weights: {buy: 1, rent: 0.55}},
  {expression: "(coalesce(candidate.road, '') <> home.road)::int", weights: {buy: 0.1, rent: 0.15}},
  {
    expression: "(coalesce(candidate.road_section, '') || coalesce(candidate.lane, '') <> home.road_section_lane)::int",
    weights: {buy: 0.1, rent: 0.05},
  },
  {expression: 'abs(candidate.price_level - home.price_level)', weights: {buy: 2.5, rent: 0.6}},
  {expression: '(candidate.building_type <> home.building_type)::int', weights: {buy: 0.15, rent: 0.1}},
  {expression: '(candidate.rental_type <> home.rental_type)::int', weights: {buy: 0, rent: 0.3}},
  // The offset keeps one and three years from differing as much as 15 and 45.
  {expression: 'abs(ln((candidate.age_years + 10) / (home.age_years + 10)))', weights: {buy: 1, rent: 1.3}},
  {expression: 'abs(ln(candidate.compared_area_ping / home.area_ping))', weights: {buy: 0.5, rent: 2}},
  {expression: 'abs(ln(candidate.total_floors / home.total_floors))', weights: {buy: 0.4, rent: 0.2}},
  // Ground floors are priced as potential shops. A home of unknown floor is assumed to be on another one.
  {expression: '((candidate.floor = 1) <> coalesce(home.floor = 1, false))::int', weights: {buy: 1.4, rent: 0.5}},
  {expression: 'abs(candidate.floor - home.floor)', weights: {buy: 0.025, rent: 0.03}},
  {expression: 'candidate.years_since_transaction', weights: {buy: 0.05, rent: 0.15}},
];

/** Builds the weighted sum of the differences between `candidate` and `home`. */
export function buildDissimilarity(dealType: DealType): RawBuilder<number> {
  const terms = DIFFERENCES.map(({expression, weights}) => `${weights[dealType]}::float8 * coalesce(${expression}, 0)`);
  return sql.raw(terms.join(' + '));
}
