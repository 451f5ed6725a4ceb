// A member code as a picture: read from a photo, or saved and printed as a poster.
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import { parseMemberCode } from '@domain/wallet/memberCode';
import { useAppServices } from '@/context/services';
import { useAction, type RunningAction } from '../useAction';
import { useToaster } from '../useToasts';

export function usePhotoScan(onScan: (text: string) => void): RunningAction<[]> {
  const { files, mediaTools } = useAppServices().device;

  async function scan(): Promise<Result<string | null>> {
    const [photo] = await mediaTools.pick('one-photo');
    if (!photo) return DONE;
    // A file that is no picture has no code in it either.
    const texts = await mediaTools.readQrCodes(photo.uri).catch(() => []);
    files.removeTemporary(photo.uri);
    const text = texts.find((one) => parseMemberCode(one).ok);
    return text ? succeed(text) : refuse('no-code-in-photo');
  }

  return useAction(scan, { success: (text) => text && onScan(text) });
}

export function usePosterAction(
  poster: RefObject<View | null>,
  toDo: 'save' | 'print',
): RunningAction<[]> {
  const { documents, files, mediaTools } = useAppServices().device;

  async function handOver(): Promise<Result> {
    if (!poster.current) return DONE;
    const picture = await mediaTools.captureView(poster.current, 'png');
    await (toDo === 'save' ? files.share(picture, 'Istikan.png') : documents.printPicture(picture));
    files.removeTemporary(picture);
    return DONE;
  }

  return useAction(handOver, { refusal: useToaster().explain });
}
