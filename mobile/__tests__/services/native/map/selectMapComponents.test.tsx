import '../mockLibraries';
import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { selectMapComponents } from '../../../../src/services/native/map/selectMapComponents';
import { lightPalette } from '../../../../src/styles/palettes';
import { describeEachPlatform } from '../platforms';

const CENTER = { lat: 60, lon: 24 };
const mapRef = createRef();

function buildMap(apiKey, props) {
  const map = selectMapComponents(apiKey);
  return (
    <map.View
      ref={mapRef}
      initialCamera={{ center: CENTER, zoom: 16 }}
      colors={lightPalette.map}
      padding={{ top: 0, right: 0, bottom: 0, left: 0 }}
      {...props}
    >
      <map.Line points={[CENTER, CENTER]} color="#00838F" widthPt={6} zIndex={1} />
    </map.View>
  );
}

describeEachPlatform(() => {
  test('mounts a Google map and its overlays with an API key', () => {
    render(buildMap('key'));

    expect(screen.toJSON()).toMatchObject({ type: 'MapView', children: [{ type: 'Polyline' }] });
  });

  test.each([undefined, ''])('shows only a plain background with apiKey=%p', apiKey => {
    render(buildMap(apiKey));

    expect(screen.toJSON()).toMatchObject({ type: 'View', children: null });
    expect(screen.root).toHaveStyle({ backgroundColor: lightPalette.map.land });
  });

  test.each(['onReady', 'onTilesLoaded'])('without a key, calls %s once', callbackName => {
    const callback = jest.fn();
    render(buildMap('', { [callbackName]: () => callback() }));

    screen.rerender(buildMap('', { [callbackName]: () => callback() }));

    expect(callback).toHaveBeenCalledTimes(1);
  });

  test('without a key, reports a camera move as idle and keeps the zoom', () => {
    const onCameraIdle = jest.fn();
    render(buildMap('', { onCameraIdle }));

    mapRef.current.moveCamera({ center: CENTER, zoom: 19 }, 300);
    mapRef.current.moveCamera({ center: { lat: 61, lon: 25 } }, 300);

    expect(onCameraIdle).toHaveBeenLastCalledWith(
      { center: { lat: 61, lon: 25 }, zoom: 19 },
      false,
    );
  });

  test('without a key, rejects a snapshot', async () => {
    render(buildMap(''));

    await expect(mapRef.current.takeSnapshot()).rejects.toThrow('GOOGLE_MAPS_API_KEY');
  });
});
