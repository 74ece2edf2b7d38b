import type { Path } from '@northstep/core';

/** A 'street' carries motor traffic. A 'sight' is a prominent landmark and a 'shop' a minor one. */
export type FeatureKind =
  'street' | 'path' | 'park' | 'square' | 'building' | 'sight' | 'shop' | 'elevator';

export type Structure =
  'stairs' | 'escalator' | 'elevator' | 'bridge' | 'underpass' | 'passage' | 'indoor';

export type Incline = 'up' | 'down';

/** A row of routing_features. */
export interface MapFeature {
  kind: FeatureKind;
  name: string | null;
  structure: Structure | null;
  /** In the direction of `path`. */
  incline: Incline | null;
  /** A way, an area's outer ring, or a point twice. */
  path: Path;
}
