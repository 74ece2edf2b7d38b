import Flag from 'lucide-react-native/icons/flag';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';
import { isWithinArrivalRadius } from '../../guidance/progress';
import { useOverlayFocus } from '../../hooks/useOverlayFocus';
import { useStyles } from '../../hooks/useStyles';
import { selectSession } from '../../store/guidance/sessionSlice';
import { selectUnits } from '../../store/settingsSlice';
import type { RootState } from '../../store/types';
import type { Theme } from '../../styles/theme';
import { radii, shadows, spacing } from '../../styles/tokens';
import { formatDirection, formatDistance, formatDuration, joinDetails } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconBadge } from '../common/IconBadge';
import { Title } from '../common/Title';
import { useGuidanceSelector } from './useGuidanceSelector';

interface ArrivedCardProps {
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

function selectArrival(state: RootState) {
  const session = selectSession(state);
  if (!session?.lastAccurateFix) {
    return null;
  }
  const { route, lastAccurateFix: fix, earlierDistanceM, isResumed, startedAtMs } = session;
  const units = selectUnits(state);
  return {
    name: route.destination.name,
    directionText: isWithinArrivalRadius(fix, route.destination)
      ? null
      : `It’s ${formatDirection(fix, route.destination, units)} of you`,
    tripText: joinDetails(
      formatDistance(earlierDistanceM + route.distanceM, units),
      !isResumed && formatDuration((fix.ts - startedAtMs) / 1000),
    ),
  };
}

export function ArrivedCard({ onClose, onHeightChange }: ArrivedCardProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const headingProps = useOverlayFocus();
  const arrival = useGuidanceSelector(selectArrival, shallowEqual);
  if (!arrival) {
    return null;
  }
  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(Math.round(nativeEvent.layout.height))}
      style={[styles.card, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
    >
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <IconBadge icon={Flag} isLarge />
        <Title {...headingProps} variant="screenTitle" style={[styles.text, styles.title]}>
          Arrived
        </Title>
        <AppText variant="bodyStrong" style={styles.text}>
          {arrival.name}
        </AppText>
        {arrival.directionText !== null && (
          <AppText style={styles.text}>{arrival.directionText}</AppText>
        )}
        <AppText variant="secondary" color="secondaryText" style={styles.text}>
          {arrival.tripText}
        </AppText>
      </ScrollView>
      <Button label="Back to Map" onPress={onClose} />
    </View>
  );
}

const createStyles = ({ floating }: Theme) =>
  StyleSheet.create({
    card: {
      ...floating,
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      maxHeight: '75%',
      paddingHorizontal: spacing.lg,
      borderLeftWidth: 0,
      borderRightWidth: 0,
      borderBottomWidth: 0,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      boxShadow: shadows.sheet,
    },
    content: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
    title: { marginTop: spacing.xs },
    text: { textAlign: 'center' },
  });
