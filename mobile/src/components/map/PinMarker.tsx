import type { LatLon } from '@northstep/core';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { sizes } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { MARKER_Z_INDEXES } from './zIndexes';

const PIN_SIZE_PT = { width: 42, height: 50 };
const PIN_OUTLINE_PATH = 'M21 48.5 7.6 34.4a19 19 0 1 1 26.8 0Z';

interface PinMarkerProps {
  position: LatLon;
  icon: LucideIcon;
  label: string;
}

/** The large pin of a selected place or a destination. Its tip is on `position`. */
export function PinMarker({ position, icon, label }: PinMarkerProps) {
  const { map } = useServices();
  const { colors } = useTheme();
  return (
    <map.Marker
      key={`${label} ${colors.primary}`}
      position={position}
      anchor="bottom"
      zIndex={MARKER_Z_INDEXES.pin}
      accessibilityLabel={label}
    >
      <View style={PIN_SIZE_PT}>
        <Svg {...PIN_SIZE_PT}>
          <Path
            d={PIN_OUTLINE_PATH}
            fill={colors.primary}
            stroke={colors.routeCasing}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
        <View style={styles.head}>
          <Icon icon={icon} color="onPrimary" size={sizes.smallIcon} />
        </View>
      </View>
    </map.Marker>
  );
}

const styles = StyleSheet.create({
  head: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: PIN_SIZE_PT.width,
    height: PIN_SIZE_PT.width,
  },
});
