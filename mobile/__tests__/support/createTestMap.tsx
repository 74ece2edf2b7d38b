import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

/**
 * Map components that render plain views with their props (testIDs: map, map-line, map-marker).
 * Each is a jest.fn, so `mock.calls` counts what the app sends to the map.
 */
export function createTestMap() {
  const handle = { moveCamera: jest.fn(), takeSnapshot: jest.fn(async () => 'c25hcHNob3Q=') };

  function TestMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => handle, []);
    useEffect(() => {
      props.onReady?.();
      props.onTilesLoaded?.();
      // eslint-disable-next-line react-hooks/exhaustive-deps -- A map reports both events once.
    }, []);
    return <View testID="map" {...props} />;
  }

  return {
    handle,
    View: jest.fn(TestMapView),
    Line: jest.fn(props => <View testID="map-line" {...props} />),
    Marker: jest.fn(props => <View testID="map-marker" {...props} />),
  };
}
