// Says that the member has never paid this person, or that they joined this week.
import type { ReactNode } from 'react';
import { usePayeeFacts } from '@/hooks/wallet/usePayeeFacts';
import { useLocale } from '@/i18n/locale';
import { Notice } from '../ui/Notice';

export function PayeeCautions({ payeeId }: { payeeId: string }): ReactNode {
  const { t } = useLocale();
  const facts = usePayeeFacts(payeeId);
  const cautions = [
    facts?.ok === false && t('recourse.unchecked'),
    facts?.ok && facts.value.isFirstPayment && t('recourse.firstPayment'),
    facts?.ok && facts.value.isNewMember && t('recourse.newMember'),
  ].filter(Boolean);
  return (
    cautions.length > 0 && (
      <Notice icon="alert-circle-outline" tone="warning" text={cautions.join(' ')} />
    )
  );
}
