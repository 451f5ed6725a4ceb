// Turns and crops a photo, and saves it.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { pixelsOf } from '@domain/media/crop';
import type { MediaTools } from '@/types/media';

// It is compressed again when it is sent.
const QUALITY = 0.95;

export const cropPhoto: MediaTools['cropPhoto'] = async (uri, { quarterTurns, crop }, format) => {
  const editor = ImageManipulator.manipulate(uri);
  try {
    if (quarterTurns > 0) editor.rotate(90 * quarterTurns);
    const whole = await editor.renderAsync();
    editor.crop(pixelsOf(crop, whole));
    const image = await editor.renderAsync().finally(() => whole.release());
    return await image
      .saveAsync({
        format: format === 'webp' ? SaveFormat.WEBP : SaveFormat.JPEG,
        compress: QUALITY,
      })
      .finally(() => image.release());
  } finally {
    editor.release();
  }
};
