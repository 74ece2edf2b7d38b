import type { Maneuver, Place, RouteOption } from '@northstep/core';

function formatArrival(maneuver: Maneuver, destinationName: string): string {
  switch (maneuver) {
    case 'arrive_left':
      return `${destinationName} is on your left`;
    case 'arrive_right':
      return `${destinationName} is on your right`;
    default:
      return `Arrive at ${destinationName}`;
  }
}

/** Replaces the server's reverse-geocoded ends with the user's places, and names the arrival step. */
export function applyTripPlaces(
  route: RouteOption,
  places: { origin?: Place | null; destination?: Place | null },
): RouteOption {
  const destination = places.destination ?? route.destination;
  const steps = route.steps.map((step, index) =>
    index === route.steps.length - 1
      ? { ...step, instruction: formatArrival(step.maneuver, destination.name) }
      : step,
  );
  return { ...route, origin: places.origin ?? route.origin, destination, steps };
}
