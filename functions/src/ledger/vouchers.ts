// The record that a cash voucher or bank slip has moved money.
import { paths } from '@domain/paths';
import { foldTyped } from '@domain/text';
import { digest } from '../platform/digest';

/** `V-017`, `v 17` and `V١٧` are one voucher. */
export function voucherPath(voucher: string): string {
  const parts =
    foldTyped(voucher)
      .toUpperCase()
      .match(/\p{L}+|\d+/gu) ?? [];
  return paths.voucher(digest(parts.map((part) => part.replace(/^0+(?=\d)/, '')).join('-')));
}
