// Fetches the file of a message on screen before it is tapped, if the member's settings allow.
import type { ReactNode } from 'react';
import type { FileContent } from '@domain/chats/content';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import { useDownloadsByItself } from '@/hooks/media/useStorage';
import type { FileRef } from '@/services/media/filePaths';
import type { MessageRef } from '@/types/media';

function Download({ file }: { file: FileRef }): null {
  useMediaFile(file);
  return null;
}

/** Not for a photo: its bubble fetches its small picture, and the viewer the rest. */
export function AutoDownload({
  content,
  messageRef,
}: {
  content: FileContent;
  messageRef: MessageRef;
}): ReactNode {
  const isWanted = useDownloadsByItself(content.kind) && content.kind !== 'image';
  return isWanted && <Download file={{ key: content.mediaKey, messageRef }} />;
}
