// The picked files in a preview, and sending them in order. What fails stays, with its caption.
import { pick } from 'es-toolkit/object';
import { useEffect, useRef, useState } from 'react';
import { isPicture } from '@domain/chats/content';
import { parseMessageCaption } from '@domain/chats/message';
import type { PhotoEdit } from '@domain/media/crop';
import { MAX_FILES_AT_ONCE } from '@domain/media/file';
import { mayBeSeeThrough } from '@domain/media/format';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import { useAppServices, useMember } from '@/context/services';
import { readSignature } from '@/services/media/readSignature';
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
  /** Resolves to the file that has taken its place. */
  crop(file: PickedFile, edit: PhotoEdit): Promise<Result<PickedFile>>;
  remove(file: PickedFile): void;
}

export function useSendFiles(chatId: string, picked: PickedFile[]): FileDraft {
  const { media } = useMember();
  const { device } = useAppServices();
  const { removeTemporary } = device.files;
  const [albumId] = useState(() => (picked.length > 1 ? device.newId() : undefined));
  const [croppedUris] = useState(() => new Set<string>());
  const sendContent = useSendContent(chatId);
  const [files, setFiles] = useState(picked.slice(0, MAX_FILES_AT_ONCE));
  const [captions, setCaptions] = useState<Record<string, string>>({});
  const [progress, onProgress] = useState(0);
  const stopper = useRef<AbortController | null>(null);
  useEffect(
    () => () => {
      stopper.current?.abort();
      for (const { uri } of picked) removeTemporary(uri);
      for (const uri of croppedUris) removeTemporary(uri);
    },
    [picked, croppedUris, removeTemporary],
  );
  const drop = (file: PickedFile): void => setFiles((all) => all.filter((one) => one !== file));

  async function sendOne(file: PickedFile, text: string): Promise<Result> {
    const { signal } = (stopper.current = new AbortController());
    onProgress(0);
    const content = await media.prepare(file, { caption: text, onProgress, signal });
    stopper.current = null;
    if (!content.ok) return content;
    const envelope = isPicture(content.value) ? { albumId } : {};
    const queued = signal.aborted
      ? refuse('upload-cancelled')
      : await sendContent(content.value, envelope);
    if (!queued.ok) await media.uploads.release(content.value.mediaKey);
    return queued;
  }

  const send = useAction(async () => {
    for (const file of files) {
      const text = parseMessageCaption(captions[file.uri] ?? '');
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

  const crop: FileDraft['crop'] = async (file, edit) => {
    const format = mayBeSeeThrough(await readSignature(device.files, file.uri)) ? 'webp' : 'jpeg';
    const picture = await device.mediaTools.cropPhoto(file.uri, edit, format).catch(() => null);
    if (!picture) return refuse('file-damaged');
    const cropped = { ...file, ...pick(picture, ['uri', 'width', 'height']) };
    croppedUris.add(cropped.uri);
    setCaption(cropped, captions[file.uri] ?? '');
    setFiles((all) => all.map((one) => (one === file ? cropped : one)));
    return succeed(cropped);
  };

  return { files, captions, progress, send, setCaption, crop, remove };
}
