// A count in the few characters that fit under an icon.
import type { Locale } from './locale';

const UNITS = [
  { size: 1e6, name: 'millions' },
  { size: 1e3, name: 'thousands' },
] as const;

export function compactCount(count: number, { t, format }: Locale): string {
  const unit = UNITS.find(({ size }) => count >= size);
  if (!unit) return format.digits(count);
  const tenths = Math.floor((10 * count) / unit.size);
  const number = format.decimal(tenths < 100 ? tenths / 10 : Math.floor(tenths / 10));
  return t(`engagement.${unit.name}`, { number });
}
