// Puts the parts of media together for one member.
import { hasFile, type Content } from '@domain/chats/content';
import { createMediaStateStore, type MediaStateStore } from '@/stores/mediaStore';
import type { MediaStore } from '@/types/media';
import type { AreaService, MemberContext } from '../core/memberContext';
import { createPublisher, type Publisher } from '../publishing/publisher';
import { createAttachments, type Attachments } from './attachments';
import { createDownloads, type Downloads } from './downloads';
import { createPrepareFile, type PrepareFile } from './prepareFile';
import { createRecordings, type Recordings } from './recordings';
import { createSignedUrlStore } from './signedUrlStore';
import { createAudioFocus, type AudioFocus } from './audioFocus';
import { createUploads, type Uploads } from './uploads';
import { createVoicePlayer, type VoicePlayer } from './voicePlayer';

export interface MediaService extends AreaService {
  store: MediaStateStore;
  attachments: Attachments;
  downloads: Downloads;
  /** For what is streamed rather than kept. */
  getDownloadUrl: MediaStore['getDownloadUrl'];
  prepare: PrepareFile;
  publisher: Publisher;
  recordings: Recordings;
  audioFocus: AudioFocus;
  uploads: Uploads;
  voicePlayer: VoicePlayer;
  /** Removes the files that an earlier run left, unless a draft or one of these needs them. */
  tidy(unsent: Content[]): Promise<void>;
}

export function createMediaService(context: MemberContext): MediaService {
  const { userId, device } = context;
  const store = createMediaStateStore();
  const mediaStore = device.openMediaStore?.(userId) ?? createSignedUrlStore(context);
  const uploads = createUploads(context, store, mediaStore);
  const downloads = createDownloads(context, store, mediaStore);
  const recordings = createRecordings(context, store, uploads);
  const publisher = createPublisher(context, { downloads, uploads });
  const audioFocus = createAudioFocus();
  context.scope.onClose(
    device.network.watchMobileData((isOnMobileData) => store.setState({ isOnMobileData })),
  );

  return {
    store,
    attachments: createAttachments(mediaStore, uploads, downloads),
    downloads,
    getDownloadUrl: mediaStore.getDownloadUrl,
    prepare: createPrepareFile(device, uploads),
    publisher,
    recordings,
    audioFocus,
    uploads,
    voicePlayer: createVoicePlayer(context, store, { downloads, audioFocus }),
    restore: () => Promise.all([publisher.restore(), recordings.restore()]),
    connect: publisher.connect,
    tidy(unsent) {
      const waiting = [...unsent, ...Object.values(store.getState().recordings)];
      const keys = waiting.filter(hasFile).map(({ mediaKey }) => mediaKey);
      return uploads.tidy([...keys, ...publisher.keysInUse()]);
    },
  };
}
