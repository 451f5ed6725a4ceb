// The number that a member shows to be paid or topped up. Its last digit catches a mistyped one.
import { sum } from 'es-toolkit/math';
import { refuse, succeed, type Result } from '../result';
import { foldTyped } from '../text';
import { typedInput } from '../validation';
import { checkAmount } from './limits';

export const MEMBER_CODE_LENGTH = 12;
const MAX_TYPED_LENGTH = 64;
const QR_PREFIX = 'ISTIKAN-MEMBER:';
const QR_AMOUNT = /;IQD=(\d+)$/;

/** Luhn's check digit. */
export function withCheckDigit(digits: string): string {
  const weighted = [...digits].reverse().map((digit, place) => {
    const value = Number(digit) * (place % 2 === 0 ? 2 : 1);
    return value > 9 ? value - 9 : value;
  });
  return digits + String((10 - (sum(weighted) % 10)) % 10);
}

export function qrTextOf(memberCode: string, amountIqd?: number): string {
  return QR_PREFIX + memberCode + (amountIqd ? `;IQD=${amountIqd}` : '');
}

/** Anyone can make a QR, so this only fills in the payer's form. */
export function amountInQr(text: string): number | undefined {
  const amount = checkAmount(Number(QR_AMOUNT.exec(foldTyped(text))?.[1]));
  return amount.ok ? amount.value : undefined;
}

/** Takes the digits as typed or pasted, or the text of the QR. */
export function parseMemberCode(typed: string): Result<string> {
  if (typed.length > MAX_TYPED_LENGTH) return refuse('member-code-invalid');
  const digits = foldTyped(typed)
    .replace(QR_PREFIX, '')
    .replace(QR_AMOUNT, '')
    .replace(/[\s-]/g, '');
  if (digits.length !== MEMBER_CODE_LENGTH || /\D/.test(digits))
    return refuse('member-code-invalid');
  return digits === withCheckDigit(digits.slice(0, -1))
    ? succeed(digits)
    : refuse('member-code-mistyped');
}

export const memberCodeSchema = typedInput(parseMemberCode);
