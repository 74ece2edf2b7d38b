import {
  mapCenterMoved,
  mapGestureStarted,
  selectBrowseFraming,
  selectCategoryRequest,
  selectSelectedPlace,
} from '../../store/browseSlice';
import { dropPin } from '../../store/browseThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getCategoryIcon } from '../places/categoryIcons';
import { CategoryMarkers } from '../places/CategoryMarkers';
import { AppMap } from './AppMap';
import { PinMarker } from './PinMarker';
import { LastFixMarker } from './UserMarker';

/** The Map screen's map: the user, category results and the selected place. */
export function BrowseMap(paddingProps: { paddingTop: number; paddingBottom: number }) {
  const dispatch = useAppDispatch();
  const framing = useAppSelector(selectBrowseFraming);
  const place = useAppSelector(selectSelectedPlace);
  const categoryRequest = useAppSelector(selectCategoryRequest);
  return (
    <AppMap
      {...paddingProps}
      framing={framing}
      onGestureStart={() => dispatch(mapGestureStarted())}
      onCameraIdle={({ center }, isGesture) => isGesture && dispatch(mapCenterMoved(center))}
      onLongPress={point => dispatch(dropPin(point))}
    >
      {categoryRequest && <CategoryMarkers request={categoryRequest} hiddenPlaceId={place?.id} />}
      <LastFixMarker />
      {place && (
        <PinMarker
          position={place}
          icon={getCategoryIcon(place.category)}
          label={`Selected: ${place.name}`}
        />
      )}
    </AppMap>
  );
}
