// "Don't show this account", and its undoing.
import { changeEdge } from '../people/edges';
import { recordChoice } from '../platform/choices';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const setHidden: Handler<'reels.setHidden'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  run: (server, { userId: ownerId }, { userId: otherId, isHidden, chosenAt }) =>
    changeEdge(server.db, { ownerId, otherId, isHidden }, (writes) =>
      recordChoice(server, writes, { userId: ownerId, subject: `hide_${otherId}`, chosenAt }),
    ),
};
