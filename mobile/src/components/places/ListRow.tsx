import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import type { Theme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { IconBadge } from '../common/IconBadge';
import { Touchable } from '../common/Touchable';

interface ListRowProps {
  icon: LucideIcon;
  isIconMuted?: boolean;
  label: string;
  onPress: () => void;
  /** A separate control at the end of the row. */
  trailingButton?: ReactNode;
  children: ReactNode;
}

export function ListRow({
  icon,
  isIconMuted,
  label,
  onPress,
  trailingButton,
  children,
}: ListRowProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <Touchable label={label} onPress={onPress} style={styles.target}>
        <IconBadge icon={icon} isMuted={isIconMuted} />
        <View style={styles.content}>{children}</View>
      </Touchable>
      {trailingButton && <View style={styles.trailingButton}>{trailingButton}</View>}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: spacing.lg,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    target: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    content: { flex: 1 },
    trailingButton: { marginRight: -spacing.md },
  });
