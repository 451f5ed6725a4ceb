// Reads the phone's position once.
import { withTimeout } from 'es-toolkit/promise';
import { Accuracy, getCurrentPositionAsync } from 'expo-location';
import type { Point } from '@domain/point';
import { refuse, succeed, type Result } from '@domain/result';
import { SECOND_MS } from '@domain/time';

// Indoors a fix may never come.
const TIMEOUT_MS = 20 * SECOND_MS;

export function readPosition(): Promise<Result<Point>> {
  return withTimeout(() => getCurrentPositionAsync({ accuracy: Accuracy.High }), TIMEOUT_MS).then(
    ({ coords }) => succeed({ lat: coords.latitude, lng: coords.longitude }),
    () => refuse('location-unknown'),
  );
}
