// How a bill and each state of a share are drawn and worded.
import {
  askedShares,
  isCovered,
  isOpen,
  kindOfBill,
  sumOfShares,
  type Bill,
  type ShareState,
} from '@domain/wallet/bill';
import type { Tone } from '@/config/palette';
import { nameOfBill } from '@/i18n/describeContent';
import type { Locale } from '@/i18n/locale';
import type { IconName } from '@/types/icon';

export const SHARE_LOOKS: Record<ShareState, { icon: IconName; tone: Tone }> = {
  due: { icon: 'hourglass-outline', tone: 'warning' },
  paid: { icon: 'checkmark-circle', tone: 'success' },
  cash: { icon: 'cash-outline', tone: 'success' },
  own: { icon: 'checkmark-circle', tone: 'success' },
  declined: { icon: 'close-circle-outline', tone: 'danger' },
  returned: { icon: 'arrow-undo', tone: 'secondary' },
};

export function standingOf(bill: Bill, { t }: Locale): { icon: IconName; text: string } {
  const { isClosed } = bill;
  const shares = askedShares(bill);
  if (kindOfBill(bill) === 'request') {
    const state = shares[0]?.state ?? 'due';
    return isClosed && state === 'due'
      ? { icon: 'ban', text: t('bills.cancelled') }
      : { icon: SHARE_LOOKS[state].icon, text: t(`bills.states.${state}`) };
  }
  const counts = { done: shares.filter(isCovered).length, all: shares.length };
  if (counts.all === 0) return { icon: 'ban', text: t('sulfa.states.stopped') };
  if (counts.done === counts.all) return { icon: 'checkmark-circle', text: t('bills.allPaid') };
  return isOpen(bill)
    ? { icon: 'hourglass-outline', text: t('bills.paidCount', counts) }
    : { icon: 'lock-closed', text: t('bills.closedAt', counts) };
}

/** Someone who was asked for a share of a collection sees that first. */
export function headlineOf(
  bill: Bill,
  userId: string,
  locale: Locale,
): { title: string; amountIqd: number } {
  const kind = kindOfBill(bill);
  const asked = askedShares(bill);
  const own = kind === 'collection' && asked.find((share) => share.userId === userId);
  return {
    title: own && !bill.sulfaId ? locale.t('bills.yourShare') : nameOfBill(bill, locale),
    amountIqd: own ? own.amountIqd : sumOfShares(asked),
  };
}
