import {formatDate} from '@viewing-notes/domain/format/format-date';
import {joinFacts} from '@viewing-notes/domain/format/format-home';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import {NOTE_MAX_LENGTHS} from '@viewing-notes/domain/notes/note-limits';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../fields/form-text-field.tsx';
import {ViewingDateField} from '../fields/viewing-date-field.tsx';
import {CollapsibleSection} from './collapsible-section.tsx';

export function NotesSection(): ReactElement {
  const {t} = useTranslation(['noteEditor', 'note']);
  return (
    <CollapsibleSection name="notes" title={t('sections.notes')} formatSummary={formatSummary}>
      <FormTextField
        path="notes"
        label={t('note:fields.notes')}
        placeholder={t('placeholders.notes')}
        limits={{max: NOTE_MAX_LENGTHS.notes}}
        multiline
      />
      <ViewingDateField />
    </CollapsibleSection>
  );
}

function formatSummary({viewedOn, notes}: NoteFormValues): string {
  return joinFacts([viewedOn !== null && formatDate(viewedOn), notes.trim()]);
}
