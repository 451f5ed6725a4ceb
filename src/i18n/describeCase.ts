// Cases and suspensions in words.
import { typeOfGroup } from '@domain/groups/group';
import { reasonsByCount, reportCountOf, type ModerationCase } from '@domain/moderation/case';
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

export function describeSuspension({ reason, until }: Suspension, { t, format }: Locale): string {
  const why = {
    reason: t(reason === 'other' ? 'cases.brokeRules' : `moderation.reasons.${reason}`),
  };
  return until === null
    ? t('cases.forGood', why)
    : t('cases.until', { ...why, time: format.dateAndTime(until) });
}

/** What removing it does. */
export function describeRemoval({ type }: ReportTarget, { t }: Locale): string {
  return t(`cases.removeHelp.${type === 'group' || type === 'user' ? type : 'other'}`);
}
