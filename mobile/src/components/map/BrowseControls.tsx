import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import { useShareLocation } from '../../hooks/useShareLocation';
import { recenterOnUser } from '../../store/browseThunks';
import { selectLocationStatus } from '../../store/guidance/locationSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';

/** The Map's floating buttons. Without a location, LocationNotice takes their position. */
export function BrowseControls() {
  const dispatch = useAppDispatch();
  const locationStatus = useAppSelector(selectLocationStatus);
  const { isSharing, shareLocation } = useShareLocation();

  if (locationStatus !== 'granted' && locationStatus !== 'approximate') {
    return null;
  }
  return (
    <View pointerEvents="box-none" style={styles.column}>
      <IconButton
        icon={Share2}
        label="Share location"
        variant="floating"
        isBusy={isSharing}
        onPress={shareLocation}
      />
      <IconButton
        icon={LocateFixed}
        label="Recenter"
        variant="floating"
        onPress={() => dispatch(recenterOnUser())}
      />
    </View>
  );
}

const styles = StyleSheet.create({ column: { alignItems: 'flex-end', gap: spacing.md } });
