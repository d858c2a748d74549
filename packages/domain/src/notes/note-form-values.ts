import type {ListingFieldName} from '../listing/listing-fields.ts';
import type {ChecklistAnswers, PhotoReference} from './note-content.ts';
import type {BuildingType, DealType, DecisionStatus, PartyType, RentalType, Visibility} from './note-enums.ts';

export type AdSource = 'image' | 'text';

/** The editor's state, which a draft stores. Typed fields hold the text as typed; paths match those of NoteContent. */
export interface NoteFormValues {
  title: string;
  dealType: DealType;
  price: string;
  areaPing: string;
  floor: string;
  totalFloors: string;
  buildingAgeYears: string;
  address: string;
  city: string | null;
  district: string | null;
  location: string;
  viewedOn: string | null;
  scoreLayout: number | null;
  scoreBuild: number | null;
  scoreSurroundings: number | null;
  agentRating: {partyType: PartyType; rating: number | null; comment: string};
  notes: string;
  complexName: string;
  buildingType: BuildingType | null;
  rentalType: RentalType | null;
  bedroomCount: string;
  livingRoomCount: string;
  bathroomCount: string;
  isRooftopAddition: boolean | null;
  interiorAreaPing: string;
  parkingPrice: string;
  parkingAreaPing: string;
  managementFee: string;
  otherMonthlyFees: string;
  electricityPricePerKwh: string;
  depositMonths: string;
  photos: PhotoReference[];
  privateDetails: {
    decisionStatus: DecisionStatus | null;
    checklistAnswers: ChecklistAnswers;
    contactDetails: string;
    listingUrl: string;
    offerPrice: string;
    privateRemarks: string;
  };
  /** Null leaves an existing note's visibility alone, so that an old draft cannot republish it. */
  visibility: Visibility | null;
  /** The fields whose current value came from an ad. */
  importedFields: Partial<Record<ListingFieldName, AdSource>>;
  /** False while `dealType` is the default of a new note, which an ad may replace. */
  isDealTypeChosen: boolean;
  /** False while `viewedOn` is the default of a new note, which a later day may replace. */
  isViewingDateChosen: boolean;
}
