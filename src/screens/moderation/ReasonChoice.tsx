// Chooses the reason that an author will be given.
import type { ReactNode } from 'react';
import { REPORT_REASONS, type ReportReason } from '@domain/moderation/reason';
import { PillChoice } from '@/components/ui/PillChoice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useLocale } from '@/i18n/locale';

export function ReasonChoice(props: {
  chosen: ReportReason;
  onChoose(reason: ReportReason): void;
}): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <SectionLabel>{t('cases.reason')}</SectionLabel>
      <PillChoice
        {...props}
        fillsRow
        label={t('cases.reason')}
        options={REPORT_REASONS}
        nameOf={(option) => t(`moderation.reasons.${option}`)}
      />
    </>
  );
}
