import max from 'lodash/max.js';
import min from 'lodash/min.js';
import uniqBy from 'lodash/uniqBy.js';
import type {CostSettings} from './cost-settings.ts';
import {
  calculateCommonAreaRatio,
  calculateDeposit,
  calculateMonthlyCost,
  calculatePricePerPing,
  calculatePricePerPingWithoutParking,
  estimateMortgage,
} from './costs.ts';
import type {HomeDescription} from './note-content.ts';
import {calculateOverallScore} from './scores.ts';

export const COMPARED_NOTE_RANGE = {min: 2, max: 4} as const;

/** Absorbs the floating-point error of derived values such as price per ping. */
const TIE_TOLERANCE = 1e-6;

export interface ComparedHome extends HomeDescription {
  stationDistanceMeters: number | null;
  /** The asking price per ping relative to the registered median: -0.05 is 5% below it. */
  medianDifference: number | null;
}

interface RowDefinition {
  getValue(home: ComparedHome, settings: CostSettings): number | null;
  best: 'lowest' | 'highest' | null;
  /** Rents and sale prices are not comparable, so a row that mixes them has no best value. */
  isPrice?: boolean;
  /** An optional row is omitted when no home has a value. */
  isOptional?: boolean;
}

const ROW_DEFINITIONS = {
  price: {getValue: (home) => home.price, best: 'lowest', isPrice: true},
  monthlyCost: {getValue: calculateMonthlyCost, best: 'lowest', isOptional: true},
  deposit: {getValue: calculateDeposit, best: 'lowest', isOptional: true},
  areaPing: {getValue: (home) => home.areaPing, best: 'highest'},
  commonAreaRatio: {getValue: calculateCommonAreaRatio, best: 'lowest', isOptional: true},
  pricePerPing: {getValue: calculatePricePerPing, best: 'lowest', isPrice: true},
  pricePerPingWithoutParking: {getValue: calculatePricePerPingWithoutParking, best: 'lowest', isOptional: true},
  medianDifference: {getValue: (home) => home.medianDifference, best: 'lowest', isPrice: true, isOptional: true},
  floor: {getValue: (home) => home.floor, best: null},
  buildingAgeYears: {getValue: (home) => home.buildingAgeYears, best: 'lowest'},
  scoreLayout: {getValue: (home) => home.scoreLayout, best: 'highest'},
  scoreBuild: {getValue: (home) => home.scoreBuild, best: 'highest'},
  scoreSurroundings: {getValue: (home) => home.scoreSurroundings, best: 'highest'},
  overallScore: {getValue: calculateOverallScore, best: 'highest'},
  agentRating: {getValue: (home) => home.agentRating.rating, best: 'highest'},
  stationDistance: {getValue: (home) => home.stationDistanceMeters, best: 'lowest', isOptional: true},
  mortgagePayment: {
    getValue: (home, settings) => estimateMortgage(home, settings)?.monthlyPayment ?? null,
    best: 'lowest',
    isOptional: true,
  },
} satisfies Record<string, RowDefinition>;

export type ComparisonRowKey = keyof typeof ROW_DEFINITIONS;

export interface ComparisonRow<Home> {
  key: ComparisonRowKey;
  cells: {home: Home; value: number | null; isBest: boolean}[];
}

export function compareHomes<Home extends ComparedHome>(
  homes: readonly Home[],
  settings: CostSettings,
): ComparisonRow<Home>[] {
  const definitions = Object.entries(ROW_DEFINITIONS) as [ComparisonRowKey, RowDefinition][];
  return definitions.flatMap(([key, definition]) => {
    const cells = homes.map((home) => ({home, value: definition.getValue(home, settings)}));
    const knownCells = cells.filter(({value}) => value !== null);
    if (definition.isOptional && knownCells.length === 0) {
      return [];
    }
    const bestValue = findBestValue(knownCells, definition);
    return [{key, cells: cells.map((cell) => ({...cell, isBest: isTie(cell.value, bestValue)}))}];
  });
}

function isTie(value: number | null, bestValue: number | null): boolean {
  return value !== null && bestValue !== null && Math.abs(value - bestValue) < TIE_TOLERANCE;
}

function findBestValue(
  knownCells: {home: ComparedHome; value: number | null}[],
  {best, isPrice}: RowDefinition,
): number | null {
  const hasMixedDealTypes = uniqBy(knownCells, ({home}) => home.dealType).length > 1;
  if (best === null || knownCells.length < 2 || (isPrice && hasMixedDealTypes)) {
    return null;
  }
  const values = knownCells.map(({value}) => value);
  return (best === 'lowest' ? min(values) : max(values)) ?? null;
}
