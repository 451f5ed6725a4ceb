// Puts the parts of the wallet together for one member.
import { z } from 'zod';
import { paths } from '@domain/paths';
import type { Result } from '@domain/result';
import type { TransferDetails } from '@domain/wallet/contracts';
import { walletSchema } from '@domain/wallet/wallet';
import { createWalletStore, type WalletStore } from '@/stores/walletStore';
import type { AreaService, MemberContext } from '../core/memberContext';
import { mirrorValue } from '../storage/mirror';
import { createPayments, type Payments } from './payments';
import { createStatement, type StatementService } from './statement';

export interface WalletService extends AreaService {
  store: WalletStore;
  payments: Payments;
  statement: StatementService;
  transfer(details: TransferDetails, pin: string): Promise<Result>;
}

export function createWalletService(context: MemberContext): WalletService {
  const { userId, cache, call, database } = context;
  const store = createWalletStore();
  const payments = createPayments(context, store);
  const statement = createStatement(context, store);

  return {
    store,
    payments,
    statement,
    restore: () =>
      Promise.all([
        mirrorValue(cache, store, 'wallet', z.output(walletSchema).nullable()),
        payments.restore(),
        statement.restore(),
      ]),
    connect() {
      database.watchDocument(paths.wallet(userId), walletSchema, {
        onValue: (wallet) => store.setState({ wallet }),
      });
      payments.connect();
      statement.connect();
    },
    transfer: (details, pin) =>
      payments.pay({ counterpartyId: details.payeeId, amountIqd: details.amountIqd }, (key) =>
        call('wallet.transfer', { ...details, pin, idempotencyKey: key }),
      ),
  };
}
