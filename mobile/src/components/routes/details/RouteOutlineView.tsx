import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import {
  OUTLINE_END_RADIUS,
  OUTLINE_STROKE_WIDTH,
  type RouteOutline,
} from '../../../export/routeOutline';
import { useTheme } from '../../../hooks/useTheme';

/** Fills its parent. The start is a ring and the end is a dot. */
export function RouteOutlineView({ outline }: { outline: RouteOutline }) {
  const { colors } = useTheme();
  const { viewBox, pathData, start, end } = outline;
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.primaryContainer }]}
    >
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <G stroke={colors.primary} strokeWidth={OUTLINE_STROKE_WIDTH}>
          <Path d={pathData} fill="none" strokeLinejoin="round" />
          <Circle cx={start.x} cy={start.y} r={OUTLINE_END_RADIUS} fill={colors.card} />
          <Circle cx={end.x} cy={end.y} r={OUTLINE_END_RADIUS} fill={colors.primary} />
        </G>
      </Svg>
    </View>
  );
}
