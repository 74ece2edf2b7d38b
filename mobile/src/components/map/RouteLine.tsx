import type { LatLon } from '@northstep/core';
import { memo } from 'react';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { LINE_Z_INDEXES } from './zIndexes';

const LINE_WIDTH_PT = 6;
const CASING_WIDTH_PT = 9;
/** Wider than the line under it, whose antialiased edge would otherwise show. */
const COMPLETED_WIDTH_PT = 7;

const LINE_COLORS = {
  selected: 'route',
  alternative: 'routeAlternative',
  completed: 'routeCompleted',
} as const;

interface RouteLineProps {
  /** Memoized by the caller. */
  points: readonly LatLon[];
  /** `completed` is an overlay on the selected line, so it has no casing. */
  kind: keyof typeof LINE_COLORS;
  onPress?: () => void;
}

export const RouteLine = memo(function RouteLineComponent({
  points,
  kind,
  onPress,
}: RouteLineProps) {
  const { map } = useServices();
  const { colors } = useTheme();
  const zIndex = LINE_Z_INDEXES[kind];
  return (
    <>
      {kind !== 'completed' && (
        <map.Line
          points={points}
          color={colors.routeCasing}
          widthPt={CASING_WIDTH_PT}
          zIndex={zIndex}
          onPress={onPress}
        />
      )}
      <map.Line
        points={points}
        color={colors[LINE_COLORS[kind]]}
        widthPt={kind === 'completed' ? COMPLETED_WIDTH_PT : LINE_WIDTH_PT}
        zIndex={zIndex + 1}
        onPress={onPress}
      />
    </>
  );
});
