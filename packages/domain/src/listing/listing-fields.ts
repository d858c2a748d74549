import type {HomeDescription} from '../notes/note-content.ts';

export const LISTING_FIELD_NAMES = [
  'dealType',
  'price',
  'areaPing',
  'address',
  'city',
  'district',
  'floor',
  'totalFloors',
  'buildingAgeYears',
  'bedroomCount',
  'livingRoomCount',
  'bathroomCount',
  'buildingType',
  'rentalType',
  'isRooftopAddition',
  'managementFee',
  'interiorAreaPing',
  'parkingPrice',
  'parkingAreaPing',
] as const;

export type ListingFieldName = (typeof LISTING_FIELD_NAMES)[number];

/** What an ad states. A field is null when the ad omits it, or its value is uncertain or out of range. */
export type ListingFields = {[Name in ListingFieldName]: HomeDescription[Name] | null};

/** Pixels of the upright image, from its top left corner. */
export interface TextBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A line of ad text. Pasted text has neither `box` nor `confidence`. */
export interface TextLine {
  text: string;
  box?: TextBox;
  /** The recognizer's mean character probability, from 0 to 1. */
  confidence?: number;
}

/** An import fails unless the ad gave a price, an area or a district. */
export function isListingFound({price, areaPing, district}: ListingFields): boolean {
  return price !== null || areaPing !== null || district !== null;
}
