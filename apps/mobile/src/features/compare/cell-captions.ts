import {listMissingFees, type ComparisonRowKey} from '@viewing-notes/domain/notes/comparison';
import {hasParking} from '@viewing-notes/domain/notes/costs';
import type {HomeDescription} from '@viewing-notes/domain/notes/note-content';
import {getPartyName} from '@viewing-notes/domain/notes/party-name';
import type {TFunction} from 'i18next';

/** Qualifies a known value of `home` that would mislead beside the values of the other `homes`. */
export function formatValueCaption(
  key: ComparisonRowKey,
  home: HomeDescription,
  homes: readonly HomeDescription[],
  t: TFunction<['note', 'compare']>,
): string | null {
  switch (key) {
    case 'monthlyCost': {
      const feeNames = listMissingFees(home, homes)
        .map((field) => t(`compare:captions.fees.${field}`))
        .join(t('compare:captions.feeSeparator'));
      return feeNames === '' ? null : t('compare:captions.missingFees', {feeNames});
    }
    case 'areaPing':
      return home.parkingAreaPing === null ? null : t('compare:captions.parkingIncluded');
    case 'pricePerPing':
      return hasParking(home) ? t('compare:captions.parkingIncluded') : null;
    case 'pricePerPingWithoutParking':
      return hasParking(home) ? null : t('compare:captions.noParking');
    case 'agentRating': {
      const {partyType} = home.agentRating;
      return partyType === 'landlord' ? t(`partyType.${getPartyName(partyType, home.dealType)}`) : null;
    }
    default:
      return null;
  }
}
