// A customer's page in the keeper's hands: write on it, share it, and remind them.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { mayAnswer, type DebtLine } from '@domain/debts/line';
import type { PageRef } from '@domain/debts/page';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useBookActions, useDebtBook } from '@/hooks/debts/useDebtBook';
import { summaryOfLine } from '@/i18n/describeDebt';
import { useLocale } from '@/i18n/locale';
import { CustomerSheet } from './CustomerSheet';
import { LineSheet } from './LineSheet';
import { MissingPage } from './MissingPage';
import { PageLines } from './PageLines';
import { PageSharing } from './PageSharing';

export function KeeperPage({ pageId }: PageRef): ReactNode {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t } = locale;
  const { pages, isWhole } = useDebtBook();
  const book = useBookActions();
  const [sheet, setSheet] = useState<'customer' | 'line' | null>(null);
  const [chosen, setChosen] = useState<DebtLine | null>(null);
  const page = pages.find(({ id }) => id === pageId);
  if (!page) return <MissingPage isGone={isWhole} />;

  function answer(kind: 'correction' | 'upheld'): void {
    if (chosen) book.answer(pageId, chosen, kind);
    setChosen(null);
  }

  const remove = (): void => {
    setSheet(null);
    navigation.goBack();
    book.saveCustomer({ name: page.name, quantity: 0, isRemoved: true }, pageId);
  };

  return (
    <SubPage
      title={page.name}
      button={
        <IconButton
          icon="create-outline"
          label={t('debts.editCustomer')}
          onPress={() => setSheet('customer')}
        />
      }
    >
      <PageLines
        page={page}
        label={t('debts.owesYou')}
        offlineHelp={t('debts.offlineHelp')}
        mayChoose={(line) => mayAnswer('correction', line) || page.disputedIds.includes(line.id)}
        onChoose={setChosen}
      >
        <Button label={t('debts.write')} onPress={() => setSheet('line')} />
        <PageSharing page={page} />
      </PageLines>
      {sheet === 'line' && <LineSheet page={page} onClose={() => setSheet(null)} />}
      {sheet === 'customer' && (
        <CustomerSheet
          page={page}
          onRemove={page.owedIqd === 0 ? remove : undefined}
          onClose={() => setSheet(null)}
        />
      )}
      {chosen && (
        <Dialog
          title={t(mayAnswer('correction', chosen) ? 'debts.strike.title' : 'debts.hasDispute')}
          help={summaryOfLine(chosen, locale)}
          confirmLabel={t(mayAnswer('correction', chosen) ? 'debts.strike.label' : 'debts.uphold')}
          onConfirm={() => answer(mayAnswer('correction', chosen) ? 'correction' : 'upheld')}
          onClose={() => setChosen(null)}
        >
          <Text>{t('debts.strike.help')}</Text>
          {mayAnswer('correction', chosen) && page.disputedIds.includes(chosen.id) && (
            <Button look="secondary" label={t('debts.uphold')} onPress={() => answer('upheld')} />
          )}
        </Dialog>
      )}
    </SubPage>
  );
}
