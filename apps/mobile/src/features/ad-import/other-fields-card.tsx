import {formatArea, formatFloors, formatRooms, formatYears} from '@viewing-notes/domain/format/format-home';
import {formatPrice} from '@viewing-notes/domain/format/format-price';
import type {ListingFields} from '@viewing-notes/domain/listing/listing-fields';
import type {AdSource} from '@viewing-notes/domain/notes/note-form-values';
import mapValues from 'lodash/mapValues.js';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../i18n/use-language.ts';
import {Card} from '../../ui/card.tsx';
import {createFact, FactList, omitUnknownFacts} from '../../ui/fact-list.tsx';
import {AdSourceBadge} from '../note-editor/fields/ad-source-badge.tsx';

interface OtherFieldsCardProps {
  listing: ListingFields;
  /** The fields that take the ad's value. The others already have one. */
  filledFieldNames: string[];
  source: AdSource;
}

/** Lists the imported values that belong to the editor's collapsed sections. */
export function OtherFieldsCard({listing, filledFieldNames, source}: OtherFieldsCardProps): ReactElement | null {
  const {t} = useTranslation(['note', 'adImport']);
  const language = useLanguage();
  const filled = mapValues(listing, (value, name) => (filledFieldNames.includes(name) ? value : null)) as ListingFields;
  const facts = omitUnknownFacts([
    {label: t('fields.floor'), value: formatFloors(filled, language)},
    createFact(t('fields.buildingAgeYears'), filled.buildingAgeYears, (years) => formatYears(years, language)),
    {label: t('fields.rooms'), value: formatRooms(filled, language)},
    createFact(t('fields.buildingType'), filled.buildingType, (type) => t(`buildingType.${type}`)),
    createFact(t('fields.rentalType'), filled.rentalType, (type) => t(`rentalType.${type}`)),
    {label: t('fields.isRooftopAddition'), value: filled.isRooftopAddition === true ? t('adImport:review.yes') : null},
    createFact(t('fields.interiorAreaPing'), filled.interiorAreaPing, (area) => formatArea(area, language)),
    createFact(t('fields.parkingPrice'), filled.parkingPrice, (price) => formatPrice(price, 'buy', language)),
    createFact(t('fields.parkingAreaPing'), filled.parkingAreaPing, (area) => formatArea(area, language)),
    createFact(t('fields.managementFee'), filled.managementFee, (fee) => formatPrice(fee, 'rent', language)),
  ]);

  if (facts.length === 0) {
    return null;
  }
  return (
    <Card title={t('adImport:review.otherFields')} accessory={<AdSourceBadge adSource={source} />}>
      <FactList facts={facts} />
    </Card>
  );
}
