import {formatRooms, joinFacts} from '@viewing-notes/domain/format/format-home';
import {BUILDING_TYPES, RENTAL_TYPES} from '@viewing-notes/domain/notes/note-enums';
import {readNumberFields} from '@viewing-notes/domain/notes/note-form-numbers';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import {NOTE_MAX_LENGTHS} from '@viewing-notes/domain/notes/note-limits';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../../i18n/use-language.ts';
import {Text} from '../../../ui/text.tsx';
import {ChoiceField} from '../fields/choice-field.tsx';
import {AdSourceBadge} from '../fields/ad-source-badge.tsx';
import {FieldRow} from '../fields/field-row.tsx';
import {FormTextField} from '../fields/form-text-field.tsx';
import {NumberField} from '../fields/number-field.tsx';
import {SwitchRow} from '../fields/switch-row.tsx';
import {useIsFieldGroupVisible} from '../form/use-is-field-group-visible.ts';
import {useFormSelector, useNoteField} from '../form/use-note-field.ts';
import {CollapsibleSection} from './collapsible-section.tsx';

const ROOM_COUNT_PATHS = ['bedroomCount', 'livingRoomCount', 'bathroomCount'] as const;

export function HomeDetailsSection(): ReactElement {
  const {t} = useTranslation(['note', 'noteEditor']);
  const language = useLanguage();
  const dealType = useFormSelector((values) => values.dealType);
  const hasRentalTypeField = useIsFieldGroupVisible(dealType === 'rent', ['rentalType']);
  const hasInteriorAreaField = useIsFieldGroupVisible(dealType === 'buy', ['interiorAreaPing']);
  const rooftopField = useNoteField('isRooftopAddition');

  function formatSummary(values: NoteFormValues): string {
    return joinFacts([
      values.complexName.trim(),
      formatRooms(readNumberFields(values, ROOM_COUNT_PATHS), language),
      values.buildingType !== null && t(`buildingType.${values.buildingType}`),
      values.rentalType !== null && t(`rentalType.${values.rentalType}`),
      values.isRooftopAddition === true && t('fields.isRooftopAddition'),
    ]);
  }

  return (
    <CollapsibleSection name="homeDetails" title={t('noteEditor:sections.homeDetails')} formatSummary={formatSummary}>
      <FormTextField path="complexName" label={t('fields.complexName')} limits={{max: NOTE_MAX_LENGTHS.complexName}} />
      <FieldRow>
        {ROOM_COUNT_PATHS.map((path) => (
          <NumberField key={path} path={path} label={t(`fields.${path}`)} keyboardType="number-pad" />
        ))}
      </FieldRow>
      <ChoiceField
        path="buildingType"
        label={t('fields.buildingType')}
        options={BUILDING_TYPES.map((value) => ({value, label: t(`buildingType.${value}`)}))}
      />
      {hasRentalTypeField && (
        <ChoiceField
          path="rentalType"
          label={t('fields.rentalType')}
          options={RENTAL_TYPES.map((value) => ({value, label: t(`rentalType.${value}`)}))}
        />
      )}
      {hasInteriorAreaField && (
        <NumberField
          path="interiorAreaPing"
          label={t('fields.interiorAreaPing')}
          unit={t('noteEditor:units.ping')}
          hint={t('noteEditor:interiorAreaHint')}
          errorMessages={{not_below_total: t('noteEditor:errors.interiorAreaPing')}}
        />
      )}
      <SwitchRow
        label={t('fields.isRooftopAddition')}
        isOn={rooftopField.value === true}
        onChange={rooftopField.setValue}
      >
        <Text>{t('fields.isRooftopAddition')}</Text>
        <AdSourceBadge adSource={rooftopField.adSource} />
      </SwitchRow>
    </CollapsibleSection>
  );
}
