import {calculatePricePerPing, calculatePricePerPingWithoutParking} from '../notes/costs.ts';
import type {HomeDescription} from '../notes/note-content.ts';

/** Whether a sale's price per ping still contains a parking space. */
export const PARKING_BASES = ['excluded', 'included'] as const;
type ParkingBasis = (typeof PARKING_BASES)[number];

export type PricedHome = Pick<HomeDescription, 'dealType' | 'price' | 'areaPing' | 'parkingPrice' | 'parkingAreaPing'>;

/** A parking space cannot be deducted when only its price or only its area is known. */
export function getParkingBasis({parkingPrice, parkingAreaPing}: PricedHome): ParkingBasis {
  return (parkingPrice === null) === (parkingAreaPing === null) ? 'excluded' : 'included';
}

/** The price per ping to compare with the reference that `buildPriceReferenceQuery(home)` requests. */
export function calculateComparablePricePerPing(home: PricedHome): number | null {
  return calculatePricePerPingWithoutParking(home) ?? calculatePricePerPing(home);
}
