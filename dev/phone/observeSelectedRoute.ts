import type { LatLon } from '@northstep/core';
import { LINE_Z_INDEXES } from '@northstep/mobile/src/components/map/zIndexes';
import type { MapComponents, MapLineProps } from '@northstep/mobile/src/services/map';
import { createElement, useEffect } from 'react';

/** Returns `map` with a Line that also reports the points of the selected route. */
export function observeSelectedRoute(
  map: MapComponents,
  onRoute: (points: readonly LatLon[]) => void,
): MapComponents {
  function ObservedLine(props: MapLineProps) {
    const { points, zIndex } = props;
    useEffect(() => {
      if (zIndex === LINE_Z_INDEXES.selected) {
        onRoute(points);
      }
    }, [points, zIndex]);
    return createElement(map.Line, props);
  }
  return { ...map, Line: ObservedLine };
}
