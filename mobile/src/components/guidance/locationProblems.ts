import type { LocationStatus } from '../../store/guidance/locationSlice';

interface LocationProblem {
  title: string;
  message: string;
  /** Why Start is disabled. */
  startHint: string;
}

export const LOCATION_PROBLEMS: Partial<Record<LocationStatus, LocationProblem>> = {
  denied: {
    title: 'Location isn’t allowed',
    message: 'You can still search and plan routes.',
    startHint: 'Allow location to start',
  },
  blocked: {
    title: 'Location is blocked',
    message: 'Allow it in Settings. You can still search and plan routes.',
    startHint: 'Allow location in Settings to start',
  },
  approximate: {
    title: 'Precise location is off',
    message: 'Turn it on to get turn-by-turn guidance.',
    startHint: 'Turn on precise location to start',
  },
  disabled: {
    title: 'Location is off',
    message: 'Turn it on for this phone. You can still search and plan routes.',
    startHint: 'Turn on location to start',
  },
};
