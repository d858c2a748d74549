import {
  type ComparableTransaction,
  MIN_COMPARABLE_COUNT,
  type PriceReference,
  type PriceReferenceQuery,
} from '@viewing-notes/domain/api/prices';
import {calculatePricePerPingWithoutParking} from '@viewing-notes/domain/notes/costs';
import round from 'lodash/round.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import type {Database} from '../../database/connection.ts';
import {type Comparable, findComparables, isParkingExcluded} from './find-comparables.ts';
import {calculateBuildingAgeYears} from './price-transaction.ts';

/** A transaction that is this much less similar than the most similar one has a quarter of its weight. */
const WEIGHT_DECAY_DISSIMILARITY = 0.5;

/** Selects the comparable transactions for `query` as of the ISO date `today`, and summarizes them. */
export async function findPriceReference(
  database: Database,
  query: PriceReferenceQuery,
  today: string,
): Promise<PriceReference> {
  const comparables = await findComparables(database, query, today);
  const minDissimilarity = comparables[0]?.dissimilarity ?? 0;
  return summarizeTransactions(
    comparables.map((comparable) => ({
      ...comparable,
      ...calculateUnitPrice(comparable, query),
      buildingAgeYears: calculateBuildingAgeYears(comparable, today),
      weight: round((1 + (comparable.dissimilarity - minDissimilarity) / WEIGHT_DECAY_DISSIMILARITY) ** -2, 4),
    })),
  );
}

function calculateUnitPrice(
  comparable: Comparable,
  query: PriceReferenceQuery,
): Pick<ComparableTransaction, 'pricePerPing' | 'isParkingDeducted'> {
  const pricePerPingWithoutParking = isParkingExcluded(query) ? calculatePricePerPingWithoutParking(comparable) : null;
  return {
    pricePerPing: Math.round(pricePerPingWithoutParking ?? comparable.price / comparable.areaPing),
    isParkingDeducted: pricePerPingWithoutParking !== null,
  };
}

function summarizeTransactions(transactions: ComparableTransaction[]): PriceReference {
  const sample = transactions.length >= MIN_COMPARABLE_COUNT ? transactions : [];
  const sortedDates = sample.map(({transactedOn}) => transactedOn).sort();
  return {
    transactionCount: transactions.length,
    medianPricePerPing: calculateWeightedQuantile(sample, 0.5),
    lowerQuartilePricePerPing: calculateWeightedQuantile(sample, 0.25),
    upperQuartilePricePerPing: calculateWeightedQuantile(sample, 0.75),
    earliestTransactedOn: sortedDates[0] ?? null,
    latestTransactedOn: sortedDates.at(-1) ?? null,
    transactions,
  };
}

/** Positions each price at the midpoint of its cumulative weight, interpolates, and rounds to whole TWD. */
function calculateWeightedQuantile(transactions: ComparableTransaction[], fraction: number): number | null {
  const sorted = sortBy(transactions, 'pricePerPing');
  const points = sorted.map(({pricePerPing, weight}, index) => ({
    price: pricePerPing,
    position: sumBy(sorted.slice(0, index), 'weight') + weight / 2,
  }));
  const targetPosition = fraction * sumBy(sorted, 'weight');
  const lower = points.findLast(({position}) => position <= targetPosition);
  const upper = points.find(({position}) => position > targetPosition);
  if (lower === undefined || upper === undefined) {
    return (lower ?? upper)?.price ?? null;
  }
  const upperShare = (targetPosition - lower.position) / (upper.position - lower.position);
  return Math.round(lower.price + (upper.price - lower.price) * upperShare);
}
