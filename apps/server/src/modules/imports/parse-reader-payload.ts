import {CITIES} from '@viewing-notes/domain/geography/districts';
import type {ListingFieldName, ListingFields} from '@viewing-notes/domain/listing/listing-fields';
import {BUILDING_TYPES, DEAL_TYPES, RENTAL_TYPES} from '@viewing-notes/domain/notes/note-enums';
import {NOTE_MAX_LENGTHS, NOTE_RANGES, type NumberRange} from '@viewing-notes/domain/notes/note-limits';
import Joi from 'joi';
import mapValues from 'lodash/mapValues.js';
import round from 'lodash/round.js';

const CONTROL_OR_SURROGATE_PATTERN = /[\p{Cc}\p{Cs}]/u;

function createRangeSchema({min, max}: NumberRange): Joi.NumberSchema {
  return Joi.number().min(min).max(max);
}

const priceSchema = createRangeSchema(NOTE_RANGES.price).integer();
const areaSchema = createRangeSchema(NOTE_RANGES.areaPing).custom((area: number) => round(area, 1));
const roomCountSchema = createRangeSchema(NOTE_RANGES.roomCount).integer();

const FIELD_SCHEMAS: Record<ListingFieldName, Joi.Schema> = {
  dealType: Joi.valid(...DEAL_TYPES),
  price: priceSchema,
  areaPing: areaSchema,
  address: Joi.string().max(NOTE_MAX_LENGTHS.address).pattern(CONTROL_OR_SURROGATE_PATTERN, {invert: true}),
  city: Joi.valid(...CITIES.map(({name}) => name)),
  district: Joi.valid(...CITIES.flatMap(({districts}) => districts.map(({name}) => name))),
  floor: createRangeSchema(NOTE_RANGES.floor).integer().invalid(0),
  totalFloors: createRangeSchema(NOTE_RANGES.totalFloors).integer(),
  buildingAgeYears: createRangeSchema(NOTE_RANGES.buildingAgeYears).integer(),
  bedroomCount: roomCountSchema,
  livingRoomCount: roomCountSchema,
  bathroomCount: roomCountSchema,
  buildingType: Joi.valid(...BUILDING_TYPES),
  rentalType: Joi.valid(...RENTAL_TYPES),
  isRooftopAddition: Joi.boolean(),
  managementFee: createRangeSchema(NOTE_RANGES.monthlyFee).integer(),
  interiorAreaPing: areaSchema,
  parkingPrice: priceSchema,
  parkingAreaPing: areaSchema,
};

const payloadSchema = Joi.object<ListingFields>(
  mapValues(FIELD_SCHEMAS, (schema) => schema.default(null).failover(null)),
).required();

/** A missing or invalid field becomes null. Throws only when `payload` is not an object. */
export function parseReaderPayload(payload: unknown): ListingFields {
  return Joi.attempt(payload, payloadSchema, {convert: false, stripUnknown: true});
}
