import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import get from 'lodash/get.js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../ui/badge.tsx';
import {Card} from '../../../ui/card.tsx';
import {Icon} from '../../../ui/icon.tsx';
import {Text} from '../../../ui/text.tsx';
import {spacing} from '../../../ui/tokens.ts';
import {Touchable} from '../../../ui/touchable.tsx';
import {SECTION_FIELD_PATHS, type SectionName} from '../form/field-paths.ts';
import {useFormSelector} from '../form/use-note-field.ts';

interface CollapsibleSectionProps {
  name: SectionName;
  title: string;
  /** Builds the line that represents the section's values while it is collapsed. */
  formatSummary(values: NoteFormValues): string;
  isOwnerOnly?: boolean;
  children: ReactNode;
}

/** Expands when one of its fields has an error, and cannot collapse until the error is corrected. */
export function CollapsibleSection(props: CollapsibleSectionProps): ReactElement {
  const {name, title, formatSummary, isOwnerOnly = false, children} = props;
  const {t} = useTranslation('note');
  const paths = SECTION_FIELD_PATHS[name];
  const {errors} = useFormState<NoteFormValues>({name: paths, exact: true});
  const summary = useFormSelector(formatSummary);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && paths.some((path) => get(errors, path) !== undefined)) {
    setIsExpanded(true);
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={title}
        aria-valuetext={summary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        <Text variant="callout" color="textSecondary" numberOfLines={1} style={styles.summary}>
          {isExpanded ? '' : summary}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <View style={styles.fields}>
          {isOwnerOnly && (
            <View style={styles.badgeRow}>
              <Badge icon={Lock} label={t('ownerOnly')} />
            </View>
          )}
          {children}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0},
  header: {minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md},
  title: {flexShrink: 1},
  summary: {flex: 1, textAlign: 'right'},
  fields: {gap: spacing.md, padding: spacing.md, paddingTop: 0},
  badgeRow: {flexDirection: 'row'},
});
