import type {BuildingType, DealType, RentalType} from '@viewing-notes/domain/notes/note-enums';

export const CITIES_WITHOUT_REGISTERED_DISTRICTS = ['新竹市', '嘉義市'];
/** Older transactions are not compared. */
export const MAX_TRANSACTION_AGE_DAYS = 5 * 365;
/** Buildings without a registered completion date are mostly old. */
export const UNREGISTERED_AGE_YEARS = 50;

/** A market sale or rental of a home, from the actual price registry (實價登錄); a row of `price_transactions`. */
export interface PriceTransaction {
  /** The registry's serial number (編號). */
  id: string;
  dealType: DealType;
  city: string;
  /** Null in CITIES_WITHOUT_REGISTERED_DISTRICTS. */
  district: string | null;
  address: string;
  road: string | null;
  section: string | null;
  lane: string | null;
  transactedOn: string;
  /** TWD, a month for rentals. Like `areaPing`, it includes any parking space. */
  price: number;
  areaPing: number;
  hasParking: boolean;
  parkingPrice: number | null;
  parkingAreaPing: number | null;
  floor: number | null;
  totalFloors: number | null;
  completedOn: string | null;
  buildingType: BuildingType;
  rentalType: RentalType | null;
}

/** The completed years on the ISO date `today`, as a note records them. */
export function calculateBuildingAgeYears({completedOn}: PriceTransaction, today: string): number | null {
  if (completedOn === null) {
    return null;
  }
  const yearDifference = Number(today.slice(0, 4)) - Number(completedOn.slice(0, 4));
  const isBeforeAnniversary = today.slice(5) < completedOn.slice(5);
  return Math.max(0, isBeforeAnniversary ? yearDifference - 1 : yearDifference);
}
