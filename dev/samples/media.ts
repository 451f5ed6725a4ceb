// Sample photos, a document and a place. None needs ffmpeg.
import type { Server } from '@functions/platform/server';
import { act, must } from './builders';
import { SAMPLE_PEOPLE, type SampleIds } from './people';
import { drawPicture } from './pictures';
import { sendAs, uploadAs } from './uploadAs';

const PACKING_LIST = 'For Korek (sample)\n\n- A warm coat\n- Gloves\n- Tea, and two glasses\n';

export async function seedMedia(server: Server, { rojan, sara }: SampleIds): Promise<void> {
  const portrait = must(await uploadAs(server, rojan, 'image', await drawPicture('dusk')));
  const { displayName, username } = SAMPLE_PEOPLE.rojan;
  must(
    await act(server, rojan, 'account.updateProfile', {
      displayName,
      username,
      avatarKey: portrait.mediaKey,
    }),
  );

  const photo = must(await uploadAs(server, rojan, 'image', await drawPicture('snow', 1200, 900)));
  await sendAs(server, [rojan, sara], { ...photo, kind: 'image', text: 'کۆڕەک، ئەم بەیانییە' });
  await sendAs(server, [rojan, sara], { kind: 'location', lat: 36.589, lng: 44.46 });
  const list = must(await uploadAs(server, sara, 'document', Buffer.from(PACKING_LIST)));
  await sendAs(server, [sara, rojan], { ...list, kind: 'document', name: 'Packing list.txt' });
}
