import isEmpty from 'lodash/isEmpty.js';
import {isDistrictOfCity} from '../geography/districts.ts';
import type {Language} from '../language.ts';
import {LISTING_FIELD_NAMES, type ListingFields} from '../listing/listing-fields.ts';
import {suggestTitle} from '../listing/suggest-title.ts';
import {parsePrice} from '../text/parse-number.ts';
import type {DealType} from './note-enums.ts';
import {formatNumberField, isNumberFieldPath} from './note-form-numbers.ts';
import type {AdSource, NoteFormValues} from './note-form-values.ts';
import {SCORE_FIELDS} from './scores.ts';

export type Region = Pick<NoteFormValues, 'city' | 'district'>;

/**
 * Returns a price text that means the same amount in both deal types. A bare number is 萬 for a sale and 元 for a
 * rental, so it receives the unit that it has in `dealType`. Other text is returned as typed.
 */
export function addPriceUnit(text: string, dealType: DealType): string {
  const salePrice = parsePrice(text, 'buy');
  const rent = parsePrice(text, 'rent');
  if ('error' in salePrice || ('value' in rent && rent.value === salePrice.value)) {
    return text;
  }
  return text.trim() + (dealType === 'buy' ? '萬' : '元');
}

/** Fills an empty city and district from `candidate`, unless `candidate` lies in another city. */
export function fillEmptyRegion(current: Region, candidate: Region): Region {
  const city = current.city ?? candidate.city;
  const isCandidateDistrictValid =
    city !== null &&
    candidate.district !== null &&
    (candidate.city ?? city) === city &&
    isDistrictOfCity(candidate.district, city);
  return {city, district: current.district ?? (isCandidateDistrictValid ? candidate.district : null)};
}

export function isEmptyFormValue(value: unknown): boolean {
  return value === null || (typeof value === 'string' && value.trim() === '');
}

/** A draft can precede its viewing, so its default date follows `today` until it records an observation. */
export function refreshDefaultViewingDate(values: NoteFormValues, today: string): NoteFormValues {
  const hasObservation =
    SCORE_FIELDS.some((field) => values[field] !== null) ||
    values.photos.some(({isAdImage}) => !isAdImage) ||
    !isEmptyFormValue(values.notes) ||
    !isEmpty(values.privateDetails.checklistAnswers);
  return values.isViewingDateChosen || hasObservation ? values : {...values, viewedOn: today};
}

/** Fills the empty fields from an ad and records them in `importedFields`. An empty title receives a suggestion. */
export function applyListingFields(
  values: NoteFormValues,
  listing: ListingFields,
  {source, language}: {source: AdSource; language: Language},
): NoteFormValues {
  const result = {...values, importedFields: {...values.importedFields}};
  if (listing.dealType !== null && isDealTypeReplaceable(values)) {
    result.dealType = listing.dealType;
    result.importedFields.dealType = source;
  }

  const fields = omitConflictingFields(listing, result);
  for (const name of LISTING_FIELD_NAMES) {
    if (fields[name] !== null && isEmptyFormValue(values[name])) {
      const value = isNumberFieldPath(name) ? formatNumberField(name, fields[name], result.dealType) : fields[name];
      Object.assign(result, {[name]: value});
      result.importedFields[name] = source;
    }
  }
  return isEmptyFormValue(values.title) ? {...result, title: suggestTitle(fields, language)} : result;
}

function isDealTypeReplaceable({isDealTypeChosen, price, privateDetails}: NoteFormValues): boolean {
  return !isDealTypeChosen && isEmptyFormValue(price) && isEmptyFormValue(privateDetails.offerPrice);
}

/** A sale price is not a rent, and a street of another district is not this home's address. */
function omitConflictingFields(listing: ListingFields, values: NoteFormValues): ListingFields {
  const isOtherRegion = isConflict(listing.city, values.city) || isConflict(listing.district, values.district);
  return {
    ...listing,
    ...(isConflict(listing.dealType, values.dealType) && {price: null, parkingPrice: null}),
    ...(isOtherRegion ? {address: null, city: null, district: null} : fillEmptyRegion(values, listing)),
  };
}

function isConflict(first: string | null, second: string | null): boolean {
  return first !== null && second !== null && first !== second;
}
