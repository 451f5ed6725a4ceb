// Files a report in the open case on its target, with a copy that outlives deletion and expiry.
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import { accountSchema, isUnderAge } from '@domain/account/account';
import { typeOfChat } from '@domain/chats/conversation';
import { caseSchema, type Exhibit } from '@domain/moderation/case';
import type { ReportReason } from '@domain/moderation/reason';
import type { ReportTarget } from '@domain/moderation/report';
import { collections, paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { firstCharacters } from '@domain/text';
import { copyMedia } from '../media/copy';
import { setBlocked } from '../contacts/setBlocked';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { digest } from '../platform/digest';
import { decode, readAll } from '../platform/documents';
import type { Caller, Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import type { Evidence } from './reportable';
import { reportableOf } from './reportableOf';

const EXCERPT_CHARACTERS = 120;

interface Complaint extends Evidence {
  target: ReportTarget;
  reason: ReportReason;
  words: string | undefined;
}

/** A new case's id follows from the last one's, so that reports sent at once open one case. */
async function findCase(
  { db }: Server,
  targetKey: string,
): Promise<{ id: string; open?: DocumentSnapshot }> {
  const onTarget = db.collection(collections.cases).where('targetKey', '==', targetKey);
  const [latest] = (await onTarget.orderBy('openedAt', 'desc').limit(1).get()).docs;
  if (latest?.get('state') === 'open') return { id: latest.id, open: latest };
  return { id: digest(targetKey + (latest?.id ?? '')) };
}

/** A file that has already gone does not stop the report. */
async function withOwnFiles(server: Server, exhibit: Exhibit, shownIn: string): Promise<Exhibit> {
  const copies = await Promise.all(
    exhibit.mediaKeys.map((key) => copyMedia(server, key, { ownerId: 'reports', shownIn })),
  );
  return { ...exhibit, mediaKeys: copies.flatMap((copy) => (copy.ok ? copy.value : [])) };
}

function file(
  server: Server,
  { userId: reporterId, account }: Caller,
  { target, reason, words, authorId, exhibit }: Complaint,
): Promise<void> {
  const { db } = server;
  const targetKey = digest(JSON.stringify(Object.entries(target).sort()));
  return commitOptimistically(db, async (writes) => {
    const now = server.now();
    const createdAt = new Date(now);
    const { id, open } = await findCase(server, targetKey);
    // Content that has not changed is copied once, however many report it.
    const [earlier, copy, author] = await readAll(
      db,
      paths.report(id, reporterId),
      paths.exhibit(
        id,
        digest(JSON.stringify([exhibit.text, exhibit.mediaKeys, ...(exhibit.earlierTexts ?? [])])),
      ),
      paths.account(authorId),
    );
    if (!copy.exists) {
      writes.create(copy.ref, {
        ...(await withOwnFiles(server, exhibit, copy.ref.path)),
        createdAt,
      });
    }
    // A payment's copy already holds its payer's words.
    if (words && target.type !== 'payment')
      writes.set(db.doc(paths.statement(id, digest(reason + words))), { reason, words, createdAt });
    const blackmail = reason === 'blackmail' && { involvesBlackmail: true };
    if (earlier.exists) {
      if (open && blackmail) writes.update(open.ref, blackmail, unchangedSince(open));
      return;
    }

    writes.create(earlier.ref, { reporterId, target, reason, state: 'open', createdAt });
    const involvesMinor = [account, decode(author, accountSchema)].some(
      (party) => party && isUnderAge(party, now),
    );
    if (open) {
      const counted = { [`reasons.${reason}`]: FieldValue.increment(1) };
      writes.update(
        open.ref,
        { ...counted, ...blackmail, ...(involvesMinor && { involvesMinor }) },
        unchangedSince(open),
      );
      return;
    }
    const opened = caseSchema.encode({
      id,
      target,
      authorId,
      excerpt: firstCharacters(exhibit.text, EXCERPT_CHARACTERS),
      reasons: { [reason]: 1 },
      involvesMinor,
      ...blackmail,
      state: 'open',
      openedAt: now,
    });
    writes.create(db.doc(paths.case(id)), { ...opened, targetKey });
  });
}

export const report: Handler<'moderation.report'> = {
  rateLimit: perHour(30),
  allowsSuspended: true,
  async run(server, reporter, { target, reason, alsoBlock, words }) {
    const evidence = await reportableOf(target.type).examine(server, reporter, target, words);
    if (!evidence.ok) return evidence;
    const { authorId } = evidence.value;
    if (authorId === reporter.userId) return refuse('yourself');

    await file(server, reporter, { ...evidence.value, target, reason, words });
    // The blocked list would name a channel's owner to a subscriber.
    const isInChannel =
      target.type === 'message' && typeOfChat(target.conversationId) === 'channel';
    if (!alsoBlock || target.type === 'group' || isInChannel) return DONE;
    return setBlocked.run(server, reporter, { userId: authorId, isBlocked: true });
  },
};
