// What a member should know of someone before paying them.
import { accountSchema } from '@domain/account/account';
import { collections, paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { DAY_MS, hasPassed } from '@domain/time';
import { readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

const NEW_MEMBER_MS = 7 * DAY_MS;

export const checkPayee: Handler<'wallet.checkPayee'> = {
  rateLimit: perHour(600),
  async run({ db, now }, { userId }, { payeeId }) {
    const [payee, payments] = await Promise.all([
      readOne(db, paths.account(payeeId), accountSchema),
      db
        .collection(collections.ledger(paths.wallet(userId)))
        .where('counterpartyId', '==', payeeId)
        .where('type', '==', 'transferOut')
        .limit(1)
        .get(),
    ]);
    if (!payee) return refuse('person-not-found');
    return succeed({
      isFirstPayment: payments.empty,
      isNewMember: !hasPassed(payee.createdAt + NEW_MEMBER_MS, now()),
    });
  },
};
