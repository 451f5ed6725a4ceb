// Puts the parts of media together for one member.
import { noop } from 'es-toolkit/function';
import { hasFile, type Content } from '@domain/chats/content';
import { createMediaStateStore, type MediaStateStore } from '@/stores/mediaStore';
import type { MediaStore } from '@/types/media';
import type { AreaService, MemberContext } from '../core/memberContext';
import { createAttachments, type Attachments } from './attachments';
import { createDownloads, type Downloads } from './downloads';
import { createPrepareFile, type PrepareFile } from './prepareFile';
import { createRecordings, type Recordings } from './recordings';
import { createSignedUrlStore } from './signedUrlStore';
import { createSpeaker, type Speaker } from './speaker';
import { createUploads, type Uploads } from './uploads';
import { createVoicePlayer, type VoicePlayer } from './voicePlayer';

export interface MediaService extends AreaService {
  store: MediaStateStore;
  attachments: Attachments;
  downloads: Downloads;
  /** For what is streamed rather than kept. */
  getDownloadUrl: MediaStore['getDownloadUrl'];
  prepare: PrepareFile;
  recordings: Recordings;
  speaker: Speaker;
  uploads: Uploads;
  voicePlayer: VoicePlayer;
  /** Removes the files that an earlier run left, unless a recording or one of these needs them. */
  tidy(unsent: Content[]): Promise<void>;
}

export function createMediaService(context: MemberContext): MediaService {
  const { userId, device } = context;
  const store = createMediaStateStore();
  const mediaStore = device.openMediaStore?.(userId) ?? createSignedUrlStore(context);
  const uploads = createUploads(context, store, mediaStore);
  const downloads = createDownloads(context, store, mediaStore);
  const recordings = createRecordings(context, store, uploads);
  const speaker = createSpeaker();

  return {
    store,
    attachments: createAttachments(mediaStore, uploads, downloads),
    downloads,
    getDownloadUrl: mediaStore.getDownloadUrl,
    prepare: createPrepareFile(device, uploads),
    recordings,
    speaker,
    uploads,
    voicePlayer: createVoicePlayer(context, store, { downloads, speaker }),
    restore: recordings.restore,
    connect: noop,
    tidy(unsent) {
      const waiting = [...unsent, ...Object.values(store.getState().recordings)];
      return uploads.tidy(waiting.filter(hasFile).map(({ mediaKey }) => mediaKey));
    },
  };
}
