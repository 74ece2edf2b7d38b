import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import type { Theme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';

/** Static placeholders in the shape of list rows. */
export function SkeletonList({ label, rowCount }: { label: string; rowCount: number }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.disc} />
          <View style={styles.bars}>
            <View style={[styles.bar, styles.titleBar]} />
            <View style={[styles.bar, styles.detailBar]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    disc: {
      width: sizes.badge,
      height: sizes.badge,
      borderRadius: radii.button,
      backgroundColor: colors.surface,
    },
    bars: { flex: 1, gap: spacing.sm },
    bar: { height: spacing.md, borderRadius: radii.thumbnail },
    titleBar: { width: '45%', backgroundColor: colors.border },
    detailBar: { width: '70%', backgroundColor: colors.surface },
  });
