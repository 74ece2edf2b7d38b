import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  recentSearchDeleted,
  recentSearchesCleared,
  selectRecentSearches,
  type RecentSearch,
} from '../../store/recentSearchesSlice';
import { sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { ListRow } from './ListRow';

export function RecentSearches({ onSelect }: { onSelect: (recentSearch: RecentSearch) => void }) {
  const dispatch = useAppDispatch();
  const recentSearches = useAppSelector(selectRecentSearches);
  if (recentSearches.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title="Find a place"
        message="Type a name, an address or a word like “coffee”."
      />
    );
  }
  return (
    <>
      <View style={styles.header}>
        <AppText variant="cardTitle" role="heading">
          Recent
        </AppText>
        <Touchable
          label="Clear all"
          onPress={() => dispatch(recentSearchesCleared())}
          style={styles.clearButton}
        >
          <AppText variant="label" color="primary">
            Clear all
          </AppText>
        </Touchable>
      </View>
      {recentSearches.map(recentSearch => (
        <ListRow
          key={recentSearch.id}
          icon={Clock}
          isIconMuted
          label={recentSearch.query}
          onPress={() => onSelect(recentSearch)}
          trailingButton={
            <IconButton
              icon={X}
              color="secondaryText"
              label={`Delete ${recentSearch.query}`}
              onPress={() => dispatch(recentSearchDeleted(recentSearch.id))}
            />
          }
        >
          <AppText variant="bodyStrong">{recentSearch.query}</AppText>
        </ListRow>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
  },
  clearButton: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
});
