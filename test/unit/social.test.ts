import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { openSync } from 'fontkit';
import { edgeSchema } from '@domain/people/reach';
import { parseBio } from '@domain/profiles/bio';
import {
  beginStroke,
  drawingSchema,
  extendStroke,
  isDrawingFull,
  outlineOf,
} from '@domain/statuses/drawing';
import { stepFrom } from '@domain/statuses/playlist';
import { BLANK_SCENE, sceneSchema } from '@domain/statuses/scene';
import { isInAudience } from '@domain/statuses/status';
import { validate } from '@domain/validation';
import { AUDIENCE_CASES } from '../support/audienceCases';

const PEN = { ink: 'red', width: 'thin' };

test.each(AUDIENCE_CASES)('a status and $name', ({ audience, whoCanMessage, sees, ...edges }) => {
  const [sendersEdge, recipientsEdge] = [edges.sendersEdge, edges.recipientsEdge].map((edge) =>
    edgeSchema.parse(edge ?? {}),
  );
  expect(isInAudience(audience, { sendersEdge, recipientsEdge, audience: whoCanMessage })).toBe(
    sees,
  );
});

test('each of the five fonts has every letter and digit of the three languages', () => {
  const letters = [...'ابتثجحخدذرزسشصضطظعغفقكلمنهويءآأؤإئةى،؟٠١٢٣٤٥٦٧٨٩پچڕژڤکگڵھەۆیێAZaz09'];
  const imports = readFileSync('src/config/sceneFonts.ts', 'utf8').matchAll(
    /{ (\w+) } from '(@expo-google-fonts.+)'/g,
  );
  const missing = [...imports].map(([, name, folder]) => {
    const font = openSync(`node_modules/${folder}/${name}.ttf`);
    return letters.filter((letter) => !font.hasGlyphForCodePoint(letter.codePointAt(0))).join('');
  });
  expect(missing).toEqual(['', '', '', '', '']);
});

test('whatever a finger draws, on or off the canvas, the server accepts and SVG can trace', () => {
  const coordinate = fc.double({ min: -2000, max: 2000, noNaN: true });
  const lines = fc.array(fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 }));
  fc.assert(
    fc.property(lines, (drawn) => {
      const strokes = drawn.reduce(
        (all, [first, ...rest]) => rest.reduce(extendStroke, beginStroke(all, PEN, first)),
        [],
      );
      expect(drawingSchema.parse(strokes)).toHaveLength(drawn.length);
      for (const stroke of strokes)
        expect(outlineOf(stroke)).toMatch(/^M[\d ]+(Q[\d. ]+)*L[\d ]+$/);
    }),
  );
});

test('an endless scribble stops at the limit, and can still be shared', () => {
  let strokes = beginStroke([], PEN, { x: 0, y: 0 });
  for (let moves = 0; moves < 10_000; moves += 1)
    strokes = extendStroke(strokes, { x: 500, y: 100 + 800 * (moves % 2) });
  expect([isDrawingFull(strokes), drawingSchema.safeParse(strokes).success]).toEqual([true, true]);
});

test.each(
  [
    ['status-empty', ' \u200f\n', []],
    ['status-too-long', '😀'.repeat(501), []],
    ['status-too-long', 'a\n'.repeat(13), []],
    [undefined, '😀'.repeat(500), []],
    ['drawing-full', '', Array(301).fill({ ...PEN, points: '1,1' })],
    ['invalid-request', '', [{ ...PEN, points: '1,1"/><script>' }]],
  ].map(([reason, text, strokes]) => ({ reason, text, strokes })),
)('a scene is refused as $reason', ({ reason, text, strokes }) => {
  const scene = { ...BLANK_SCENE, strokes, lettering: { ...BLANK_SCENE.lettering, text } };
  expect(validate(sceneSchema, scene).reason).toBe(reason);
});

test.each([
  ['a1', 'next', 'a2'],
  ['a2', 'next', 'b2'],
  ['b2', 'previous', 'b1'],
  ['a1', 'previous', 'a1'],
  ['a1', 'nextAuthor', 'b2'],
  ['b2', 'previousAuthor', 'a1'],
  ['b2', 'next', undefined],
])('from %s, %s leads to %s: another author opens at what is new', (from, step, to) => {
  const playlist = ['a1', 'a2', 'b1', 'b2'].map((id) => ({
    id,
    authorId: id[0],
    isSeen: ['a2', 'b1'].includes(id),
  }));
  expect(
    stepFrom(
      playlist,
      playlist.find(({ id }) => id === from),
      step,
    )?.id,
  ).toBe(to);
});

test('a bio loses its empty lines, and has limits', () => {
  expect([' بغداد\r\n\r\nBasra ', 'ك'.repeat(151), 'a\n'.repeat(6)].map(parseBio)).toMatchObject([
    { value: 'بغداد\nBasra' },
    { reason: 'bio-too-long' },
    { reason: 'bio-too-long' },
  ]);
});
