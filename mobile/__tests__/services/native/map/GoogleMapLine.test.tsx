import '../mockLibraries';
import { render, screen } from '@testing-library/react-native';
import { GoogleMapLine } from '../../../../src/services/native/map/GoogleMapLine';
import { describeEachPlatform } from '../platforms';

const POINTS = [
  { lat: 60, lon: 24 },
  { lat: 61, lon: 25 },
];

const buildLine = props => (
  <GoogleMapLine points={POINTS} color="#00838F" widthPt={6} zIndex={2} {...props} />
);
const getNativeProps = () => screen.UNSAFE_getByType('Polyline').props;

describeEachPlatform(() => {
  test('draws a polyline that takes no taps by default', () => {
    render(buildLine());

    expect(getNativeProps()).toEqual({
      coordinates: [
        { latitude: 60, longitude: 24 },
        { latitude: 61, longitude: 25 },
      ],
      strokeColor: '#00838F',
      strokeWidth: 6,
      zIndex: 2,
      tappable: false,
      onPress: expect.any(Function),
    });
  });

  test('keeps the same coordinates array while the points are unchanged', () => {
    render(buildLine());
    const { coordinates } = getNativeProps();

    screen.rerender(buildLine({ color: '#40E0D0' }));

    expect(getNativeProps().coordinates).toBe(coordinates);
  });

  test('is tappable with onPress', () => {
    const onPress = jest.fn();
    render(buildLine({ onPress }));

    getNativeProps().onPress({ nativeEvent: {} });

    expect(getNativeProps().tappable).toBe(true);
    expect(onPress.mock.calls).toEqual([[]]);
  });
});
