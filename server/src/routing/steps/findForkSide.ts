import type { Junction } from '../valhalla/EngineRoute';
import { getSide, type Side } from './pathAngles';

/** A branch that leaves at a wider angle from the route is a turn that nobody takes by mistake. */
const MAX_FORK_ANGLE_DEG = 50;
/** The route is the obvious way on when it is straighter than the branch by this much. */
const OBVIOUS_MARGIN_DEG = 15;

/** Returns the side to keep to when another branch could be mistaken for the route. */
export function findForkSide({ routeAngleDeg, branchAnglesDeg }: Junction): Side | null {
  const otherAngleDeg = branchAnglesDeg.find(
    angleDeg =>
      Math.abs(angleDeg - routeAngleDeg) <= MAX_FORK_ANGLE_DEG &&
      Math.abs(angleDeg) < Math.abs(routeAngleDeg) + OBVIOUS_MARGIN_DEG,
  );
  return otherAngleDeg === undefined || Math.abs(routeAngleDeg) > MAX_FORK_ANGLE_DEG
    ? null
    : getSide(routeAngleDeg - otherAngleDeg);
}
