// Puts the parts of the wallet together for one member.
import { once } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';
import { query, where } from 'firebase/firestore';
import { z } from 'zod';
import { collections, paths } from '@domain/paths';
import type { Result } from '@domain/result';
import type { TransferDetails } from '@domain/wallet/contracts';
import { eidiyaHoldSchema, withdrawalSchema, type Hold } from '@domain/wallet/hold';
import { TYPES_OF_FILTER, type EntryFilter } from '@domain/wallet/ledger';
import { moneyPauseSchema } from '@domain/wallet/pause';
import { walletSchema } from '@domain/wallet/wallet';
import { createWalletStore, type WalletStore } from '@/stores/walletStore';
import { createLiveList, type LiveList, type Source } from '../core/liveList';
import type { AreaService, MemberContext } from '../core/memberContext';
import { watchOnceOnline } from '../core/watchOnceOnline';
import { mirrorValue } from '../storage/mirror';
import { createChatMoney, type ChatMoney, type Unsigned } from './chatMoney';
import { createGifts, type Gifts } from './gifts';
import { ledgerSource } from './ledgerSource';
import { createPayments, type Payments } from './payments';

export interface WalletService extends AreaService {
  store: WalletStore;
  payments: Payments;
  gifts: Gifts;
  chatMoney: ChatMoney;
  withdrawalHolds: LiveList;
  eidiyaHolds: LiveList;
  statement: LiveList;
  filtered: Record<EntryFilter, LiveList>;
  watchPause(): () => void;
  transfer(details: TransferDetails, pin: string): Promise<Result>;
  payDebt(details: Unsigned<'wallet.payDebt'>, pin: string): Promise<Result>;
  withdraw(amountIqd: number, pin: string): Promise<Result>;
}

export function createWalletService(context: MemberContext): WalletService {
  const { userId, cache, request, database } = context;
  const store = createWalletStore();
  const payments = createPayments(context, store);
  const gifts = createGifts(context, store, payments);
  const statement = createLiveList(context, store, 'statement', ledgerSource(context, 'wallet'));
  const chatMoney = createChatMoney(context, store, payments);
  const holdsOf = <Held extends Hold>(
    kind: Held['kind'],
    schema: z.ZodType<Held>,
  ): Source<Held> => ({
    query: () => query(database.collection(collections.holds(userId)), where('kind', '==', kind)),
    schema,
    idOf: ({ id }) => id,
  });
  const withdrawalHolds = createLiveList(
    context,
    store,
    'withdrawalHolds',
    holdsOf('withdrawal', withdrawalSchema),
  );
  const eidiyaHolds = createLiveList(
    context,
    store,
    'eidiyaHolds',
    holdsOf('eidiya', eidiyaHoldSchema),
  );

  return {
    store,
    payments,
    gifts,
    chatMoney,
    withdrawalHolds,
    eidiyaHolds,
    statement,
    filtered: mapValues(TYPES_OF_FILTER, (types, filter) =>
      createLiveList(context, store, filter, ledgerSource(context, 'wallet', types)),
    ),
    restore: () =>
      Promise.all([
        mirrorValue(cache, store, 'wallet', z.output(walletSchema).nullable()),
        ...[
          payments,
          gifts,
          chatMoney.bills,
          chatMoney.dueBills,
          chatMoney.sulfas,
          withdrawalHolds,
          eidiyaHolds,
          statement,
        ].map((part) => part.restore()),
      ]),
    connect() {
      // A page of entries is billed at each start, so it waits until the device lacks one.
      const keepStatement = once(() => statement.watch());
      database.watchDocument(paths.wallet(userId), walletSchema, {
        onValue(wallet) {
          store.setState({ wallet });
          const entries = store.getState().statement?.entries;
          if (!entries || entries[0]?.sequence !== wallet?.sequence) keepStatement();
        },
      });
      payments.connect();
    },
    watchPause: () =>
      watchOnceOnline(context, () =>
        database.watchDocument(paths.moneyPause(), moneyPauseSchema, {
          onValue: (pause) => store.setState({ isPaused: pause?.isPaused }),
        }),
      ),
    transfer: (details, pin) =>
      payments.pay(
        { kind: 'transfer', counterpartyId: details.payeeId, amountIqd: details.amountIqd },
        (idempotencyKey) => request('wallet.transfer', { ...details, pin, idempotencyKey }),
      ),
    payDebt: (details, pin) =>
      payments.pay(
        { kind: 'transfer', counterpartyId: details.payeeId, amountIqd: details.amountIqd },
        (idempotencyKey) => request('wallet.payDebt', { ...details, pin, idempotencyKey }),
      ),
    withdraw: (amountIqd, pin) =>
      payments.pay({ kind: 'withdrawal', counterpartyId: null, amountIqd }, (idempotencyKey) =>
        request('wallet.withdraw', { amountIqd, pin, idempotencyKey }),
      ),
  };
}
