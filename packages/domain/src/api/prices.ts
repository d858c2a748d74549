import * as z from 'zod';
import {regionNameSchema} from '../notes/note-content.ts';
import {BUILDING_TYPES, DEAL_TYPES, RENTAL_TYPES} from '../notes/note-enums.ts';
import {NOTE_MAX_LENGTHS, NOTE_RANGES, type NumberRange} from '../notes/note-limits.ts';
import {PARKING_BASES} from '../prices/price-basis.ts';
import {createOptionalTextSchema} from '../validation/text-schemas.ts';

/** With fewer comparable transactions, the statistics are null and the app hides the section. */
export const MIN_COMPARABLE_COUNT = 5;

function createQueryNumberSchema({min, max}: NumberRange): z.ZodOptional<z.ZodCoercedNumber> {
  return z.coerce.number().min(min).max(max).optional();
}

/** Query of GET /v1/prices/reference. */
export const priceReferenceQuerySchema = z.object({
  dealType: z.enum(DEAL_TYPES),
  city: regionNameSchema.pipe(z.string()),
  district: regionNameSchema.pipe(z.string()),
  /** With its section, if any: 羅斯福路三段. */
  road: createOptionalTextSchema(NOTE_MAX_LENGTHS.address),
  /** A lane of `road`: 283巷. */
  lane: createOptionalTextSchema(NOTE_MAX_LENGTHS.address),
  buildingType: z.enum(BUILDING_TYPES).optional(),
  rentalType: z.enum(RENTAL_TYPES).optional(),
  buildingAgeYears: createQueryNumberSchema(NOTE_RANGES.buildingAgeYears),
  /** On the basis that `parkingBasis` names. */
  areaPing: createQueryNumberSchema(NOTE_RANGES.areaPing),
  floor: createQueryNumberSchema(NOTE_RANGES.floor),
  totalFloors: createQueryNumberSchema(NOTE_RANGES.totalFloors),
  /** Applies to sales, and defaults to `excluded`. Rents are compared as agreed. */
  parkingBasis: z.enum(PARKING_BASES).optional(),
});

const comparableTransactionSchema = z.object({
  id: z.string(),
  transactedOn: z.iso.date(),
  address: z.string(),
  /** `price` and `areaPing` include any parking space; `pricePerPing` does not if `isParkingDeducted`. */
  price: z.number(),
  areaPing: z.number(),
  pricePerPing: z.number(),
  hasParking: z.boolean(),
  parkingAreaPing: z.number().nullable(),
  isParkingDeducted: z.boolean(),
  floor: z.number().int().nullable(),
  totalFloors: z.number().int().nullable(),
  buildingAgeYears: z.number().int().nullable(),
  buildingType: z.enum(BUILDING_TYPES).nullable(),
  rentalType: z.enum(RENTAL_TYPES).nullable(),
  /** In the median and quartiles: 1 for the most similar transaction, and less for the others. */
  weight: z.number(),
});

/** Prices per ping are in TWD. The statistics describe exactly `transactions`, which is ordered most similar first. */
export const priceReferenceSchema = z.object({
  transactionCount: z.number().int(),
  medianPricePerPing: z.number().nullable(),
  lowerQuartilePricePerPing: z.number().nullable(),
  upperQuartilePricePerPing: z.number().nullable(),
  earliestTransactedOn: z.iso.date().nullable(),
  latestTransactedOn: z.iso.date().nullable(),
  transactions: z.array(comparableTransactionSchema),
});

export type PriceReferenceQuery = z.infer<typeof priceReferenceQuerySchema>;
export type ComparableTransaction = z.infer<typeof comparableTransactionSchema>;
export type PriceReference = z.infer<typeof priceReferenceSchema>;
