import type { CategoryRequest } from '@northstep/core';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { useOverlayFocus } from '../../hooks/useOverlayFocus';
import { browsingCleared, placeSelected } from '../../store/browseSlice';
import { useFindPlacesByCategoryQuery } from '../../store/geoQueries';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../styles/tokens';
import { CATEGORY_PLURAL_LABELS } from '../../utils/labels';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import { Title } from '../common/Title';
import { PlaceResults } from './PlaceResults';

interface CategorySheetProps {
  request: CategoryRequest;
  collapsedHeight: number;
  onRestingHeightChange: (height: number) => void;
}

export function CategorySheet({
  request,
  collapsedHeight,
  onRestingHeightChange,
}: CategorySheetProps) {
  const dispatch = useAppDispatch();
  const headingProps = useOverlayFocus();
  const {
    currentData: places = [],
    error,
    isFetching,
    refetch,
  } = useFindPlacesByCategoryQuery(request);
  const closeSheet = useCallback(() => dispatch(browsingCleared()), [dispatch]);
  useBackButton(closeSheet);

  return (
    <Sheet
      label="results"
      // A message and its button are shown whole.
      collapsedHeight={places.length > 0 || isFetching ? collapsedHeight : undefined}
      onClose={closeSheet}
      onRestingHeightChange={onRestingHeightChange}
    >
      <View style={styles.header}>
        <Title {...headingProps} variant="sheetTitle" style={styles.title}>
          {CATEGORY_PLURAL_LABELS[request.category]} nearby
        </Title>
        {places.length > 0 && (
          <AppText variant="secondary" color="secondaryText">
            {places.length === 1 ? '1 place' : `${places.length} places`}
          </AppText>
        )}
      </View>
      <PlaceResults
        places={places}
        isLoading={isFetching}
        error={error}
        near={request.near}
        onSelect={place => dispatch(placeSelected(place))}
        onRetry={refetch}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  title: { flexShrink: 1 },
});
