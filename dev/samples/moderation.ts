// A sample moderator with a queue to work through, and a teenager whose one contact asks to follow.
import { randomUUID } from 'node:crypto';
import type { ReportReason } from '@domain/moderation/reason';
import type { ReportTarget } from '@domain/moderation/report';
import { collections } from '@domain/paths';
import { appointModerator } from '@functions/admin/roles';
import type { Server } from '@functions/platform/server';
import { act, adminContextOf, enrol, must, turnOnTwoFactor, writeHistory } from './builders';
import type { NewMember, SampleIds } from './people';
import { drawPicture } from './pictures';
import { postAs } from './posts';

const SECOND_MODERATOR: NewMember = {
  displayName: 'هدى (تجريبي)',
  username: 'sample_huda',
  phone: '+9647700000009',
  birthDate: '1987-02-11',
  pin: '999000',
};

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
  must(await act(server, ali, 'people.setFollowed', { userId: teenager, isFollowed: true }));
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

/** An appeal goes to someone other than the moderator who decided, so a second one decides. */
export async function seedAppeal(server: Server, { ali, spammer }: SampleIds): Promise<void> {
  const moderator = await enrol(server, SECOND_MODERATOR);
  must(await appointModerator(adminContextOf(server), moderator));
  await turnOnTwoFactor(server, moderator);

  const caption = 'اشترك واربح سفرة (تجريبي)';
  const { postId: id } = await postAs(server, spammer, [await drawPicture('palms')], { caption });
  const target = { type: 'post', id } as const;
  must(await act(server, ali, 'moderation.report', { target, reason: 'spam', alsoBlock: false }));
  const cases = await server.db.collection(collections.cases).get();
  const caseId = cases.docs.find((one) => one.get('target.id') === id)?.id ?? '';
  const verdict = { caseId, removesContent: true, sentence: null, reason: 'spam' } as const;
  must(await act(server, moderator, 'moderation.decide', verdict));
  must(await act(server, spammer, 'moderation.appeal', { caseId, words: 'المسابقة حقيقية' }));
}
