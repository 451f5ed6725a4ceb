// The gift catalog, and giving from it.
import { limit, orderBy, query } from 'firebase/firestore';
import { z } from 'zod';
import { collections } from '@domain/paths';
import { succeed, type Result } from '@domain/result';
import { giftSchema, type Gift, type GiftTarget } from '@domain/wallet/gift';
import type { WalletStore } from '@/stores/walletStore';
import type { MemberContext } from '../core/memberContext';
import { watchOnceOnline } from '../core/watchOnceOnline';
import { mirrorValue } from '../storage/mirror';
import type { Payments } from './payments';

const MAX_CATALOG_SIZE = 300;

export interface Giving {
  gift: Gift;
  recipientId: string;
  target: GiftTarget;
}

export interface Gifts {
  restore(): Promise<void>;
  watchCatalog(): () => void;
  give(giving: Giving, pin: string): Promise<Result<'given' | 'checking'>>;
}

export function createGifts(context: MemberContext, store: WalletStore, payments: Payments): Gifts {
  const { cache, request, database } = context;
  return {
    restore: () => mirrorValue(cache, store, 'giftCatalog', z.array(giftSchema).nullable()),
    watchCatalog: () =>
      watchOnceOnline(context, () =>
        database.watchQuery(
          query(
            database.collection(collections.gifts),
            orderBy('priceIqd'),
            limit(MAX_CATALOG_SIZE),
          ),
          {
            onValue: ({ docs }) =>
              store.setState({ giftCatalog: database.decode(docs, giftSchema) }),
          },
        ),
      ),
    async give({ gift: { id: giftId, priceIqd }, recipientId, target }, pin) {
      const sent = await payments.pay(
        { kind: 'gift', counterpartyId: recipientId, amountIqd: priceIqd },
        (idempotencyKey) =>
          request('wallet.sendGift', { giftId, priceIqd, target, pin, idempotencyKey }),
      );
      if (!sent.ok) return sent;
      // The gift shows where it was given, which is all the receipt that it needs.
      payments.acknowledge();
      return succeed(store.getState().payment ? 'checking' : 'given');
    },
  };
}
