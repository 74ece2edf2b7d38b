import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { RoutePage } from '../../../export/routePage';
import { RouteOutlineView } from './RouteOutlineView';

interface PageMapProps {
  page: RoutePage;
  style: StyleProp<ViewStyle>;
  onSnapshotLoad?: () => void;
  onSnapshotError: () => void;
}

/** The page's snapshot, or the route's outline when it has none. */
export function PageMap({ page, style, onSnapshotLoad, onSnapshotError }: PageMapProps) {
  const { snapshotUri, outline } = page;
  return (
    <View
      accessible
      role="img"
      aria-label={snapshotUri === null ? 'Outline of the route' : 'Map of the route'}
      style={[styles.frame, style]}
    >
      {snapshotUri === null ? (
        <RouteOutlineView outline={outline} />
      ) : (
        <Image
          source={{ uri: snapshotUri }}
          // Android fades an image in for 300 ms by default, which a capture would include.
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          onLoad={onSnapshotLoad}
          onError={onSnapshotError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
