// Why a search of people lists nobody.
import type { ReactNode } from 'react';
import { isTransient, type Result } from '@domain/result';
import { isBlank } from '@domain/text';
import { useLocale } from '@/i18n/locale';
import { NotLoaded } from '../NotLoaded';
import { EmptyState } from '../ui/EmptyState';
import { SkeletonRows } from '../ui/SkeletonRows';
import { InvitePill } from './InvitePill';

interface Props {
  query: string;
  lookup: Result<unknown> | null;
  isLookingUp: boolean;
}

export function NobodyFound({ query, lookup, isLookingUp }: Props): ReactNode {
  const { t, explain } = useLocale();
  const refusal = lookup?.ok === false ? lookup : null;
  if (isLookingUp) return <SkeletonRows count={1} />;
  if (refusal && (refusal.reason === 'offline' || isTransient(refusal.reason)))
    return <NotLoaded refusal={refusal} />;
  return (
    <EmptyState
      icon={isBlank(query) ? 'people-outline' : 'search-outline'}
      title={t(isBlank(query) ? 'people.emptyTitle' : 'people.nobodyFound')}
      help={refusal ? explain(refusal) : t('people.emptyHelp')}
    >
      {refusal?.reason !== 'yourself' && <InvitePill />}
    </EmptyState>
  );
}
