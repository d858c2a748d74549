import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../ui/button.tsx';
import {Text} from '../../ui/text.tsx';
import {MIN_TOUCH_SIZE, spacing} from '../../ui/tokens.ts';
import {useOpenNewNote} from '../navigation/use-open-new-note.ts';

const FLOATING_ACTION_CLEARANCE = 88;

/** The padding of a tab's scrolling content, which keeps its end clear of the floating button. */
export const tabContentStyle = {
  paddingLeft: spacing.lg,
  paddingRight: spacing.lg,
  paddingBottom: FLOATING_ACTION_CLEARANCE,
};

interface TabScreenProps {
  title: string;
  /** Displayed at the end of the title's row. */
  actions?: ReactNode;
  /** Fixed under the title: search, filters and banners. */
  toolbar?: ReactNode;
  /** Replaces the New note button. */
  floatingAction?: ReactElement;
  children: ReactNode;
}

export function TabScreen({title, actions, toolbar, floatingAction, children}: TabScreenProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const openNewNote = useOpenNewNote();
  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Text variant="largeTitle" role="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
            {title}
          </Text>
          {actions}
        </View>
        {toolbar}
      </View>
      {children}
      <View style={styles.floatingAction}>
        {floatingAction ?? <Button variant="floating" icon={Plus} label={t('newNote')} onPress={openNewNote} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  header: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
  },
  title: {flexGrow: 1},
  floatingAction: {position: 'absolute', end: spacing.lg, bottom: spacing.lg, maxWidth: '90%'},
});
