import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../../hooks/useServices';

/** A base64 JPEG, or null when the route has no snapshot. */
type Snapshot = string | null;

/** Reads the file at `storedUri`. Without it, the caller takes a snapshot and calls `setSnapshot`. */
export function useRouteSnapshot(storedUri: string | undefined) {
  const { documents } = useServices();
  const [state, setState] = useState({ isLoading: true, snapshot: null as Snapshot });
  const stateRef = useRef(state);
  const waitersRef = useRef<((snapshot: Snapshot) => void)[]>([]);

  const resolveWaiters = useCallback(() => {
    waitersRef.current.splice(0).forEach(resolve => resolve(stateRef.current.snapshot));
  }, []);

  const setSnapshot = useCallback(
    (snapshot: Snapshot) => {
      stateRef.current = { isLoading: false, snapshot };
      setState(stateRef.current);
      resolveWaiters();
    },
    [resolveWaiters],
  );

  useEffect(() => {
    if (storedUri !== undefined) {
      documents.readBase64(storedUri).then(setSnapshot, () => setSnapshot(null));
    }
  }, [documents, setSnapshot, storedUri]);

  // A save that still waits when the screen closes continues without the snapshot.
  useEffect(() => resolveWaiters, [resolveWaiters]);

  function waitForSnapshot(): Promise<Snapshot> {
    return new Promise(resolve => {
      waitersRef.current.push(resolve);
      if (!stateRef.current.isLoading) {
        resolveWaiters();
      }
    });
  }

  return { ...state, setSnapshot, waitForSnapshot };
}
