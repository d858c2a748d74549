import {joinFacts} from '@viewing-notes/domain/format/format-home';
import {PARTY_TYPES, type DealType, type PartyType} from '@viewing-notes/domain/notes/note-enums';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import {NOTE_MAX_LENGTHS} from '@viewing-notes/domain/notes/note-limits';
import {getPartyName} from '@viewing-notes/domain/notes/party-name';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../../ui/segmented-control.tsx';
import {useDiscardConfirmation} from '../../dialogs/use-discard-confirmation.ts';
import {FormTextField} from '../fields/form-text-field.tsx';
import {StarField} from '../fields/star-field.tsx';
import {useFormSelector, useNoteField} from '../form/use-note-field.ts';
import {CollapsibleSection} from './collapsible-section.tsx';

export function AgentSection(): ReactElement {
  const {t} = useTranslation(['noteEditor', 'note']);
  const form = useFormContext<NoteFormValues>();
  const confirmDiscard = useDiscardConfirmation();
  const currentDealType = useFormSelector((values) => values.dealType);
  const hasRating = useFormSelector(({agentRating}) => agentRating.rating !== null || agentRating.comment !== '');
  const partyTypeField = useNoteField('agentRating.partyType');

  function formatPartyType(partyType: PartyType, dealType: DealType): string {
    return t(`note:partyType.${getPartyName(partyType, dealType)}`);
  }

  function formatSummary({agentRating: {partyType, rating}, dealType}: NoteFormValues): string {
    return joinFacts([partyType !== 'none' && formatPartyType(partyType, dealType), rating !== null && `★ ${rating}`]);
  }

  function selectPartyType(partyType: PartyType): void {
    if (partyType === 'none') {
      void confirmDiscard(hasRating, () => form.setValue('agentRating', {partyType, rating: null, comment: ''}));
    } else {
      partyTypeField.setValue(partyType);
    }
  }

  return (
    <CollapsibleSection name="agent" title={t(`sections.agent.${currentDealType}`)} formatSummary={formatSummary}>
      <SegmentedControl
        label={t('agent.partyType')}
        options={PARTY_TYPES.map((value) => ({value, label: formatPartyType(value, currentDealType)}))}
        value={partyTypeField.value}
        onChange={selectPartyType}
      />
      {(partyTypeField.value !== 'none' || hasRating) && (
        <>
          <StarField path="agentRating.rating" label={t('agent.rating')} isOptional />
          <FormTextField
            path="agentRating.comment"
            label={t('agent.comment')}
            limits={{max: NOTE_MAX_LENGTHS.agentComment}}
            multiline
          />
        </>
      )}
    </CollapsibleSection>
  );
}
