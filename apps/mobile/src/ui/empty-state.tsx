import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from './icon.tsx';
import {Text} from './text.tsx';
import {createThemedStyles} from './theme.ts';
import {radius, spacing} from './tokens.ts';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills a list or screen that is empty, offline or failed. */
export function EmptyState({icon, title, message, children}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon icon={icon} size={36} color="primary" />
      </View>
      <Text variant="title" role="heading" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  iconCircle: {
    marginBottom: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.primarySoft,
  },
  text: {textAlign: 'center'},
  actions: {width: '100%', maxWidth: 280, gap: spacing.md, marginTop: spacing.lg},
}));
