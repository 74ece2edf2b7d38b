import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { lightPalette } from '../../styles/palettes';
import type { Theme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const TRACK_WIDTH_PT = 52;
const THUMB_DIAMETER_PT = 24;

interface SwitchRowProps {
  label: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. Its thumb shows a check mark, so the state needs no colour. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="switch"
      label={`${label}, ${description}`}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {description}
        </AppText>
      </View>
      <View style={[styles.track, isOn && styles.onTrack]}>
        <View style={[styles.thumb, isOn && styles.onThumb]}>
          {isOn && <Icon icon={Check} color="primary" size={spacing.lg} />}
        </View>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.touchTarget,
      paddingVertical: spacing.sm,
    },
    texts: { flex: 1 },
    track: {
      width: TRACK_WIDTH_PT,
      padding: spacing.xs,
      borderRadius: radii.button,
      backgroundColor: colors.outline,
    },
    onTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
    thumb: {
      alignItems: 'center',
      justifyContent: 'center',
      width: THUMB_DIAMETER_PT,
      height: THUMB_DIAMETER_PT,
      borderRadius: THUMB_DIAMETER_PT / 2,
      backgroundColor: lightPalette.card,
    },
    onThumb: { backgroundColor: colors.onPrimary },
  });
