import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {usePlatform} from '../../platform/platform-context.ts';
import {createThemedStyles} from '../../ui/theme.ts';
import {radius} from '../../ui/tokens.ts';

/** The whole picked image, in a frame whose height `style` sets. */
export function AdImage({uri, style}: {uri: string; style: StyleProp<ViewStyle>}): ReactElement {
  const {t} = useTranslation('adImport');
  const styles = useStyles();
  const {CachedImage} = usePlatform().components;
  return (
    <View style={[styles.frame, style]}>
      <CachedImage source={{uri}} contentFit="contain" accessibilityLabel={t('adImage')} style={styles.image} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.muted},
  image: {position: 'absolute', width: '100%', height: '100%'},
}));
