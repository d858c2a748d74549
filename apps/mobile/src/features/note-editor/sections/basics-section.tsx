import {formatPricePerPing} from '@viewing-notes/domain/format/format-price';
import {calculatePricePerPing} from '@viewing-notes/domain/notes/costs';
import {DEAL_TYPES, type DealType} from '@viewing-notes/domain/notes/note-enums';
import {addPriceUnit} from '@viewing-notes/domain/notes/note-form-changes';
import {readNumberFields} from '@viewing-notes/domain/notes/note-form-numbers';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import {NOTE_MAX_LENGTHS} from '@viewing-notes/domain/notes/note-limits';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../../i18n/use-language.ts';
import {Card} from '../../../ui/card.tsx';
import {SegmentedControl} from '../../../ui/segmented-control.tsx';
import {FieldRow} from '../fields/field-row.tsx';
import {FormTextField} from '../fields/form-text-field.tsx';
import {NumberField, PriceField} from '../fields/number-field.tsx';
import {useFormSelector, useNoteField} from '../form/use-note-field.ts';

/** The fields whose implied unit depends on the deal type. */
const PRICE_PATHS = ['price', 'privateDetails.offerPrice'] as const;

export function BasicsSection(): ReactElement {
  const {t} = useTranslation(['noteEditor', 'note']);
  const language = useLanguage();
  const form = useFormContext<NoteFormValues>();
  const {value: dealType, setValue: setDealType} = useNoteField('dealType');
  const pricePerPing = useFormSelector((values) =>
    calculatePricePerPing(readNumberFields(values, ['price', 'areaPing'])),
  );

  function selectDealType(selectedDealType: DealType): void {
    if (selectedDealType !== dealType) {
      for (const path of PRICE_PATHS) {
        form.setValue(path, addPriceUnit(form.getValues(path), dealType));
      }
      setDealType(selectedDealType);
    }
    form.setValue('isDealTypeChosen', true);
  }

  return (
    <Card>
      <FormTextField
        path="title"
        label={t('note:fields.title')}
        placeholder={t('placeholders.title')}
        limits={{max: NOTE_MAX_LENGTHS.title}}
      />
      <SegmentedControl
        label={t('note:fields.dealType')}
        options={DEAL_TYPES.map((value) => ({value, label: t(`note:dealType.${value}`)}))}
        value={dealType}
        onChange={selectDealType}
      />
      <FieldRow>
        <PriceField path="price" dealType={dealType} label={t(`note:price.${dealType}`)} />
        <NumberField
          path="areaPing"
          label={t('note:fields.areaPing')}
          unit={t('units.ping')}
          hint={pricePerPing === null ? undefined : formatPricePerPing(pricePerPing, dealType, language)}
        />
      </FieldRow>
    </Card>
  );
}
