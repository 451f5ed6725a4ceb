// Money in a conversation: returns, bills, sulfas and Eidiyas. Their cards arrive as messages do.
import { query, where } from 'firebase/firestore';
import type { z } from 'zod';
import type { ActionInput, ActionName } from '@domain/api';
import { collections, paths } from '@domain/paths';
import { succeed, type Result } from '@domain/result';
import { storedSulfaSchema, type StoredSulfa } from '@domain/sulfa/sulfa';
import { billSchema, storedBillSchema, type Bill, type StoredBill } from '@domain/wallet/bill';
import { ledgerEntrySchema, type LedgerEntry } from '@domain/wallet/ledger';
import type { WalletStore } from '@/stores/walletStore';
import { createLiveList, type LiveList, type Source } from '../core/liveList';
import { createLiveLists, type LiveLists } from '../core/liveLists';
import type { MemberContext } from '../core/memberContext';
import { watchOnceOnline } from '../core/watchOnceOnline';
import type { Payments } from './payments';

export type Unsigned<Name extends ActionName> = Omit<ActionInput<Name>, 'idempotencyKey' | 'pin'>;
export type Watch<Value> = (id: string, onValue: (value: Value) => void) => () => void;

export interface ChatMoney {
  /** Those that the member sent or has a share in, whatever became of their cards. */
  bills: LiveList;
  /** Those that wait for the member, however many have come since. */
  dueBills: LiveList;
  sulfas: LiveList;
  /** The rounds and repayments of each sulfa, by its id. */
  sulfaBills: LiveLists<StoredBill>;
  watchSulfa: Watch<StoredSulfa>;
  watchBill: Watch<Bill>;
  watchEntry: Watch<LedgerEntry>;
  watchFloatEntry: Watch<LedgerEntry>;
  payBill(details: Unsigned<'wallet.payBill'>, pin: string): Promise<Result>;
  returnPayment(
    details: Unsigned<'wallet.returnPayment'> & Pick<LedgerEntry, 'amountIqd' | 'isNameOnly'>,
    pin: string,
  ): Promise<Result>;
  approveReversal: ChatMoney['returnPayment'];
  sendEidiya(
    details: Unsigned<'wallet.sendEidiya'>,
    pin: string,
  ): Promise<Result<'sent' | 'checking'>>;
}

export function createChatMoney(
  context: MemberContext,
  store: WalletStore,
  payments: Payments,
): ChatMoney {
  const { userId, request, database } = context;

  function watching<Value>(pathOf: (id: string) => string, schema: z.ZodType<Value>): Watch<Value> {
    return (id, onValue) =>
      watchOnceOnline(context, () =>
        database.watchDocument(pathOf(id), schema, {
          mayBeDenied: true,
          onValue: (value) => value && onValue(value),
        }),
      );
  }

  const billsNamingMe = (field: 'partyIds' | 'dueIds'): Source<StoredBill> => ({
    query: () =>
      query(database.collection(collections.bills), where(field, 'array-contains', userId)),
    schema: storedBillSchema,
    idOf: ({ id }) => id,
  });

  const givingBack =
    (action: 'wallet.returnPayment' | 'wallet.approveReversal'): ChatMoney['returnPayment'] =>
    ({ amountIqd, isNameOnly, ...details }, pin) =>
      payments.pay(
        { kind: 'transfer', counterpartyId: details.payeeId, isNameOnly, amountIqd },
        (idempotencyKey) => request(action, { ...details, pin, idempotencyKey }),
      );

  return {
    bills: createLiveList(context, store, 'bills', billsNamingMe('partyIds')),
    dueBills: createLiveList(context, store, 'dueBills', billsNamingMe('dueIds')),
    sulfas: createLiveList(context, store, 'sulfas', {
      query: () =>
        query(
          database.collection(collections.sulfas),
          where('memberIds', 'array-contains', userId),
        ),
      schema: storedSulfaSchema,
      idOf: ({ id }) => id,
    }),
    sulfaBills: createLiveLists(context, 'sulfaBills', (sulfaId) => {
      const mine = billsNamingMe('partyIds');
      return { ...mine, query: () => query(mine.query(), where('sulfaId', '==', sulfaId)) };
    }),
    watchSulfa: watching(paths.sulfa, storedSulfaSchema),
    watchBill: watching(paths.bill, billSchema),
    watchEntry: watching(
      (refId) => paths.ledgerEntry(paths.wallet(userId), refId),
      ledgerEntrySchema,
    ),
    watchFloatEntry: watching(
      (refId) => paths.ledgerEntry(paths.float(userId), refId),
      ledgerEntrySchema,
    ),
    payBill: (details, pin) =>
      payments.pay(
        { kind: 'transfer', counterpartyId: details.payeeId, amountIqd: details.amountIqd },
        (idempotencyKey) => request('wallet.payBill', { ...details, pin, idempotencyKey }),
      ),
    returnPayment: givingBack('wallet.returnPayment'),
    approveReversal: givingBack('wallet.approveReversal'),
    async sendEidiya(details, pin) {
      const sent = await payments.pay(
        { kind: 'eidiya', counterpartyId: null, amountIqd: details.shareIqd * details.shareCount },
        (idempotencyKey) => request('wallet.sendEidiya', { ...details, pin, idempotencyKey }),
      );
      if (!sent.ok) return sent;
      // Its envelope in the chat is all the receipt that it needs.
      payments.acknowledge();
      return succeed(store.getState().payment ? 'checking' : 'sent');
    },
  };
}
