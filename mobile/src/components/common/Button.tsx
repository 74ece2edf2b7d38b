import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'primaryContainer', content: 'primary' },
  destructive: { fill: 'destructive', content: 'onDestructive' },
  neutral: { fill: 'surface', content: 'text' },
} as const satisfies Record<string, { fill: ColorName; content: ColorName }>;

const DISABLED_COLORS = { fill: 'surface', content: 'secondaryText' } as const;

interface ButtonProps {
  label: string;
  /** Follows `label` in the accessibility label. */
  labelSuffix?: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
  /** Shows a spinner instead of the icon and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  labelSuffix,
  onPress,
  icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, content } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      label={labelSuffix ? `${label}, ${labelSuffix}` : label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
    >
      {isBusy ? (
        <Spinner color={content} />
      ) : (
        icon && <Icon icon={icon} color={content} size={sizes.smallIcon} />
      )}
      <AppText variant="button" color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
