import './mockLibraries';
import CompassHeading from 'react-native-compass-heading';
import { compass } from '../../../src/services/native/compass';
import { describeEachPlatform } from './platforms';

describeEachPlatform(() => {
  test('starts the compass with a 3° filter', () => {
    compass.watchHeading(jest.fn());

    expect(CompassHeading.start).toHaveBeenCalledWith(3, expect.any(Function));
  });

  test.each([
    [0, 0],
    [270, 270],
    [-30, 330],
  ])('reports a reading of %d° as %d°', (heading, expectedHeadingDeg) => {
    const onHeading = jest.fn();
    compass.watchHeading(onHeading);

    CompassHeading.start.mock.lastCall[1]({ heading, accuracy: 1 });

    expect(onHeading).toHaveBeenCalledWith(expectedHeadingDeg);
  });

  test('stops the compass on unsubscribe', () => {
    compass.watchHeading(jest.fn())();

    expect(CompassHeading.stop).toHaveBeenCalledTimes(1);
  });
});
