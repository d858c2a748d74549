import {useHeaderHeight} from '@react-navigation/elements';
import type {ComponentRef, ReactElement, ReactNode, Ref} from 'react';
import {KeyboardAvoidingView, Platform, RefreshControl, ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from './tokens.ts';
import {usePullToRefresh} from './use-pull-to-refresh.ts';

interface ScrollScreenProps {
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
  ref?: Ref<ComponentRef<typeof ScrollView>>;
}

/**
 * The body of a stack screen: it scrolls, and stays clear of the home bar and the keyboard. iOS insets the scroll
 * view natively. Android needs the padding, because an edge-to-edge window is not resized for the keyboard.
 */
export function ScrollScreen({onRefresh, children, ref}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.container}
    >
      <ScrollView
        ref={ref}
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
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
