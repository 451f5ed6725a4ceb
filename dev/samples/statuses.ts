// Sample statuses. The tests share `shareStatusAs`.
import { randomUUID } from 'node:crypto';
import type { ActionInput } from '@domain/api';
import type { StatusAudience } from '@domain/statuses/audience';
import type { Stroke } from '@domain/statuses/drawing';
import { BLANK_SCENE, sceneMediaOf, type Ground, type Lettering } from '@domain/statuses/scene';
import type { Server } from '@functions/platform/server';
import { act, must } from './builders';
import type { SampleIds } from './people';
import { drawPicture } from './pictures';
import { uploadAs } from './uploadAs';

const HEART: Stroke = {
  ink: 'white',
  width: 'medium',
  points: '270,250 240,195 190,205 180,265 268,345 270,347 272,345 360,265 350,205 300,195 270,250',
};

interface Sketch extends Partial<Lettering> {
  audience?: StatusAudience;
  ground?: Ground;
  strokes?: Stroke[];
  photo?: Buffer;
}

export async function shareStatusAs(
  server: Server,
  authorId: string,
  { audience = 'contacts', ground = 'tigris', strokes = [], photo, ...lettering }: Sketch,
): Promise<ActionInput<'statuses.publish'>> {
  const file = photo ? must(await uploadAs(server, authorId, 'image', photo)) : null;
  const media = file && must(sceneMediaOf(file));
  const scene = { ground, strokes, media, lettering: { ...BLANK_SCENE.lettering, ...lettering } };
  const status = { statusId: randomUUID(), audience, scene };
  must(await act(server, authorId, 'statuses.publish', status));
  return status;
}

export async function seedStatuses(
  server: Server,
  { zainab, ali, rojan, sara }: SampleIds,
): Promise<void> {
  for (const authorId of [ali, rojan, sara]) {
    must(await act(server, authorId, 'people.setContact', { userId: zainab, isContact: true }));
  }
  must(await act(server, sara, 'statuses.setCloseFriend', { userId: zainab, isCloseFriend: true }));

  const sketches: [string, Sketch][] = [
    [zainab, { text: 'الچاي جاهز، منو يجي؟', font: 'kufi', ground: 'saffron' }],
    [ali, { text: 'صباح الخير يا بصرة', font: 'ruqaa', ground: 'dusk' }],
    [
      ali,
      {
        photo: await drawPicture('palms', 720, 1280),
        strokes: [HEART],
        text: 'أبو الخصيب',
        y: 860,
      },
    ],
    [rojan, { text: 'بەیانیتان باش، هەولێر', font: 'naskh', ground: 'palm' }],
    [sara, { text: 'I got the job!', font: 'poster', ground: 'orchid', audience: 'closeFriends' }],
  ];
  for (const [authorId, sketch] of sketches) await shareStatusAs(server, authorId, sketch);
}
