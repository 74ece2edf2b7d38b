import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import type { ColorName, Theme } from '../../styles/theme';
import { radii, sizes } from '../../styles/tokens';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'text',
  neutral: 'secondaryText',
  tonal: 'primary',
  floating: 'primary',
} as const satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  /** Shows a spinner instead of the icon and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  isBusy = false,
  style,
}: IconButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? <Spinner color={color} /> : <Icon icon={icon} color={color} />}
    </Touchable>
  );
}

const createStyles = ({ colors, floating }: Theme) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: radii.button,
    },
    plain: {},
    neutral: { backgroundColor: colors.surface },
    tonal: { width: sizes.button, height: sizes.button, backgroundColor: colors.primaryContainer },
    floating: { ...floating, width: sizes.button, height: sizes.button },
  });
