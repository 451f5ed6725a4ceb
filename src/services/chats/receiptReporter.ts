// Tells the server how far this member has received and read, whenever the device is ahead of it.
// The marks are cached, so what was read offline is reported after a restart too.
import { serverTimestamp, setDoc } from 'firebase/firestore';
import { participantsOf, typeOfChat } from '@domain/chats/conversation';
import { isAhead, NO_MARKS, type Marks } from '@domain/chats/receipts';
import { paths } from '@domain/paths';
import type { ChatsStore } from '@/stores/chatsStore';
import type { AccountService } from '../account/accountService';
import { refusalOf, toTimestamp } from '../core/database';
import type { MemberContext } from '../core/memberContext';
import type { ChatSettingsService } from './chatSettings';

// Long enough for a burst of messages to cost one write.
const GATHER_MS = 200;

export function reportReceipts(
  { userId, connection, database, scope }: MemberContext,
  store: ChatsStore,
  { account, settings }: { account: AccountService; settings: ChatSettingsService },
): void {
  const tried = new Map<string, Marks>();
  let isDue = false;

  // Sync confirms a write. A denial means that another device is ahead, which it brings too.
  function report(conversationId: string, marks: Marks): Promise<unknown> {
    tried.set(conversationId, marks);
    return setDoc(database.doc(paths.cursor(conversationId, userId)), {
      conversationId,
      participantIds:
        typeOfChat(conversationId) === 'direct' ? participantsOf(conversationId) : [userId],
      userId,
      deliveredUpTo: toTimestamp(marks.deliveredUpTo),
      readUpTo: toTimestamp(marks.readUpTo),
      updatedAt: serverTimestamp(),
    }).catch(refusalOf);
  }

  async function reportSoon(): Promise<void> {
    if (isDue) return;
    isDue = true;
    await scope.sleep(GATHER_MS);
    await connection.whenOnline();
    isDue = false;
    const hidesReading = account.store.getState().account?.hidesReadReceipts;
    for (const { id, ended, myMarks, reportedMarks } of Object.values(store.getState().summaries)) {
      const isHidden = hidesReading && typeOfChat(id) === 'direct';
      if (isHidden && myMarks.readUpTo > reportedMarks.readUpTo)
        settings.markReadPrivately(id, myMarks.readUpTo);
      // What was read while receipts were off stays untold, until something later is read.
      const isUntold =
        isHidden || myMarks.readUpTo <= (store.getState().settings[id]?.readUpTo ?? 0);
      const marks = isUntold ? { ...myMarks, readUpTo: reportedMarks.readUpTo } : myMarks;
      const isNew = isAhead(marks, reportedMarks) && isAhead(marks, tried.get(id) ?? NO_MARKS);
      // A channel shows no ticks, so only the member's other devices care, and only about reading.
      const matters = typeOfChat(id) !== 'channel' || myMarks.readUpTo > reportedMarks.readUpTo;
      if (isNew && matters && ended === null) scope.run(report(id, marks));
    }
  }

  scope.run(reportSoon());
  // The rules deny a write from a device that has not yet heard of the change.
  account.store.subscribe((now, before) => {
    if (now.account?.hidesReadReceipts === before.account?.hidesReadReceipts) return;
    tried.clear();
    scope.run(reportSoon());
  });
  store.subscribe(({ summaries }, previous) => {
    if (summaries !== previous.summaries) scope.run(reportSoon());
  });
}
