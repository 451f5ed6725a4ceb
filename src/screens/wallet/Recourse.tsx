// What a payer can do about a payment that was a mistake, or a fraud.
import { useState, type ReactNode } from 'react';
import type { LedgerEntry } from '@domain/wallet/ledger';
import { ReportSheet } from '@/components/ReportSheet';
import { SettingRow } from '@/components/ui/SettingRow';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { useLiveEntry } from '@/hooks/wallet/useChatMoney';
import { useLocale } from '@/i18n/locale';

export function Recourse({ entry: opened }: { entry: LedgerEntry }): ReactNode {
  const { t } = useLocale();
  const toaster = useToaster();
  const askForReturn = useRequest('wallet.askForReturn');
  const { refId, type, counterpartyId, isReturned, returnRequest } =
    useLiveEntry(opened.refId) ?? opened;
  const [isReporting, setReporting] = useState(false);
  const asking = useAction(() => askForReturn({ refId }), {
    success: () => toaster.confirm(t('recourse.asked')),
    refusal: toaster.explain,
  });
  if (isReturned) return null;
  return (
    <>
      {type === 'transferOut' && !returnRequest && (
        <SettingRow
          icon="arrow-undo-outline"
          label={t('recourse.ask')}
          detail={t('recourse.askHelp')}
          isBusy={asking.isBusy}
          onPress={asking.run}
        />
      )}
      <SettingRow
        isDanger
        icon="flag-outline"
        label={t('recourse.report')}
        onPress={() => setReporting(true)}
      />
      {isReporting && (
        <ReportSheet
          target={{ type: 'payment', id: refId }}
          authorId={counterpartyId}
          onClose={() => setReporting(false)}
        />
      )}
    </>
  );
}
