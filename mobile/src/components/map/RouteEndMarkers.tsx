import type { Place } from '@northstep/core';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import type { Theme } from '../../styles/theme';
import { PinMarker } from './PinMarker';
import { MARKER_Z_INDEXES } from './zIndexes';

const RING_DIAMETER_PT = 16;

export function OriginRing() {
  const styles = useStyles(createStyles);
  return <View style={styles.ring} />;
}

export function OriginMarker({ place }: { place: Place }) {
  const { map } = useServices();
  const { colors } = useTheme();
  return (
    <map.Marker
      key={colors.text}
      position={place}
      anchor="center"
      zIndex={MARKER_Z_INDEXES.origin}
      accessibilityLabel={`Start: ${place.name}`}
    >
      <OriginRing />
    </map.Marker>
  );
}

export function DestinationMarker({ place }: { place: Place }) {
  return <PinMarker position={place} icon={Flag} label={`Destination: ${place.name}`} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    ring: {
      width: RING_DIAMETER_PT,
      height: RING_DIAMETER_PT,
      borderRadius: RING_DIAMETER_PT / 2,
      borderWidth: RING_DIAMETER_PT / 4,
      borderColor: colors.text,
      backgroundColor: colors.card,
    },
  });
