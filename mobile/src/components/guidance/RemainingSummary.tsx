import { useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { selectIsForeground } from '../../store/deviceSlice';
import { selectRemaining } from '../../store/guidance/selectors';
import { useAppStore } from '../../store/hooks';
import { selectUnits } from '../../store/settingsSlice';
import type { RootState } from '../../store/types';
import { formatClockTime, formatDistance, formatDuration, joinDetails } from '../../utils/format';
import { AppText } from '../common/AppText';
import { useGuidanceSelector } from './useGuidanceSelector';

const MINUTE_MS = 60_000;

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
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const details = [distanceText, isLargeText ? arrivalText : `arrive ${arrivalText}`];
  return (
    <View accessible style={styles.container}>
      <AppText
        variant={isLargeText ? 'cardTitle' : 'screenTitle'}
        color="primary"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {durationText}
      </AppText>
      <AppText variant={isLargeText ? 'caption' : 'secondary'} color="secondaryText">
        {isNarrow ? details.join('\n') : joinDetails(...details)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
