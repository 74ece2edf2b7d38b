import type { RouteOption } from '@northstep/core';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isAccurateFix } from '../../guidance/fixFilter';
import { computeRemaining, getInstruction, type Deviation } from '../../guidance/instruction';
import { isOffRoute } from '../../guidance/progress';
import type { Fix } from '../../services/location';
import { selectIsForeground } from '../deviceSlice';
import type { RootState } from '../types';
import { getRouteGeometry, selectSession } from './sessionSlice';

/** The session as the product specification defines it. */
export interface NavSession {
  state: 'idle' | 'navigating' | 'paused_camera' | 'rerouting' | 'arrived';
  routeId: string | null;
  currentStep: number;
  lastFix: Fix | null;
  remainingM: number;
  cameraPausedUntil: number | null;
}

/** Each fix makes new arguments, so only the last result is worth keeping. */
const LAST_RESULT_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

export function selectActiveRoute(state: RootState): RouteOption | null {
  return selectSession(state)?.route ?? null;
}

export function selectHasArrived(state: RootState): boolean {
  return selectSession(state)?.progress.hasArrived ?? false;
}

/** True from Start until Stop or arrival. */
export function selectIsNavigating(state: RootState): boolean {
  return selectSession(state) !== null && !selectHasArrived(state);
}

export function selectIsGuidingOnScreen(state: RootState): boolean {
  return selectIsNavigating(state) && selectIsForeground(state);
}

export function selectIsCameraPaused(state: RootState): boolean {
  return (selectSession(state)?.cameraPausedUntil ?? null) !== null;
}

export function selectDeviation(state: RootState): Deviation | null {
  const session = selectSession(state);
  if (!session || session.progress.hasArrived) {
    return null;
  }
  if (session.isJoiningRoute) {
    return 'joining';
  }
  return isOffRoute(session.progress) ? (session.rerouteFailure ?? 'rerouting') : null;
}

export function selectSignal(state: RootState): 'waiting' | 'weak' | 'good' {
  const fix = selectSession(state)?.lastFix;
  if (!fix) {
    return 'waiting';
  }
  return isAccurateFix(fix) ? 'good' : 'weak';
}

/** The next instruction on the loaded route. It applies only while `selectDeviation` is null. */
export const selectInstruction = createSelector(
  [selectSession],
  session =>
    session && getInstruction(session.route, getRouteGeometry(session.route), session.progress),
  LAST_RESULT_ONLY,
);

export const selectRemaining = createSelector(
  [selectSession],
  session => session && computeRemaining(getRouteGeometry(session.route), session.progress),
  LAST_RESULT_ONLY,
);

/** A camera pause and a reroute can coincide; the reroute takes precedence. */
function selectNavState(state: RootState): NavSession['state'] {
  if (!selectIsNavigating(state)) {
    return selectHasArrived(state) ? 'arrived' : 'idle';
  }
  if (selectDeviation(state) === 'rerouting') {
    return 'rerouting';
  }
  return selectIsCameraPaused(state) ? 'paused_camera' : 'navigating';
}

export const selectNavSession = createSelector(
  [selectSession, selectNavState, selectRemaining],
  (session, state, remaining): NavSession => ({
    state,
    routeId: session?.route.id ?? null,
    currentStep: session?.progress.stepIndex ?? 0,
    lastFix: session?.lastFix ?? null,
    remainingM: Math.round(remaining?.distanceM ?? 0),
    cameraPausedUntil: session?.cameraPausedUntil ?? null,
  }),
  LAST_RESULT_ONLY,
);
