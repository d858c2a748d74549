import {
  type ComparableTransaction,
  MIN_COMPARABLE_COUNT,
  type PriceReference,
  type PriceReferenceQuery,
} from '@viewing-notes/domain/api/prices';
import {calculatePricePerPingWithoutParking} from '@viewing-notes/domain/notes/costs';
import {type Expression, type ExpressionBuilder, sql, type SqlBool} from 'kysely';
import type {Database} from '../../database/connection.ts';
import type {Tables} from '../../database/tables.ts';
import {buildDissimilarity, isParkingExcluded} from './dissimilarity.ts';
import {calculateBuildingAgeYears, type PriceTransaction} from './price-transaction.ts';

const MAX_COMPARABLE_COUNT = 30;
/** After the nearest five, a transaction counts only if it is at most this much less similar than the nearest. */
const DISSIMILARITY_MARGIN = 0.5;
const MAX_TRANSACTION_AGE_DAYS = 5 * 365;
/** Without `rentalType`, a smaller rental is taken to be a single room. */
const MIN_WHOLE_HOME_AREA_PING = 15;

type Candidate = PriceTransaction & {dissimilarity: number};

/** Selects the comparable transactions for `query` as of the ISO date `today`, and summarizes them. */
export async function findPriceReference(
  database: Database,
  query: PriceReferenceQuery,
  today: string,
): Promise<PriceReference> {
  const candidates = await findNearestCandidates(database, query, today);
  const maxDissimilarity = (candidates[0]?.dissimilarity ?? 0) + DISSIMILARITY_MARGIN;
  const transactions = candidates
    .filter(({dissimilarity}, index) => index < MIN_COMPARABLE_COUNT || dissimilarity <= maxDissimilarity)
    .map((candidate) => toComparableTransaction(candidate, query, today));
  return summarizeTransactions(transactions);
}

function findNearestCandidates(database: Database, query: PriceReferenceQuery, today: string): Promise<Candidate[]> {
  return database
    .selectFrom('priceTransactions')
    .selectAll()
    .select(buildDissimilarity(query, today).as('dissimilarity'))
    .where('dealType', '=', query.dealType)
    .where('city', '=', query.city)
    .where((builder) => builder('district', '=', query.district).or('district', 'is', null))
    .where('transactedOn', '>=', sql<string>`${today}::date - ${MAX_TRANSACTION_AGE_DAYS}::int`)
    .where((builder) =>
      query.dealType === 'buy' ? buildSaleFilter(builder, query) : buildRentalFilter(builder, query),
    )
    .orderBy('dissimilarity')
    .orderBy('id')
    .limit(MAX_COMPARABLE_COUNT)
    .execute();
}

function buildSaleFilter(
  builder: ExpressionBuilder<Tables, 'priceTransactions'>,
  query: PriceReferenceQuery,
): Expression<SqlBool> {
  const isParkingDeductible = builder('parkingPrice', 'is not', null).and('parkingAreaPing', 'is not', null);
  const hasSameParkingBasis = isParkingExcluded(query)
    ? builder('hasParking', '=', false).or(isParkingDeductible)
    : builder('hasParking', '=', true);
  if (query.buildingType === undefined) {
    return hasSameParkingBasis;
  }
  // The price of a townhouse includes its whole plot, so its price per ping is unlike an apartment's.
  const operator = query.buildingType === 'townhouse' ? '=' : '!=';
  return builder.and([hasSameParkingBasis, builder('buildingType', operator, 'townhouse')]);
}

/** Single rooms rent for far more per ping than whole homes. */
function buildRentalFilter(
  builder: ExpressionBuilder<Tables, 'priceTransactions'>,
  {rentalType, areaPing = Infinity}: PriceReferenceQuery,
): Expression<SqlBool> {
  const isWholeHome = rentalType === undefined ? areaPing >= MIN_WHOLE_HOME_AREA_PING : rentalType === 'whole_home';
  return builder('rentalType', isWholeHome ? '=' : '!=', 'whole_home');
}

function toComparableTransaction(
  candidate: Candidate,
  query: PriceReferenceQuery,
  today: string,
): ComparableTransaction {
  const pricePerPingWithoutParking = isParkingExcluded(query) ? calculatePricePerPingWithoutParking(candidate) : null;
  return {
    ...candidate,
    buildingAgeYears: calculateBuildingAgeYears(candidate, today),
    pricePerPing: Math.round(pricePerPingWithoutParking ?? candidate.price / candidate.areaPing),
    isParkingDeducted: pricePerPingWithoutParking !== null,
  };
}

function summarizeTransactions(transactions: ComparableTransaction[]): PriceReference {
  const sample = transactions.length >= MIN_COMPARABLE_COUNT ? transactions : [];
  const sortedPrices = sample.map(({pricePerPing}) => pricePerPing).sort((left, right) => left - right);
  const sortedDates = sample.map(({transactedOn}) => transactedOn).sort();
  return {
    transactionCount: transactions.length,
    medianPricePerPing: calculateQuantile(sortedPrices, 0.5),
    lowerQuartilePricePerPing: calculateQuantile(sortedPrices, 0.25),
    upperQuartilePricePerPing: calculateQuantile(sortedPrices, 0.75),
    earliestTransactedOn: sortedDates[0] ?? null,
    latestTransactedOn: sortedDates.at(-1) ?? null,
    transactions,
  };
}

/** Interpolates between neighboring prices, like a spreadsheet's QUARTILE, and rounds to whole TWD. */
function calculateQuantile(sortedPrices: number[], fraction: number): number | null {
  const position = (sortedPrices.length - 1) * fraction;
  const lowerPrice = sortedPrices[Math.floor(position)];
  const upperPrice = sortedPrices[Math.ceil(position)];
  if (lowerPrice === undefined || upperPrice === undefined) {
    return null;
  }
  return Math.round(lowerPrice + (upperPrice - lowerPrice) * (position % 1));
}
