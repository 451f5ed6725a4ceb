// Scales a photo down and saves it as a JPEG.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Picture } from '@/types/media';

const QUALITY = 0.8;

export async function shrinkPhoto(uri: string, longestSide: number): Promise<Picture> {
  const editor = ImageManipulator.manipulate(uri);
  try {
    // Measured here, because a picker may give the size from before the photo's rotation.
    let image = await editor.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > longestSide) {
      const original = image;
      editor.resize(width > height ? { width: longestSide } : { height: longestSide });
      image = await editor.renderAsync().finally(() => original.release());
    }
    // A full-size bitmap is tens of megabytes: too much to leave for the garbage collector.
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })
      .finally(() => image.release());
  } finally {
    editor.release();
  }
}
