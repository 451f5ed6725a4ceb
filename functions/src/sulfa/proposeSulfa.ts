// Proposes a sulfa to chosen members of a group. The organiser accepts by proposing it.
import { isUnderAge } from '@domain/account/account';
import { typeOfChat } from '@domain/chats/conversation';
import { paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { checkMembers, storedSulfaSchema, sulfaSchema, type Sulfa } from '@domain/sulfa/sulfa';
import { checkAmount } from '@domain/wallet/limits';
import { enterChat } from '../chatMoney/cardChat';
import { checkPayers } from '../chatMoney/checkPayer';
import { commitOptimistically } from '../platform/commit';
import { pepperedDigest } from '../platform/digest';
import { readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perDay } from '../platform/rateLimit';
import { tellMembers } from './sulfas';

// It leaves room in an id for a round's number.
const ID_LENGTH = 40;

export const proposeSulfa: Handler<'sulfa.propose'> = {
  rateLimit: perDay(30),
  async run(server, { userId: organiserId, account }, input) {
    const { db, now, pepper } = server;
    const { chatId, amountIqd, period, isDrawn, memberIds } = input;
    // The others' ages are checked as they accept, so that the organiser learns nobody's.
    if (isUnderAge(account, now())) return refuse('adults-only');
    if (typeOfChat(chatId) !== 'group') return refuse('not-allowed');
    for (const terms of [checkAmount(amountIqd), checkMembers(memberIds, organiserId)])
      if (!terms.ok) return terms;
    const cardChat = await enterChat(server, organiserId, chatId);
    if (!cardChat.ok) return cardChat;
    const otherIds = memberIds.filter((id) => id !== organiserId);
    const reach = await checkPayers(db, organiserId, otherIds, cardChat.value.otherIds);
    if (!reach.ok) return reach;

    // Sending the same form again, after a lost reply, finds the first one.
    const formDigest = pepperedDigest(pepper, `sulfa:${organiserId}:${JSON.stringify(input)}`);
    const sulfa: Sulfa = {
      id: formDigest.slice(0, ID_LENGTH),
      chatId,
      organiserId,
      amountIqd,
      period,
      isDrawn,
      memberIds,
      acceptedIds: [organiserId],
      state: 'proposed',
      roundCount: 0,
      swaps: [],
      endedById: null,
    };
    return commitOptimistically(db, async (writes) => {
      const path = paths.sulfa(sulfa.id);
      const earlier = await readOne(db, path, sulfaSchema);
      if (earlier) return succeed(earlier);
      const times = { createdAt: now(), startedAt: null, nextRoundAt: null, remindAt: null };
      writes.create(db.doc(path), storedSulfaSchema.encode({ ...sulfa, ...times }));
      await cardChat.value.post(writes, sulfa.id, { kind: 'sulfa', sulfa });
      tellMembers(server, writes, sulfa, { event: 'proposed', actorId: organiserId });
      return succeed(sulfa);
    });
  },
};
