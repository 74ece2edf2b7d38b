import type { RouteOption } from '@northstep/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../../hooks/useStyles';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../store/settingsSlice';
import type { Theme } from '../../../styles/theme';
import { radii, sizes, spacing, typography } from '../../../styles/tokens';
import { formatDistance, formatDuration, joinDetails } from '../../../utils/format';
import { TRAVEL_MODE_LABELS } from '../../../utils/labels';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';
import { TRAVEL_MODE_ICONS } from '../travelModes';

interface RouteCardProps {
  route: RouteOption;
  isFastest: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function RouteCard({ route, isFastest, isSelected, onPress }: RouteCardProps) {
  const styles = useStyles(createStyles);
  const units = useAppSelector(selectUnits);
  const duration = formatDuration(route.durationSec);
  const distance = formatDistance(route.distanceM, units);
  const details = joinDetails(
    route.viaStreet && `via ${route.viaStreet}`,
    isFastest && 'Fastest',
    route.hasStairs && 'Has stairs',
  );
  return (
    <Touchable
      role="radio"
      label={joinDetails(duration, distance, details, TRAVEL_MODE_LABELS[route.mode])}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Icon icon={TRAVEL_MODE_ICONS[route.mode]} color="primary" />
      <View style={styles.texts}>
        <AppText variant="secondary" color="secondaryText" style={styles.headline}>
          <AppText variant="cardTitle">{duration}</AppText> · {distance}
        </AppText>
        {details !== '' && (
          <AppText variant="secondary" color="secondaryText">
            {details}
          </AppText>
        )}
      </View>
      {isSelected && <Icon icon={CircleCheck} color="primary" />}
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.button,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
    },
    selectedCard: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
      boxShadow: `inset 0 0 0 1px ${colors.primary}`,
    },
    texts: { flex: 1 },
    headline: { lineHeight: typography.cardTitle.lineHeight },
  });
