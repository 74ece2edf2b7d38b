import { createAction } from '@reduxjs/toolkit';

/** Dispatched once, after the stored state is loaded. */
export const appStarted = createAction('app/started');
