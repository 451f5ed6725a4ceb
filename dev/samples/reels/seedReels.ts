// Sample sounds and reels, with views, likes and comments. None of it needs ffmpeg.
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { paths } from '@domain/paths';
import type { SoundCredit } from '@domain/reels/sound';
import { HOUR_MS } from '@domain/time';
import { addSound } from '@functions/admin/sounds';
import type { Server } from '@functions/platform/server';
import { act, adminContextOf, must } from '../builders';
import type { SampleIds, SampleName } from '../people';
import {
  CLIP_S,
  RENDERED,
  SAMPLE_REELS,
  SAMPLE_SOUNDS,
  type SampleSoundId,
  type SceneName,
} from './catalog';
import { plantReel, reelOf } from './plantReel';

const VIEWERS: SampleName[] = ['agent', 'rojan', 'sara', 'ali'];

const COMMENTS: Partial<Record<SceneName, [SampleName, string][]>> = {
  tea: [
    ['zainab', 'الله، ريحة الهيل وصلت لهنا'],
    ['sara', 'Two sugars for me, please.'],
  ],
  marshes: [['ali', 'لازم نروح بالربيع']],
  snow: [['sara', 'Save some for Friday!']],
  power: [
    ['agent', 'صاحب المولدة يسلّم عليك 😂'],
    ['rojan', 'لای ئێمەش هەر وایە'],
  ],
};

function creditOf(id: SampleSoundId): SoundCredit {
  return { id, title: SAMPLE_SOUNDS[id], artist: 'Istikan (sample)' };
}

async function seedReel(
  server: Server,
  ids: SampleIds,
  scene: SceneName,
  age: number,
): Promise<void> {
  const [author, soundId, topics, caption] = SAMPLE_REELS[scene];
  const details = {
    caption,
    topics,
    sound: creditOf(soundId),
    allowsExport: true,
    createdAt: server.now() - 5 * age * HOUR_MS,
  };
  const { id } = await plantReel(server, reelOf(ids[author], details), scene);
  const piece = { kind: 'reel', id } as const;

  const viewerIds = VIEWERS.filter((name) => name !== author).map((name) => ids[name]);
  const outcomes = await Promise.all([
    ...viewerIds.map((userId) =>
      act(server, userId, 'reels.recordWatches', { watches: [{ reelId: id, signal: 'watched' }] }),
    ),
    ...viewerIds
      .slice(age % 3)
      .map((userId) => act(server, userId, 'engagement.setLiked', { piece, isLiked: true })),
    ...(COMMENTS[scene] ?? []).map(([name, text]) =>
      act(server, ids[name], 'engagement.addComment', { piece, commentId: randomUUID(), text }),
    ),
  ]);
  for (const outcome of outcomes) must<unknown>(outcome);
}

export async function seedReels(server: Server, ids: SampleIds): Promise<void> {
  await Promise.all([
    ...(Object.keys(SAMPLE_SOUNDS) as SampleSoundId[]).map(async (id) => {
      const file = { filePath: path.join(RENDERED, `${id}.m4a`), durationS: CLIP_S };
      must(await addSound(adminContextOf(server), creditOf(id), file));
    }),
    ...(Object.keys(SAMPLE_REELS) as SceneName[]).map((scene, age) =>
      seedReel(server, ids, scene, age),
    ),
  ]);
  // So that everyone's For you starts with nothing seen and nothing learnt.
  await Promise.all(Object.values(ids).map((id) => server.db.doc(paths.taste(id)).delete()));
}
