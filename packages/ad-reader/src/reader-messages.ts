import type {ListingFields} from '@viewing-notes/domain/listing/listing-fields';
import type {ImageErrorCode} from './image/inspect-image.ts';

export interface ReadRequest {
  imagePath: string;
}

export type ReadResponse = {fields: ListingFields} | {errorMessage: string; imageErrorCode: ImageErrorCode | null};
