// One month of a keeper's subscribers: billing them, and who has paid.
import { sumBy } from 'es-toolkit/math';
import { useMemo, useState, type ReactNode } from 'react';
import { billableMonths, billOfMonth, unbilledAmong } from '@domain/debts/monthlyBills';
import { byLongestOwing, type DebtPage } from '@domain/debts/page';
import { isBlank } from '@domain/text';
import { baghdadMonth } from '@domain/time';
import { LiveRows } from '@/components/LiveRows';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListHead } from '@/components/ui/ListHead';
import { PillChoice } from '@/components/ui/PillChoice';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useDebtBook, useMatchingPages } from '@/hooks/debts/useDebtBook';
import { useBaghdadToday } from '@/hooks/useClock';
import { useLocale } from '@/i18n/locale';
import { Collected } from '../chatMoney/BillProgress';
import { BillMonthSheet } from './BillMonthSheet';
import { CustomerRow } from './CustomerRow';
import { CustomerSheet } from './CustomerSheet';
import { LineSheet } from './LineSheet';

function BillStanding({ page, month }: { page: DebtPage; month: string }): ReactNode {
  const { t, format } = useLocale();
  const bill = billOfMonth(page, month);
  if (!bill?.amountIqd) {
    return (
      <Text variant="subtitle" tone="secondary">
        {bill
          ? t('debts.marks.struck')
          : t('monthlyBills.unbilled', { quantity: format.decimal(page.quantity) })}
      </Text>
    );
  }
  const { amountIqd, unpaidIqd } = bill;
  return (
    <Text variant="label" tone={unpaidIqd > 0 ? 'warning' : 'success'}>
      {t(unpaidIqd > 0 ? 'monthlyBills.unpaid' : 'monthlyBills.paid', {
        amount: format.dinars(unpaidIqd || amountIqd),
      })}
    </Text>
  );
}

function MonthTotals({ pages, month }: { pages: DebtPage[]; month: string }): ReactNode {
  const { t } = useLocale();
  const bills = pages
    .flatMap((page) => billOfMonth(page, month) ?? [])
    .filter(({ amountIqd }) => amountIqd > 0);
  if (bills.length === 0) return null;
  const totalIqd = sumBy(bills, ({ amountIqd }) => amountIqd);
  const counts = {
    done: bills.filter(({ unpaidIqd }) => unpaidIqd === 0).length,
    all: bills.length,
  };
  return (
    <Card title={t(counts.done === counts.all ? 'bills.allPaid' : 'bills.paidCount', counts)}>
      <Collected
        inIqd={totalIqd - sumBy(bills, ({ unpaidIqd }) => unpaidIqd)}
        totalIqd={totalIqd}
      />
    </Card>
  );
}

export function MonthlyBillsScreen(): ReactNode {
  const { t, format } = useLocale();
  const { pages, isWhole } = useDebtBook();
  const today = useBaghdadToday();
  const [month, setMonth] = useState(() => baghdadMonth(today));
  const [query, setQuery] = useState('');
  const [open, setOpen] = useState<'bill' | 'add' | DebtPage | null>(null);
  const close = (): void => setOpen(null);
  const subscribers = useMemo(
    () => byLongestOwing(pages.filter((page) => page.quantity > 0 || billOfMonth(page, month))),
    [pages, month],
  );
  const shown = useMatchingPages(subscribers, query);
  const unbilled = unbilledAmong(subscribers, month);
  const adding = { label: t('monthlyBills.addSubscriber'), onPress: () => setOpen('add') };

  const head = (
    <ListHead>
      <PillChoice
        fillsRow
        label={t('account.month')}
        options={billableMonths(today)}
        chosen={month}
        nameOf={format.month}
        onChoose={setMonth}
      />
      {isBlank(query) && <MonthTotals pages={subscribers} month={month} />}
      {isBlank(query) && isWhole && unbilled.length > 0 && (
        <Button
          label={t('monthlyBills.bill', { number: unbilled.length })}
          onPress={() => setOpen('bill')}
        />
      )}
    </ListHead>
  );

  return (
    <SubPage
      title={t('monthlyBills.name')}
      button={<IconButton icon="person-add-outline" {...adding} />}
    >
      <SearchField label={t('debts.search')} value={query} onChangeText={setQuery} />
      <LiveRows
        header={head}
        items={isWhole || pages.length > 0 ? shown : undefined}
        keyOf={({ id }) => id}
        renderItem={(page) => (
          <CustomerRow page={page} onWrite={() => setOpen(page)}>
            <BillStanding page={page} month={month} />
          </CustomerRow>
        )}
        empty={{
          icon: 'flash-outline',
          title: t(subscribers.length > 0 ? 'debts.noMatch' : 'monthlyBills.emptyTitle'),
          help: t('monthlyBills.emptyHelp'),
          action: adding,
        }}
      />
      {open === 'add' && <CustomerSheet typedName={query} onClose={close} />}
      {open === 'bill' && <BillMonthSheet month={month} unbilled={unbilled} onClose={close} />}
      {typeof open === 'object' && open && (
        <LineSheet
          page={open}
          dueIqd={billOfMonth(open, month)?.unpaidIqd ? open.owedIqd : undefined}
          onClose={close}
        />
      )}
    </SubPage>
  );
}
