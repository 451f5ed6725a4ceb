// `npm run samples`: renders the sample sounds and reels, with the server's own encoder.
import { execFileSync } from 'node:child_process';
import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { directionOfText } from '@domain/text';
import { AS_MP4 } from '@functions/media/clean/ffmpeg';
import { cleanImage } from '@functions/media/clean/image';
import { encodeRenditions } from '@functions/reels/encodeRenditions';
import { must } from '../builders';
import {
  CLIP_S,
  RENDERED,
  SAMPLE_REELS,
  SAMPLE_SOUNDS,
  type SampleSoundId,
  type SceneName,
} from './catalog';
import type { Scene } from './drawing';
import * as indoors from './indoorScenes';
import * as outdoors from './outdoorScenes';
import { playTune, SAMPLE_RATE } from './tunes';

const FRAMES_PER_S = 24;
const SCENES: Record<SceneName, Scene> = { ...indoors, ...outdoors };
const FONT =
  require.resolve('@expo-google-fonts/vazirmatn/800ExtraBold/Vazirmatn_800ExtraBold.ttf');

function ffmpeg(args: string[], input?: Float32Array): void {
  execFileSync('ffmpeg', ['-y', '-v', 'error', ...args], { input });
}

function drawFrame({ title, draw }: Scene, t: number): Buffer {
  const line = directionOfText(title) === 'rtl' ? `\u202b${title}\u202c` : title;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="1280" viewBox="0 0 90 160">
    ${draw(t)}<text x="45" y="40" font-size="8" text-anchor="middle" fill="#fff">${line}</text></svg>`;
  const font = { fontFiles: [FONT], loadSystemFonts: false, defaultFontFamily: 'Vazirmatn' };
  return new Resvg(svg, { font }).render().asPng();
}

async function renderReel(name: SceneName, folder: string): Promise<void> {
  const frameCount = CLIP_S * FRAMES_PER_S;
  for (let frame = 0; frame < frameCount; frame += 1) {
    await writeFile(path.join(folder, `${frame}.png`), drawFrame(SCENES[name], frame / frameCount));
  }
  const master = path.join(folder, `${name}.mp4`);
  ffmpeg([
    '-r',
    String(FRAMES_PER_S),
    '-i',
    path.join(folder, '%d.png'),
    '-crf',
    '8',
    '-preset',
    'ultrafast',
    master,
  ]);

  const sound = path.join(RENDERED, `${SAMPLE_REELS[name][1]}.m4a`);
  for (const { size, filePath } of must(await encodeRenditions(master, sound))) {
    await copyFile(filePath, path.join(RENDERED, `${name}-${size}p.mp4`));
  }
  const { preview = '' } = must(await cleanImage(path.join(folder, '0.png')));
  await writeFile(path.join(RENDERED, `${name}.jpg`), preview);
}

async function render(): Promise<void> {
  await mkdir(RENDERED, { recursive: true });
  for (const id of Object.keys(SAMPLE_SOUNDS) as SampleSoundId[]) {
    const source = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-i', '-'];
    ffmpeg([...source, '-b:a', '64k', ...AS_MP4, path.join(RENDERED, `${id}.m4a`)], playTune(id));
  }
  const folder = await mkdtemp(path.join(tmpdir(), 'istikan-'));
  for (const name of Object.keys(SCENES) as SceneName[]) await renderReel(name, folder);
  await rm(folder, { recursive: true });
}

void render();
