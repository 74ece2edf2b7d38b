import { BROWSING_TOURS } from './browsingTours';
import { NAVIGATION_TOURS } from './navigationTours';
import { SAVING_TOURS } from './savingTours';

export const TOURS = [...BROWSING_TOURS, ...NAVIGATION_TOURS, ...SAVING_TOURS];
