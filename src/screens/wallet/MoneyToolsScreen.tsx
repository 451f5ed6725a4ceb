// The way to the till, the statement and the debt book, above the member's own debts and sulfas.
import type { ReactNode } from 'react';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Scroller } from '@/components/ui/Scroller';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SettingRow } from '@/components/ui/SettingRow';
import { useOwnDebts } from '@/hooks/debts/useDebtPage';
import { useSulfas } from '@/hooks/wallet/useSulfa';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { OwnDebtRow } from '../debts/OwnDebtRow';
import { SulfaRow } from '../sulfa/SulfaRow';

function More({ loadOlder }: { loadOlder?(): void }): ReactNode {
  const { t } = useLocale();
  return loadOlder && <Button look="link" label={t('groups.showMore')} onPress={loadOlder} />;
}

export function MoneyToolsScreen({ navigation }: ScreenProps<'MoneyTools'>): ReactNode {
  const { t } = useLocale();
  const debts = useOwnDebts();
  const sulfas = useSulfas();
  return (
    <SubPage title={t('till.tools')}>
      <Scroller layout="rows">
        <SettingRow
          icon="storefront-outline"
          label={t('till.name')}
          detail={t('till.help')}
          onPress={() => navigation.navigate('Till')}
        />
        <SettingRow
          icon="document-text-outline"
          label={t('statement.titles.wallet')}
          detail={t('statement.help')}
          onPress={() => navigation.navigate('Statement', { kind: 'wallet' })}
        />
        <SettingRow
          icon="book-outline"
          label={t('debts.book')}
          detail={t('debts.bookHelp')}
          onPress={() => navigation.navigate('DebtBook')}
        />
        <SettingRow
          icon="flash-outline"
          label={t('monthlyBills.name')}
          detail={t('monthlyBills.help')}
          onPress={() => navigation.navigate('MonthlyBills')}
        />
        {debts.items?.length ? <SectionLabel>{t('debts.own')}</SectionLabel> : null}
        {debts.items?.map((page) => (
          <OwnDebtRow key={page.keeperId + page.id} page={page} />
        ))}
        <More {...debts} />
        <SectionLabel>{t('sulfa.own')}</SectionLabel>
        {sulfas.items?.map((sulfa) => (
          <SulfaRow key={sulfa.id} sulfa={sulfa} />
        ))}
        <More {...sulfas} />
        {!sulfas.items?.length && <Notice icon="sync-outline" text={t('sulfa.howToStart')} />}
      </Scroller>
    </SubPage>
  );
}
