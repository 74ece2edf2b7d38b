import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { selectIsCameraPaused } from '../../store/guidance/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings, settingsChanged } from '../../store/settingsSlice';
import { shadows, sizes, spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { useGuidanceSelector } from './useGuidanceSelector';

/** The Recenter chip, shown while the camera is paused, and the mute button. */
export function MapControls({ onRecenter }: { onRecenter: () => void }) {
  const dispatch = useAppDispatch();
  const { isSpeechEnabled } = useAppSelector(selectSettings);
  const isLargeText = useIsLargeText();
  const isCameraPaused = useGuidanceSelector(selectIsCameraPaused);
  return (
    <View pointerEvents="box-none" style={styles.row}>
      <View pointerEvents="none" style={isLargeText ? styles.filler : styles.spacer} />
      {isCameraPaused && isLargeText && (
        <IconButton icon={LocateFixed} label="Recenter" variant="floating" onPress={onRecenter} />
      )}
      {isCameraPaused && !isLargeText && (
        <Button label="Recenter" icon={LocateFixed} onPress={onRecenter} style={styles.chip} />
      )}
      <IconButton
        icon={isSpeechEnabled ? Volume2 : VolumeX}
        label={isSpeechEnabled ? 'Mute spoken directions' : 'Unmute spoken directions'}
        variant="floating"
        onPress={() => dispatch(settingsChanged({ isSpeechEnabled: !isSpeechEnabled }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  // As wide as the mute button, which centres the chip.
  spacer: { flexShrink: 1, width: sizes.button },
  filler: { flex: 1 },
  chip: { minHeight: sizes.touchTarget, boxShadow: shadows.floating },
});
