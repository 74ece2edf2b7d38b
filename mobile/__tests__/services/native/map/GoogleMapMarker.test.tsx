import '../mockLibraries';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import {
  GoogleMapMarker,
  MARKER_TRACKING_MS,
} from '../../../../src/services/native/map/GoogleMapMarker';
import { describeEachPlatform } from '../platforms';

const buildMarker = props => (
  <GoogleMapMarker position={{ lat: 60, lon: 24 }} anchor="center" zIndex={3} {...props}>
    <View testID="content" />
  </GoogleMapMarker>
);
const getNativeProps = () => screen.UNSAFE_getByType('Marker').props;
const layOutContent = () => fireEvent(screen.getByTestId('content'), 'layout');
const advanceTime = durationMs => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());

describeEachPlatform(() => {
  test.each([
    ['center', { x: 0.5, y: 0.5 }],
    ['bottom', { x: 0.5, y: 1 }],
  ])('anchors its %s on the position', (anchor, expectedAnchor) => {
    render(buildMarker({ anchor }));

    expect(getNativeProps()).toMatchObject({
      coordinate: { latitude: 60, longitude: 24 },
      anchor: expectedAnchor,
      zIndex: 3,
      tappable: false,
    });
  });

  test('tracks view changes for as long as its content has no layout', () => {
    render(buildMarker());

    advanceTime(10 * MARKER_TRACKING_MS);

    expect(getNativeProps().tracksViewChanges).toBe(true);
  });

  test('stops tracking view changes 500 ms after layout', () => {
    render(buildMarker());
    layOutContent();

    advanceTime(499);
    expect(getNativeProps().tracksViewChanges).toBe(true);
    advanceTime(1);
    expect(getNativeProps().tracksViewChanges).toBe(false);
  });

  test('moves without tracking view changes again', () => {
    render(buildMarker());
    layOutContent();
    advanceTime(MARKER_TRACKING_MS);

    screen.rerender(buildMarker({ position: { lat: 61, lon: 25 } }));

    expect(getNativeProps()).toMatchObject({
      coordinate: { latitude: 61, longitude: 25 },
      tracksViewChanges: false,
    });
  });

  test('is tappable with onPress', () => {
    const onPress = jest.fn();
    render(buildMarker({ onPress }));

    getNativeProps().onPress({ nativeEvent: {} });

    expect(getNativeProps().tappable).toBe(true);
    expect(onPress.mock.calls).toEqual([[]]);
  });
});
