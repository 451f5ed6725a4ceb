// The member's sulfas, and one of them with its bills, live while they are on show.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { StoredSulfa, SulfaChange } from '@domain/sulfa/sulfa';
import type { Bill } from '@domain/wallet/bill';
import { useMember } from '@/context/services';
import { useAction, type RunningAction } from '../useAction';
import { useLiveList, type ShownList } from '../useLiveList';
import { useRequest } from '../useRequest';
import { useToaster } from '../useToasts';
import { useChatMoney, useWatched } from './useChatMoney';

export function useSulfas(): ShownList<StoredSulfa> {
  const { chatMoney, store } = useMember().wallet;
  useEffect(() => chatMoney.sulfas.watch(), [chatMoney]);
  const listing = useStore(store, (state) => state.sulfas);
  return {
    items: listing?.entries,
    loadOlder: listing?.hasOlder ? chatMoney.sulfas.loadOlder : undefined,
  };
}

/** Undefined until the device has it. */
export function useLiveSulfa(sulfaId: string): StoredSulfa | undefined {
  const listed = useStore(useMember().wallet.store, ({ sulfas }) =>
    sulfas?.entries.find(({ id }) => id === sulfaId),
  );
  return useWatched(useChatMoney().watchSulfa, sulfaId) ?? listed;
}

export function useSulfaBills(sulfaId: string): Bill[] | undefined {
  return useLiveList(useChatMoney().sulfaBills, sulfaId).items;
}

export function useSulfaChange(sulfaId: string): RunningAction<[SulfaChange]> {
  const changeSulfa = useRequest('sulfa.change');
  return useAction((change) => changeSulfa({ sulfaId, change }), { refusal: useToaster().explain });
}
