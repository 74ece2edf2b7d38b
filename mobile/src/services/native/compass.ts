import CompassHeading from 'react-native-compass-heading';
import type { CompassService } from '../location';

/** Well below the 15° redraw threshold, which the app applies to the last drawn heading. */
const COMPASS_FILTER_DEG = 3;

export const compass: CompassService = {
  watchHeading(onHeading) {
    void CompassHeading.start(COMPASS_FILTER_DEG, ({ heading }: { heading: number }) =>
      // iOS reports a negative heading in landscape.
      onHeading((heading + 360) % 360),
    );
    return () => void CompassHeading.stop();
  },
};
