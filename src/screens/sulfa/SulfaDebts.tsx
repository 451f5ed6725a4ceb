// Who owes whom, in a sulfa that stopped early.
import { groupBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { debtsAfter, type Contribution } from '@domain/sulfa/rounds';
import type { Bill } from '@domain/wallet/bill';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { PersonName } from '@/components/people/PersonName';
import { Notice } from '@/components/ui/Notice';
import { RowCard } from '@/components/ui/RowCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { usePerson } from '@/hooks/people/usePerson';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';

function Owed({ toId, amountIqd }: Contribution): ReactNode {
  const { t, format } = useLocale();
  const name = isolate(usePerson(toId)?.displayName ?? '…');
  return (
    <Text variant="label" tone="warning">
      {t('sulfa.owes', { name, amount: format.dinars(amountIqd) })}
    </Text>
  );
}

function DebtorRow({ userId, debts }: { userId: string; debts: Contribution[] }): ReactNode {
  const person = usePerson(userId);
  return (
    <RowCard
      testID="sulfa-debt"
      leading={<PersonAvatar userId={userId} profile={person} size={44} />}
    >
      <PersonName person={person} />
      {debts.map((debt) => (
        <Owed key={debt.toId} {...debt} />
      ))}
    </RowCard>
  );
}

export function SulfaDebts({ bills }: { bills: Bill[] }): ReactNode {
  const { t } = useLocale();
  const debtors = Object.entries(groupBy(debtsAfter(bills), ({ fromId }) => fromId));
  return (
    <>
      <SectionLabel>{t('sulfa.whoOwes')}</SectionLabel>
      {debtors.length === 0 && (
        <Notice icon="checkmark-circle-outline" tone="success" text={t('sulfa.even')} />
      )}
      {debtors.map(([userId, debts]) => (
        <DebtorRow key={userId} userId={userId} debts={debts} />
      ))}
    </>
  );
}
