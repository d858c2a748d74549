import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {usePlatform} from '../../platform/platform-context.ts';
import {Icon} from '../../ui/icon.tsx';
import {Text} from '../../ui/text.tsx';
import {createThemedStyles} from '../../ui/theme.ts';
import {radius} from '../../ui/tokens.ts';
import {useAccount} from './account-context.ts';

interface AvatarProps {
  displayName: string | null;
  avatarUrl: string | null;
  size: number;
}

/** The uploaded picture over the name's initial. Screen readers skip it, since the name stands beside it. */
export function Avatar({displayName, avatarUrl, size}: AvatarProps): ReactElement {
  const styles = useStyles();
  const {CachedImage} = usePlatform().components;
  const {api} = useAccount();
  const [initial] = Array.from(displayName ?? '');
  return (
    <View aria-hidden style={[styles.circle, {width: size, height: size}]}>
      {initial === undefined ? (
        <Icon icon={UserRound} size={size / 2} color="primary" />
      ) : (
        <Text
          variant="heading"
          color="primary"
          allowFontScaling={false}
          style={{fontSize: size * 0.44, lineHeight: size}}
        >
          {initial.toUpperCase()}
        </Text>
      )}
      {avatarUrl !== null && (
        <CachedImage source={api.locateAvatar(avatarUrl)} contentFit="cover" style={styles.image} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.primarySoft,
  },
  image: {position: 'absolute', width: '100%', height: '100%'},
}));
