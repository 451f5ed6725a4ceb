// Says that the member has never paid this person, or that they joined this week.
import type { ReactNode } from 'react';
import { usePayeeFacts } from '@/hooks/wallet/usePayeeFacts';
import { useLocale } from '@/i18n/locale';
import { Notice } from '../ui/Notice';

export function PayeeCautions({ payeeId }: { payeeId: string }): ReactNode {
  const { t } = useLocale();
  const { isFirstPayment, isNewMember } = usePayeeFacts(payeeId) ?? {};
  if (!isFirstPayment && !isNewMember) return null;
  const cautions = [
    isFirstPayment && t('recourse.firstPayment'),
    isNewMember && t('recourse.newMember'),
  ];
  return (
    <Notice icon="alert-circle-outline" tone="warning" text={cautions.filter(Boolean).join(' ')} />
  );
}
