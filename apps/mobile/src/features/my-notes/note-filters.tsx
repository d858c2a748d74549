import {formatCity} from '@viewing-notes/domain/format/format-home';
import {DEAL_TYPES, DECISION_STATUSES} from '@viewing-notes/domain/notes/note-enums';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NOTE_SORTS, type Account, type NoteListQuery} from '../../data/account.ts';
import {useLanguage} from '../../i18n/use-language.ts';
import {Chip, ChipRow} from '../../ui/chip.tsx';
import {SearchField} from '../../ui/search-field.tsx';
import {SelectChip} from '../../ui/select-chip.tsx';
import {useLocalQuery} from '../account/account-context.ts';
import {DEFAULT_QUERY} from './note-list-query.ts';

const MAX_SEARCH_LENGTH = 100;

interface NoteFiltersProps {
  query: NoteListQuery;
  onChange(update: Partial<NoteListQuery>): void;
}

export function NoteFilters({query, onChange}: NoteFiltersProps): ReactElement {
  const {t} = useTranslation(['myNotes', 'note', 'common']);
  const language = useLanguage();
  const cities = useLocalQuery(listCities);
  const hasStatusFilter = useLocalQuery(hasNoteWithStatus) || query.decisionStatus !== null;
  const allOption = {value: null, label: t('common:all')};
  const dealTypeOptions = [allOption, ...DEAL_TYPES.map((value) => ({value, label: t(`note:dealType.${value}`)}))];
  return (
    <>
      <SearchField
        label={t('search')}
        value={query.searchText}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={(searchText) => onChange({searchText})}
      />
      <ChipRow>
        {dealTypeOptions.map(({value, label}) => (
          <Chip
            key={label}
            label={label}
            isSelected={query.dealType === value}
            onPress={() => onChange({dealType: value})}
          />
        ))}
        <SelectChip
          title={t('sortTitle')}
          options={NOTE_SORTS.map((value) => ({value, label: t(`sort.${value}`)}))}
          value={query.sort}
          onChange={(sort) => onChange({sort})}
        />
        <SelectChip
          title={t('note:fields.city')}
          options={[allOption, ...cities.map((value) => ({value, label: formatCity(value, language)}))]}
          value={query.city}
          onChange={(city) => onChange({city})}
        />
        {hasStatusFilter && (
          <SelectChip
            title={t('note:fields.decisionStatus')}
            options={[
              allOption,
              ...DECISION_STATUSES.map((value) => ({value, label: t(`note:decisionStatus.${value}`)})),
            ]}
            value={query.decisionStatus}
            onChange={(decisionStatus) => onChange({decisionStatus})}
          />
        )}
      </ChipRow>
    </>
  );
}

function listCities({notes}: Account): string[] {
  return notes.listCities();
}

function hasNoteWithStatus({notes}: Account): boolean {
  return DECISION_STATUSES.some(
    (decisionStatus) => notes.listNoteIds({...DEFAULT_QUERY, decisionStatus}, 1).length > 0,
  );
}
