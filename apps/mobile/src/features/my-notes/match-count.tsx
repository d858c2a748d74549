import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {NoteListQuery} from '../../data/account.ts';
import {Text} from '../../ui/text.tsx';
import {spacing} from '../../ui/tokens.ts';
import {useLocalQuery} from '../account/account-context.ts';

export function MatchCount({query}: {query: NoteListQuery}): ReactElement {
  const {t} = useTranslation('myNotes');
  const noteCount = useLocalQuery(useCallback(({notes}) => notes.countMatchingNotes(query), [query]));
  return (
    <Text variant="caption" color="textSecondary" aria-live="polite" style={styles.text}>
      {t('matchCount', {noteCount})}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: {paddingBottom: spacing.sm},
});
