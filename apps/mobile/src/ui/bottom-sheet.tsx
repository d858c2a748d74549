import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Modal, Pressable, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from './icon-button.tsx';
import {Text} from './text.tsx';
import {createThemedStyles} from './theme.ts';
import {radius, spacing} from './tokens.ts';

interface BottomSheetProps {
  title: string;
  /** Called for the close button, a tap outside the sheet, Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

/**
 * Visible while mounted. iOS presents one modal at a time, so open pickers and dialogs before unmounting it. An
 * enclosing ScrollView needs `keyboardShouldPersistTaps`, or it captures the sheet's taps while the keyboard is open.
 */
export function BottomSheet({title, onClose, children}: BottomSheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, {minHeight: insets.top + spacing.xxl}]}
        />
        <View aria-modal onAccessibilityEscape={onClose} style={styles.sheet}>
          <View style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} color="textSecondary" label={t('close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + spacing.lg}]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {flex: 1, backgroundColor: colors.scrim},
  backdrop: {flexGrow: 1},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: {flex: 1},
  content: {gap: spacing.md, paddingHorizontal: spacing.lg},
}));
