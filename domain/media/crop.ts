// The part of a photo that is kept, in fractions of its width and height.
import { clamp } from 'es-toolkit/math';

const MIN_SIDE = 0.1;

export interface Crop {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const WHOLE_PHOTO: Crop = { left: 0, top: 0, right: 1, bottom: 1 };

export interface PhotoEdit {
  /** Clockwise. The crop is of the turned photo. */
  quarterTurns: number;
  crop: Crop;
}

export function turned({ quarterTurns, crop }: PhotoEdit): PhotoEdit {
  return {
    quarterTurns: (quarterTurns + 1) % 4,
    crop: { left: 1 - crop.bottom, top: crop.left, right: 1 - crop.top, bottom: crop.right },
  };
}

export type CropCorner = readonly ['left' | 'right', 'top' | 'bottom'];

export function withCornerMoved(crop: Crop, [side, end]: CropCorner, dx: number, dy: number): Crop {
  const moved: Crop = {
    left: clamp(crop.left + dx, 0, crop.right - MIN_SIDE),
    top: clamp(crop.top + dy, 0, crop.bottom - MIN_SIDE),
    right: clamp(crop.right + dx, crop.left + MIN_SIDE, 1),
    bottom: clamp(crop.bottom + dy, crop.top + MIN_SIDE, 1),
  };
  return { ...crop, [side]: moved[side], [end]: moved[end] };
}

export function withCropMoved({ left, top, right, bottom }: Crop, dx: number, dy: number): Crop {
  const [x, y] = [clamp(dx, -left, 1 - right), clamp(dy, -top, 1 - bottom)];
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

/** In whole pixels, and never past the photo's edge, which a phone refuses. */
export function pixelsOf(
  crop: Crop,
  size: { width: number; height: number },
): Record<'originX' | 'originY' | 'width' | 'height', number> {
  const originX = Math.max(0, Math.floor(crop.left * size.width));
  const originY = Math.max(0, Math.floor(crop.top * size.height));
  return {
    originX,
    originY,
    width: Math.min(size.width, Math.ceil(crop.right * size.width)) - originX,
    height: Math.min(size.height, Math.ceil(crop.bottom * size.height)) - originY,
  };
}
