import StickyNote from 'lucide-react-native/icons/sticky-note';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalSave} from '../../data/local-records.ts';
import {Icon} from '../../ui/icon.tsx';
import {Text} from '../../ui/text.tsx';
import {createThemedStyles} from '../../ui/theme.ts';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../ui/tokens.ts';
import {Touchable} from '../../ui/touchable.tsx';
import {useOpenMemoSheet} from './memo-sheet.tsx';

export function MemoPreview({save}: {save: LocalSave}): ReactElement {
  const {t} = useTranslation('community');
  const styles = useStyles();
  const openMemoSheet = useOpenMemoSheet();
  const {memo} = save;
  const hasMemo = memo !== '';
  return (
    <Touchable
      aria-label={t(hasMemo ? 'memo.edit' : 'memo.add')}
      aria-valuetext={memo}
      onPress={() => openMemoSheet(save)}
      style={styles.row}
    >
      <Icon icon={StickyNote} size={16} color="onMuted" />
      <Text variant="callout" color={hasMemo ? 'text' : 'onMuted'} numberOfLines={2} style={styles.text}>
        {hasMemo ? memo : t('memo.add')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  text: {flex: 1},
}));
