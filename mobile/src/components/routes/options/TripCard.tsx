import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../../hooks/useStyles';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectTrip, tripModeChanged, tripReversed, type TripEnd } from '../../../store/tripSlice';
import type { Theme } from '../../../styles/theme';
import { radii, sizes, spacing } from '../../../styles/tokens';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Touchable } from '../../common/Touchable';
import { OriginRing } from '../../map/RouteEndMarkers';
import { UserDot } from '../../map/UserMarker';
import { TRAVEL_MODE_SEGMENTS } from '../travelModes';

/** The trip's two ends and its travel mode. */
export function TripCard() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { origin, destination, mode } = useAppSelector(selectTrip);
  return (
    <View style={styles.card}>
      <View style={styles.endsRow}>
        <IconButton icon={ArrowLeft} label="Back" onPress={() => navigation.goBack()} />
        <View style={styles.flexible}>
          <TripEndButton end="origin" name={origin?.name}>
            {origin ? <OriginRing /> : <UserDot />}
          </TripEndButton>
          <View style={styles.divider} />
          <TripEndButton end="destination" name={destination?.name}>
            <Icon icon={Flag} color="primary" size={sizes.smallIcon} />
          </TripEndButton>
        </View>
        <IconButton
          icon={ArrowUpDown}
          label="Swap start and destination"
          color="secondaryText"
          onPress={() => dispatch(tripReversed())}
        />
      </View>
      <View style={styles.modes}>
        <SegmentedControl
          label="Travel mode"
          segments={TRAVEL_MODE_SEGMENTS}
          value={mode}
          onChange={nextMode => dispatch(tripModeChanged(nextMode))}
        />
      </View>
    </View>
  );
}

interface TripEndButtonProps {
  end: TripEnd;
  name: string | undefined;
  /** The end's symbol. */
  children: ReactNode;
}

function TripEndButton({ end, name = 'Current location', children }: TripEndButtonProps) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <Touchable
      label={`${name}, change ${end === 'origin' ? 'start' : 'destination'}`}
      onPress={() => navigation.navigate('Search', { target: end })}
      style={styles.endButton}
    >
      <View style={styles.symbol}>{children}</View>
      <AppText
        variant={end === 'origin' ? 'body' : 'bodyStrong'}
        numberOfLines={1}
        style={styles.flexible}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors, floating }: Theme) =>
  StyleSheet.create({
    card: {
      ...floating,
      marginHorizontal: spacing.md,
      marginVertical: spacing.xs,
      borderRadius: radii.banner,
    },
    endsRow: { flexDirection: 'row', alignItems: 'center' },
    flexible: { flex: 1 },
    divider: { height: 1, backgroundColor: colors.border },
    endButton: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.touchTarget,
    },
    symbol: { alignItems: 'center', width: sizes.smallIcon },
    modes: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  });
