import {
  COST_SETTING_NAMES,
  COST_SETTING_RANGES,
  parseCostSettings,
  type CostSettingErrors,
  type CostSettingName,
} from '@viewing-notes/domain/notes/cost-settings';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../ui/bottom-sheet.tsx';
import {Button} from '../../ui/button.tsx';
import {TextField} from '../../ui/text-field.tsx';
import {useLocalQuery} from '../account/account-context.ts';
import {useDiscardConfirmation} from '../dialogs/use-discard-confirmation.ts';
import {useLocalWrite} from '../errors/use-local-write.ts';

export function CostSettingsSheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation(['profile', 'errors', 'common']);
  const runLocalWrite = useLocalWrite();
  const confirmDiscard = useDiscardConfirmation();
  const storedTexts = useLocalQuery(({settings}) => mapValues(settings.getPreferences().costSettings, String));
  const [texts, setTexts] = useState(storedTexts);
  const [errors, setErrors] = useState<CostSettingErrors>({});

  function saveSettings(): void {
    const result = parseCostSettings(texts);
    if ('errors' in result) {
      setErrors(result.errors);
    } else if (runLocalWrite(({settings}) => settings.updatePreferences({costSettings: result.settings}))) {
      onClose();
    }
  }

  function describeError(name: CostSettingName): string | undefined {
    const code = errors[name];
    if (code === 'not_below_total') {
      return t('costSettings.graceTooLong');
    }
    return code && t(`errors:field.${code}`, {...COST_SETTING_RANGES[name]});
  }

  return (
    <BottomSheet title={t('costSettings.title')} onClose={() => confirmDiscard(!isEqual(texts, storedTexts), onClose)}>
      {COST_SETTING_NAMES.map((name) => (
        <TextField
          key={name}
          label={t(`costSettings.fields.${name}`)}
          unit={t(`costSettings.units.${name}`)}
          error={describeError(name)}
          value={texts[name]}
          onChangeText={(text) => setTexts({...texts, [name]: text})}
          inputMode="decimal"
        />
      ))}
      <Button label={t('common:save')} onPress={saveSettings} />
    </BottomSheet>
  );
}
