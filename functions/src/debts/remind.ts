// Reminds a linked customer of what they owe, once in a Baghdad day and with no words.
import { checkReminder } from '@domain/debts/page';
import { succeed } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { changePage } from './pages';

export const remindCustomer: Handler<'debts.remind'> = {
  rateLimit: perHour(1000),
  run: (server, { userId: fromId }, { pageId }) =>
    changePage(server, { keeperId: fromId, pageId }, (page) => {
      const allowed = checkReminder(page, server.now());
      if (!allowed.ok) return allowed;
      return succeed({
        page: { ...page, remindedAt: server.now() },
        notice: { event: 'reminder', fromId, toId: page.customerId, amountIqd: page.owedIqd },
      });
    }),
};
