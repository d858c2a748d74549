import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type StyleProp, type ViewStyle} from 'react-native';
import {IconButton} from './icon-button.tsx';
import {Icon} from './icon.tsx';
import {createThemedStyles, useColors} from './theme.ts';
import {MIN_TOUCH_SIZE, radius, spacing, typography} from './tokens.ts';

interface SearchFieldProps {
  /** The placeholder, and the name for screen readers. */
  label: string;
  value: string;
  maxLength: number;
  onChangeText(text: string): void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({label, value, maxLength, onChangeText, style}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.box, style]}>
      <Icon icon={Search} size={18} color="onMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onMuted}
        cursorColor={colors.primary}
        value={value}
        maxLength={maxLength}
        onChangeText={onChangeText}
        enterKeyHint="search"
        autoCapitalize="none"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} color="onMuted" label={t('clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
