import type { RouteOption } from '@northstep/core';
import { createAction } from '@reduxjs/toolkit';
import type { Fix } from '../../services/location';

/** A fix that passed the profile's filters. One dispatch updates the position and the progress. */
export const fixAccepted = createAction<Fix>('guidance/fixAccepted');

/** With `isJoiningRoute`, the user is still on the way to the route, so being off it is expected. */
export const sessionStarted = createAction(
  'guidance/sessionStarted',
  (route: RouteOption, { isJoiningRoute = false, isResumed = false } = {}) => ({
    payload: { route, isJoiningRoute, isResumed, startedAtMs: Date.now() },
  }),
);

/** Stop, or leaving the Arrived card. */
export const sessionStopped = createAction('guidance/sessionStopped');

/** Carries the route that replaces the session's route. */
export const sessionRerouted = createAction<RouteOption>('guidance/sessionRerouted');

/** Dispatched once per session, directly after the fix that arrived. */
export const sessionArrived = createAction('guidance/sessionArrived');

/** The user tapped the banner. */
export const instructionRepeatRequested = createAction('guidance/instructionRepeatRequested');
