// The distance between two places. Within one country the Earth is flat enough.
import type { Point } from '@domain/point';

const KM_PER_DEGREE = 111.2;

export function distanceKm(one: Point, other: Point): number {
  const narrowing = Math.cos(((one.lat + other.lat) / 2) * (Math.PI / 180));
  return KM_PER_DEGREE * Math.hypot(one.lat - other.lat, (one.lng - other.lng) * narrowing);
}
