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
import { writeAudit, type Office } from './audit';

export async function listSounds({ db }: Office): Promise<LibrarySound[]> {
  const { docs } = await db.collection(collections.sounds).get();
  return docs.map((sound) => librarySoundSchema.parse(sound.data()));
}

/** Takes AAC in MP4. It replaces a sound with the same id, and offers a withdrawn one again. */
export async function addSound(
  office: Office,
  credit: SoundCredit,
  { filePath, durationS }: { filePath: string; durationS: number },
): Promise<Result> {
  const { bucket, db } = office;
  if (!bucket) return refuse('media-unavailable');
  const place = { ownerId: collections.sounds, shownIn: paths.sound(credit.id) };
  const audioKey = mediaKeyOf(place.ownerId, randomUUID(), 'voice');
  await recordFile(
    office,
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
    writeAudit(office, writes, 'add-sound', credit);
  });
  await releaseMedia(office, place.shownIn);
  return DONE;
}

/** Resolves to whether the library has it. */
export function withdrawSound(office: Office, id: string): Promise<boolean> {
  return commitOptimistically(office.db, async (writes) => {
    const [sound] = await readAll(office.db, paths.sound(id));
    if (sound.get('isOffered') === true) {
      writes.update(sound.ref, { isOffered: false });
      writeAudit(office, writes, 'withdraw-sound', { id });
    }
    return sound.exists;
  });
}
