// Keeping the library of sounds.
import { randomUUID } from 'node:crypto';
import { mediaKeyOf } from '@domain/media/file';
import { collections, paths } from '@domain/paths';
import { librarySoundSchema, type LibrarySound, type SoundCredit } from '@domain/reels/sound';
import { DONE, refuse, type Result } from '@domain/result';
import { termsOf } from '@domain/searchTerms';
import { recordFile } from '../media/recordFile';
import { releaseMedia } from '../media/release';
import { commitOptimistically } from '../platform/commit';
import { readAll } from '../platform/documents';
import { writeAudit, type AdminContext } from './audit';

export async function listSounds({ db }: AdminContext): Promise<LibrarySound[]> {
  const { docs } = await db.collection(collections.sounds).get();
  return docs.map((sound) => librarySoundSchema.parse(sound.data()));
}

/** Takes AAC in MP4. It replaces a sound with the same id, and offers a withdrawn one again. */
export async function addSound(
  admin: AdminContext,
  credit: SoundCredit,
  { filePath, durationS }: { filePath: string; durationS: number },
): Promise<Result> {
  const { bucket, db } = admin;
  if (!bucket) return refuse('media-unavailable');
  const place = { ownerId: collections.sounds, shownIn: paths.sound(credit.id) };
  const audioKey = mediaKeyOf(place.ownerId, randomUUID(), 'voice');
  await recordFile(
    admin,
    { mediaKey: audioKey, sizeBytes: await bucket.write(audioKey, filePath) },
    place,
  );

  const sound: LibrarySound = {
    ...credit,
    audioKey,
    durationS: Math.round(durationS),
    isOffered: true,
  };
  const searchTerms = [...new Set([credit.title, credit.artist].flatMap(termsOf))];
  await commitOptimistically(db, async (writes) => {
    writes.set(db.doc(place.shownIn), { ...sound, searchTerms });
    writeAudit(admin, writes, 'add-sound', credit);
  });
  await releaseMedia(admin, place.shownIn);
  return DONE;
}

/** Resolves to whether the library has it. */
export function withdrawSound(admin: AdminContext, id: string): Promise<boolean> {
  return commitOptimistically(admin.db, async (writes) => {
    const [sound] = await readAll(admin.db, paths.sound(id));
    if (sound.get('isOffered') === true) {
      writes.update(sound.ref, { isOffered: false });
      writeAudit(admin, writes, 'withdraw-sound', { id });
    }
    return sound.exists;
  });
}
