import type { Unsubscribe } from '@northstep/mobile/src/services/device';

export interface Observable<State> {
  getState(): State;
  /** Replaces the state with a copy that has `changes` applied. */
  update(changes: Partial<State>): void;
  subscribe(onChange: () => void): Unsubscribe;
  /** Reports the current value of `key`, then each change. */
  watch<Key extends keyof State>(key: Key, onValue: (value: State[Key]) => void): Unsubscribe;
}

export function createObservable<State extends object>(initialState: State): Observable<State> {
  let state = initialState;
  const listeners = new Set<() => void>();

  function subscribe(onChange: () => void): Unsubscribe {
    listeners.add(onChange);
    return () => listeners.delete(onChange);
  }

  return {
    getState: () => state,
    subscribe,
    update(changes) {
      state = { ...state, ...changes };
      [...listeners].forEach(listener => listener());
    },
    watch(key, onValue) {
      let value = state[key];
      onValue(value);
      return subscribe(() => {
        if (state[key] !== value) {
          value = state[key];
          onValue(value);
        }
      });
    },
  };
}
