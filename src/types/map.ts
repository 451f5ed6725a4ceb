// The map that an entry hands in.
import type { Point } from '@domain/point';

export interface MapMarker extends Point {
  id: string;
  label: string;
}

export interface MapProps {
  /** Where the map opens. */
  centre: Point;
  /** How much latitude is in view on opening. */
  spanDegrees: number;
  markers?: MapMarker[];
  /** A picture of a map, which takes no gestures. */
  isStill?: boolean;
  /** Only once the member has touched the map. */
  onMove?(centre: Point): void;
  onMarkerPress?(id: string): void;
}
