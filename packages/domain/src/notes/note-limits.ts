export interface NumberRange {
  min: number;
  max: number;
}

/** Inclusive ranges of a note's numeric fields. Amounts are in TWD and areas in ping. */
export const NOTE_RANGES = {
  price: {min: 1, max: 10_000_000_000},
  areaPing: {min: 0.5, max: 2000},
  floor: {min: -5, max: 200},
  totalFloors: {min: 1, max: 200},
  buildingAgeYears: {min: 0, max: 150},
  score: {min: 1, max: 5},
  roomCount: {min: 0, max: 99},
  monthlyFee: {min: 0, max: 1_000_000},
  electricityPricePerKwh: {min: 0, max: 50},
  depositMonths: {min: 0, max: 24},
} as const satisfies Record<string, NumberRange>;

/** Maximum lengths of a note's text fields, in code points. */
export const NOTE_MAX_LENGTHS = {
  title: 60,
  address: 120,
  notes: 2000,
  agentComment: 300,
  complexName: 60,
  contactDetails: 200,
  listingUrl: 2000,
  privateRemarks: 2000,
} as const;

export const MAX_PHOTO_COUNT = 10;
