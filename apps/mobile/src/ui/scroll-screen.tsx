import {useHeaderHeight} from '@react-navigation/elements';
import type {ComponentRef, ReactElement, ReactNode, Ref} from 'react';
import {KeyboardAvoidingView, Platform, ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from './tokens.ts';

interface ScrollScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode;
  ref?: Ref<ComponentRef<typeof ScrollView>>;
}

/**
 * The body of a stack screen: it scrolls, and stays clear of the home bar and the keyboard. iOS insets the scroll
 * view natively. Android needs the padding, because an edge-to-edge window is not resized for the keyboard.
 */
export function ScrollScreen({children, refreshControl, ref}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  return (
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.container}
    >
      <ScrollView
        ref={ref}
        refreshControl={refreshControl}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + spacing.xl}]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  content: {flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg},
});
