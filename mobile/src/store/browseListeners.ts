import { isAnyOf } from '@reduxjs/toolkit';
import { listCorners } from '../utils/bounds';
import { appStarted } from './actions';
import {
  BROWSE_ZOOM,
  framingRequested,
  openingViewFramed,
  selectIsOpeningView,
} from './browseSlice';
import { connectionChanged } from './deviceSlice';
import { geoQueries } from './geoQueries';
import { selectLastFix } from './guidance/locationSlice';
import type { StartAppListening } from './types';

/** Opens the Map on the covered area, and on the user as soon as there is a fix. */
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
}
