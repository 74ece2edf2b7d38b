import { decodePolyline, type RouteOption } from '@northstep/core';
import { useMemo } from 'react';
import { PLACE_ZOOM } from '../../../store/browseSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectTrip } from '../../../store/tripSlice';
import { AppMap } from '../../map/AppMap';
import { DestinationMarker, OriginMarker } from '../../map/RouteEndMarkers';
import { RouteLine } from '../../map/RouteLine';
import { LastFixMarker } from '../../map/UserMarker';

interface TripMapProps {
  routes: readonly RouteOption[];
  selectedRouteId: string | undefined;
  onSelect: (routeId: string) => void;
  paddingTop: number;
  paddingBottom: number;
}

/** Draws every route and fits the selected one. A tap on an alternative's line selects it. */
export function TripMap({ routes, selectedRouteId, onSelect, ...paddingProps }: TripMapProps) {
  const { origin, destination, userPosition } = useAppSelector(selectTrip);
  const lines = useMemo(
    () => routes.map(({ id, polyline }) => ({ id, points: decodePolyline(polyline) })),
    [routes],
  );
  const framing = useMemo(() => {
    const ends = [origin ?? userPosition, destination ?? userPosition].filter(end => end !== null);
    const points = [...ends, ...(lines.find(line => line.id === selectedRouteId)?.points ?? [])];
    return points.length > 0 ? { points, maxZoom: PLACE_ZOOM } : null;
  }, [destination, lines, origin, selectedRouteId, userPosition]);

  return (
    <AppMap {...paddingProps} framing={framing}>
      {lines.map(({ id, points }) => (
        <RouteLine
          key={id}
          points={points}
          kind={id === selectedRouteId ? 'selected' : 'alternative'}
          onPress={() => onSelect(id)}
        />
      ))}
      {origin && <OriginMarker place={origin} />}
      <LastFixMarker />
      {destination && <DestinationMarker place={destination} />}
    </AppMap>
  );
}
