import { computeDistanceM, type LatLon, type Place } from '@northstep/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../store/settingsSlice';
import { spacing } from '../../styles/tokens';
import { formatDistance, joinDetails } from '../../utils/format';
import { formatCategory } from '../../utils/labels';
import { splitByMatches } from '../../utils/splitByMatches';
import { AppText } from '../common/AppText';
import { getCategoryIcon } from './categoryIcons';
import { ListRow } from './ListRow';

interface PlaceRowProps {
  place: Place;
  referencePoint: LatLon | null;
  /** The search text, whose matches are bold. A category result has none. */
  query?: string;
  onPress: (place: Place) => void;
}

/** Memoized, so that a keystroke in Search does not render the rows. */
export const PlaceRow = memo(function PlaceRowComponent({
  place,
  referencePoint,
  query,
  onPress,
}: PlaceRowProps) {
  const units = useAppSelector(selectUnits);
  const isLargeText = useIsLargeText();
  const distance = referencePoint && formatDistance(computeDistanceM(referencePoint, place), units);
  const category = place.source === 'search' && place.category && formatCategory(place.category);
  const details = joinDetails(category, place.address);
  const nameParts =
    query === undefined ? [{ text: place.name, isMatch: true }] : splitByMatches(place.name, query);
  return (
    <ListRow
      icon={getCategoryIcon(place.category)}
      label={[place.name, details, distance].filter(Boolean).join(', ')}
      onPress={() => onPress(place)}
    >
      <View style={!isLargeText && styles.columns}>
        <View style={!isLargeText && styles.texts}>
          <AppText>
            {nameParts.map(({ text, isMatch }, index) => (
              <AppText key={index} variant={isMatch ? 'bodyStrong' : 'body'}>
                {text}
              </AppText>
            ))}
          </AppText>
          {details !== '' && (
            <AppText variant="secondary" color="secondaryText">
              {details}
            </AppText>
          )}
        </View>
        {distance !== null && (
          <AppText variant="secondary" color="secondaryText">
            {distance}
          </AppText>
        )}
      </View>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
