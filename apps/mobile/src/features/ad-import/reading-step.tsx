import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button} from '../../ui/button.tsx';
import {ScrollScreen} from '../../ui/scroll-screen.tsx';
import {Text} from '../../ui/text.tsx';
import {useColors} from '../../ui/theme.ts';
import {spacing} from '../../ui/tokens.ts';
import {AdImage} from './ad-image.tsx';

export function ReadingStep({imageUri, onCancel}: {imageUri: string; onCancel(): void}): ReactElement {
  const {t} = useTranslation(['adImport', 'common']);
  const colors = useColors();
  return (
    <ScrollScreen>
      <AdImage uri={imageUri} style={styles.image} />
      <View accessible role="progressbar" aria-label={t('reading')} aria-live="polite" style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="heading">{t('reading')}</Text>
      </View>
      <Button variant="secondary" label={t('common:cancel')} onPress={onCancel} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  image: {flexGrow: 1, minHeight: 160},
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
