// Puts the parts of the wallet together for one member.
import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';
import type { Person } from '@domain/account/profile';
import { collections, paths } from '@domain/paths';
import type { Result } from '@domain/result';
import type { TransferDetails } from '@domain/wallet/contracts';
import { holdSchema, type Hold } from '@domain/wallet/hold';
import { TYPES_OF_FILTER, type EntryFilter } from '@domain/wallet/ledger';
import { walletSchema } from '@domain/wallet/wallet';
import { createWalletStore, type WalletStore } from '@/stores/walletStore';
import { createLiveList, type LiveList } from '../core/liveList';
import type { AreaService, MemberContext } from '../core/memberContext';
import type { PeopleService } from '../people/peopleService';
import { mirrorValue } from '../storage/mirror';
import { createGifts, type Gifts } from './gifts';
import { ledgerSource } from './ledgerSource';
import { createPayments, type Payments } from './payments';

export interface WalletService extends AreaService {
  store: WalletStore;
  payments: Payments;
  gifts: Gifts;
  holds: LiveList;
  statement: LiveList;
  filtered: Record<EntryFilter, LiveList>;
  findMember(memberCode: string): Promise<Result<Person>>;
  transfer(details: TransferDetails, pin: string): Promise<Result>;
  withdraw(amountIqd: number, pin: string): Promise<Result>;
  cancelWithdrawal(holdId: string): Promise<Result<Hold>>;
}

export function createWalletService(context: MemberContext, people: PeopleService): WalletService {
  const { userId, cache, call, database } = context;
  const store = createWalletStore();
  const payments = createPayments(context, store);
  const gifts = createGifts(context, store, payments);
  const statement = createLiveList(context, store, 'statement', ledgerSource(context, 'wallet'));
  const holds = createLiveList(context, store, 'holds', {
    query: () => database.collection(collections.holds(userId)),
    schema: holdSchema,
    idOf: ({ id }) => id,
  });

  return {
    store,
    payments,
    gifts,
    holds,
    statement,
    filtered: mapValues(TYPES_OF_FILTER, (types, filter) =>
      createLiveList(context, store, filter, ledgerSource(context, 'wallet', types)),
    ),
    restore: () =>
      Promise.all([
        mirrorValue(cache, store, 'wallet', z.output(walletSchema).nullable()),
        ...[payments, gifts, holds, statement].map((part) => part.restore()),
      ]),
    connect() {
      database.watchDocument(paths.wallet(userId), walletSchema, {
        onValue: (wallet) => store.setState({ wallet }),
      });
      payments.connect();
      statement.watch();
    },
    async findMember(memberCode) {
      const found = await call('wallet.findMember', { memberCode });
      if (found.ok) people.profiles.remember([found.value]);
      return found;
    },
    transfer: (details, pin) =>
      payments.pay(
        { kind: 'transfer', counterpartyId: details.payeeId, amountIqd: details.amountIqd },
        (idempotencyKey) => call('wallet.transfer', { ...details, pin, idempotencyKey }),
      ),
    withdraw: (amountIqd, pin) =>
      payments.pay({ kind: 'withdrawal', counterpartyId: null, amountIqd }, (idempotencyKey) =>
        call('wallet.withdraw', { amountIqd, pin, idempotencyKey }),
      ),
    cancelWithdrawal: (holdId) => call('wallet.cancelWithdrawal', { holdId }),
  };
}
