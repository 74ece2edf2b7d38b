import { formatCoordinates, type Category, type LatLon, type Place } from '@northstep/core';
import { formatShareText } from '../utils/shareText';
import {
  BROWSE_ZOOM,
  browsingCleared,
  categorySearched,
  framingRequested,
  placeResolved,
  placeSelected,
  selectCategoryRequest,
} from './browseSlice';
import { selectCamera } from './cameraSlice';
import { geoQueries } from './geoQueries';
import { selectLastFix } from './guidance/locationSlice';
import { requestPreciseFix } from './guidance/locationThunks';
import { toastShown } from './toastSlice';
import type { AppThunk } from './types';

/** Opens Place Detail for `point` at once, and adds its address when the server answers. */
export function dropPin(
  { lat, lon }: LatLon,
  label: string | null = null,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const id = `pin:${formatCoordinates({ lat, lon })}`;
    const pin: Place = {
      id,
      name: label ?? 'Dropped pin',
      address: '',
      category: null,
      lat,
      lon,
      source: 'search',
    };
    dispatch(placeSelected(pin));
    const { data: nearest } = await dispatch(
      geoQueries.endpoints.reverseGeocode.initiate({ lat, lon }, { subscribe: false }),
    );
    // Far from any address or street, the server has only the coordinates and no category.
    if (nearest?.category) {
      const fullAddress = [nearest.name, nearest.address].filter(Boolean).join(', ');
      const details = label
        ? { address: fullAddress }
        : { name: nearest.name, address: nearest.address };
      dispatch(placeResolved({ ...pin, ...details }));
    }
  };
}

export function searchCategoryAtMapCenter(category: Category): AppThunk {
  return (dispatch, getState) => {
    const center = selectCamera(getState())?.center ?? selectLastFix(getState());
    if (center) {
      dispatch(categorySearched({ category, near: { lat: center.lat, lon: center.lon } }));
    } else {
      dispatch(toastShown({ kind: 'error', message: 'Move the map to an area first.' }));
    }
  };
}

export function toggleCategory(category: Category): AppThunk {
  return (dispatch, getState) => {
    if (selectCategoryRequest(getState())?.category === category) {
      dispatch(browsingCleared());
    } else {
      dispatch(searchCategoryAtMapCenter(category));
    }
  };
}

export function recenterOnUser(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const fix = selectLastFix(getState()) ?? (await dispatch(requestPreciseFix()));
    if (!fix) {
      dispatch(toastShown({ kind: 'error', message: 'Couldn’t find your location.' }));
      return;
    }
    const zoom = selectCamera(getState())?.zoom ?? BROWSE_ZOOM;
    dispatch(framingRequested({ points: [fix], maxZoom: Math.max(zoom, BROWSE_ZOOM) }));
  };
}

export function sharePlace(place: Place): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { share }) => {
    try {
      await share.shareText(formatShareText(place.name, place));
    } catch {
      dispatch(toastShown({ kind: 'error', message: 'Couldn’t share this place. Try again.' }));
    }
  };
}
