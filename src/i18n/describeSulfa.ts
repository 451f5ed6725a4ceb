// A sulfa's terms and how it stands, in words.
import { payoutIqd, type Sulfa } from '@domain/sulfa/sulfa';
import type { IconName } from '@/types/icon';
import type { Locale } from './locale';

export function describePayout(
  terms: Pick<Sulfa, 'amountIqd' | 'memberIds'>,
  { t, format }: Locale,
): string {
  return t('sulfa.payout', { amount: format.dinars(payoutIqd(terms)) });
}

export function standingOfSulfa(sulfa: Sulfa, { t }: Locale): { icon: IconName; text: string } {
  const { state, acceptedIds, roundCount } = sulfa;
  const all = sulfa.memberIds.length;
  if (state === 'proposed')
    return {
      icon: 'hourglass-outline',
      text: t('sulfa.states.proposed', { done: acceptedIds.length, all }),
    };
  if (state === 'started')
    return { icon: 'sync', text: t('sulfa.states.started', { done: roundCount, all }) };
  return { icon: 'ban', text: t(`sulfa.states.${state}`) };
}
