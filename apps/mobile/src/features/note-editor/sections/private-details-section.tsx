import {joinFacts} from '@viewing-notes/domain/format/format-home';
import {formatPrice} from '@viewing-notes/domain/format/format-price';
import {DECISION_STATUSES} from '@viewing-notes/domain/notes/note-enums';
import {readNumberField} from '@viewing-notes/domain/notes/note-form-numbers';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import {NOTE_MAX_LENGTHS} from '@viewing-notes/domain/notes/note-limits';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../../i18n/use-language.ts';
import {ChoiceField} from '../fields/choice-field.tsx';
import {FormTextField} from '../fields/form-text-field.tsx';
import {PriceField} from '../fields/number-field.tsx';
import {useFormSelector} from '../form/use-note-field.ts';
import {CollapsibleSection} from './collapsible-section.tsx';

export function PrivateDetailsSection(): ReactElement {
  const {t} = useTranslation(['note', 'noteEditor']);
  const language = useLanguage();
  const dealType = useFormSelector((values) => values.dealType);

  function formatSummary(values: NoteFormValues): string {
    const {decisionStatus, contactDetails, listingUrl, privateRemarks} = values.privateDetails;
    const offerPrice = readNumberField(values, 'privateDetails.offerPrice');
    return joinFacts([
      decisionStatus !== null && t(`decisionStatus.${decisionStatus}`),
      offerPrice !== null && formatPrice(offerPrice, values.dealType, language),
      contactDetails.trim(),
      listingUrl.trim() !== '' && t('fields.listingUrl'),
      privateRemarks.trim(),
    ]);
  }

  return (
    <CollapsibleSection
      name="privateDetails"
      title={t('noteEditor:sections.privateDetails')}
      formatSummary={formatSummary}
      isOwnerOnly
    >
      <ChoiceField
        path="privateDetails.decisionStatus"
        label={t('fields.decisionStatus')}
        options={DECISION_STATUSES.map((value) => ({value, label: t(`decisionStatus.${value}`)}))}
      />
      <PriceField path="privateDetails.offerPrice" dealType={dealType} label={t('fields.offerPrice')} />
      <FormTextField
        path="privateDetails.contactDetails"
        label={t('fields.contactDetails')}
        placeholder={t('noteEditor:placeholders.contactDetails')}
        limits={{max: NOTE_MAX_LENGTHS.contactDetails}}
      />
      <FormTextField
        path="privateDetails.listingUrl"
        label={t('fields.listingUrl')}
        placeholder="https://"
        limits={{max: NOTE_MAX_LENGTHS.listingUrl}}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        path="privateDetails.privateRemarks"
        label={t('fields.privateRemarks')}
        limits={{max: NOTE_MAX_LENGTHS.privateRemarks}}
        multiline
      />
    </CollapsibleSection>
  );
}
