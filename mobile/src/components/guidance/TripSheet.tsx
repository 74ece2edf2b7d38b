import type { RouteOption } from '@northstep/core';
import Route from 'lucide-react-native/icons/route';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useShareLocation } from '../../hooks/useShareLocation';
import { useTheme } from '../../hooks/useTheme';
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
  const { isSharing, shareLocation } = useShareLocation();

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

function StopButton({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  if (!isLargeText) {
    return <Button label="Stop" icon={X} variant="destructive" onPress={onPress} />;
  }
  return (
    <IconButton
      icon={X}
      label="Stop"
      variant="tonal"
      color="onDestructive"
      onPress={onPress}
      style={{ backgroundColor: colors.destructive }}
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
      fillsParent
      collapsedHeight={SHEET_HANDLE_HEIGHT_PT + barSize.height}
      onRestingHeightChange={onRestingHeightChange}
      onExpandedChange={setIsExpanded}
    >
      <View style={[styles.bar, bottomPadding]} onLayout={handleBarLayout}>
        <RemainingSummary />
        <IconButton icon={Route} label="Fit route" variant="tonal" onPress={onFitRoute} />
        <StopButton onPress={onStop} />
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
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  details: { paddingHorizontal: spacing.lg },
  heading: { marginTop: spacing.lg },
});
