import {
  formatDistrict,
  formatFloors,
  formatRegion,
  formatYears,
  joinFacts,
} from '@viewing-notes/domain/format/format-home';
import {readNumberFields} from '@viewing-notes/domain/notes/note-form-numbers';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useLanguage} from '../../../i18n/use-language.ts';
import {AddressFields} from '../fields/address-fields.tsx';
import {FieldRow} from '../fields/field-row.tsx';
import {LocationField} from '../fields/location-field.tsx';
import {NumberField} from '../fields/number-field.tsx';
import {CollapsibleSection} from './collapsible-section.tsx';

/** A basement is typed as B1, and the numeric keypads have no letters. */
const FLOOR_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

export function AddressSection(): ReactElement {
  const {t} = useTranslation(['noteEditor', 'note']);
  const language = useLanguage();

  function formatSummary(values: NoteFormValues): string {
    const {address, city, district} = values;
    const {buildingAgeYears, ...floors} = readNumberFields(values, ['floor', 'totalFloors', 'buildingAgeYears']);
    const regionName = city && district ? formatDistrict(city, district, language) : formatRegion(values, language);
    return joinFacts([
      regionName ?? address.trim(),
      formatFloors(floors, language),
      buildingAgeYears !== null && formatYears(buildingAgeYears, language),
    ]);
  }

  return (
    <CollapsibleSection name="address" title={t('sections.address')} formatSummary={formatSummary}>
      <AddressFields />
      <FieldRow>
        <NumberField
          path="floor"
          label={t('note:fields.floor')}
          placeholder={t('placeholders.floor')}
          keyboardType={FLOOR_KEYBOARD_TYPE}
          autoCapitalize="characters"
        />
        <NumberField path="totalFloors" label={t('note:fields.totalFloors')} keyboardType="number-pad" />
        <NumberField path="buildingAgeYears" label={t('note:fields.buildingAgeYears')} unit={t('units.years')} />
      </FieldRow>
      <LocationField />
    </CollapsibleSection>
  );
}
