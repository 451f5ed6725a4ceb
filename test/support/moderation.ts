// Moderators and cases, on the server side of a test.
import { collections } from '@domain/paths';
import { appointModerator } from '@functions/admin/roles';
import { adminContextOf, must, turnOnTwoFactor } from '../../dev/samples/builders';
import { newMember, PIN, server } from './fixtures';

export async function makeModerator(member, on = server) {
  must(await appointModerator(adminContextOf(on), member.id));
  await turnOnTwoFactor(on, member.id);
  return member;
}

export const newModerator = async () => makeModerator(await newMember({ pin: PIN }));

export const fileReport = (reporter, target, more = {}) =>
  reporter.act('moderation.report', { target, reason: 'abuse', alsoBlock: false, ...more });

/** Resolves to the open case on the target. */
export async function newCase(reporter, target, more = {}, { db } = server) {
  must(await fileReport(reporter, target, more));
  const onTarget = db.collection(collections.cases).where('target.id', '==', target.id);
  return (await onTarget.get()).docs.find((one) => one.get('state') === 'open').data();
}

export const exhibitsOf = async ({ id }, { db } = server) =>
  (await db.collection(collections.exhibits(id)).get()).docs.map((exhibit) => exhibit.data());

export const decide = (moderator, { id: caseId }, verdict = {}, on = undefined) =>
  moderator.act(
    'moderation.decide',
    { caseId, removesContent: false, sentence: null, ...verdict },
    on,
  );
