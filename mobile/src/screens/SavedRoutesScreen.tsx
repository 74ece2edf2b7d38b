import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SavedRouteDialog, type Prompt } from '../components/routes/saved/SavedRouteDialog';
import { SavedRouteRow } from '../components/routes/saved/SavedRouteRow';
import { StorageNotice } from '../components/routes/saved/StorageNotice';
import { useAppSelector } from '../store/hooks';
import { selectHasSyncFailed } from '../store/persistence/syncSlice';
import { selectSavedRoutes, type SavedRoute } from '../store/savedRoutesSlice';
import { spacing } from '../styles/tokens';

/** Screens of rows that stay mounted. FlatList's default of 21 would hold about 140 swipeable rows. */
const LIST_WINDOW_SIZE = 5;

export function SavedRoutesScreen() {
  const navigation = useNavigation();
  const savedRoutes = useAppSelector(selectSavedRoutes);
  const hasSyncFailed = useAppSelector(state => selectHasSyncFailed(state, 'savedRoutes'));
  const [dialog, setDialog] = useState<{ savedRoute: SavedRoute; initialPrompt: Prompt } | null>(
    null,
  );

  const openRoute = useCallback(
    ({ id }: SavedRoute) => navigation.navigate('RouteDetails', { savedRouteId: id }),
    [navigation],
  );
  const openDialog = useCallback(
    (savedRoute: SavedRoute, initialPrompt: Prompt) => setDialog({ savedRoute, initialPrompt }),
    [],
  );

  return (
    <View style={styles.screen}>
      <ScreenHeader title="Saved Routes" />
      <FlatList
        data={savedRoutes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SavedRouteRow savedRoute={item} onOpen={openRoute} onPrompt={openDialog} />
        )}
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={styles.content}
        ListHeaderComponent={hasSyncFailed ? StorageNotice : null}
        ListHeaderComponentStyle={styles.notice}
        ListEmptyComponent={
          <EmptyState
            icon={Bookmark}
            title="No saved routes"
            message="Save a route from its details page."
          >
            <Button
              label="Find a place"
              icon={Search}
              variant="tonal"
              onPress={() => navigation.navigate('Search', { target: 'map' })}
            />
          </EmptyState>
        }
      />
      {dialog && <SavedRouteDialog {...dialog} onClose={() => setDialog(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  notice: { marginBottom: spacing.md },
});
