import { listCorners } from '@northstep/core';
import { isAnyOf } from '@reduxjs/toolkit';
import { appStarted } from './actions';
import {
  BROWSE_ZOOM,
  browsingCleared,
  PLACE_ZOOM,
  selectCategoryRequest,
  framingRequested,
  openingViewFramed,
  selectIsOpeningView,
  selectSelectedPlace,
} from './browseSlice';
import { connectionChanged } from './deviceSlice';
import { geoQueries } from './geoQueries';
import { sessionStarted, sessionStopped } from './guidance/actions';
import { selectLastFix } from './guidance/locationSlice';
import type { RootState, StartAppListening } from './types';

/** Category results are framed with this many of the nearest places in view. */
const FRAMED_PLACE_COUNT = 8;

function selectCategoryPlaces(state: RootState) {
  const request = selectCategoryRequest(state);
  return request && geoQueries.endpoints.findPlacesByCategory.select(request)(state).data;
}

/** Frames the Map: on the covered area, the first fix, category results, and the user after a trip. */
export function startBrowseListeners(startListening: StartAppListening): void {
  startListening({
    matcher: isAnyOf(appStarted, connectionChanged),
    async effect(_action, { dispatch, getState }) {
      if (!selectIsOpeningView(getState())) {
        return;
      }
      const { data: coverage } = await dispatch(geoQueries.endpoints.getCoverage.initiate());
      if (coverage && selectIsOpeningView(getState())) {
        dispatch(openingViewFramed({ points: listCorners(coverage), maxZoom: BROWSE_ZOOM }));
      }
    },
  });

  startListening({
    predicate: (_action, state) => selectIsOpeningView(state) && selectLastFix(state) !== null,
    effect(_action, { dispatch, getState }) {
      dispatch(framingRequested({ points: [selectLastFix(getState())!], maxZoom: BROWSE_ZOOM }));
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectCategoryPlaces(state) !== selectCategoryPlaces(previousState),
    effect(_action, { dispatch, getState }) {
      const request = selectCategoryRequest(getState());
      const places = selectCategoryPlaces(getState());
      if (request && places?.length && !selectSelectedPlace(getState())) {
        const points = [request.near, ...places.slice(0, FRAMED_PLACE_COUNT)];
        dispatch(framingRequested({ points, maxZoom: PLACE_ZOOM }));
      }
    },
  });

  startListening({
    actionCreator: sessionStarted,
    effect(_action, { dispatch }) {
      dispatch(browsingCleared());
    },
  });

  startListening({
    actionCreator: sessionStopped,
    effect(_action, { dispatch, getState }) {
      const fix = selectLastFix(getState());
      // A place that a link opened during the session keeps its framing.
      if (fix && !selectSelectedPlace(getState())) {
        dispatch(framingRequested({ points: [fix], maxZoom: BROWSE_ZOOM }));
      }
    },
  });
}
