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
  /** The route that the user picked. Until then the map fits all routes. */
  chosenRouteId: string | undefined;
  onSelect: (routeId: string) => void;
  paddingTop: number;
  paddingBottom: number;
}

/** Draws every route. A tap on an alternative's line selects it. */
export function TripMap({
  routes,
  selectedRouteId,
  chosenRouteId,
  onSelect,
  ...paddingProps
}: TripMapProps) {
  const { origin, destination, userPosition } = useAppSelector(selectTrip);
  const lines = useMemo(
    () => routes.map(({ id, polyline }) => ({ id, points: decodePolyline(polyline) })),
    [routes],
  );
  const framing = useMemo(() => {
    const ends = [origin ?? userPosition, destination ?? userPosition].filter(end => end !== null);
    const chosenLine = lines.find(line => line.id === chosenRouteId);
    const points = [...ends, ...(chosenLine?.points ?? lines.flatMap(line => line.points))];
    return points.length > 0 ? { points, maxZoom: PLACE_ZOOM } : null;
  }, [chosenRouteId, destination, lines, origin, userPosition]);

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
