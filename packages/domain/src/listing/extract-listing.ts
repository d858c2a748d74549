// Lines become cells (ad-cells.ts), the cells of other homes are removed (main-listing.ts, first-card.ts), and each
// extract-*.ts file ranks the mentions of its fields (candidates.ts) by their labels (labels.ts) and context.
import type {DealType} from '../notes/note-enums.ts';
import {type AdCell, buildAdCells, MAX_AD_TEXT_LENGTH} from './ad-cells.ts';
import {type Amount, findAmounts} from './amounts.ts';
import {type Area, findAreas} from './areas.ts';
import {inferDealType, isHomeRequest} from './deal-wording.ts';
import {extractAddress, type RoadNames} from './extract-address.ts';
import {extractBuildingAge} from './extract-age.ts';
import {extractAreas} from './extract-areas.ts';
import {extractManagementFee, extractParkingPrice} from './extract-costs.ts';
import {extractBuildingType, extractRentalType, extractRoomCounts} from './extract-details.ts';
import {extractFloors, extractIsRooftopAddition} from './extract-floors.ts';
import {
  listPriceCandidates,
  type PriceCandidate,
  type PriceEvidence,
  promoteConfirmedPrices,
  selectPrice,
} from './extract-price.ts';
import {keepFirstCard} from './first-card.ts';
import {LISTING_FIELD_NAMES, type ListingFields, type TextLine} from './listing-fields.ts';
import {removeUnrelatedCells} from './main-listing.ts';
import {isConsistentWithUnitPrice, isLeadingDigitLost} from './unit-price-checks.ts';

export {MAX_AD_TEXT_LENGTH, type RoadNames};

export interface ExtractionOptions {
  /** Gives the city of a district such as 中山區 when only one of its cities has the ad's road. */
  roadNames?: RoadNames;
}

interface AdNumbers {
  amounts: Amount[];
  areas: Area[];
  unitPrices: number[];
  prices: PriceCandidate[];
  evidence: PriceEvidence;
}

// Each price is checked against each pair of unit price and area; a fixed count of both keeps that linear.
const MAX_CROSS_CHECK_COUNT = 8;

/**
 * Extracts the main listing from the lines of an ad. The result satisfies a note's validation rules, except that
 * `district` can be set without `city` when several cities have a district of that name.
 */
export function extractListing(lines: readonly TextLine[], {roadNames}: ExtractionOptions = {}): ListingFields {
  const adCells = removeUnrelatedCells(buildAdCells(lines));
  const adText = joinCellTexts(adCells);
  const wordingDealType = inferDealType(adText);
  const adPrices = collectNumbers(adCells, wordingDealType).prices;
  const leadingPrice = selectPrice(adPrices, wordingDealType);
  if (isHomeRequest(adText, leadingPrice !== null)) {
    return Object.fromEntries(LISTING_FIELD_NAMES.map((name) => [name, null])) as ListingFields;
  }
  const homeCells = leadingPrice === null ? adCells : keepFirstCard(adCells, leadingPrice, adPrices);
  return extractHome(homeCells, wordingDealType, roadNames);
}

export function extractListingFromText(text: string): ListingFields {
  const lineTexts = text.slice(0, MAX_AD_TEXT_LENGTH).split(/[\r\n\u2028\u2029]/);
  return extractListing(lineTexts.map((lineText) => ({text: lineText})));
}

/** `cells` describe one home. */
function extractHome(
  cells: readonly AdCell[],
  wordingDealType: DealType | null,
  roadNames: RoadNames | undefined,
): ListingFields {
  const {amounts, areas, unitPrices, prices, evidence} = collectNumbers(cells, wordingDealType);
  const bestPrice = selectPrice(promoteConfirmedPrices(prices, evidence), wordingDealType);
  const costs = amounts.filter((amount) => amount !== bestPrice?.amount);
  const dealType = bestPrice?.dealType ?? wordingDealType;
  const areaFields = extractAreas(
    cells,
    areas,
    (areaPing) => bestPrice !== null && isConsistentWithUnitPrice(bestPrice.value, areaPing, unitPrices),
  );
  const price =
    bestPrice === null || isLeadingDigitLost(bestPrice.value, areaFields.areaPing, unitPrices) ? null : bestPrice.value;
  return {
    dealType,
    price,
    ...areaFields,
    ...extractAddress(cells, roadNames),
    ...extractFloors(cells),
    buildingAgeYears: extractBuildingAge(cells, dealType),
    ...extractRoomCounts(cells),
    buildingType: extractBuildingType(cells),
    rentalType: dealType === 'buy' ? null : extractRentalType(cells),
    isRooftopAddition: extractIsRooftopAddition(cells),
    managementFee: extractManagementFee(costs, joinCellTexts(cells)),
    parkingPrice: dealType === 'rent' ? null : extractParkingPrice(costs, price),
  };
}

function collectNumbers(cells: readonly AdCell[], wordingDealType: DealType | null): AdNumbers {
  const amounts = findAmounts(cells);
  const areas = findAreas(cells);
  const checkedAreas = areas.slice(0, MAX_CROSS_CHECK_COUNT);
  const unitPrices = amounts
    .filter(({role}) => role === 'unitPrice')
    .slice(0, MAX_CROSS_CHECK_COUNT)
    .map(({value}) => value);
  const evidence: PriceEvidence = {
    wordingDealType,
    hasArea: areas.length > 0,
    isConfirmed: (price) => checkedAreas.some(({value}) => isConsistentWithUnitPrice(price, value, unitPrices)),
  };
  return {amounts, areas, unitPrices, evidence, prices: listPriceCandidates(amounts, evidence)};
}

function joinCellTexts(cells: readonly AdCell[]): string {
  return cells.map(({text}) => text).join('\n');
}
