import type { Crossing } from './findCrossings';
import type { Facility } from './findFacilities';
import type { Side } from './pathAngles';

/** The turns into and out of a crossing or a facility. Null is straight on. */
export interface SideTurns {
  entrySide: Side | null;
  exitSide: Side | null;
}

/** What the traveller does at the start of a step. */
export type Action =
  | { type: 'depart'; bearingDeg: number }
  | { type: 'connect'; bearingDeg: number }
  | { type: 'continue' }
  | { type: 'turn'; angleDeg: number }
  | { type: 'double_turn'; firstSide: Side; secondSide: Side }
  | { type: 'fork'; side: Side }
  | ({ type: 'cross'; crossing: Crossing; isWholeStep: boolean } & SideTurns)
  | ({ type: 'facility'; facility: Facility } & SideTurns)
  | { type: 'roundabout'; side: Side | null };
