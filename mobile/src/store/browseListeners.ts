import { isAnyOf } from '@reduxjs/toolkit';
import { listCorners } from '../utils/bounds';
import { appStarted } from './actions';
import {
  BROWSE_ZOOM,
  browsingCleared,
  PLACE_ZOOM,
  categorySearched,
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
import type { StartAppListening } from './types';

/** Category results are framed with this many of the nearest places in view. */
const FRAMED_PLACE_COUNT = 8;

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
    actionCreator: categorySearched,
    async effect({ payload: request }, { dispatch, getState }) {
      const { data: places = [] } = await dispatch(
        geoQueries.endpoints.findPlacesByCategory.initiate(request, { subscribe: false }),
      );
      const isShowingResults =
        selectCategoryRequest(getState()) === request && !selectSelectedPlace(getState());
      if (places.length > 0 && isShowingResults) {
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
