// Cases and suspensions in words.
import { typeOfGroup } from '@domain/groups/group';
import { reasonsByCount, reportCountOf, type ModerationCase } from '@domain/moderation/case';
import type { ReportReason } from '@domain/moderation/reason';
import type { ReportTarget } from '@domain/moderation/report';
import type { Suspension } from '@domain/moderation/suspension';
import type { Locale } from './locale';

export function describeTarget({ type, id }: ReportTarget, { t }: Locale): string {
  return t(`moderation.targets.${type === 'group' ? typeOfGroup(id) : type}`);
}

export function describeReports(reported: ModerationCase, { t, format }: Locale): string {
  const reasons = reasonsByCount(reported).map((reason, _, all) => {
    const name = t(`moderation.reasons.${reason}`);
    return all.length > 1 ? `${name} (${format.grouped(reported.reasons[reason] ?? 0)})` : name;
  });
  return `${t('cases.reports', { count: reportCountOf(reported) })}: ${reasons.join(' · ')}`;
}

/** As its author is told it. */
export function describeReason(reason: ReportReason, { t }: Locale): string {
  return t(reason === 'other' ? 'cases.brokeRules' : `moderation.reasons.${reason}`);
}

export function describeOutcome({ decision, appeal }: ModerationCase, { t }: Locale): string {
  const { removesContent, sentence } = decision ?? {};
  const facts = [
    appeal && t(`cases.appeals.${appeal.state}`),
    sentence && `${t('cases.actions.suspend')} (${t(`cases.terms.${sentence.term}`)})`,
    removesContent && t('cases.actions.remove'),
  ];
  return facts.filter(Boolean).join(' · ') || t('cases.actions.dismiss');
}

export function describeSuspension({ reason, until }: Suspension, locale: Locale): string {
  const { t, format } = locale;
  const why = { reason: describeReason(reason, locale) };
  return until === null
    ? t('cases.forGood', why)
    : t('cases.until', { ...why, time: format.dateAndTime(until) });
}

/** What removing it does. */
export function describeRemoval({ type }: ReportTarget, { t }: Locale): string {
  return t(`cases.removeHelp.${type === 'group' || type === 'user' ? type : 'other'}`);
}
