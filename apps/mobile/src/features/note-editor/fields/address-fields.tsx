import {formatRegion} from '@viewing-notes/domain/format/format-home';
import {parseAddress} from '@viewing-notes/domain/geography/address';
import type {Region} from '@viewing-notes/domain/notes/note-form-changes';
import {NOTE_MAX_LENGTHS} from '@viewing-notes/domain/notes/note-limits';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../../i18n/use-language.ts';
import {useFormSelector, useNoteField} from '../form/use-note-field.ts';
import {useRegionAutofill} from '../form/use-region-autofill.ts';
import {FormTextField} from './form-text-field.tsx';
import {PickerField} from './picker-field.tsx';
import {RegionSheet} from './region-sheet.tsx';

/** The address text, and the picker of its city and district. */
export function AddressFields(): ReactElement {
  const {t} = useTranslation(['noteEditor', 'note']);
  const language = useLanguage();
  const autofillRegion = useRegionAutofill();
  const address = useFormSelector((values) => values.address);
  const city = useNoteField('city');
  const district = useNoteField('district');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const region = {city: city.value, district: district.value};

  function selectRegion(selected: Region): void {
    city.setValue(selected.city);
    district.setValue(selected.district);
    setIsSheetOpen(false);
  }

  return (
    <>
      <FormTextField
        path="address"
        label={t('note:fields.address')}
        placeholder={t('placeholders.address')}
        hint={t('addressHint')}
        limits={{max: NOTE_MAX_LENGTHS.address}}
        onChangeText={(text) => autofillRegion(parseAddress(text))}
      />
      <PickerField
        label={t('region.label')}
        icon={MapPin}
        valueText={formatRegion(region, language)}
        isInvalid={city.errorCode !== undefined || district.errorCode !== undefined}
        adSource={district.adSource ?? city.adSource}
        onPress={() => setIsSheetOpen(true)}
        onClear={() => selectRegion({city: null, district: null})}
      />
      {isSheetOpen && (
        <RegionSheet region={region} address={address} onSelect={selectRegion} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
