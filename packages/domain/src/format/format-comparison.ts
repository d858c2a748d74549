import type {Language} from '../language.ts';
import type {ComparisonRowKey} from '../notes/comparison.ts';
import type {HomeDescription} from '../notes/note-content.ts';
import {formatArea, formatDistance, formatFloors, formatYears} from './format-home.ts';
import {formatPercent, formatSignedPercent, formatTenths} from './format-number.ts';
import {formatAmount, formatPrice, formatUnitPrice} from './format-price.ts';

/** Omits the units that the row's label already states, because a cell is narrow. */
export function formatComparisonValue(
  key: ComparisonRowKey,
  value: number,
  home: HomeDescription,
  language: Language,
): string | null {
  switch (key) {
    case 'price':
      return formatPrice(value, home.dealType, language);
    case 'monthlyCost':
    case 'deposit':
    case 'mortgagePayment':
      return formatAmount(value, language);
    case 'pricePerPing':
    case 'pricePerPingWithoutParking':
      return formatUnitPrice(value, home.dealType, language);
    case 'areaPing':
      return formatArea(value, language);
    case 'overallScore':
      return formatTenths(value);
    case 'commonAreaRatio':
      return formatPercent(value);
    case 'medianDifference':
      return formatSignedPercent(value);
    case 'floor':
      return formatFloors(home, language);
    case 'buildingAgeYears':
      return formatYears(value, language);
    case 'stationDistance':
      return formatDistance(value, language);
    case 'scoreLayout':
    case 'scoreBuild':
    case 'scoreSurroundings':
    case 'agentRating':
      return String(value);
  }
}
