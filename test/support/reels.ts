// Reels and sounds, on the server side of a test.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chunk } from 'es-toolkit';
import { paths } from '@domain/paths';
import { TOPICS } from '@domain/reels/reel';
import { MINUTE_MS } from '@domain/time';
import { addSound } from '@functions/admin/sounds';
import { encodeRenditions } from '@functions/reels/encodeRenditions';
import { asReadyDocument } from '@functions/reels/storedReel';
import { adminContextOf, must } from '../../dev/samples/builders';
import { RENDERED } from '../../dev/samples/reels/catalog';
import { plantReel, reelOf } from '../../dev/samples/reels/plantReel';
import { server } from './fixtures';

const withPiece = (reel) => ({ ...reel, piece: { kind: 'reel', id: reel.id } });

/** Ready and playable, with no run of ffmpeg. */
export const newReel = async ({ id }, details = {}, on = server) =>
  withPiece(await plantReel(on, reelOf(id, details), 'tea'));

/** "Clip 1" is the newest. Each size fills its cap, as a phone's footage does. */
export async function newGrainyReels({ id }, count, durationS) {
  const folder = await mkdtemp(path.join(tmpdir(), 'istikan-'));
  const master = path.join(folder, 'master.mp4');
  const sources = '-f lavfi -i testsrc2=s=180x320:r=15,noise=alls=40:allf=t -f lavfi -i anoisesrc';
  execFileSync('ffmpeg', [
    ...`-v error ${sources} -t ${durationS} -preset ultrafast`.split(' '),
    master,
  ]);
  must(await encodeRenditions(master, null));

  const now = Date.now();
  const planting = Array.from({ length: count }, (_, index) =>
    plantReel(
      server,
      reelOf(id, { durationS, caption: `Clip ${index + 1}`, createdAt: now - index }),
      'tea',
      master,
    ),
  );
  return Promise.all(planting).finally(() => rm(folder, { recursive: true }));
}

/** Documents alone, a minute apart, with the topics by turns. */
export async function fillShelves({ db }, count, authorOf) {
  const reels = Array.from({ length: count }, (_, index) =>
    reelOf(authorOf(index), {
      topics: [TOPICS[index % TOPICS.length]],
      createdAt: Date.now() - index * MINUTE_MS,
    }),
  );
  for (const page of chunk(reels, 500)) {
    const batch = db.batch();
    for (const reel of page) batch.create(db.doc(paths.reel(reel.id)), asReadyDocument(reel));
    await batch.commit();
  }
  return reels;
}

export async function newSound(
  title = `Tune ${randomUUID().slice(0, 8)}`,
  filePath = path.join(RENDERED, 'sample-hijaz.m4a'),
) {
  const credit = { id: randomUUID(), title, artist: 'Test band' };
  must(await addSound(adminContextOf(server), credit, { filePath, durationS: 6 }));
  return credit;
}

export const listReels = async (viewer, feed, after = null) =>
  must(await viewer.act('reels.list', { feed, after }));

export const oneReel = async (viewer, reelId) =>
  (await listReels(viewer, { kind: 'one', reelId })).items[0];

export async function wholeFeed(viewer, feed, after = null) {
  const { items, next } = await listReels(viewer, feed, after);
  return next ? [...items, ...(await wholeFeed(viewer, feed, next))] : items;
}

export const newComment = async (author, piece, text = 'Nice', parentId = null) =>
  must(
    await author.act('engagement.addComment', { piece, commentId: randomUUID(), parentId, text }),
  );
