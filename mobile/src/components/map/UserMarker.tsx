import type { LatLon } from '@northstep/core';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { selectLastFix } from '../../store/guidance/locationSlice';
import { useAppSelector } from '../../store/hooks';
import type { Theme } from '../../styles/theme';
import { MARKER_Z_INDEXES } from './zIndexes';

const USER_MARKER_DIAMETER_PT = 18;
const HALO_DIAMETER_PT = 36;
const OUTLINE_WIDTH_PT = 3;

export function UserDot() {
  const styles = useStyles(createStyles);
  return <View testID="user-dot" style={styles.dot} />;
}

/** The blue marker: a screen-space view, so its size does not depend on the zoom. */
export function UserMarker({ position }: { position: LatLon }) {
  const { map } = useServices();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <map.Marker
      key={colors.userMarkerHalo}
      position={position}
      anchor="center"
      zIndex={MARKER_Z_INDEXES.user}
      accessibilityLabel="Your location"
    >
      <View style={styles.halo}>
        <UserDot />
      </View>
    </map.Marker>
  );
}

/** Subscribes to the last fix itself, so that a fix renders nothing else. */
export function LastFixMarker() {
  const fix = useAppSelector(selectLastFix);
  return fix && <UserMarker position={fix} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    halo: {
      alignItems: 'center',
      justifyContent: 'center',
      width: HALO_DIAMETER_PT,
      height: HALO_DIAMETER_PT,
      borderRadius: HALO_DIAMETER_PT / 2,
      backgroundColor: colors.userMarkerHalo,
    },
    dot: {
      width: USER_MARKER_DIAMETER_PT,
      height: USER_MARKER_DIAMETER_PT,
      borderRadius: USER_MARKER_DIAMETER_PT / 2,
      borderWidth: OUTLINE_WIDTH_PT,
      borderColor: colors.markerOutline,
      backgroundColor: colors.userMarker,
    },
  });
