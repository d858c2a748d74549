import type {AdSource} from '@viewing-notes/domain/notes/note-form-values';
import type {LucideIcon} from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {IconButton} from '../../../ui/icon-button.tsx';
import {Icon} from '../../../ui/icon.tsx';
import {FieldMessage} from '../../../ui/text-field.tsx';
import {Text} from '../../../ui/text.tsx';
import {createThemedStyles} from '../../../ui/theme.ts';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../../ui/tokens.ts';
import {Touchable} from '../../../ui/touchable.tsx';
import {AdSourceOverlay} from './ad-source-badge.tsx';

interface PickerFieldProps {
  label: string;
  icon: LucideIcon;
  valueText: string | null;
  isInvalid: boolean;
  adSource?: AdSource;
  onPress(): void;
  onClear(): void;
}

/** A field whose value is chosen in a sheet or a calendar. */
export function PickerField(props: PickerFieldProps): ReactElement {
  const {label, icon, valueText, isInvalid, adSource, onPress, onClear} = props;
  const {t} = useTranslation(['noteEditor', 'errors']);
  const styles = useStyles();
  const displayedText = valueText ?? t('placeholders.notSet');

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <AdSourceOverlay adSource={adSource}>
      <View style={styles.field}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <View style={[styles.box, isInvalid && styles.invalidBox]}>
          <Touchable aria-label={label} aria-valuetext={displayedText} onPress={openPicker} style={styles.button}>
            <Icon icon={icon} size={18} color="primary" />
            <Text color={valueText === null ? 'textSecondary' : 'text'} style={styles.value}>
              {displayedText}
            </Text>
          </Touchable>
          {valueText !== null && (
            <IconButton icon={X} color="textSecondary" label={t('clearField', {label})} onPress={onClear} />
          )}
        </View>
        <FieldMessage error={isInvalid ? t('errors:field.invalid') : undefined} />
      </View>
    </AdSourceOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {gap: spacing.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
  },
  invalidBox: {borderColor: colors.danger},
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: {flex: 1},
}));
