import type { Place } from '@northstep/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useCallback } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { ListRow } from '../components/places/ListRow';
import { PlaceResults } from '../components/places/PlaceResults';
import { RecentSearches } from '../components/places/RecentSearches';
import { SearchField } from '../components/places/SearchField';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import type { RootScreenProps } from '../navigation/types';
import { browsingCleared, placeSelected } from '../store/browseSlice';
import { useAppDispatch } from '../store/hooks';
import { recentSearchAdded, type RecentSearch } from '../store/recentSearchesSlice';
import { tripEndChanged, type TripEnd } from '../store/tripSlice';
import { locateUser } from '../store/tripThunks';

const PLACEHOLDERS = {
  map: 'Search places and addresses',
  origin: 'Search for a start',
  destination: 'Search for a destination',
};

export function SearchScreen({ navigation, route }: RootScreenProps<'Search'>) {
  const { target, query = '' } = route.params;
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const search = usePlaceSearch(query);
  const isLargeText = useIsLargeText();

  const selectPlace = useCallback(
    (place: Place) => {
      dispatch(recentSearchAdded({ query: place.name, placeId: place.id }));
      if (target === 'map') {
        dispatch(browsingCleared());
        dispatch(placeSelected(place));
        navigation.popTo('Tabs', { screen: 'Map' });
      } else {
        dispatch(tripEndChanged({ end: target, place }));
        navigation.goBack();
      }
    },
    [dispatch, navigation, target],
  );

  function selectCurrentLocation(end: TripEnd) {
    dispatch(tripEndChanged({ end, place: null }));
    void dispatch(locateUser());
    navigation.goBack();
  }

  async function repeatSearch(recentSearch: RecentSearch) {
    const places = await search.searchImmediately(recentSearch.query);
    const place = places.find(({ id }) => id === recentSearch.placeId);
    if (place && navigation.isFocused()) {
      selectPlace(place);
    }
  }

  function submitSearch() {
    if (search.isSearching) {
      dispatch(recentSearchAdded({ query: search.text.trim(), placeId: null }));
      void search.searchImmediately(search.text);
    }
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <SearchField
        text={search.text}
        placeholder={isLargeText ? 'Search' : PLACEHOLDERS[target]}
        onChangeText={search.setText}
        onSubmit={submitSearch}
        onBack={() => navigation.goBack()}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        {!search.isSearching && target !== 'map' && (
          <ListRow
            icon={LocateFixed}
            label="Current location"
            onPress={() => selectCurrentLocation(target)}
          >
            <AppText variant="bodyStrong">Current location</AppText>
          </ListRow>
        )}
        {search.isSearching ? (
          <PlaceResults
            places={search.places}
            isLoading={search.isLoading}
            error={search.error}
            near={search.near}
            query={search.query}
            onSelect={selectPlace}
            onRetry={search.retry}
          />
        ) : (
          <RecentSearches onSelect={repeatSearch} />
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, content: { flexGrow: 1 } });
