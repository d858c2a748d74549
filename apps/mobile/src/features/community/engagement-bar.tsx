import type {PublicNote} from '@viewing-notes/domain/api/notes';
import type {LucideIcon} from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LocalNote} from '../../data/local-records.ts';
import {useIsOnline} from '../../platform/platform-context.ts';
import {Icon} from '../../ui/icon.tsx';
import {Text} from '../../ui/text.tsx';
import {MIN_TOUCH_SIZE, spacing, type ColorName} from '../../ui/tokens.ts';
import {Touchable} from '../../ui/touchable.tsx';
import {useSave} from '../saved/use-save.ts';
import {useLike} from './use-like.ts';

export function ReaderEngagementBar({note, onComment}: {note: PublicNote; onComment(): void}): ReactElement {
  const {t} = useTranslation('community');
  const isOffline = !useIsOnline();
  const {isLiked, likeCount, toggleLike} = useLike(note);
  const {isSaved, toggleSave} = useSave(note.id, note);
  const saveCount = note.saveCount - Number(note.isSaved) + Number(isSaved);
  return (
    <View style={styles.bar}>
      <CountButton
        icon={Heart}
        label={t('like')}
        count={likeCount}
        isSelected={isLiked}
        selectedColor="price"
        isOffline={isOffline}
        onPress={toggleLike}
      />
      <CountButton
        icon={MessageCircle}
        label={t('comment')}
        count={note.commentCount}
        isOffline={isOffline}
        onPress={onComment}
      />
      <CountButton icon={Bookmark} label={t('save')} count={saveCount} isSelected={isSaved} onPress={toggleSave} />
    </View>
  );
}

export function OwnerEngagementBar({note, onComment}: {note: LocalNote; onComment(): void}): ReactElement {
  const {t} = useTranslation(['community', 'note']);
  const {likeCount, commentCount, saveCount} = note;
  const {isSaved, toggleSave} = useSave(note.id, null);
  return (
    <View style={styles.bar}>
      <View accessible role="group" aria-label={t('note:likeCount', {likeCount})} style={styles.item}>
        <IconCount icon={Heart} count={likeCount} />
      </View>
      <CountButton icon={MessageCircle} label={t('comment')} count={commentCount} onPress={onComment} />
      <CountButton icon={Bookmark} label={t('save')} count={saveCount} isSelected={isSaved} onPress={toggleSave} />
    </View>
  );
}

interface IconCountProps {
  icon: LucideIcon;
  count: number;
  isSelected?: boolean;
  selectedColor?: ColorName;
}

function IconCount({icon, count, isSelected, selectedColor = 'primary'}: IconCountProps): ReactElement {
  return (
    <>
      <Icon icon={icon} color={isSelected ? selectedColor : 'textSecondary'} isFilled={isSelected} />
      <Text variant="callout" color="textSecondary">
        {count}
      </Text>
    </>
  );
}

interface CountButtonProps extends IconCountProps {
  label: string;
  /** Disables the button, with the "Offline" hint. */
  isOffline?: boolean;
  onPress(): void;
}

function CountButton({label, isOffline, onPress, ...iconCountProps}: CountButtonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={String(iconCountProps.count)}
      aria-selected={iconCountProps.isSelected}
      accessibilityHint={isOffline ? t('offline') : undefined}
      disabled={isOffline}
      onPress={() => onPress()}
      style={styles.item}
    >
      <IconCount {...iconCountProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', marginStart: 'auto'},
  item: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
