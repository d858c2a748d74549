import type {DealType, PartyType} from './note-enums.ts';

/** The owner of a home for sale is stored as `landlord` and displayed as the seller. */
export function getPartyName(partyType: PartyType, dealType: DealType): PartyType | 'seller' {
  return partyType === 'landlord' && dealType === 'buy' ? 'seller' : partyType;
}
