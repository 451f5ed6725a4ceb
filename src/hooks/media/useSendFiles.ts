// The picked files in a preview, and sending them in order. What fails stays, with its caption.
import { useEffect, useRef, useState } from 'react';
import { parseMessageText } from '@domain/chats/message';
import { MAX_FILES_AT_ONCE } from '@domain/media/file';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import { isBlank } from '@domain/text';
import { useAppServices, useMember } from '@/context/services';
import type { PickedFile } from '@/types/media';
import { useAction, type RunningAction } from '../useAction';
import { useSendContent } from './useSendContent';

interface FileDraft {
  files: PickedFile[];
  /** By each file's URI. */
  captions: Record<string, string>;
  /** Of the file being compressed. */
  progress: number;
  send: RunningAction<[]>;
  setCaption(file: PickedFile, caption: string): void;
  remove(file: PickedFile): void;
}

export function useSendFiles(chatId: string, picked: PickedFile[]): FileDraft {
  const { media } = useMember();
  const { removeTemporary } = useAppServices().device.files;
  const sendContent = useSendContent(chatId);
  const [files, setFiles] = useState(picked.slice(0, MAX_FILES_AT_ONCE));
  const [captions, setCaptions] = useState<Record<string, string>>({});
  const [progress, onProgress] = useState(0);
  const stopper = useRef<AbortController | null>(null);
  useEffect(
    () => () => {
      stopper.current?.abort();
      for (const { uri } of picked) removeTemporary(uri);
    },
    [picked, removeTemporary],
  );
  const drop = (file: PickedFile): void => setFiles((all) => all.filter((one) => one !== file));

  async function sendOne(file: PickedFile, text: string): Promise<Result> {
    const { signal } = (stopper.current = new AbortController());
    onProgress(0);
    const content = await media.prepare(file, { caption: text, onProgress, signal });
    stopper.current = null;
    if (!content.ok) return content;
    const queued = signal.aborted ? refuse('upload-cancelled') : await sendContent(content.value);
    if (!queued.ok) await media.uploads.release(content.value.mediaKey);
    return queued;
  }

  const send = useAction(async () => {
    for (const file of files) {
      const caption = captions[file.uri] ?? '';
      const text = isBlank(caption) ? succeed('') : parseMessageText(caption);
      const sent = text.ok ? await sendOne(file, text.value) : text;
      if (!sent.ok) return sent;
      drop(file);
    }
    return DONE;
  });

  function remove(file: PickedFile): void {
    send.reset();
    drop(file);
  }

  const setCaption: FileDraft['setCaption'] = ({ uri }, caption) =>
    setCaptions((all) => ({ ...all, [uri]: caption }));

  return { files, captions, progress, send, setCaption, remove };
}
