// What has been paid in today, and each payment that arrives while the till is open.
import { sumBy } from 'es-toolkit/math';
import { useEffect, useState } from 'react';
import type { LedgerEntry } from '@domain/wallet/ledger';
import { useBaghdadToday, useNow } from '../useClock';
import { useShownToast } from '../useToasts';
import { useStatement } from './useStatement';

interface Till {
  /** Null until all of them are here: a total of part of the day would be wrong. */
  today: { payments: LedgerEntry[]; totalIqd: number } | null;
  /** Those that have not been dismissed, oldest first. */
  arrivals: LedgerEntry[];
  dismiss(refId: string): void;
}

export function useTill(): Till {
  const [openedAt] = useState(useNow());
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const dayStartsAt = useBaghdadToday();
  const { statement, loadOlder } = useStatement('all');
  const entries = statement?.entries ?? [];
  const isWhole = !statement?.hasOlder || (entries.at(-1)?.createdAt ?? 0) < dayStartsAt;
  useEffect(() => {
    if (!isWhole) loadOlder();
  }, [isWhole, loadOlder, statement]);

  const received = entries.filter(({ type }) => type === 'transferIn');
  const payments = received.filter(({ createdAt }) => createdAt >= dayStartsAt);
  const sinceOpening = received.filter(({ createdAt }) => createdAt >= openedAt);

  // The banner's sound is the till's, but the banner itself would only repeat the verdict.
  const { toast, dismiss: hideToast } = useShownToast();
  const isRepeat = sinceOpening.some(({ refId }) => refId === toast?.id);
  useEffect(() => {
    if (isRepeat) hideToast();
  }, [isRepeat, hideToast]);

  const totalIqd = sumBy(payments, ({ amountIqd, isReturned, reversedIqd }) =>
    reversedIqd ? amountIqd - reversedIqd : isReturned ? 0 : amountIqd,
  );
  return {
    today: statement && isWhole ? { payments, totalIqd } : null,
    arrivals: sinceOpening.filter(({ refId }) => !dismissedIds.includes(refId)).reverse(),
    dismiss: (refId) => setDismissedIds((ids) => [...ids, refId]),
  };
}
