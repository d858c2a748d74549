import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import {SCORE_FIELDS} from '@viewing-notes/domain/notes/scores';
import type {FieldPath} from 'react-hook-form';

export type NoteFieldPath = FieldPath<NoteFormValues>;

/** The fields that can be invalid, by the section that displays their errors. Sections are in screen order. */
export const SECTION_FIELD_PATHS = {
  photos: ['photos'],
  basics: ['title', 'price', 'areaPing'],
  scores: SCORE_FIELDS,
  notes: ['notes', 'viewedOn'],
  address: ['address', 'city', 'district', 'floor', 'totalFloors', 'buildingAgeYears', 'location'],
  checklist: ['privateDetails.checklistAnswers'],
  agent: ['agentRating.rating', 'agentRating.comment'],
  costs: [
    'parkingPrice',
    'parkingAreaPing',
    'managementFee',
    'otherMonthlyFees',
    'electricityPricePerKwh',
    'depositMonths',
  ],
  homeDetails: ['complexName', 'bedroomCount', 'livingRoomCount', 'bathroomCount', 'interiorAreaPing'],
  privateDetails: [
    'privateDetails.contactDetails',
    'privateDetails.listingUrl',
    'privateDetails.offerPrice',
    'privateDetails.privateRemarks',
  ],
} as const satisfies Record<string, readonly NoteFieldPath[]>;

export type SectionName = keyof typeof SECTION_FIELD_PATHS;

export const SECTION_NAMES = Object.keys(SECTION_FIELD_PATHS) as SectionName[];

export const VALIDATED_FIELD_PATHS: NoteFieldPath[] = Object.values(SECTION_FIELD_PATHS).flat();
