// A place on Earth, in degrees.
import { round } from 'es-toolkit/math';

export interface Point {
  lat: number;
  lng: number;
}

/** To about a metre, and back in range after a map has been dragged around the world. */
export function tidyPoint({ lat, lng }: Point): Point {
  return { lat: round(lat, 5), lng: round(lng - 360 * Math.round(lng / 360), 5) };
}
