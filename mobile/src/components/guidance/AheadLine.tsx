import { clamp } from '@northstep/core';
import { StyleSheet, View } from 'react-native';
import { AHEAD_LINE_LENGTH_M, computeAheadDots } from '../../guidance/bearing';
import { useServices } from '../../hooks/useServices';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { selectCamera } from '../../store/cameraSlice';
import { selectBearingDeg, selectLastFix } from '../../store/guidance/locationSlice';
import type { RootState } from '../../store/types';
import type { Theme } from '../../styles/theme';
import { computeMetersPerPoint } from '../../utils/mapCamera';
import { MARKER_Z_INDEXES } from '../map/zIndexes';
import { useGuidanceSelector } from './useGuidanceSelector';

const DOT_DIAMETER_PT = 7;
const DOT_OUTLINE_PT = 1;
const MAX_DOT_COUNT = 10;

/** As many dots as fit side by side at the current zoom. */
function selectDotCount(state: RootState): number {
  const camera = selectCamera(state);
  const lengthPt = camera
    ? AHEAD_LINE_LENGTH_M / computeMetersPerPoint(camera.center.lat, camera.zoom)
    : 0;
  return clamp(Math.round(lengthPt / DOT_DIAMETER_PT), 1, MAX_DOT_COUNT);
}

/** Each dot is a marker, because a polyline on iOS draws square dashes. Hidden without a bearing. */
export function AheadLine() {
  const { map } = useServices();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const position = useGuidanceSelector(selectLastFix);
  const bearingDeg = useGuidanceSelector(selectBearingDeg);
  const dotCount = useGuidanceSelector(selectDotCount);
  if (!position || bearingDeg === null) {
    return null;
  }
  return computeAheadDots(position, bearingDeg, dotCount).map((dot, index) => (
    <map.Marker
      key={`${index} ${colors.aheadLine}`}
      position={dot}
      anchor="center"
      zIndex={MARKER_Z_INDEXES.aheadDot}
    >
      <View testID="ahead-dot" style={styles.dot} />
    </map.Marker>
  ));
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    dot: {
      width: DOT_DIAMETER_PT,
      height: DOT_DIAMETER_PT,
      borderRadius: DOT_DIAMETER_PT / 2,
      borderWidth: DOT_OUTLINE_PT,
      borderColor: colors.markerOutline,
      backgroundColor: colors.aheadLine,
    },
  });
