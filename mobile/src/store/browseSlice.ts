import { computeDistanceM, type CategoryRequest, type LatLon, type Place } from '@northstep/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Framing } from '../utils/mapCamera';

export const BROWSE_ZOOM = 16.5;
export const PLACE_ZOOM = 17.5;
/** A pan that ends this far from the last category search offers "Search this area". */
const SEARCH_AREA_MIN_DISTANCE_M = 150;

interface BrowseState {
  selectedPlace: Place | null;
  categoryRequest: CategoryRequest | null;
  isCategoryAreaStale: boolean;
  /** What the Map keeps in view. A gesture clears it. */
  framing: Framing | null;
  /** True until the user or the first fix moves the Map. */
  isOpeningView: boolean;
}

const initialState: BrowseState = {
  selectedPlace: null,
  categoryRequest: null,
  isCategoryAreaStale: false,
  framing: null,
  isOpeningView: true,
};

export const browseSlice = createSlice({
  name: 'browse',
  initialState,
  reducers: {
    placeSelected(state, { payload: place }: PayloadAction<Place>) {
      state.selectedPlace = place;
      state.framing = { points: [place], maxZoom: PLACE_ZOOM };
      state.isOpeningView = false;
    },
    /** Replaces the selected place's details without moving the map. */
    placeResolved(state, { payload: place }: PayloadAction<Place>) {
      if (state.selectedPlace?.id === place.id) {
        state.selectedPlace = place;
      }
    },
    placeClosed(state) {
      state.selectedPlace = null;
      state.framing = null;
    },
    categorySearched: (_state, { payload }: PayloadAction<CategoryRequest>) => ({
      ...initialState,
      categoryRequest: payload,
      isOpeningView: false,
    }),
    browsingCleared: () => ({ ...initialState, isOpeningView: false }),
    openingViewFramed(state, { payload }: PayloadAction<Framing>) {
      state.framing = payload;
    },
    framingRequested(state, { payload }: PayloadAction<Framing>) {
      state.framing = payload;
      state.isOpeningView = false;
    },
    mapGestureStarted(state) {
      state.framing = null;
      state.isOpeningView = false;
    },
    mapCenterMoved(state, { payload: center }: PayloadAction<LatLon>) {
      state.isCategoryAreaStale =
        state.categoryRequest !== null &&
        computeDistanceM(state.categoryRequest.near, center) > SEARCH_AREA_MIN_DISTANCE_M;
    },
  },
  selectors: {
    selectSelectedPlace: state => state.selectedPlace,
    selectCategoryRequest: state => state.categoryRequest,
    selectIsCategoryAreaStale: state => state.isCategoryAreaStale,
    selectBrowseFraming: state => state.framing,
    selectIsOpeningView: state => state.isOpeningView,
  },
});

export const {
  placeSelected,
  placeResolved,
  placeClosed,
  categorySearched,
  browsingCleared,
  openingViewFramed,
  framingRequested,
  mapGestureStarted,
  mapCenterMoved,
} = browseSlice.actions;

export const {
  selectSelectedPlace,
  selectCategoryRequest,
  selectIsCategoryAreaStale,
  selectBrowseFraming,
  selectIsOpeningView,
} = browseSlice.selectors;
