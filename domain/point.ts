// A place on Earth, in degrees.
export interface Point {
  lat: number;
  lng: number;
}
