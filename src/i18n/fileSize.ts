// A file's size in words.
import type { TFunction } from 'i18next';
import { KILOBYTE, MEGABYTE } from '@domain/media/file';
import type { NumberFormats } from './numbers';

export function createFileSizeFormat(
  t: TFunction,
  { decimal }: NumberFormats,
): (bytes: number) => string {
  return (bytes) =>
    bytes < 1000 * KILOBYTE
      ? t('media.kilobytes', { size: decimal(Math.ceil(bytes / KILOBYTE)) })
      : t('media.megabytes', { size: decimal(Math.round((10 * bytes) / MEGABYTE) / 10) });
}
