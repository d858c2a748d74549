import {formatDate, getTaiwanDate} from '@viewing-notes/domain/format/format-date';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import Calendar from 'lucide-react-native/icons/calendar';
import {useState, type ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../../i18n/use-language.ts';
import {usePlatform} from '../../../platform/platform-context.ts';
import {useColors} from '../../../ui/theme.ts';
import {useNoteField} from '../form/use-note-field.ts';
import {PickerField} from './picker-field.tsx';

export function ViewingDateField(): ReactElement {
  const {t} = useTranslation('note');
  const language = useLanguage();
  const colors = useColors();
  const {DatePicker} = usePlatform().components;
  const form = useFormContext<NoteFormValues>();
  const {value, setValue, errorCode} = useNoteField('viewedOn');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(isoDate: string | null): void {
    setIsPickerOpen(false);
    setValue(isoDate);
    form.setValue('isViewingDateChosen', true);
  }

  return (
    <>
      <PickerField
        label={t('fields.viewedOn')}
        icon={Calendar}
        valueText={value === null ? null : formatDate(value)}
        isInvalid={errorCode !== undefined}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
        onClear={() => selectDate(null)}
      />
      {isPickerOpen && (
        <DatePicker
          value={value ?? getTaiwanDate()}
          language={language}
          accentColor={colors.primary}
          accessibilityLabel={t('fields.viewedOn')}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
