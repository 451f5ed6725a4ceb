// A page's debt and its lines, which are the same for the keeper and the customer.
import { findKey } from 'es-toolkit/object';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { answerIdOf, type DebtLine, type LineKind } from '@domain/debts/line';
import type { DebtPage } from '@domain/debts/page';
import { LiveRows } from '@/components/LiveRows';
import { Disc } from '@/components/ui/Disc';
import { ListHead } from '@/components/ui/ListHead';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { WaitingRows } from '@/components/WaitingRows';
import { AmountCard } from '@/components/wallet/AmountCard';
import { useDebtLines } from '@/hooks/debts/useDebtPage';
import { useToday } from '@/hooks/useClock';
import { describeRate, nameOfLine, summaryOfLine } from '@/i18n/describeDebt';
import { useLocale } from '@/i18n/locale';
import type { IconName } from '@/types/icon';

const ICONS: Record<LineKind, IconName> = {
  took: 'basket',
  bill: 'flash',
  cash: 'cash',
  wallet: 'wallet',
  returned: 'arrow-undo',
  correction: 'close',
  dispute: 'hand-left',
  upheld: 'checkmark',
  other: 'ellipsis-horizontal',
};

interface RowProps {
  line: DebtLine;
  mark: 'unsent' | 'struck' | 'disputed' | undefined;
  onPress: (() => void) | undefined;
}

function LineRow({ line, mark, onPress }: RowProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const { kind, amountIqd, note, rate, about, writtenAt } = line;
  const detail = about ? summaryOfLine(about, locale) : rate ? describeRate(rate, locale) : note;
  return (
    <RowCard
      testID="debt-line"
      onPress={onPress}
      leading={<Disc icon={ICONS[kind]} size={38} isBlue={kind === 'wallet'} />}
      trailing={
        amountIqd !== 0 && (
          <Text
            variant="title"
            tone={amountIqd < 0 ? 'success' : 'text'}
            style={mark === 'struck' && styles.struck}
          >
            {format.signedDinars(amountIqd)}
          </Text>
        )
      }
    >
      <Text variant="title">{nameOfLine(line, locale)}</Text>
      {detail !== '' && (
        <Text variant="subtitle" tone="secondary">
          {detail}
        </Text>
      )}
      <Text variant="caption" tone="secondary">
        {t('calendar.dateAndTime', {
          date: format.day(writtenAt, today),
          time: format.time(writtenAt),
        })}
      </Text>
      {mark && (
        <Text variant="label" tone={mark === 'disputed' ? 'danger' : 'warning'}>
          {t(`debts.marks.${mark}`)}
        </Text>
      )}
    </RowCard>
  );
}

interface Props extends PropsWithChildren {
  page: DebtPage;
  /** Of the debt, unless it is paid ahead. */
  label: string;
  offlineHelp: string;
  mayChoose(line: DebtLine, wasDisputed: boolean): boolean;
  onChoose(line: DebtLine): void;
}

export function PageLines({
  page,
  label,
  offlineHelp,
  mayChoose,
  onChoose,
  children,
}: Props): ReactNode {
  const { t } = useLocale();
  const { items, loadOlder, unsentIds, isPartial } = useDebtLines(page);
  // An answer is newer than its line, so it is always loaded first.
  const ids = new Set(items?.map(({ id }) => id));

  function rowOf(line: DebtLine): RowProps {
    const isStruck = ids.has(answerIdOf('correction', line.id));
    const isOpen = !isStruck && mayChoose(line, ids.has(answerIdOf('dispute', line.id)));
    const marks = {
      struck: isStruck,
      unsent: unsentIds.includes(line.id),
      disputed: page.disputedIds.includes(line.id),
    };
    return {
      line,
      mark: findKey(marks, Boolean),
      onPress: isOpen ? () => onChoose(line) : undefined,
    };
  }

  const head = (
    <ListHead>
      <AmountCard
        testID="debt"
        label={page.owedIqd < 0 ? t('debts.ahead') : label}
        amountIqd={Math.abs(page.owedIqd)}
        offlineHelp={offlineHelp}
      />
      {children}
    </ListHead>
  );

  return (
    <LiveRows
      header={head}
      footer={
        isPartial ? (
          <ListHead>
            <WaitingRows />
          </ListHead>
        ) : null
      }
      items={items}
      keyOf={({ id }) => id}
      renderItem={(line) => <LineRow {...rowOf(line)} />}
      empty={{
        icon: 'pencil-outline',
        title: t('debts.noLinesTitle'),
        help: t('debts.noLinesHelp'),
      }}
      loadOlder={loadOlder}
    />
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
