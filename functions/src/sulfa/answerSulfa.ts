// A member's say in a sulfa: accepting, declining, stopping, and swapping turns.
import { randomUUID } from 'node:crypto';
import { sortBy } from 'es-toolkit';
import { isUnderAge } from '@domain/account/account';
import { refuse, succeed } from '@domain/result';
import { changeSulfa, hasAskedSwap } from '@domain/sulfa/sulfa';
import { isBlockedEitherWay } from '../people/blocks';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { windUp } from './endSulfa';
import { openRound } from './rounds';
import { rewriteSulfa, tellMembers } from './sulfas';

// An early turn is worth money, so the lots are not from Math.random.
function drawOrder(memberIds: string[]): string[] {
  const lots = memberIds.map((id) => ({ id, lot: randomUUID() }));
  return sortBy(lots, ['lot']).map(({ id }) => id);
}

export const answerSulfa: Handler<'sulfa.change'> = {
  rateLimit: perHour(60),
  async run(server, { userId: actorId, account }, { sulfaId, change }) {
    if (change.kind === 'accept' && isUnderAge(account, server.now())) return refuse('adults-only');
    if (change.kind === 'askSwap' && (await isBlockedEitherWay(server.db, actorId, change.userId)))
      return refuse('cannot-reach');

    return rewriteSulfa(server, sulfaId, async (before, writes) => {
      const changed = changeSulfa(before, actorId, change);
      if (!changed.ok) return changed;
      if (changed.value === before) return succeed(before);
      const sulfa = { ...before, ...changed.value };
      const { state, isDrawn, memberIds, acceptedIds } = sulfa;

      if (sulfa.endedById) return succeed(await windUp(server, writes, sulfa));
      if (state === 'proposed' && acceptedIds.length === memberIds.length) {
        const order = isDrawn ? drawOrder(memberIds) : memberIds;
        return succeed(await openRound(server, writes, { ...sulfa, memberIds: order }));
      }
      if ('userId' in change) {
        const other = { actorId, toIds: [change.userId] };
        if (change.kind === 'acceptSwap')
          tellMembers(server, writes, sulfa, { event: 'swapped', ...other });
        if (change.kind === 'askSwap' && !hasAskedSwap(before, actorId, change.userId))
          tellMembers(server, writes, sulfa, { event: 'swapAsked', ...other });
      }
      return succeed(sulfa);
    });
  },
};
