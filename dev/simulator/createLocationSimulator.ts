import {
  buildPath,
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  interpolatePoint,
  type LatLon,
  type Path,
} from '@northstep/core';
import type { Unsubscribe } from '@northstep/mobile/src/services/device';
import {
  LocationError,
  type CompassService,
  type Fix,
  type LocationPermission,
  type LocationService,
} from '@northstep/mobile/src/services/location';

export const FIX_INTERVAL_MS = 1000;
export const WALKING_SPEED_MPS = 1.4;
export const DEFAULT_ACCURACY_M = 5;
export const DEVIATION_START_M = 60;
export const DEVIATION_END_M = 100;
const DEVIATION_SPEED_MPS = 3;

export interface SimulatorState {
  position: LatLon;
  accuracyM: number;
  /** Direction of the last movement. */
  courseDeg: number | null;
  /** null simulates a phone without a compass. */
  compassHeadingDeg: number | null;
  speedMps: number;
  isMoving: boolean;
  permission: LocationPermission;
  isLocationEnabled: boolean;
}

export interface LocationSimulator {
  location: LocationService;
  compass: CompassService;
  /** Returns the same object until the state changes, as useSyncExternalStore requires. */
  getState(): SimulatorState;
  subscribe(onChange: () => void): Unsubscribe;
  /** Ends any movement and sends one fix. */
  setPosition(position: LatLon, accuracyM?: number): void;
  /** Sends one fix and keeps any movement going. */
  setAccuracy(accuracyM: number): void;
  /** Moves along two or more points from the first, with one fix per FIX_INTERVAL_MS. */
  followPath(points: readonly LatLon[], speedMps?: number): void;
  setSpeed(speedMps: number): void;
  pause(): void;
  resume(): void;
  /** Jumps DEVIATION_START_M to the right of the course and moves on to DEVIATION_END_M. */
  leaveRoute(): void;
  /** Movement turns the compass to the course, unless the heading is null. */
  setCompassHeading(headingDeg: number | null): void;
  /** Sets the result of both checkPermission and requestPermission. */
  setPermission(permission: LocationPermission): void;
  setLocationEnabled(isEnabled: boolean): void;
}

interface Movement {
  path: Path;
  offsetM: number;
  /** Overrides SimulatorState.speedMps. */
  fixedSpeedMps?: number;
}

/** Simulates a phone's GPS and compass. Like a real phone, it sends no fixes while stationary. */
export function createLocationSimulator(initialPosition: LatLon): LocationSimulator {
  const stateListeners = new Set<() => void>();
  const positionListeners = new Set<() => void>();
  const headingListeners = new Set<() => void>();
  let movement: Movement | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;
  let state: SimulatorState = {
    position: initialPosition,
    accuracyM: DEFAULT_ACCURACY_M,
    courseDeg: null,
    compassHeadingDeg: 0,
    speedMps: WALKING_SPEED_MPS,
    isMoving: false,
    permission: 'granted',
    isLocationEnabled: true,
  };

  function updateState(changes: Partial<SimulatorState>, affectedListeners: Set<() => void>[]) {
    state = { ...state, ...changes };
    for (const listeners of [stateListeners, ...affectedListeners]) {
      [...listeners].forEach(listener => listener());
    }
  }

  function readLocation(): Fix | LocationError {
    if (state.permission === 'denied' || state.permission === 'blocked') {
      return new LocationError('permission');
    }
    if (!state.isLocationEnabled) {
      return new LocationError('disabled');
    }
    const { position, accuracyM, courseDeg } = state;
    return {
      lat: position.lat,
      lon: position.lon,
      accuracyM,
      headingDeg: courseDeg,
      ts: Date.now(),
    };
  }

  function moveTo(position: LatLon) {
    const courseDeg =
      computeDistanceM(state.position, position) > 0
        ? computeBearingDeg(state.position, position)
        : state.courseDeg;
    const compassHeadingDeg = state.compassHeadingDeg === null ? null : (courseDeg ?? 0);
    updateState({ position, courseDeg, compassHeadingDeg }, [headingListeners, positionListeners]);
  }

  function advanceMovement() {
    if (!movement) {
      return;
    }
    movement.offsetM += ((movement.fixedSpeedMps ?? state.speedMps) * FIX_INTERVAL_MS) / 1000;
    const { path, offsetM } = movement;
    if (offsetM >= path.lengthM) {
      movement = null;
      pause();
    }
    moveTo(interpolatePoint(path, offsetM));
  }

  function pause() {
    clearInterval(timer);
    updateState({ isMoving: false }, []);
  }

  function resume() {
    clearInterval(timer);
    if (movement) {
      timer = setInterval(advanceMovement, FIX_INTERVAL_MS);
      updateState({ isMoving: true }, []);
    }
  }

  function startMovement(points: readonly LatLon[], fixedSpeedMps?: number) {
    movement = { path: buildPath(points), offsetM: 0, fixedSpeedMps };
    resume();
    updateState({ position: interpolatePoint(movement.path, 0) }, [positionListeners]);
  }

  return {
    location: {
      checkPermission: async () => state.permission,
      requestPermission: async () => state.permission,
      watchPosition: (_profile, onFix, onError) =>
        startWatch(positionListeners, () => {
          const result = readLocation();
          return result instanceof LocationError ? onError(result) : onFix(result);
        }),
      async getPreciseFix() {
        const result = readLocation();
        if (result instanceof LocationError) {
          throw result;
        }
        return result;
      },
    },
    compass: {
      watchHeading: onHeading =>
        startWatch(headingListeners, () => {
          if (state.compassHeadingDeg !== null) {
            onHeading(state.compassHeadingDeg);
          }
        }),
    },
    getState: () => state,
    subscribe(onChange) {
      stateListeners.add(onChange);
      return () => stateListeners.delete(onChange);
    },
    setPosition(position, accuracyM = DEFAULT_ACCURACY_M) {
      movement = null;
      pause();
      updateState({ position, accuracyM, courseDeg: null }, [positionListeners]);
    },
    setAccuracy: accuracyM => updateState({ accuracyM }, [positionListeners]),
    followPath(points, speedMps = state.speedMps) {
      updateState({ speedMps }, []);
      startMovement(points);
    },
    setSpeed: speedMps => updateState({ speedMps }, []),
    pause,
    resume,
    leaveRoute() {
      const bearingDeg = (state.courseDeg ?? 0) + 90;
      const points = [DEVIATION_START_M, DEVIATION_END_M].map(distanceM =>
        computeDestination(state.position, bearingDeg, distanceM),
      );
      startMovement(points, DEVIATION_SPEED_MPS);
    },
    setCompassHeading: compassHeadingDeg => updateState({ compassHeadingDeg }, [headingListeners]),
    setPermission: permission => updateState({ permission }, [positionListeners]),
    setLocationEnabled: isLocationEnabled =>
      updateState({ isLocationEnabled }, [positionListeners]),
  };
}

/** Registers `listener` and calls it once asynchronously, as a native watch does. */
function startWatch(listeners: Set<() => void>, listener: () => void): Unsubscribe {
  listeners.add(listener);
  void Promise.resolve().then(() => listeners.has(listener) && listener());
  return () => listeners.delete(listener);
}
