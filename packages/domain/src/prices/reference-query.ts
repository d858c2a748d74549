import round from 'lodash/round.js';
import type {PriceReferenceQuery} from '../api/prices.ts';
import {parseAddress, type AddressFields} from '../geography/address.ts';
import type {HomeDescription} from '../notes/note-content.ts';
import {NOTE_RANGES} from '../notes/note-limits.ts';
import {getParkingBasis, type PricedHome} from './price-basis.ts';

type ReferencedHome = PricedHome &
  AddressFields &
  Pick<HomeDescription, 'buildingType' | 'rentalType' | 'buildingAgeYears' | 'floor' | 'totalFloors'>;

/** Null without a city and district. Like a public address, the query has the road and lane but no house number. */
export function buildPriceReferenceQuery(home: ReferencedHome): PriceReferenceQuery | null {
  const typed = parseAddress(home.address ?? '');
  const city = home.city ?? typed.city;
  const district = home.district ?? (typed.city === city ? typed.district : null);
  if (city === null || district === null) {
    return null;
  }
  const isSale = home.dealType === 'buy';
  return {
    dealType: home.dealType,
    city,
    district,
    road: typed.road === null ? null : `${typed.road}${typed.section ?? ''}`,
    lane: typed.lane,
    buildingType: home.buildingType ?? undefined,
    rentalType: isSale ? undefined : (home.rentalType ?? undefined),
    buildingAgeYears: home.buildingAgeYears ?? undefined,
    areaPing: calculateComparableAreaPing(home),
    floor: home.floor ?? undefined,
    totalFloors: home.totalFloors ?? undefined,
    parkingBasis: isSale ? getParkingBasis(home) : undefined,
  };
}

function calculateComparableAreaPing(home: PricedHome): number | undefined {
  if (home.areaPing === null) {
    return undefined;
  }
  const isParkingExcluded = home.dealType === 'buy' && getParkingBasis(home) === 'excluded';
  const deductedAreaPing = isParkingExcluded ? (home.parkingAreaPing ?? 0) : 0;
  return Math.max(NOTE_RANGES.areaPing.min, round(home.areaPing - deductedAreaPing, 1));
}
