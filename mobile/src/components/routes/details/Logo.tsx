import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LOGO_PATH } from '../../../export/routePage';
import { useTheme } from '../../../hooks/useTheme';

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={LOGO_PATH}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
