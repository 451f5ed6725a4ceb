// A shop's counter: its code, and today's takings. The screen stays on, to show each payment as it comes.
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { LiveRows } from '@/components/LiveRows';
import { SubPage } from '@/components/SubPage';
import { Card } from '@/components/ui/Card';
import { ListHead } from '@/components/ui/ListHead';
import { AmountCard } from '@/components/wallet/AmountCard';
import { EntryRow } from '@/components/wallet/EntryRow';
import { useIsInView } from '@/hooks/useIsInView';
import { useTill } from '@/hooks/wallet/useTill';
import { useLocale } from '@/i18n/locale';
import { CodeWithAmount } from './CodeWithAmount';
import { TillVerdict } from './TillVerdict';

export function TillScreen(): ReactNode {
  const { t } = useLocale();
  const { today, arrivals, dismiss } = useTill();
  const isInView = useIsInView();
  const [arrival] = arrivals;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const head = (
    <ListHead>
      <Card>
        <CodeWithAmount size={170} />
      </Card>
      <AmountCard
        testID="till-total"
        label={t('till.today')}
        amountIqd={today?.totalIqd ?? null}
        offlineHelp={t('till.offlineHelp')}
      />
    </ListHead>
  );

  return (
    <SubPage title={t('till.name')}>
      <LiveRows
        header={head}
        items={today?.payments}
        keyOf={({ refId }) => refId}
        renderItem={(entry) => <EntryRow entry={entry} />}
        empty={{
          icon: 'storefront-outline',
          title: t('till.emptyTitle'),
          help: t('till.emptyHelp'),
        }}
      />
      {arrival && isInView && (
        <TillVerdict
          entry={arrival}
          totalIqd={today?.totalIqd}
          waitingCount={arrivals.length - 1}
          onDismiss={() => dismiss(arrival.refId)}
        />
      )}
    </SubPage>
  );
}
