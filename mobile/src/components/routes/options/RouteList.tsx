import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import type { TripRoutes } from '../../../hooks/useTripRoutes';
import { useAppSelector } from '../../../store/hooks';
import { selectTrip } from '../../../store/tripSlice';
import { spacing } from '../../../styles/tokens';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { RequestFailure } from '../../common/RequestFailure';
import { SkeletonList } from '../../common/SkeletonList';
import { NoResults } from '../../places/NoResults';
import { RouteCard } from './RouteCard';

interface RouteListProps {
  tripRoutes: TripRoutes;
  selectedRouteId: string | undefined;
  onSelect: (routeId: string) => void;
}

/** The trip's routes in each state: loading, without a position, failed, empty and filled. */
export function RouteList({ tripRoutes, selectedRouteId, onSelect }: RouteListProps) {
  const { request, routes, isLoading, error, retry } = tripRoutes;
  if (isLoading) {
    return <SkeletonList label="Finding routes" rowCount={3} />;
  }
  if (!request) {
    return <MissingPosition />;
  }
  if (error) {
    return <RequestFailure error={error} onRetry={retry} isCompact />;
  }
  if (routes.length === 0) {
    return (
      <NoResults
        icon={RouteOff}
        title="No route for this mode."
        message="Try another travel mode or a place nearby."
        points={[request.from, request.to]}
        isCompact
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Routes" style={styles.list}>
      {routes.map((route, index) => (
        <RouteCard
          key={route.id}
          route={route}
          isFastest={index === 0 && routes.length > 1}
          isSelected={route.id === selectedRouteId}
          onPress={() => onSelect(route.id)}
        />
      ))}
    </View>
  );
}

function MissingPosition() {
  const navigation = useNavigation();
  const isOriginMissing = useAppSelector(selectTrip).origin === null;
  return (
    <EmptyState
      icon={MapPinOff}
      title="Your location is not available"
      message="You can still plan a route between two places."
      isCompact
    >
      <Button
        label={isOriginMissing ? 'Choose a start' : 'Choose a destination'}
        icon={Search}
        onPress={() =>
          navigation.navigate('Search', { target: isOriginMissing ? 'origin' : 'destination' })
        }
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm, paddingHorizontal: spacing.lg } });
