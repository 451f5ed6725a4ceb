// A sample moderator with a queue to work through, and a teenager with one contact.
import { randomUUID } from 'node:crypto';
import type { ReportReason } from '@domain/moderation/reason';
import type { ReportTarget } from '@domain/moderation/report';
import { appointModerator } from '@functions/admin/roles';
import type { Server } from '@functions/platform/server';
import { act, adminContextOf, must, turnOnTwoFactor, writeHistory } from './builders';
import type { SampleIds } from './people';

export async function seedModeration(server: Server, ids: SampleIds): Promise<void> {
  const { moderator, teenager, spammer, ali } = ids;
  const report = async (
    userId: string,
    target: ReportTarget,
    reason: ReportReason,
  ): Promise<null> =>
    must(await act(server, userId, 'moderation.report', { target, reason, alsoBlock: false }));

  must(await appointModerator(adminContextOf(server), moderator));
  await turnOnTwoFactor(server, moderator);
  must(await act(server, teenager, 'people.setContact', { userId: ali, isContact: true }));
  await report(ali, { type: 'user', id: spammer }, 'spam');

  const [groupId, id] = [`channel-${randomUUID()}`, randomUUID()];
  const text = 'مبروك! ربحت مليون دينار. دزلي الرمز السري حتى أحوّلها إلك (تجريبي)';
  must(
    await act(server, spammer, 'groups.create', { groupId, title: 'جوائز (تجريبي)', userIds: [] }),
  );
  must(await act(server, teenager, 'groups.join', { groupId }));
  await writeHistory(server, groupId, [{ id, senderId: spammer, text, at: server.now() }]);
  await report(teenager, { type: 'message', conversationId: groupId, id }, 'fraud');
  for (const userId of [ali, ids.sara])
    await report(userId, { type: 'group', id: groupId }, 'fraud');
}
