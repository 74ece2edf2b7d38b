import { useState } from 'react';
import { shareCurrentLocation } from '../store/guidance/locationThunks';
import { useAppDispatch } from '../store/hooks';

/** `isSharing` is true from the request for a fix until the share sheet closes. */
export function useShareLocation() {
  const dispatch = useAppDispatch();
  const [isSharing, setIsSharing] = useState(false);

  async function shareLocation() {
    setIsSharing(true);
    await dispatch(shareCurrentLocation());
    setIsSharing(false);
  }

  return { isSharing, shareLocation };
}
