import type { RouteOption } from '@northstep/core';
import { createSlice, original, weakMapMemoize, type PayloadAction } from '@reduxjs/toolkit';
import { CAMERA_PAUSE_MS } from '../../guidance/camera';
import { isAccurateFix } from '../../guidance/fixFilter';
import {
  applyFix,
  createRouteProgress,
  isOffRoute,
  type RouteProgress,
} from '../../guidance/progress';
import { buildRouteGeometry } from '../../guidance/routeGeometry';
import type { Fix } from '../../services/location';
import { fixAccepted, sessionRerouted, sessionStarted, sessionStopped } from './actions';

export type RerouteFailure = 'no_connection' | 'refused';

export interface Session {
  route: RouteOption;
  progress: RouteProgress;
  /** The last fix since the session started. */
  lastFix: Fix | null;
  lastAccurateFix: Fix | null;
  /** True until the user reaches a route that they started away from. */
  isJoiningRoute: boolean;
  /** The trip began before `startedAtMs`, at a time that is not stored. */
  isResumed: boolean;
  startedAtMs: number;
  /** Distance covered on routes that a reroute replaced. */
  earlierDistanceM: number;
  lastRerouteAtMs: number | null;
  /** Why the last request failed, while the user is still off the route. */
  rerouteFailure: RerouteFailure | null;
  cameraPausedUntil: number | null;
}

/** Geometry stays outside the state, where Immer would freeze every vertex. */
export const getRouteGeometry = weakMapMemoize(buildRouteGeometry);

function applyFixToSession(session: Session, fix: Fix): Session {
  const progress = applyFix(session.progress, getRouteGeometry(session.route), fix);
  return {
    ...session,
    progress,
    lastFix: fix,
    lastAccurateFix: isAccurateFix(fix) ? fix : session.lastAccurateFix,
    isJoiningRoute: session.isJoiningRoute && progress.estimate.fix === null,
    rerouteFailure: isOffRoute(progress) ? session.rerouteFailure : null,
  };
}

/** The user has moved since the request, so the last fix is matched to the new route at once. */
function replaceRoute(session: Session, route: RouteOption): Session {
  const geometry = getRouteGeometry(route);
  const progress = createRouteProgress(geometry);
  const fix = session.lastAccurateFix;
  return {
    ...session,
    route,
    progress: fix ? applyFix(progress, geometry, fix) : progress,
    earlierDistanceM: session.earlierDistanceM + session.progress.estimate.offsetM,
    rerouteFailure: null,
  };
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { current: null as Session | null },
  reducers: {
    rerouteRequested({ current }, { payload: nowMs }: PayloadAction<number>) {
      if (current) {
        current.lastRerouteAtMs = nowMs;
      }
    },
    rerouteFailed({ current }, { payload }: PayloadAction<RerouteFailure>) {
      if (current) {
        current.rerouteFailure = payload;
      }
    },
    cameraPaused: {
      prepare: () => ({ payload: Date.now() + CAMERA_PAUSE_MS }),
      reducer({ current }, { payload: pausedUntilMs }: PayloadAction<number>) {
        if (current) {
          current.cameraPausedUntil = pausedUntilMs;
        }
      },
    },
    cameraResumed({ current }) {
      if (current) {
        current.cameraPausedUntil = null;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({
        current: {
          ...payload,
          progress: createRouteProgress(getRouteGeometry(payload.route)),
          lastFix: null,
          lastAccurateFix: null,
          earlierDistanceM: 0,
          lastRerouteAtMs: null,
          rerouteFailure: null,
          cameraPausedUntil: null,
        },
      }))
      .addCase(sessionStopped, () => ({ current: null }))
      .addCase(fixAccepted, (state, { payload: fix }) => {
        const { current } = original(state)!;
        if (current && !current.progress.hasArrived) {
          state.current = applyFixToSession(current, fix);
        }
      })
      .addCase(sessionRerouted, (state, { payload: route }) => {
        const { current } = original(state)!;
        state.current = current && replaceRoute(current, route);
      }),
  selectors: { selectSession: state => state.current },
});

export const { rerouteRequested, rerouteFailed, cameraPaused, cameraResumed } =
  sessionSlice.actions;
export const { selectSession } = sessionSlice.selectors;
