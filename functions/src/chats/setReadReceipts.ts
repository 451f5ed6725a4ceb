// Turns read receipts off or on. It is on the account, which every device and the rules read anyway.
import { paths } from '@domain/paths';
import { DONE } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const setReadReceipts: Handler<'chats.setReadReceipts'> = {
  rateLimit: perHour(60),
  allowsSuspended: true,
  async run({ db }, { userId }, { hidesReadReceipts }) {
    await db.doc(paths.account(userId)).update({ hidesReadReceipts });
    return DONE;
  },
};
