import type { Feature } from '../features';
import type { Line } from '../geometry';

/** A part of the town that is drawn individually. */
export interface Site {
  features: Feature[];
  /** Closed rings in which no house is built. */
  reservedAreas: Line[];
}
