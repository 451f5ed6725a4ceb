// Scales a photo down and saves it.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitPhoto } from '@domain/media/photoSize';
import type { MediaTools } from '@/types/media';

const QUALITY = 0.8;

export const shrinkPhoto: MediaTools['shrinkPhoto'] = async (uri, side, format) => {
  const editor = ImageManipulator.manipulate(uri);
  try {
    // Measured here, because a picker may give the size from before the photo's rotation.
    let image = await editor.renderAsync();
    const { width, height } = fitPhoto(image, side);
    if (width < image.width || height < image.height) {
      const original = image;
      editor.resize(width > height ? { width } : { height });
      image = await editor.renderAsync().finally(() => original.release());
    }
    // A full-size bitmap is tens of megabytes: too much to leave for the garbage collector.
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
