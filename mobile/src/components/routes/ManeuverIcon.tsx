import type { Maneuver } from '@northstep/core';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { MANEUVER_ICON_PATHS } from '../../styles/maneuverIcons';
import type { ColorName } from '../../styles/theme';
import { sizes } from '../../styles/tokens';

interface ManeuverIconProps {
  maneuver: Maneuver;
  color?: ColorName;
  size?: number;
}

export function ManeuverIcon({ maneuver, color = 'text', size = sizes.icon }: ManeuverIconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={MANEUVER_ICON_PATHS[maneuver]}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
