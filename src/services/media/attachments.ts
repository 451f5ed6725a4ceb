// What the outbox asks of media: a message's file on the server before the message is written.
import { contentSchema, hasFile, type Content, type FileContent } from '@domain/chats/content';
import { isLocalKey, previewKeyOf } from '@domain/media/file';
import { succeed, type Result } from '@domain/result';
import type { MediaStore, MessageRef } from '@/types/media';
import type { Downloads } from './downloads';
import type { Uploads } from './uploads';

export interface Attachments {
  /** Uploads a new file or copies a forwarded one, and resolves to the content to write. */
  deliver(content: FileContent, messageRef: MessageRef): Promise<Result<Content>>;
  /** For a message that has left the outbox. */
  close(content: Content, ending: 'release' | 'cancel'): Promise<void>;
}

export function createAttachments(
  mediaStore: MediaStore,
  uploads: Uploads,
  downloads: Downloads,
): Attachments {
  return {
    async deliver(content, messageRef) {
      const localKey = isLocalKey(content.mediaKey) ? content.mediaKey : null;
      const file = localKey ? await uploads.send(localKey) : succeed(content);
      if (!file.ok) return file;
      const attached = await mediaStore.attach(file.value.mediaKey, messageRef);
      if (!attached.ok) return attached;

      const key = attached.value;
      // The server chooses a video's poster. One that gave no thumbnail will not play
      // here either, but its converted form will.
      if (localKey && content.kind === 'image')
        await downloads.adopt(previewKeyOf(localKey), { key: previewKeyOf(key), messageRef });
      if (localKey && (content.kind !== 'video' || (await uploads.hasPreview(localKey))))
        await downloads.adopt(localKey, { key, messageRef });
      // The server's measures replace the device's guesses.
      return succeed(contentSchema.parse({ ...content, ...file.value, mediaKey: key }));
    },
    async close(content, ending) {
      if (hasFile(content) && isLocalKey(content.mediaKey)) await uploads[ending](content.mediaKey);
    },
  };
}
