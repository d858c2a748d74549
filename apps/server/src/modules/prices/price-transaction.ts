import type {BuildingType, DealType, RentalType} from '@viewing-notes/domain/notes/note-enums';
import {DateTime} from 'luxon';

/** A market sale or rental of a home, from the actual price registry (實價登錄); a row of `price_transactions`. */
export interface PriceTransaction {
  /** The registry's serial number (編號). */
  id: string;
  dealType: DealType;
  city: string;
  /** Null in 新竹市 and 嘉義市, where the registry records no district. */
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
  const {years} = DateTime.fromISO(today, {zone: 'UTC'}).diff(DateTime.fromISO(completedOn, {zone: 'UTC'}), 'years');
  return Math.max(0, Math.floor(years));
}
