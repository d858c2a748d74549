import {formatArea, formatFloors, formatRooms, formatYears} from '@viewing-notes/domain/format/format-home';
import {formatPrice} from '@viewing-notes/domain/format/format-price';
import type {ListingFields} from '@viewing-notes/domain/listing/listing-fields';
import type {AdSource} from '@viewing-notes/domain/notes/note-form-values';
import mapValues from 'lodash/mapValues.js';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../i18n/use-language.ts';
import {Card} from '../../ui/card.tsx';
import {Text} from '../../ui/text.tsx';
import {spacing} from '../../ui/tokens.ts';
import {AdSourceBadge} from '../note-editor/fields/field-label.tsx';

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
  const {buildingAgeYears, buildingType, interiorAreaPing, parkingPrice, parkingAreaPing, managementFee} = filled;
  const rows = [
    {label: t('fields.floor'), text: formatFloors(filled, language)},
    {label: t('fields.buildingAgeYears'), text: buildingAgeYears !== null && formatYears(buildingAgeYears, language)},
    {label: t('fields.rooms'), text: formatRooms(filled, language)},
    {label: t('fields.buildingType'), text: buildingType !== null && t(`buildingType.${buildingType}`)},
    {label: t('fields.rentalType'), text: filled.rentalType !== null && t(`rentalType.${filled.rentalType}`)},
    {label: t('fields.isRooftopAddition'), text: filled.isRooftopAddition === true && t('adImport:review.yes')},
    {label: t('fields.interiorAreaPing'), text: interiorAreaPing !== null && formatArea(interiorAreaPing, language)},
    {label: t('fields.parkingPrice'), text: parkingPrice !== null && formatPrice(parkingPrice, 'buy', language)},
    {label: t('fields.parkingAreaPing'), text: parkingAreaPing !== null && formatArea(parkingAreaPing, language)},
    {label: t('fields.managementFee'), text: managementFee !== null && formatPrice(managementFee, 'rent', language)},
  ].filter(({text}) => text);

  if (rows.length === 0) {
    return null;
  }
  return (
    <Card title={t('adImport:review.otherFields')} accessory={<AdSourceBadge adSource={source} />}>
      {rows.map(({label, text}) => (
        <View key={label} accessible style={styles.row}>
          <Text variant="callout" color="textSecondary">
            {label}
          </Text>
          <Text variant="label">{text}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md},
});
