import '../mockLibraries';
import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  GoogleMapView,
  SNAPSHOT_TIMEOUT_MS,
} from '../../../../src/services/native/map/GoogleMapView';
import { darkPalette, lightPalette } from '../../../../src/styles/palettes';
import { describeEachPlatform } from '../platforms';

const CENTER = { lat: 60.17, lon: 24.95 };
const NATIVE_CENTER = { latitude: 60.17, longitude: 24.95 };
const PADDING = { top: 100, right: 0, bottom: 200, left: 0 };

const mapRef = createRef();
const nativeMap = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  getCamera: jest.fn(),
  takeSnapshot: jest.fn(),
};

const buildMap = props => (
  <GoogleMapView
    ref={mapRef}
    initialCamera={{ center: CENTER, zoom: 16 }}
    colors={lightPalette.map}
    padding={PADDING}
    {...props}
  />
);
const renderMap = props => render(buildMap(props), { createNodeMock: () => nativeMap });
const getNativeProps = () => screen.UNSAFE_getByType('MapView').props;

describeEachPlatform(() => {
  test('mounts a flat, north-up Google map without its own controls', () => {
    renderMap();

    expect(getNativeProps()).toMatchObject({
      provider: 'google',
      initialCamera: { center: NATIVE_CENTER, zoom: 16, heading: 0, pitch: 0 },
      mapPadding: PADDING,
      userInterfaceStyle: 'light',
      rotateEnabled: false,
      pitchEnabled: false,
      showsCompass: false,
      showsMyLocationButton: false,
      toolbarEnabled: false,
      moveOnMarkerPress: false,
    });
  });

  test('shows the land colour while tiles load', () => {
    renderMap({ colors: darkPalette.map });

    expect(getNativeProps().loadingBackgroundColor).toBe(darkPalette.map.land);
  });

  test('restyles the mounted map when the colours change', () => {
    renderMap();

    screen.rerender(buildMap({ colors: darkPalette.map }));

    expect(getNativeProps().customMapStyle).toContainEqual({
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: darkPalette.map.water }],
    });
  });

  test("hides Google's business pins", () => {
    renderMap();

    expect(getNativeProps().customMapStyle).toContainEqual({
      featureType: 'poi.business',
      elementType: 'labels',
      stylers: [{ visibility: 'off' }],
    });
  });

  test('animates the camera north-up for the given duration', () => {
    renderMap();

    mapRef.current.moveCamera({ center: CENTER, zoom: 19 }, 300);

    expect(nativeMap.animateCamera).toHaveBeenCalledWith(
      { center: NATIVE_CENTER, zoom: 19, heading: 0, pitch: 0 },
      { duration: 300 },
    );
  });

  test('sets the camera without animation when the duration is 0', () => {
    renderMap();

    mapRef.current.moveCamera({ center: CENTER }, 0);

    expect(nativeMap.setCamera).toHaveBeenCalledWith({
      center: NATIVE_CENTER,
      heading: 0,
      pitch: 0,
    });
    expect(nativeMap.animateCamera).not.toHaveBeenCalled();
  });

  test('calls onReady once when the native event repeats', () => {
    const onReady = jest.fn();
    renderMap({ onReady });

    getNativeProps().onMapReady();
    getNativeProps().onMapReady();

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('reports loaded tiles', () => {
    const onTilesLoaded = jest.fn();
    renderMap({ onTilesLoaded });

    getNativeProps().onMapLoaded();

    expect(onTilesLoaded).toHaveBeenCalledTimes(1);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('for a move with isGesture=%p, reports %d gestures', (isGesture, expectedCount) => {
    const onGestureStart = jest.fn();
    renderMap({ onGestureStart });

    getNativeProps().onRegionChangeStart({}, { isGesture });

    expect(onGestureStart).toHaveBeenCalledTimes(expectedCount);
  });

  test('reports the idle camera with its zoom', async () => {
    const onCameraIdle = jest.fn();
    nativeMap.getCamera.mockResolvedValue({ center: NATIVE_CENTER, zoom: 17.5 });
    renderMap({ onCameraIdle });

    await getNativeProps().onRegionChangeComplete({}, { isGesture: true });

    expect(onCameraIdle).toHaveBeenCalledWith({ center: CENTER, zoom: 17.5 }, true);
  });

  test('ignores an idle event whose camera cannot be read', async () => {
    const onCameraIdle = jest.fn();
    nativeMap.getCamera.mockRejectedValue(new Error('E_MAP_CAMERA'));
    renderMap({ onCameraIdle });

    await getNativeProps().onRegionChangeComplete({}, { isGesture: false });

    expect(onCameraIdle).not.toHaveBeenCalled();
  });

  test('reports the point of a long press', () => {
    const onLongPress = jest.fn();
    renderMap({ onLongPress });

    getNativeProps().onLongPress({ nativeEvent: { coordinate: NATIVE_CENTER } });

    expect(onLongPress).toHaveBeenCalledWith(CENTER);
  });

  test('takes the snapshot as a base64 JPEG without line breaks', async () => {
    nativeMap.takeSnapshot.mockResolvedValue('QUJD\rREVG\n');
    renderMap();

    expect(await mapRef.current.takeSnapshot()).toBe('QUJDREVG');
    expect(nativeMap.takeSnapshot).toHaveBeenCalledWith({
      format: 'jpg',
      quality: 0.85,
      result: 'base64',
    });
  });

  test('rejects a snapshot that the map never delivers', async () => {
    jest.useFakeTimers();
    nativeMap.takeSnapshot.mockReturnValue(new Promise(() => {}));
    renderMap();

    const snapshot = mapRef.current.takeSnapshot();
    jest.advanceTimersByTime(SNAPSHOT_TIMEOUT_MS);

    await expect(snapshot).rejects.toThrow('takeSnapshot timed out');
  });
});
