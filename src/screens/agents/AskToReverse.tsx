// Under an agent's receipt of a top-up: the way to ask for it back, while there is time.
import { useState, type ReactNode } from 'react';
import { reversalDeadline, type LedgerEntry } from '@domain/wallet/ledger';
import { ActionDialog } from '@/components/ActionDialog';
import { SettingRow } from '@/components/ui/SettingRow';
import { useAction } from '@/hooks/useAction';
import { useLastPassed } from '@/hooks/useClock';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';

interface Props {
  entry: LedgerEntry;
  onAsked?(): void;
}

export function AskToReverse({ entry, onAsked }: Props): ReactNode {
  const { t, format } = useLocale();
  const askToReverse = useRequest('agents.askToReverse');
  const [isAsking, setAsking] = useState(false);
  const asking = useAction(() => askToReverse({ refId: entry.refId }), {
    success() {
      setAsking(false);
      onAsked?.();
    },
  });
  const deadline = reversalDeadline(entry);
  const isTooLate = useLastPassed([deadline]) > 0;
  if (entry.isReturned || entry.returnRequest || isTooLate) return null;
  return (
    <>
      <SettingRow
        icon="arrow-undo-outline"
        label={t('remedies.ask')}
        detail={t('remedies.askUntil', { time: format.time(deadline) })}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ActionDialog
          title={t('remedies.ask')}
          help={t('remedies.askHelp', { amount: format.dinars(-entry.amountIqd) })}
          confirmLabel={t('remedies.send')}
          isCancellation
          action={asking}
          onConfirm={asking.run}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
