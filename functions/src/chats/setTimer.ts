// Turns disappearing messages on or off.
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { changeChat } from './changeChat';

export const setTimer: Handler<'chats.setTimer'> = {
  rateLimit: perHour(120),
  run: (server, { userId }, { chatId, timerSeconds }) =>
    changeChat(server, {
      chatId,
      userId,
      fields: { timerSeconds },
      notice: { kind: 'notice', event: 'timerSet', timerSeconds },
    }),
};
