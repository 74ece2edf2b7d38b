import { useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { selectIsForeground } from '../../store/deviceSlice';
import { selectRemaining } from '../../store/guidance/selectors';
import { useAppStore } from '../../store/hooks';
import { selectUnits } from '../../store/settingsSlice';
import type { RootState } from '../../store/types';
import { formatClockTime, formatDistance, formatDuration, joinDetails } from '../../utils/format';
import { AppText } from '../common/AppText';
import { useGuidanceSelector } from './useGuidanceSelector';

const MINUTE_MS = 60_000;
/** Below this width the buttons beside the summary move to their own row. */
const MIN_WIDTH_PT = 110;
const MAX_DURATION_FONT_SCALE = 1.25;

function selectSummary(state: RootState) {
  const { distanceM = 0, durationSec = 0 } = selectRemaining(state) ?? {};
  return {
    minuteCount: Math.max(1, Math.round(durationSec / 60)),
    distanceText: formatDistance(distanceM, selectUnits(state)),
  };
}

/** A stationary phone sends no fixes, yet its arrival time moves on. */
function useMinuteRender(): void {
  const store = useAppStore();
  const [, render] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(() => selectIsForeground(store.getState()) && render(), MINUTE_MS);
    return () => clearInterval(timer);
  }, [store]);
}

export function RemainingSummary() {
  const { minuteCount, distanceText } = useGuidanceSelector(selectSummary, shallowEqual);
  useMinuteRender();
  const durationText = formatDuration(minuteCount * 60);
  const arrivalText = formatClockTime(new Date(Date.now() + minuteCount * MINUTE_MS));
  return (
    <View accessible style={styles.container}>
      <AppText
        variant="screenTitle"
        color="primary"
        maxFontSizeMultiplier={MAX_DURATION_FONT_SCALE}
      >
        {durationText}
      </AppText>
      <AppText variant="secondary" color="secondaryText">
        {joinDetails(distanceText, `arrive\u00A0${arrivalText}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, flexBasis: MIN_WIDTH_PT } });
