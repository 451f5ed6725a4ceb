// The gift catalog, live while it is on show.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Gift } from '@domain/wallet/gift';
import { useMember } from '@/context/services';
import type { Gifts } from '@/services/wallet/gifts';

export function useGifts(): { catalog: Gift[] | null; give: Gifts['give'] } {
  const { gifts, store } = useMember().wallet;
  useEffect(() => gifts.watchCatalog(), [gifts]);
  return { catalog: useStore(store, (state) => state.giftCatalog), give: gifts.give };
}
