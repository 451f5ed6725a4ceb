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
  caption: string;
  /** Of the file being compressed. */
  progress: number;
  send: RunningAction<[]>;
  setCaption(caption: string): void;
  remove(file: PickedFile): void;
}

export function useSendFiles(chatId: string, picked: PickedFile[]): FileDraft {
  const { media } = useMember();
  const { removeTemporary } = useAppServices().device.files;
  const sendContent = useSendContent(chatId);
  const [files, setFiles] = useState(picked.slice(0, MAX_FILES_AT_ONCE));
  const [caption, setCaption] = useState('');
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
    const text = isBlank(caption) ? succeed('') : parseMessageText(caption);
    if (!text.ok) return text;
    for (const file of files) {
      const sent = await sendOne(file, file === files[0] ? text.value : '');
      if (!sent.ok) return sent;
      setCaption('');
      drop(file);
    }
    return DONE;
  });

  function remove(file: PickedFile): void {
    send.reset();
    drop(file);
  }

  return { files, caption, progress, send, setCaption, remove };
}
