import type { CategoryRequest } from '@northstep/core';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { placeSelected } from '../../store/browseSlice';
import { useFindPlacesByCategoryQuery } from '../../store/geoQueries';
import { useAppDispatch } from '../../store/hooks';
import type { Theme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { MARKER_Z_INDEXES } from '../map/zIndexes';
import { getCategoryIcon } from './categoryIcons';

interface CategoryMarkersProps {
  request: CategoryRequest;
  /** The selected place has a large pin instead. */
  hiddenPlaceId: string | undefined;
}

export function CategoryMarkers({ request, hiddenPlaceId }: CategoryMarkersProps) {
  const { map } = useServices();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const { currentData: places = [] } = useFindPlacesByCategoryQuery(request);
  return places
    .filter(place => place.id !== hiddenPlaceId)
    .map(place => (
      <map.Marker
        key={`${place.id} ${request.category} ${colors.primary}`}
        position={place}
        anchor="center"
        zIndex={MARKER_Z_INDEXES.result}
        accessibilityLabel={`${place.name}, pin`}
        onPress={() => dispatch(placeSelected(place))}
      >
        <View style={styles.target}>
          <View style={styles.disc}>
            <Icon icon={getCategoryIcon(request.category)} color="onPrimary" size={spacing.lg} />
          </View>
        </View>
      </map.Marker>
    ));
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    target: {
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.touchTarget,
      height: sizes.touchTarget,
    },
    disc: {
      alignItems: 'center',
      justifyContent: 'center',
      width: spacing.xxl,
      height: spacing.xxl,
      borderRadius: radii.card,
      borderWidth: 2,
      borderColor: colors.routeCasing,
      backgroundColor: colors.primary,
    },
  });
