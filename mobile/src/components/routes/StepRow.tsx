import type { Maneuver } from '@northstep/core';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import type { Theme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { ManeuverIcon } from './ManeuverIcon';

/** Below this instruction width the distance moves to its own line. */
const MIN_INSTRUCTION_WIDTH_PT = 120;

interface StepRowProps {
  stepNumber: number;
  maneuver: Maneuver;
  instruction: string;
  /** Null for the arrival. */
  distanceText: string | null;
}

export function StepRow({ stepNumber, maneuver, instruction, distanceText }: StepRowProps) {
  const styles = useStyles(createStyles);
  return (
    <View accessible style={styles.row}>
      <View style={styles.number}>
        <AppText variant="captionStrong" color="primary">
          {stepNumber}
        </AppText>
      </View>
      <ManeuverIcon maneuver={maneuver} size={sizes.smallIcon} />
      <View style={styles.texts}>
        <AppText variant="secondary" style={styles.instruction}>
          {instruction}
        </AppText>
        {distanceText !== null && (
          <AppText variant="secondary" color="secondaryText">
            {distanceText}
          </AppText>
        )}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    number: {
      alignItems: 'center',
      minWidth: spacing.xl,
      padding: spacing.xs,
      borderRadius: radii.button,
      backgroundColor: colors.primaryContainer,
    },
    texts: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    instruction: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_INSTRUCTION_WIDTH_PT },
  });
