// Writes that a customer took something, or paid in cash. It works offline.
import type { ReactNode } from 'react';
import { parseLineAmount } from '@domain/debts/line';
import type { DebtPage } from '@domain/debts/page';
import { Sheet } from '@/components/ui/Sheet';
import { AmountForm } from '@/components/wallet/AmountForm';
import { useBookActions } from '@/hooks/debts/useDebtBook';
import { useDevice } from '@/hooks/useDevice';
import { useOnce } from '@/hooks/useOnce';
import { describeDebt } from '@/i18n/describeDebt';
import { useLocale } from '@/i18n/locale';

interface Props {
  page: DebtPage;
  /** For collecting a bill: the sheet starts with it, and offers only cash. */
  dueIqd?: number;
  onClose(): void;
}

export function LineSheet({ page, dueIqd, onClose }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { vibrate } = useDevice();
  const book = useBookActions();
  const write = useOnce((kind: 'took' | 'cash', typed: { amountIqd: number; note: string }) => {
    book.write(page.id, { kind, ...typed });
    vibrate('success');
    onClose();
  });
  const mainKind = dueIqd ? 'cash' : 'took';

  return (
    <Sheet title={page.name} layout="form" onClose={onClose}>
      <AmountForm
        hasNote
        autoFocus={!dueIqd}
        initialIqd={dueIqd}
        parse={parseLineAmount}
        hint={t('debts.now', { debt: describeDebt(page, locale) })}
        asking={{ label: t(`debts.lines.${mainKind}`) }}
        onSubmit={(typed) => write(mainKind, typed)}
        other={
          dueIqd
            ? undefined
            : { label: t('debts.lines.cash'), onSubmit: (typed) => write('cash', typed) }
        }
      />
    </Sheet>
  );
}
