import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {formatComparisonValue} from '../format/format-comparison.ts';
import type {Language} from '../language.ts';
import {calculateComparablePricePerPing, getParkingBasis} from '../prices/price-basis.ts';
import type {CostSettings} from './cost-settings.ts';
import {
  calculateCommonAreaRatio,
  calculateDeposit,
  calculateMonthlyCost,
  calculatePricePerPing,
  calculatePricePerPingWithoutParking,
  estimateMortgage,
  FEE_FIELDS,
  type FeeField,
} from './costs.ts';
import type {HomeDescription} from './note-content.ts';
import {calculateOverallScore} from './scores.ts';

export const COMPARED_NOTE_RANGE = {min: 2, max: 4} as const;

export interface ComparedHome extends HomeDescription {
  stationDistanceMeters: number | null;
  /** The asking price per ping relative to the registered median: -0.05 is 5% below it. */
  medianDifference: number | null;
}

interface RowDefinition {
  getValue(home: ComparedHome, settings: CostSettings, homes: readonly ComparedHome[]): number | null;
  best: 'lowest' | 'highest' | null;
  /** Rents and sale prices are not comparable, so a row that mixes them has no best value. */
  isPrice?: boolean;
  /** An optional row is omitted when no home has a value. */
  isOptional?: boolean;
  /** Whether the true value is probably worse than `getValue`. If the best value is, the row has no highlight. */
  isUnderstated?(home: ComparedHome, homes: readonly ComparedHome[]): boolean;
}

const ROW_DEFINITIONS = {
  price: {getValue: (home) => home.price, best: 'lowest', isPrice: true},
  monthlyCost: {
    getValue: calculateMonthlyCost,
    best: 'lowest',
    isOptional: true,
    // Many rentals have no management fee, but nearly all charge for electricity.
    isUnderstated: (home, homes) => listMissingFees(home, homes).includes('electricityPricePerKwh'),
  },
  deposit: {getValue: calculateDeposit, best: 'lowest', isOptional: true},
  areaPing: {getValue: (home) => home.areaPing, best: 'highest'},
  commonAreaRatio: {getValue: calculateCommonAreaRatio, best: 'lowest', isOptional: true},
  pricePerPing: {getValue: calculatePricePerPing, best: 'lowest', isPrice: true},
  pricePerPingWithoutParking: {
    getValue: (home, _settings, homes) => getPricePerPingWithoutParking(home, homes),
    best: 'lowest',
    isOptional: true,
  },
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

interface ComparisonRow<Home> {
  key: ComparisonRowKey;
  /** `text` is null for an unknown value. */
  cells: {home: Home; text: string | null; isBest: boolean}[];
}

interface ValueCell {
  home: ComparedHome;
  value: number | null;
  text: string | null;
}

/** Values that are displayed as the same text are tied, even if they differ before rounding. */
export function compareHomes<Home extends ComparedHome>(
  homes: readonly Home[],
  settings: CostSettings,
  language: Language,
): ComparisonRow<Home>[] {
  const definitions = Object.entries(ROW_DEFINITIONS) as [ComparisonRowKey, RowDefinition][];
  return definitions.flatMap(([key, definition]) => {
    const cells = homes.map((home) => {
      const value = definition.getValue(home, settings, homes);
      return {home, value, text: value === null ? null : formatComparisonValue(key, value, home, language)};
    });
    if (definition.isOptional && cells.every(({value}) => value === null)) {
      return [];
    }
    const bestCell = findBestCell(cells, definition);
    const hasHighlight = bestCell !== undefined && !definition.isUnderstated?.(bestCell.home, homes);
    return [{key, cells: cells.map(({home, text}) => ({home, text, isBest: hasHighlight && text === bestCell.text}))}];
  });
}

/** The fees that `home` has not recorded and that another rental in `homes` charges. */
export function listMissingFees(home: HomeDescription, homes: readonly HomeDescription[]): FeeField[] {
  const rentals = homes.filter(({dealType}) => dealType === 'rent');
  return FEE_FIELDS.filter((field) => home[field] === null && rentals.some((rental) => (rental[field] ?? 0) > 0));
}

/** Once any of `homes` has its parking deducted, a sale without parking is compared by its plain price per ping. */
function getPricePerPingWithoutParking(home: HomeDescription, homes: readonly HomeDescription[]): number | null {
  const hasDeduction = homes.some((other) => calculatePricePerPingWithoutParking(other) !== null);
  const isComparable = home.dealType === 'buy' && getParkingBasis(home) === 'excluded';
  return hasDeduction && isComparable ? calculateComparablePricePerPing(home) : null;
}

function findBestCell(cells: ValueCell[], {best, isPrice}: RowDefinition): ValueCell | undefined {
  const knownCells = cells.filter(({value}) => value !== null);
  const hasMixedDealTypes = uniqBy(knownCells, ({home}) => home.dealType).length > 1;
  if (best === null || knownCells.length < 2 || (isPrice && hasMixedDealTypes)) {
    return undefined;
  }
  return best === 'lowest' ? minBy(knownCells, 'value') : maxBy(knownCells, 'value');
}
