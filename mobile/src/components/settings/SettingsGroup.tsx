import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import type { Theme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

interface SettingsGroupProps {
  title: string;
  /** Puts the children in a bordered card. */
  isCard?: boolean;
  children: ReactNode;
}

export function SettingsGroup({ title, isCard = false, children }: SettingsGroupProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.group}>
      <AppText variant="label" color="secondaryText" role="heading">
        {title}
      </AppText>
      <View style={isCard && styles.card}>{children}</View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    group: { gap: spacing.sm },
    card: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.card,
    },
  });
