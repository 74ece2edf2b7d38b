import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useStyles } from '../../../hooks/useStyles';
import type { SavedRoute } from '../../../store/savedRoutesSlice';
import type { Theme } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';
import { SavedRouteCard } from './SavedRouteCard';

interface SavedRouteRowProps {
  savedRoute: SavedRoute;
  onOpen: (savedRoute: SavedRoute) => void;
  onPrompt: (savedRoute: SavedRoute, prompt: 'menu' | 'delete') => void;
}

/** A card that reveals Delete when it is swiped to the left. Its menu offers the same action. */
export const SavedRouteRow = memo(function SavedRouteRowComponent({
  savedRoute,
  onOpen,
  onPrompt,
}: SavedRouteRowProps) {
  const styles = useStyles(createStyles);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function showPrompt(prompt: 'menu' | 'delete') {
    swipeableRef.current?.close();
    onPrompt(savedRoute, prompt);
  }

  // Swipeable measures the action when a drag starts, so it is always laid out.
  const renderDeleteAction = () => (
    <View aria-hidden={!isSwiped} style={!isSwiped && styles.hidden}>
      <Touchable
        label={`Delete ${savedRoute.name}`}
        disabled={!isSwiped}
        onPress={() => showPrompt('delete')}
        style={styles.deleteAction}
      >
        <Icon icon={Trash} color="onDestructive" />
        <AppText variant="label" color="onDestructive">
          Delete
        </AppText>
      </Touchable>
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillOpen={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={[styles.container, isSwiped && styles.swipedContainer]}
    >
      <SavedRouteCard
        savedRoute={savedRoute}
        // A tap on a swiped card only closes it.
        onOpen={() => !isSwiped && onOpen(savedRoute)}
        onOpenMenu={() => showPrompt('menu')}
      />
    </Swipeable>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { marginBottom: spacing.md, borderRadius: radii.card },
    swipedContainer: { backgroundColor: colors.destructive },
    hidden: { opacity: 0 },
    deleteAction: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.xl,
    },
  });
