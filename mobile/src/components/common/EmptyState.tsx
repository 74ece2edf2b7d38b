import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { Title } from './Title';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** A smaller layout for sheets. */
  isCompact?: boolean;
  /** The next action, usually one Button. */
  children?: ReactNode;
}

/** Centred in the free space of a scroll view whose content container has `flexGrow: 1`. */
export function EmptyState({ icon, title, message, isCompact = false, children }: EmptyStateProps) {
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconBadge icon={icon} isLarge={!isCompact} />
      <View style={styles.texts}>
        <Title variant={isCompact ? 'cardTitle' : 'sheetTitle'} style={styles.text}>
          {title}
        </Title>
        <AppText
          variant={isCompact ? 'secondary' : 'body'}
          color="secondaryText"
          style={styles.text}
        >
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  compact: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
  text: { textAlign: 'center' },
});
