import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { computeRouteOutline } from '../../../export/routeOutline';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useStyles } from '../../../hooks/useStyles';
import { useAppSelector } from '../../../store/hooks';
import type { SavedRoute } from '../../../store/savedRoutesSlice';
import { selectUnwrittenRouteIds } from '../../../store/savedRoutesThunks';
import { selectUnits } from '../../../store/settingsSlice';
import type { Theme } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import { formatDate, formatDistance, joinDetails } from '../../../utils/format';
import { TRAVEL_MODE_LABELS } from '../../../utils/labels';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { Touchable } from '../../common/Touchable';
import { RouteOutlineView } from '../details/RouteOutlineView';
import { TRAVEL_MODE_ICONS } from '../travelModes';

const THUMBNAIL_SIZE_PT = { width: 72, height: 72 };

interface SavedRouteCardProps {
  savedRoute: SavedRoute;
  onOpen: () => void;
  onOpenMenu: () => void;
}

export function SavedRouteCard({ savedRoute, onOpen, onOpenMenu }: SavedRouteCardProps) {
  const { id, name, route, createdAt } = savedRoute;
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const units = useAppSelector(selectUnits);
  const isUnwritten = useAppSelector(state => selectUnwrittenRouteIds(state).includes(id));
  const outline = useMemo(
    () => computeRouteOutline(route.polyline, THUMBNAIL_SIZE_PT),
    [route.polyline],
  );
  const details = [TRAVEL_MODE_LABELS[route.mode], formatDistance(route.distanceM, units)];
  const dateText = isUnwritten ? 'Not saved yet' : formatDate(new Date(createdAt));

  return (
    <View style={styles.card}>
      <Touchable
        label={[name, ...details, dateText].join(', ')}
        onPress={onOpen}
        style={styles.summary}
      >
        {!isLargeText && (
          <View style={styles.thumbnail}>
            <RouteOutlineView outline={outline} />
          </View>
        )}
        <View style={styles.texts}>
          <AppText variant="cardTitle">{name}</AppText>
          <View style={styles.details}>
            <Icon icon={TRAVEL_MODE_ICONS[route.mode]} color="secondaryText" size={spacing.lg} />
            <AppText variant="secondary" color="secondaryText" style={styles.texts}>
              {joinDetails(...details)}
            </AppText>
          </View>
          <AppText variant="secondary" color={isUnwritten ? 'errorText' : 'secondaryText'}>
            {dateText}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={`More actions for ${name}`}
        color="secondaryText"
        onPress={onOpenMenu}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.card,
    },
    summary: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      paddingRight: 0,
    },
    thumbnail: { ...THUMBNAIL_SIZE_PT, overflow: 'hidden', borderRadius: radii.thumbnail },
    texts: { flex: 1 },
    details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  });
