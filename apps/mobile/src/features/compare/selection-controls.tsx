import {COMPARED_NOTE_RANGE} from '@viewing-notes/domain/notes/comparison';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../ui/button.tsx';
import {Text} from '../../ui/text.tsx';
import {createThemedStyles} from '../../ui/theme.ts';
import {radius, spacing} from '../../ui/tokens.ts';
import {useRootNavigation} from '../navigation/routes.ts';
import type {CompareSelection} from './use-compare-selection.ts';

export function SelectionModeButton({selection}: {selection: CompareSelection}): ReactElement {
  const {t} = useTranslation();
  return selection.selectedIds === null ? (
    <Button variant="text" label={t('selection.start')} onPress={selection.startSelection} />
  ) : (
    <Button variant="text" label={t('cancel')} onPress={selection.cancelSelection} />
  );
}

/** Prompts for more notes until enough are selected, then opens Compare. */
export function CompareButton({noteIds}: {noteIds: string[]}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  if (noteIds.length < COMPARED_NOTE_RANGE.min) {
    return (
      <View style={styles.prompt}>
        <Text variant="label" color="background" aria-live="polite">
          {t('selection.prompt', COMPARED_NOTE_RANGE)}
        </Text>
      </View>
    );
  }
  return (
    <Button
      variant="floating"
      icon={Columns3}
      label={t('selection.compare', {noteCount: noteIds.length})}
      onPress={() => navigation.navigate('Compare', {noteIds})}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  prompt: {padding: spacing.lg, borderRadius: radius.pill, backgroundColor: colors.text},
}));
