import type {AdSource} from '@viewing-notes/domain/notes/note-form-values';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../ui/badge.tsx';
import {Text} from '../../../ui/text.tsx';
import {spacing} from '../../../ui/tokens.ts';

export function AdSourceBadge({adSource}: {adSource: AdSource | undefined}): ReactElement | null {
  const {t} = useTranslation('noteEditor');
  return adSource === undefined ? null : <Badge tone="primary" label={t(`importedFrom.${adSource}`)} />;
}

/** The label of a field that is not a TextField. */
export function FieldLabel({label, adSource}: {label: string; adSource?: AdSource}): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <AdSourceBadge adSource={adSource} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
});
