import cloneDeep from 'lodash/cloneDeep.js';
import get from 'lodash/get.js';
import isEmpty from 'lodash/isEmpty.js';
import omit from 'lodash/omit.js';
import set from 'lodash/set.js';
import type {Location} from '../geography/location.ts';
import {parseCoordinates} from '../geography/parse-coordinates.ts';
import {collectFieldErrors, type FieldErrorCode, type FieldErrors} from '../validation/field-errors.ts';
import {type NoteContent, noteContentSchema} from './note-content.ts';
import {formatNumberField, NUMBER_FIELD_PATHS, type NumberFieldPath, parseNumberField} from './note-form-numbers.ts';
import type {NoteFormValues} from './note-form-values.ts';
import {SCORE_FIELDS} from './scores.ts';

type NoteFormResult = {success: true; content: NoteContent} | {success: false; fieldErrors: FieldErrors};
type ParsedField = {value: unknown} | {error: FieldErrorCode};

const MINIMAL_CONTENT_INPUT = {title: '-', scoreLayout: 1, scoreBuild: 1, scoreSurroundings: 1};

export function createEmptyNoteFormValues(
  defaults: Pick<NoteFormValues, 'dealType' | 'viewedOn' | 'visibility'>,
): NoteFormValues {
  return {
    ...toNoteFormValues(noteContentSchema.parse(MINIMAL_CONTENT_INPUT)),
    title: '',
    scoreLayout: null,
    scoreBuild: null,
    scoreSurroundings: null,
    isDealTypeChosen: false,
    isViewingDateChosen: false,
    ...defaults,
  };
}

export function toNoteFormValues(content: NoteContent): NoteFormValues {
  const {agentRating, privateDetails} = content;

  function formatField(path: NumberFieldPath): string {
    return formatNumberField(path, get(content, path), content.dealType);
  }

  return {
    ...content,
    price: formatField('price'),
    areaPing: formatField('areaPing'),
    floor: formatField('floor'),
    totalFloors: formatField('totalFloors'),
    buildingAgeYears: formatField('buildingAgeYears'),
    address: content.address ?? '',
    location: content.location === null ? '' : formatCoordinates(content.location),
    agentRating: {...agentRating, comment: agentRating.comment ?? ''},
    notes: content.notes ?? '',
    complexName: content.complexName ?? '',
    bedroomCount: formatField('bedroomCount'),
    livingRoomCount: formatField('livingRoomCount'),
    bathroomCount: formatField('bathroomCount'),
    interiorAreaPing: formatField('interiorAreaPing'),
    parkingPrice: formatField('parkingPrice'),
    parkingAreaPing: formatField('parkingAreaPing'),
    managementFee: formatField('managementFee'),
    otherMonthlyFees: formatField('otherMonthlyFees'),
    electricityPricePerKwh: formatField('electricityPricePerKwh'),
    depositMonths: formatField('depositMonths'),
    privateDetails: {
      ...privateDetails,
      contactDetails: privateDetails.contactDetails ?? '',
      listingUrl: privateDetails.listingUrl ?? '',
      offerPrice: formatField('privateDetails.offerPrice'),
      privateRemarks: privateDetails.privateRemarks ?? '',
    },
    visibility: null,
    importedFields: {},
    isDealTypeChosen: true,
    isViewingDateChosen: true,
  };
}

export function formatCoordinates({latitude, longitude}: Location): string {
  return `${latitude}, ${longitude}`;
}

/** Returns the content to save, or the error of every invalid field. */
export function parseNoteForm(values: NoteFormValues): NoteFormResult {
  const contentInput = cloneDeep(values);
  const parseErrors: FieldErrors = {};
  for (const [path, parsed] of parseFields(values)) {
    set(contentInput, path, 'value' in parsed ? parsed.value : null);
    if ('error' in parsed) {
      parseErrors[path] = parsed.error;
    }
  }

  const result = noteContentSchema.safeParse(contentInput);
  if (result.success && isEmpty(parseErrors)) {
    return {success: true, content: result.data};
  }
  const fieldErrors = {...collectFieldErrors(result.error?.issues ?? []), ...parseErrors};
  return {success: false, fieldErrors: {...findCrossFieldErrors(contentInput, fieldErrors), ...fieldErrors}};
}

function parseFields(values: NoteFormValues): Map<string, ParsedField> {
  const parsedFields = new Map<string, ParsedField>([['location', parseLocationField(values.location)]]);
  for (const path of NUMBER_FIELD_PATHS) {
    parsedFields.set(path, parseNumberField(values, path));
  }
  for (const path of SCORE_FIELDS) {
    parsedFields.set(path, values[path] === null ? {error: 'required'} : {value: values[path]});
  }
  return parsedFields;
}

function parseLocationField(text: string): ParsedField {
  const location = parseCoordinates(text);
  return location === null && text.trim() !== '' ? {error: 'invalid'} : {value: location};
}

/** zod skips the cross-field rules after a type error, so they are checked again without the invalid fields. */
function findCrossFieldErrors(contentInput: object, fieldErrors: FieldErrors): FieldErrors {
  const result = noteContentSchema.safeParse({
    ...MINIMAL_CONTENT_INPUT,
    ...omit(contentInput, Object.keys(fieldErrors)),
  });
  return collectFieldErrors(result.error?.issues ?? []);
}
