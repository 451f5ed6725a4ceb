// Statuses, posts, reels and sounds, with their viewers, likes and comments.
import { randomInt, randomUUID } from 'node:crypto';
import path from 'node:path';
import { paths } from '@domain/paths';
import { HOUR_MS } from '@domain/time';
import { addSound } from '@functions/admin/sounds';
import { must } from '../../../../dev/samples/builders';
import { drawPicture } from '../../../../dev/samples/pictures';
import { postAs } from '../../../../dev/samples/posts';
import {
  CLIP_S,
  RENDERED,
  SAMPLE_REELS,
  SAMPLE_SOUNDS,
} from '../../../../dev/samples/reels/catalog';
import { plantReel, reelOf } from '../../../../dev/samples/reels/plantReel';
import { shareStatusAs } from '../../../../dev/samples/statuses';
import { newComment } from '../../reels';
import { REMARKS, WORDS } from '../cast';
import { does, each, nth, nthPicture } from './people';

const hoursAgo = (hours) => Date.now() - hours * HOUR_MS;

const applaud = (piece, fans) =>
  each(fans, async (fan, index) => {
    await does(fan, 'engagement.setLiked', { piece, isLiked: true });
    await newComment(fan, piece, nth(REMARKS, index));
  });

export async function seedStatuses({ project, member, ali, rojan, uncle, crowd }, scale) {
  const photo = await drawPicture('palms', 540, 960);
  const viewers = [uncle, ...crowd.slice(0, 6 * scale)];
  const own = each(['saffron', 'tigris', 'palm'], async (ground) => {
    const sketch = { text: 'الچاي جاهز، منو يجي؟', font: 'kufi', ground };
    const { statusId } = await shareStatusAs(project, member.id, sketch);
    const batch = project.db.batch();
    for (const { id: viewerId } of viewers) {
      const viewing = { statusId, viewerId, viewedAt: new Date() };
      batch.set(project.db.doc(paths.viewing(statusId, viewerId)), viewing);
    }
    await batch.commit();
    return statusId;
  });
  const others = each([rojan, ...crowd.slice(0, 5 * scale - 2)], (author, index) =>
    shareStatusAs(project, author.id, {
      text: nth(REMARKS, index + 1),
      font: 'naskh',
      ground: 'dusk',
    }),
  );
  const [[ownStatusId]] = await Promise.all([own, others]);
  await shareStatusAs(project, ali.id, { photo, text: 'أبو الخصيب', font: 'ruqaa', y: 820 });
  return { ownStatusId };
}

export async function seedPosts({ project, member, ali, sara, uncle, stranger, crowd }, scale) {
  async function publish({ id }, pictures, ageHours, fields) {
    const photos = await each(pictures, nthPicture);
    const { postId } = await postAs(project, id, photos, fields);
    await project.db.doc(paths.post(postId)).update({ createdAt: new Date(hoursAgo(ageHours)) });
    return { kind: 'post', id: postId };
  }
  const taggedUserIds = [member.id, uncle.id];
  const [[ownPost], spam] = await Promise.all([
    each(4 * scale, (index) => publish(member, [index], 3 + index, { caption: WORDS.ownPost })),
    publish(stranger, [5], 1, { caption: WORDS.spam }),
    each(2 * scale, (index) =>
      publish(ali, index ? [index + 1] : [1, 3], 1 + 9 * index, {
        caption: 'يوم بالأهوار',
        taggedUserIds,
      }),
    ),
    publish(sara, [4], 2, { caption: WORDS.invitation, coAuthorId: member.id }),
  ]);
  await applaud(ownPost, crowd.slice(0, 3 * scale));
  return { ownPost, spam: { type: 'post', id: spam.id } };
}

export async function seedReels(people, scale) {
  const { project, member, uncle, crowd } = people;
  const authors = { ...people, zainab: member, agent: uncle };
  const tunes = Object.keys(SAMPLE_SOUNDS);
  const sounds = await each(tunes.length * scale, async (index) => {
    const tune = nth(tunes, index);
    const credit = { id: randomUUID(), title: SAMPLE_SOUNDS[tune], artist: 'Istikan (sample)' };
    const file = { filePath: path.join(RENDERED, `${tune}.m4a`), durationS: CLIP_S };
    must(await addSound(project, credit, file));
    return credit;
  });
  const scenes = Object.entries(SAMPLE_REELS);
  const [{ id }] = await each(scenes.length * scale, (index) => {
    const [scene, [author, tune, topics, caption]] = nth(scenes, index);
    const sound = sounds[tunes.indexOf(tune)];
    const details = { caption, topics, sound, createdAt: hoursAgo(index ? randomInt(2, 48) : 1) };
    return plantReel(project, reelOf(authors[author].id, details), scene);
  });
  const newestReel = { kind: 'reel', id };
  await applaud(newestReel, [...crowd.slice(0, 5 * scale), uncle]);
  return { newestReel };
}
