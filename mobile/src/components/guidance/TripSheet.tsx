import type { RouteOption } from '@northstep/core';
import Route from 'lucide-react-native/icons/route';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { shareCurrentLocation } from '../../store/guidance/locationThunks';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { OsmCredit } from '../common/OsmCredit';
import { Sheet } from '../common/Sheet';
import { SHEET_HANDLE_HEIGHT_PT } from '../common/SheetChrome';
import { RemainingSteps } from './RemainingSteps';
import { RemainingSummary } from './RemainingSummary';

interface TripSheetProps {
  route: RouteOption;
  onFitRoute: () => void;
  onStop: () => void;
  onRestingHeightChange: (height: number) => void;
}

function ShareLocationButton() {
  const dispatch = useAppDispatch();
  const [isSharing, setIsSharing] = useState(false);

  async function shareLocation() {
    setIsSharing(true);
    await dispatch(shareCurrentLocation());
    setIsSharing(false);
  }

  return (
    <Button
      label="Share location"
      icon={Share2}
      variant="tonal"
      isBusy={isSharing}
      onPress={shareLocation}
    />
  );
}

/** The bottom bar, which pulls up to Share location and the remaining steps. */
export function TripSheet({ route, onFitRoute, onStop, onRestingHeightChange }: TripSheetProps) {
  const insets = useSafeAreaInsets();
  const [barSize, handleBarLayout] = useLayoutSize();
  const [isExpanded, setIsExpanded] = useState(false);
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, spacing.lg) };
  return (
    <Sheet
      label="steps"
      collapsedHeight={SHEET_HANDLE_HEIGHT_PT + barSize.height}
      onRestingHeightChange={onRestingHeightChange}
      onExpandedChange={setIsExpanded}
    >
      <View style={[styles.bar, bottomPadding]} onLayout={handleBarLayout}>
        <RemainingSummary />
        <View style={styles.buttons}>
          <IconButton icon={Route} label="Fit route" variant="tonal" onPress={onFitRoute} />
          <Button label="Stop" icon={X} variant="destructive" onPress={onStop} />
        </View>
      </View>
      <View aria-hidden={!isExpanded} style={[styles.details, bottomPadding]}>
        <ShareLocationButton />
        <AppText variant="cardTitle" role="heading" style={styles.heading}>
          To {route.destination.name}
        </AppText>
        <RemainingSteps steps={route.steps} />
        <OsmCredit />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  details: { paddingHorizontal: spacing.lg },
  heading: { marginTop: spacing.lg },
});
