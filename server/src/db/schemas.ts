/** The tables that the server queries. */
export const LIVE_SCHEMA = 'northstep_live';
/** The tables of the running import, or of one that was killed. */
export const STAGING_SCHEMA = 'northstep_staging';
/** The tables that the last import replaced. Queries that began before the swap finish on them. */
export const PREVIOUS_SCHEMA = 'northstep_previous';
