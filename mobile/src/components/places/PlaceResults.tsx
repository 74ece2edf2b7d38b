import type { LatLon, Place } from '@northstep/core';
import type { SerializedError } from '@reduxjs/toolkit';
import SearchX from 'lucide-react-native/icons/search-x';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import type { GeoFailure } from '../../store/geoQueries';
import { selectLastFix } from '../../store/guidance/locationSlice';
import { OsmCredit } from '../common/OsmCredit';
import { RequestFailure } from '../common/RequestFailure';
import { SkeletonList } from '../common/SkeletonList';
import { NoResults } from './NoResults';
import { PlaceRow } from './PlaceRow';

interface PlaceResultsProps {
  places: readonly Place[];
  isLoading: boolean;
  error: GeoFailure | SerializedError | undefined;
  /** The request's point. Without a location, distances are measured from it. */
  near: LatLon | null;
  /** The search text. Category results have none, and use the compact layout of a sheet. */
  query?: string;
  onSelect: (place: Place) => void;
  onRetry: () => void;
}

/** A list of places in each of its states: loading, failed, empty and filled. */
export function PlaceResults({
  places,
  isLoading,
  error,
  near,
  query,
  onSelect,
  onRetry,
}: PlaceResultsProps) {
  const referencePoint = useFocusedSelector(selectLastFix) ?? near;
  const isCompact = query === undefined;
  if (isLoading) {
    return <SkeletonList label="Searching" rowCount={isCompact ? 3 : 5} />;
  }
  if (error) {
    return <RequestFailure error={error} onRetry={onRetry} isCompact={isCompact} />;
  }
  if (places.length === 0) {
    return (
      <NoResults
        icon={SearchX}
        title="No places found nearby."
        message={
          isCompact
            ? 'Move the map or try another category.'
            : 'Check the spelling or try a street name.'
        }
        points={near ? [near] : []}
        isCompact={isCompact}
      />
    );
  }
  return (
    <>
      {places.map(place => (
        <PlaceRow
          key={place.id}
          place={place}
          referencePoint={referencePoint}
          query={query}
          onPress={onSelect}
        />
      ))}
      <OsmCredit />
    </>
  );
}
