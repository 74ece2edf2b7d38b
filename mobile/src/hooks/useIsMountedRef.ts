import { useEffect, useRef, type RefObject } from 'react';

/** Lets an asynchronous action check that its component is still on screen. */
export function useIsMountedRef(): RefObject<boolean> {
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return isMountedRef;
}
