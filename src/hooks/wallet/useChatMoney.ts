// Bills, receipts and Eidiyas, live while they are on show.
import { uniqBy } from 'es-toolkit/array';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Bill, BillChange, StoredBill } from '@domain/wallet/bill';
import type { LedgerEntry } from '@domain/wallet/ledger';
import { useMember } from '@/context/services';
import type { ChatMoney, Watch } from '@/services/wallet/chatMoney';
import { useMe } from '../account/useMe';
import { useAction, type RunningAction } from '../useAction';
import { useRequest } from '../useRequest';
import { useToaster } from '../useToasts';

export function useChatMoney(): ChatMoney {
  return useMember().wallet.chatMoney;
}

export function useWatched<Value>(watch: Watch<Value> | null, id: string): Value | undefined {
  const [latest, setLatest] = useState<{ id: string; value: Value }>();
  useEffect(() => watch?.(id, (value) => setLatest({ id, value })), [watch, id]);
  return latest?.id === id ? latest.value : undefined;
}

export function useLiveBill(opened: Bill): Bill {
  return useWatched(useChatMoney().watchBill, opened.id) ?? opened;
}

/** An entry of the member's wallet or float. Undefined until the device has it. */
export function useLiveEntry(refId: string): LedgerEntry | undefined {
  const listed = useStore(useMember().wallet.store, ({ statement }) =>
    statement?.entries.find((entry) => entry.refId === refId),
  );
  const { watchEntry, watchFloatEntry } = useChatMoney();
  const isAgent = useMe().account?.role === 'agent';
  const ofFloat = useWatched(isAgent ? watchFloatEntry : null, refId);
  return useWatched(watchEntry, refId) ?? ofFloat ?? listed;
}

interface Bills {
  /** Those that wait for the member come first. Undefined until the device has any. */
  bills: StoredBill[] | undefined;
  dueCount: number;
  loadOlder?(): void;
}

export function useBills(): Bills {
  const { chatMoney, store } = useMember().wallet;
  useEffect(() => chatMoney.bills.watch(), [chatMoney]);
  useEffect(() => chatMoney.dueBills.watch(), [chatMoney]);
  const all = useStore(store, (state) => state.bills);
  const due = useStore(store, (state) => state.dueBills)?.entries ?? [];
  return {
    bills: all && uniqBy([...due, ...all.entries], ({ id }) => id),
    dueCount: due.length,
    loadOlder: all?.hasOlder ? chatMoney.bills.loadOlder : undefined,
  };
}

export function useBillChange(billId: string, change: BillChange): RunningAction<[]> {
  const changeBill = useRequest('wallet.changeBill');
  return useAction(() => changeBill({ billId, change }), { refusal: useToaster().explain });
}
