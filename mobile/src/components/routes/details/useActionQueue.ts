import { useRef, useState } from 'react';

/** An action stays busy at least this long, so the second tap of a double tap never repeats it. */
const MIN_BUSY_DURATION_MS = 500;

/**
 * Runs actions one after another, because the platforms allow one PDF conversion and one share
 * sheet at a time. A request for an action that is queued or running is ignored.
 */
export function useActionQueue<Action extends string>() {
  const [busyActions, setBusyActions] = useState<Action[]>([]);
  const busyActionsRef = useRef(new Set<Action>());
  const lastTaskRef = useRef(Promise.resolve());

  /** `task` must not reject. */
  async function enqueueAction(action: Action, task: () => Promise<void>): Promise<void> {
    const busySet = busyActionsRef.current;
    if (busySet.has(action)) {
      return;
    }
    setBusyActions([...busySet.add(action)]);
    lastTaskRef.current = lastTaskRef.current.then(task);
    const minDuration = new Promise<void>(resolve => setTimeout(resolve, MIN_BUSY_DURATION_MS));
    await Promise.all([lastTaskRef.current, minDuration]);
    busySet.delete(action);
    setBusyActions([...busySet]);
  }

  return { busyActions, enqueueAction };
}
