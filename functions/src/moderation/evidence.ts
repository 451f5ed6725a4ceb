// The server's own copy of what is reported. A member can report only what they can see.
import type { Firestore } from 'firebase-admin/firestore';
import { profileSchema } from '@domain/account/profile';
import { isSaid } from '@domain/chats/content';
import { messageSchema } from '@domain/chats/message';
import { groupCardSchema } from '@domain/groups/group';
import type { ReportTarget } from '@domain/moderation/report';
import { paths } from '@domain/paths';
import { refuse, succeed, type Result } from '@domain/result';
import { readMembership } from '../chats/membership';
import { readOne } from '../platform/documents';

export interface Evidence {
  /** Who answers for it. A group has no one author. */
  authorId: string | null;
  content: { mediaKey?: string; [field: string]: unknown };
}

export async function gatherEvidence(
  db: Firestore,
  reporterId: string,
  target: ReportTarget,
): Promise<Result<Evidence>> {
  switch (target.type) {
    case 'user': {
      const content = await readOne(db, paths.profile(target.id), profileSchema);
      return content ? succeed({ authorId: target.id, content }) : refuse('person-not-found');
    }
    case 'message': {
      const { conversationId, id } = target;
      if (!(await readMembership(db, conversationId, reporterId))) return refuse('not-a-member');
      const message = await readOne(db, paths.message(conversationId, id), messageSchema);
      if (!message || !isSaid(message.content)) return refuse('message-gone');
      return succeed({ authorId: message.senderId, content: message.content });
    }
    case 'group': {
      const content =
        (await readMembership(db, target.id, reporterId)) &&
        (await readOne(db, paths.conversation(target.id), groupCardSchema.omit({ id: true })));
      return content ? succeed({ authorId: null, content }) : refuse('not-a-member');
    }
  }
}
