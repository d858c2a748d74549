import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useColors} from './theme.ts';
import {spacing} from './tokens.ts';

export function LoadingState(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  return <ActivityIndicator accessible aria-label={t('loading')} color={colors.primary} style={styles.indicator} />;
}

const styles = StyleSheet.create({
  indicator: {flexGrow: 1, padding: spacing.xl},
});
