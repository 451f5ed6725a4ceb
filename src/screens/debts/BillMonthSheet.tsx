// Takes a month's unit price, shows every bill that it makes, and sends them.
import { useState, type ReactNode } from 'react';
import { billAmountIqd, previewOf } from '@domain/debts/monthlyBills';
import type { DebtPage } from '@domain/debts/page';
import { Button } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { RowCard } from '@/components/ui/RowCard';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { AmountForm } from '@/components/wallet/AmountForm';
import { LargeAmount } from '@/components/wallet/LargeAmount';
import { useBookActions } from '@/hooks/debts/useDebtBook';
import { useAction } from '@/hooks/useAction';
import { describeRate } from '@/i18n/describeDebt';
import { useLocale } from '@/i18n/locale';

const ROWS_AT_ONCE = 30;

interface Props {
  month: string;
  unbilled: DebtPage[];
  onClose(): void;
}

export function BillMonthSheet({ month, unbilled, onClose }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  // A copy, since the book changes beneath it while the bills go out.
  const [draft, setDraft] = useState<{ unitPriceIqd: number; pages: DebtPage[] } | null>(null);
  const [shownCount, setShownCount] = useState(ROWS_AT_ONCE);
  const billing = useAction(useBookActions().billMonth, {
    success: onClose,
    refusal: ({ reason }) => reason === 'preview-changed' && setDraft(null),
  });
  const preview = draft && previewOf(draft.pages, draft.unitPriceIqd);

  function check({ amountIqd }: { amountIqd: number }): void {
    billing.reset();
    setDraft({ unitPriceIqd: amountIqd, pages: unbilled });
  }

  return (
    <Sheet
      title={t('debts.lines.bill', { month: format.month(month) })}
      layout="form"
      onClose={onClose}
    >
      <AmountForm
        autoFocus
        amountLabel={t('monthlyBills.unitPrice')}
        hint={t('monthlyBills.unitPriceHelp')}
        asking={{ label: t('monthlyBills.preview'), error: draft ? null : billing.error }}
        onSubmit={check}
      />
      {draft && preview && (
        <Sheet
          title={t('monthlyBills.preview')}
          onClose={() => setDraft(null)}
          footer={
            <>
              <ErrorLine>{billing.error}</ErrorLine>
              <Button
                label={billing.buttonLabel(t('monthlyBills.send'))}
                isBusy={billing.isBusy}
                onPress={() => billing.run({ month, unitPriceIqd: draft.unitPriceIqd, preview })}
              />
            </>
          }
        >
          <LargeAmount amountIqd={preview.totalIqd} />
          <Text variant="subtitle" tone="secondary" align="center">
            {t('monthlyBills.previewHelp', { number: preview.count, month: format.month(month) })}
          </Text>
          {draft.pages.slice(0, shownCount).map(({ id, name, quantity }) => (
            <RowCard
              key={id}
              testID="bill-preview"
              leading={null}
              trailing={
                <Text variant="title">
                  {format.dinars(billAmountIqd(quantity, draft.unitPriceIqd))}
                </Text>
              }
            >
              <Text variant="title" numberOfLines={1}>
                {name}
              </Text>
              <Text variant="subtitle" tone="secondary">
                {describeRate({ quantity, unitPriceIqd: draft.unitPriceIqd }, locale)}
              </Text>
            </RowCard>
          ))}
          {preview.count > shownCount && (
            <Button
              look="link"
              label={t('groups.showMore')}
              onPress={() => setShownCount(shownCount + ROWS_AT_ONCE)}
            />
          )}
        </Sheet>
      )}
    </Sheet>
  );
}
