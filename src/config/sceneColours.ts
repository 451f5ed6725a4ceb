// The grounds and inks of a status. White text has a contrast of 4.5 on every ground.
import type { Ink } from '@domain/statuses/drawing';
import type { Ground } from '@domain/statuses/scene';
import type { Gradient } from './palette';

const plain = (colour: string): Gradient => [colour, colour];

export const GROUND_COLOURS: Record<Ground, Gradient> = {
  tigris: ['#0D78C2', '#0A2E6B'],
  dusk: ['#5B2A86', '#C8402F'],
  palm: ['#4C7F12', '#064E3B'],
  saffron: ['#B45F06', '#9F1239'],
  orchid: ['#D0177A', '#5B21B6'],
  marsh: ['#0B8178', '#1E3A8A'],
  ember: ['#D42A20', '#3B0A1E'],
  night: ['#3B3580', '#0F0C29'],
  blue: plain('#1565C0'),
  teal: plain('#00727A'),
  green: plain('#1B7A3D'),
  amber: plain('#A85A00'),
  red: plain('#C62828'),
  pink: plain('#C2185B'),
  violet: plain('#6D3FD1'),
  black: plain('#000000'),
};

export const INK_COLOURS: Record<Ink, string> = {
  white: '#FFFFFF',
  black: '#111111',
  red: '#FF5A52',
  amber: '#FFCC33',
  green: '#4ADE80',
  blue: '#4DB8FF',
  violet: '#B794FF',
  pink: '#FF8AC7',
};

/** Behind the player's header. */
export const HEADER_FADE: Gradient = [
  'rgba(10,26,48,0.8)',
  'rgba(10,26,48,0.62)',
  'rgba(10,26,48,0)',
];

/** Behind text that lies over a photo or a video. */
export function plateFor(ink: Ink): string {
  return ink === 'black' ? 'rgba(255,255,255,0.85)' : 'rgba(0,0,0,0.6)';
}
