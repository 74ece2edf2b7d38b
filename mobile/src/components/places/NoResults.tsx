import { isInsideBounds, listCorners, type Bounds, type LatLon } from '@northstep/core';
import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BROWSE_ZOOM, browsingCleared, framingRequested } from '../../store/browseSlice';
import { useGetCoverageQuery } from '../../store/geoQueries';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../common/Button';
import { EmptyState, type EmptyStateProps } from '../common/EmptyState';

interface NoResultsProps extends Omit<EmptyStateProps, 'children'> {
  /** The points of the request. One outside the coverage replaces `message` with that cause. */
  points: readonly LatLon[];
}

export function NoResults({ points, ...emptyStateProps }: NoResultsProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { data: coverage } = useGetCoverageQuery();
  useAnnouncement(emptyStateProps.title);

  function showCoverage(bounds: Bounds) {
    dispatch(browsingCleared());
    dispatch(framingRequested({ points: listCorners(bounds), maxZoom: BROWSE_ZOOM }));
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  }

  if (!coverage || points.every(point => isInsideBounds(coverage, point))) {
    return <EmptyState {...emptyStateProps} />;
  }
  return (
    <EmptyState {...emptyStateProps} message="This area is not covered.">
      <Button
        label="Show covered area"
        icon={MapIcon}
        variant="tonal"
        onPress={() => showCoverage(coverage)}
      />
    </EmptyState>
  );
}
