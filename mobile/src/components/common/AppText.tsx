import type { Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../styles/theme';
import { typography } from '../../styles/tokens';

export interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  return <Text {...textProps} style={[typography[variant], { color: colors[color] }, style]} />;
}
