import type { RouteOption } from '@northstep/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ArrivedCard } from '../components/guidance/ArrivedCard';
import { GuidanceBanner } from '../components/guidance/GuidanceBanner';
import { LocationNotice } from '../components/guidance/LocationNotice';
import { MapControls } from '../components/guidance/MapControls';
import { NavigationMap } from '../components/guidance/NavigationMap';
import { StopGuard } from '../components/guidance/StopGuard';
import { TripSheet } from '../components/guidance/TripSheet';
import { useCameraController } from '../components/guidance/useCameraController';
import { useGuidanceSelector } from '../components/guidance/useGuidanceSelector';
import { useAccessibility } from '../hooks/useAccessibility';
import { sessionStopped } from '../store/guidance/actions';
import { selectLocationStatus } from '../store/guidance/locationSlice';
import { selectActiveRoute, selectHasArrived } from '../store/guidance/selectors';
import { useAppDispatch } from '../store/hooks';
import { spacing } from '../styles/tokens';

/** Kept free for the banner whatever its text is, so that a new instruction does not shift the map. */
const BANNER_SPACE_PT = 160;
const MAX_BANNER_SPACE_RATIO = 0.35;

export function NavigationScreen() {
  const route = useGuidanceSelector(selectActiveRoute);
  return (
    <View style={styles.screen}>
      {route && <NavigationContent route={route} />}
      <StopGuard />
    </View>
  );
}

function NavigationContent({ route }: { route: RouteOption }) {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const { fontScale } = useAccessibility();
  const hasArrived = useGuidanceSelector(selectHasArrived);
  const hasLocation = useGuidanceSelector(selectLocationStatus) === 'granted';
  const { camera, mapRef } = useCameraController(route, frame.height);
  const [bottomHeight, setBottomHeight] = useState(0);
  const bannerBottom =
    insets.top + Math.min(BANNER_SPACE_PT * fontScale, frame.height * MAX_BANNER_SPACE_RATIO);
  const stopSession = () => dispatch(sessionStopped());

  return (
    <>
      <NavigationMap
        ref={mapRef}
        route={route}
        camera={camera}
        paddingTop={hasArrived ? insets.top : bannerBottom}
        paddingBottom={bottomHeight}
      />
      {hasArrived ? (
        <ArrivedCard onClose={stopSession} onHeightChange={setBottomHeight} />
      ) : (
        <>
          <View style={[styles.banner, { top: insets.top + spacing.sm }]}>
            {hasLocation ? <GuidanceBanner /> : <LocationNotice message="Guidance is paused." />}
          </View>
          <View
            pointerEvents="box-none"
            style={[styles.controls, { bottom: bottomHeight + spacing.xl }]}
          >
            <MapControls onRecenter={camera.recenter} />
          </View>
          <View pointerEvents="box-none" style={[StyleSheet.absoluteFill, { top: bannerBottom }]}>
            <TripSheet
              route={route}
              onFitRoute={camera.fitRoute}
              onStop={stopSession}
              onRestingHeightChange={setBottomHeight}
            />
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: { position: 'absolute', left: spacing.md, right: spacing.md },
  controls: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
