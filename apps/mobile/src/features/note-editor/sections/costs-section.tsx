import {formatArea, joinFacts} from '@viewing-notes/domain/format/format-home';
import {formatPrice} from '@viewing-notes/domain/format/format-price';
import {readNumberFields} from '@viewing-notes/domain/notes/note-form-numbers';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../../i18n/use-language.ts';
import {FieldRow} from '../fields/field-row.tsx';
import {NumberField, PriceField} from '../fields/number-field.tsx';
import {SECTION_FIELD_PATHS} from '../form/field-paths.ts';
import {useIsFieldGroupVisible} from '../form/use-is-field-group-visible.ts';
import {useFormSelector} from '../form/use-note-field.ts';
import {CollapsibleSection} from './collapsible-section.tsx';

export function CostsSection(): ReactElement {
  const {t} = useTranslation(['noteEditor', 'note']);
  const language = useLanguage();
  const dealType = useFormSelector((values) => values.dealType);
  const hasParkingFields = useIsFieldGroupVisible(dealType === 'buy', ['parkingPrice', 'parkingAreaPing']);
  const hasRentalFields = useIsFieldGroupVisible(dealType === 'rent', [
    'otherMonthlyFees',
    'electricityPricePerKwh',
    'depositMonths',
  ]);

  function formatSummary(values: NoteFormValues): string {
    const costs = readNumberFields(values, SECTION_FIELD_PATHS.costs);
    const monthlyFees = (costs.managementFee ?? 0) + (costs.otherMonthlyFees ?? 0);
    const parking = joinFacts([
      costs.parkingPrice !== null && formatPrice(costs.parkingPrice, 'buy', language),
      costs.parkingAreaPing !== null && formatArea(costs.parkingAreaPing, language),
    ]);
    return joinFacts([
      parking !== '' && t('costs.parking', {parking}),
      monthlyFees > 0 && formatPrice(monthlyFees, 'rent', language),
      costs.electricityPricePerKwh !== null && t('costs.electricity', {price: costs.electricityPricePerKwh}),
      costs.depositMonths !== null && t('costs.deposit', {monthCount: costs.depositMonths}),
    ]);
  }

  return (
    <CollapsibleSection name="costs" title={t(`sections.costs.${dealType}`)} formatSummary={formatSummary}>
      {hasParkingFields && (
        <FieldRow>
          <PriceField
            path="parkingPrice"
            dealType="buy"
            label={t('note:fields.parkingPrice')}
            errorMessages={{not_below_total: t('errors.parkingPrice')}}
          />
          <NumberField
            path="parkingAreaPing"
            label={t('note:fields.parkingAreaPing')}
            unit={t('units.ping')}
            errorMessages={{not_below_total: t('errors.parkingAreaPing')}}
          />
        </FieldRow>
      )}
      <FieldRow>
        <NumberField path="managementFee" label={t('note:fields.managementFee')} unit={t('units.perMonth')} />
        {hasRentalFields && (
          <NumberField path="otherMonthlyFees" label={t('note:fields.otherMonthlyFees')} unit={t('units.perMonth')} />
        )}
      </FieldRow>
      {hasRentalFields && (
        <FieldRow>
          <NumberField
            path="electricityPricePerKwh"
            label={t('note:fields.electricityPricePerKwh')}
            unit={t('units.perKwh')}
          />
          <NumberField path="depositMonths" label={t('note:fields.depositMonths')} unit={t('units.months')} />
        </FieldRow>
      )}
    </CollapsibleSection>
  );
}
