// A drawing, as the strokes that made it.
import { clamp, sumBy } from 'es-toolkit/math';
import { z } from 'zod';

export const CANVAS = { width: 540, height: 960 } as const;
export const PEN_WIDTHS = { thin: 5, medium: 12, thick: 28 } as const;
export const INKS = ['white', 'black', 'red', 'amber', 'green', 'blue', 'violet', 'pink'] as const;

const MAX_STROKES = 300;
const MAX_DRAWING_CHARACTERS = 60_000;
const LONGEST_POINT = ' 540,960';
// Closer points add weight and no shape.
const MIN_STEP = 3;

export const inkSchema = z.enum(INKS);
export type Ink = z.infer<typeof inkSchema>;

export const penWidthSchema = z.enum(['thin', 'medium', 'thick']);

export interface Spot {
  x: number;
  y: number;
}

export const strokeSchema = z.object({
  ink: inkSchema,
  width: penWidthSchema,
  /** "x,y x,y …". Firestore sends a list of numbers at six times the size. */
  points: z
    .string()
    .max(MAX_DRAWING_CHARACTERS, { error: 'drawing-full', abort: true })
    .regex(/^\d{1,3},\d{1,3}( \d{1,3},\d{1,3})*$/),
});
export type Stroke = z.infer<typeof strokeSchema>;
export type Pen = Omit<Stroke, 'points'>;

const sizeOf = (strokes: Stroke[]): number => sumBy(strokes, ({ points }) => points.length);

export const drawingSchema = z
  .array(strokeSchema.strict())
  .max(MAX_STROKES, 'drawing-full')
  .refine((strokes) => sizeOf(strokes) <= MAX_DRAWING_CHARACTERS, 'drawing-full');

export function isDrawingFull(strokes: Stroke[]): boolean {
  return (
    strokes.length >= MAX_STROKES || sizeOf(strokes) + LONGEST_POINT.length > MAX_DRAWING_CHARACTERS
  );
}

export function onCanvas({ x, y }: Spot): Spot {
  return { x: clamp(x, 0, CANVAS.width), y: clamp(y, 0, CANVAS.height) };
}

function pointAt(spot: Spot): string {
  const { x, y } = onCanvas(spot);
  return `${Math.round(x)},${Math.round(y)}`;
}

function spotAt(point: string): Spot {
  const [x = 0, y = 0] = point.split(',').map(Number);
  return { x, y };
}

export function beginStroke(strokes: Stroke[], pen: Pen, spot: Spot): Stroke[] {
  return isDrawingFull(strokes) ? strokes : [...strokes, { ...pen, points: pointAt(spot) }];
}

export function extendStroke(strokes: Stroke[], spot: Spot): Stroke[] {
  const stroke = strokes.at(-1);
  if (!stroke || isDrawingFull(strokes)) return strokes;
  const from = spotAt(stroke.points.slice(stroke.points.lastIndexOf(' ') + 1));
  const to = onCanvas(spot);
  if (Math.hypot(to.x - from.x, to.y - from.y) < MIN_STEP) return strokes;
  return [...strokes.slice(0, -1), { ...stroke, points: `${stroke.points} ${pointAt(to)}` }];
}

/** An SVG path that curves through the midpoints. A single point makes a dot. */
export function outlineOf({ points }: Stroke): string {
  const spots = points.split(' ').map(spotAt);
  return spots
    .map(({ x, y }, index) => {
      const next = spots[index + 1];
      const start = index === 0 ? `M${x} ${y}` : '';
      return start + (next ? `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}` : `L${x} ${y}`);
    })
    .join('');
}
