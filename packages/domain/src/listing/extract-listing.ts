import {type AdCell, buildAdCells, MAX_AD_TEXT_LENGTH} from './ad-cells.ts';
import {type Amount, findAmounts, isConsistentWithUnitPrice} from './amounts.ts';
import {inferDealType, isHomeRequest} from './deal-wording.ts';
import {extractAddress, type RoadNames} from './extract-address.ts';
import {extractAreas, findAreas} from './extract-areas.ts';
import {extractManagementFee, extractParkingPrice} from './extract-costs.ts';
import {extractBuildingAge, extractBuildingType, extractRentalType, extractRoomCounts} from './extract-details.ts';
import {extractFloors, extractIsRooftopAddition} from './extract-floors.ts';
import {listPriceCandidates, selectPrice} from './extract-price.ts';
import {LISTING_FIELD_NAMES, type ListingFields, type TextLine} from './listing-fields.ts';
import {keepFirstCard, removeAgencyAddresses, removeOtherHomeSections} from './main-listing.ts';

export {MAX_AD_TEXT_LENGTH, type RoadNames};

export interface ExtractionOptions {
  /** Gives the city of a district such as 中山區 when only one of its cities has the ad's road. */
  roadNames?: RoadNames;
}

// Each price is checked against each pair of unit price and area; a fixed count of both keeps that linear.
const MAX_CROSS_CHECK_COUNT = 8;

/**
 * Extracts the main listing from the lines of an ad. The result satisfies a note's validation rules, except that
 * `district` can be set without `city` when several cities have a district of that name.
 */
export function extractListing(lines: readonly TextLine[], {roadNames}: ExtractionOptions = {}): ListingFields {
  const adCells = removeAgencyAddresses(removeOtherHomeSections(buildAdCells(lines)));
  const adText = joinCellTexts(adCells);
  const adAmounts = findAmounts(adCells);
  const adAreas = findAreas(adCells);
  const unitPrices = listUnitPrices(adAmounts);
  const wordingDealType = inferDealType(adText);
  const priceCandidates = listPriceCandidates(adAmounts, {
    wordingDealType,
    hasArea: adAreas.length > 0,
    isConfirmed: (total) =>
      adAreas.slice(0, MAX_CROSS_CHECK_COUNT).some(({value}) => isConsistentWithUnitPrice(total, value, unitPrices)),
  });
  const bestPrice = selectPrice(priceCandidates, wordingDealType);
  if (isHomeRequest(adText, bestPrice !== null)) {
    return Object.fromEntries(LISTING_FIELD_NAMES.map((name) => [name, null])) as ListingFields;
  }

  const cells = bestPrice === null ? adCells : keepFirstCard(adCells, bestPrice, priceCandidates);
  const cardCells = new Set(cells);
  const costs = adAmounts.filter((amount) => amount !== bestPrice?.amount && cardCells.has(amount.mention.cell));
  const areas = adAreas.filter(({mention}) => cardCells.has(mention.cell));
  const price = bestPrice?.value ?? null;
  const dealType = bestPrice?.dealType ?? wordingDealType;
  return {
    dealType,
    price,
    ...extractAreas(areas, (areaPing) => price !== null && isConsistentWithUnitPrice(price, areaPing, unitPrices)),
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

export function extractListingFromText(text: string): ListingFields {
  const lineTexts = text.slice(0, MAX_AD_TEXT_LENGTH).split(/[\r\n\u2028\u2029]/);
  return extractListing(lineTexts.map((lineText) => ({text: lineText})));
}

function listUnitPrices(amounts: readonly Amount[]): number[] {
  const unitPriceAmounts = amounts.filter(({role}) => role === 'unitPrice');
  return unitPriceAmounts.slice(0, MAX_CROSS_CHECK_COUNT).map(({value}) => value);
}

function joinCellTexts(cells: readonly AdCell[]): string {
  return cells.map(({text}) => text).join('\n');
}
