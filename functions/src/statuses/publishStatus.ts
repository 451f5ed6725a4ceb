// Stores a status, and tells its audience.
import { paths } from '@domain/paths';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import { sceneMediaOf } from '@domain/statuses/scene';
import { STATUS_LIFE_MS, statusPointerSchema, type StatusPointer } from '@domain/statuses/status';
import { bindUpload } from '../media/bind';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perDay } from '../platform/rateLimit';
import { addToRings, takeFromRings } from './rings';
import { liveStatusOf } from './viewStatus';

export const publishStatus: Handler<'statuses.publish'> = {
  rateLimit: perDay(60),
  async run({ db, now }, { userId: authorId }, { statusId: id, audience, scene }) {
    const shownIn = paths.status(id);
    const stored = await commitOptimistically<Result<StatusPointer>>(db, async (writes) => {
      const [snapshot] = await readAll(db, shownIn);
      const earlier = liveStatusOf(snapshot, now());
      if (snapshot.exists && earlier?.authorId !== authorId) return refuse('status-gone');

      const file =
        scene.media &&
        (await bindUpload(db, writes, scene.media.mediaKey, {
          ownerId: authorId,
          shownIn,
          kinds: ['image', 'video'],
        }));
      const media = file?.ok ? sceneMediaOf(file.value) : file;
      if (media && !media.ok) return media;

      const createdAt = earlier?.createdAt ?? now();
      const pointer = { id, authorId, audience, createdAt, expiresAt: createdAt + STATUS_LIFE_MS };
      const fields = {
        ...statusPointerSchema.encode(pointer),
        scene: { ...scene, media: media?.value ?? null },
      };
      // After a lost reply the author may have changed it, or narrowed its audience.
      if (earlier && earlier.audience !== audience) await takeFromRings(db, authorId, id);
      if (earlier) writes.update(snapshot.ref, fields, unchangedSince(snapshot));
      else writes.create(snapshot.ref, fields);
      return succeed(pointer);
    });
    if (!stored.ok) return stored;
    await addToRings(db, stored.value);
    return DONE;
  },
};
