import type {Author} from '@viewing-notes/domain/api/users';
import {formatShortDate} from '@viewing-notes/domain/format/format-date';
import type {TFunction} from 'i18next';
import {Duration} from 'luxon';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../ui/text.tsx';
import {spacing} from '../../ui/tokens.ts';
import {Avatar} from '../account/avatar.tsx';

const MAX_RELATIVE_DAY_COUNT = 30;
const ELAPSED_UNITS = ['days', 'hours', 'minutes'] as const;

export function AuthorLine({author, postedAt}: {author: Author; postedAt: string}): ReactElement {
  const {t} = useTranslation(['community', 'profile']);
  return (
    <View style={styles.row}>
      <Avatar displayName={author.displayName} avatarUrl={author.avatarUrl} size={28} />
      <View style={styles.texts}>
        <Text variant="badge" numberOfLines={1}>
          {author.displayName ?? t('profile:anonymous')}
        </Text>
        <Text variant="badge" color="textSecondary" numberOfLines={1}>
          {formatElapsedTime(postedAt, t)}
        </Text>
      </View>
    </View>
  );
}

function formatElapsedTime(timestamp: string, t: TFunction<['community', 'profile']>): string {
  const elapsed = Duration.fromMillis(Date.now() - Date.parse(timestamp));
  if (elapsed.as('days') > MAX_RELATIVE_DAY_COUNT) {
    return formatShortDate(timestamp);
  }
  const unit = ELAPSED_UNITS.find((candidateUnit) => elapsed.as(candidateUnit) >= 1);
  return unit === undefined ? t('elapsed.now') : t(`elapsed.${unit}`, {amount: Math.floor(elapsed.as(unit))});
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  texts: {flex: 1},
});
