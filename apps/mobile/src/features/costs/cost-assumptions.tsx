import type {HomeDescription} from '@viewing-notes/domain/notes/note-content';
import uniq from 'lodash/uniq.js';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../ui/icon-button.tsx';
import {Text} from '../../ui/text.tsx';
import {useLocalQuery} from '../account/account-context.ts';
import {CostSettingsSheet} from './cost-settings-sheet.tsx';

/** The settings that the estimates of `homes` depend on, with a button that edits them. */
export function CostAssumptions({homes}: {homes: readonly HomeDescription[]}): ReactElement | null {
  const {t} = useTranslation('noteDetail');
  const costSettings = useLocalQuery(({settings}) => settings.getPreferences().costSettings);
  const [isEditing, setIsEditing] = useState(false);
  const dealTypes = uniq(homes.filter(usesCostSettings).map(({dealType}) => dealType));
  if (dealTypes.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {dealTypes.map((dealType) => t(`costs.assumptions.${dealType}`, costSettings)).join('\n')}
      </Text>
      <IconButton
        icon={SlidersHorizontal}
        color="primary"
        label={t('costs.editSettings')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <CostSettingsSheet onClose={() => setIsEditing(false)} />}
    </View>
  );
}

function usesCostSettings({dealType, price, electricityPricePerKwh}: HomeDescription): boolean {
  return price !== null && (dealType === 'buy' || electricityPricePerKwh !== null);
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1},
});
