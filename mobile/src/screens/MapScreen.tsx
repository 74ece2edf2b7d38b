import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/common/Button';
import { LocationNotice } from '../components/guidance/LocationNotice';
import { ResumeCard } from '../components/guidance/ResumeCard';
import { BrowseControls } from '../components/map/BrowseControls';
import { BrowseMap } from '../components/map/BrowseMap';
import { CategoryChips } from '../components/places/CategoryChips';
import { CategorySheet } from '../components/places/CategorySheet';
import { PlaceDetailSheet } from '../components/places/PlaceDetailSheet';
import { SearchBar } from '../components/places/SearchBar';
import { useLayoutSize } from '../hooks/useLayoutSize';
import {
  selectCategoryRequest,
  selectIsCategoryAreaStale,
  selectSelectedPlace,
} from '../store/browseSlice';
import { searchCategoryAtMapCenter } from '../store/browseThunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { shadows, spacing } from '../styles/tokens';
import { formatCategory } from '../utils/labels';

/** Share of the area below the chips that the resting list of results covers. */
const RESULTS_HEIGHT_RATIO = 0.44;

export function MapScreen() {
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const place = useAppSelector(selectSelectedPlace);
  const categoryRequest = useAppSelector(selectCategoryRequest);
  const isCategoryAreaStale = useAppSelector(selectIsCategoryAreaStale);
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const [bodySize, handleBodyLayout] = useLayoutSize();
  const [noticesSize, handleNoticesLayout] = useLayoutSize();
  const [sheetHeight, setSheetHeight] = useState(0);
  const hasSheet = place !== null || categoryRequest !== null;

  return (
    <View style={styles.fill}>
      <BrowseMap
        paddingTop={headerSize.height}
        paddingBottom={hasSheet ? sheetHeight : noticesSize.height}
      />
      <View
        pointerEvents="box-none"
        style={{ paddingTop: insets.top }}
        onLayout={handleHeaderLayout}
      >
        <SearchBar
          text={place?.name ?? (categoryRequest && formatCategory(categoryRequest.category))}
        />
        {!place && <CategoryChips selectedCategory={categoryRequest?.category ?? null} />}
      </View>
      <View
        pointerEvents="box-none"
        style={[styles.fill, place && styles.placeBody]}
        onLayout={handleBodyLayout}
      >
        {!hasSheet && (
          <View pointerEvents="box-none" style={styles.controls}>
            <BrowseControls />
            <ScrollView
              bounces={false}
              style={styles.noticeArea}
              contentContainerStyle={styles.notices}
              onLayout={handleNoticesLayout}
            >
              <ResumeCard />
              <LocationNotice />
            </ScrollView>
          </View>
        )}
        {!place && categoryRequest && isCategoryAreaStale && (
          <Button
            label="Search this area"
            icon={RotateCw}
            onPress={() => dispatch(searchCategoryAtMapCenter(categoryRequest.category))}
            style={styles.searchAreaButton}
          />
        )}
        {!place && categoryRequest && (
          <CategorySheet
            request={categoryRequest}
            collapsedHeight={bodySize.height * RESULTS_HEIGHT_RATIO}
            onRestingHeightChange={setSheetHeight}
          />
        )}
        {place && (
          <PlaceDetailSheet key={place.id} place={place} onRestingHeightChange={setSheetHeight} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  placeBody: { marginTop: spacing.sm },
  controls: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
  // Scrolls on a small screen with large text. The negative margin keeps the cards' shadows unclipped.
  noticeArea: { flexGrow: 0, marginHorizontal: -spacing.lg },
  notices: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  searchAreaButton: { alignSelf: 'center', marginTop: spacing.sm, boxShadow: shadows.floating },
});
