import {formatRegion} from '@viewing-notes/domain/format/format-home';
import {formatNumber} from '@viewing-notes/domain/format/format-number';
import {findDistrictAt} from '@viewing-notes/domain/geography/find-district';
import type {DistrictKey} from '@viewing-notes/domain/geography/districts';
import {parseCoordinates} from '@viewing-notes/domain/geography/parse-coordinates';
import {formatCoordinates} from '@viewing-notes/domain/notes/note-form';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import mapValues from 'lodash/mapValues.js';
import round from 'lodash/round.js';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useState, type ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../../i18n/use-language.ts';
import {usePlatform} from '../../../platform/platform-context.ts';
import {Button} from '../../../ui/button.tsx';
import {FieldMessage} from '../../../ui/text-field.tsx';
import {usePermissionExplanation} from '../../dialogs/use-permission-explanation.ts';
import {useFormSelector} from '../form/use-note-field.ts';
import {validateFields} from '../form/use-note-form.ts';
import {useRegionAutofill} from '../form/use-region-autofill.ts';
import {FormTextField} from './form-text-field.tsx';

/** Five decimal places of a degree are about one meter. */
const COORDINATE_PRECISION = 5;
/** A less accurate position, such as the system's "approximate location", would list the wrong nearby facilities. */
const MAX_ACCURACY_METERS = 200;

export function LocationField(): ReactElement {
  const {t} = useTranslation(['noteEditor', 'note']);
  const language = useLanguage();
  const {location: locationService} = usePlatform();
  const form = useFormContext<NoteFormValues>();
  const autofillRegion = useRegionAutofill();
  const explainPermission = usePermissionExplanation();
  const [isLocating, setIsLocating] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();
  const district = findDistrictOfText(useFormSelector((values) => values.location));

  async function fillCurrentLocation(): Promise<void> {
    setFailureMessage(undefined);
    setIsLocating(true);
    const result = await locationService.getCurrentLocation().finally(() => setIsLocating(false));
    if (result.status === 'denied') {
      await explainPermission('location');
    } else if (result.status === 'unavailable') {
      setFailureMessage(t('location.unavailable'));
    } else if (result.accuracyMeters > MAX_ACCURACY_METERS) {
      setFailureMessage(t('location.imprecise', {meters: formatNumber(result.accuracyMeters)}));
    } else {
      const location = mapValues(result.location, (degrees) => round(degrees, COORDINATE_PRECISION));
      form.setValue('location', formatCoordinates(location));
      validateFields(form, ['location']);
      autofillRegion(findDistrictAt(location));
    }
  }

  return (
    <>
      <FormTextField
        path="location"
        label={t('note:fields.location')}
        placeholder={t('placeholders.location')}
        hint={
          district === null ? t('location.hint') : t('location.inRegion', {region: formatRegion(district, language)})
        }
        errorMessages={{invalid: t('errors.invalidLocation')}}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={(text) => autofillRegion(findDistrictOfText(text))}
      />
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('location.useCurrent')}
        isBusy={isLocating}
        onPress={fillCurrentLocation}
      />
      <FieldMessage error={failureMessage} />
    </>
  );
}

function findDistrictOfText(locationText: string): DistrictKey | null {
  const location = parseCoordinates(locationText);
  return location === null ? null : findDistrictAt(location);
}
