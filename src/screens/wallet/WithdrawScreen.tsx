// Takes the amount of a new withdrawal, above the pending and past ones.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PinPrompt } from '@/components/account/PinPrompt';
import { SubPage } from '@/components/SubPage';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { MoreRows } from '@/components/ui/MoreRows';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { AmountForm } from '@/components/wallet/AmountForm';
import { LargeAmount } from '@/components/wallet/LargeAmount';
import { PaymentObstacles } from '@/components/wallet/PaymentObstacles';
import { SPACE } from '@/config/metrics';
import { usePrecheck } from '@/hooks/wallet/usePrecheck';
import { useWithdrawals } from '@/hooks/wallet/useHolds';
import { useShowOutcome } from '@/hooks/wallet/useShowOutcome';
import { useSpendableHint } from '@/hooks/wallet/useSpendableHint';
import { useTier, useTiers } from '@/hooks/wallet/useTier';
import { useWalletActions } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';
import { HoldRow } from './HoldRow';

export function WithdrawScreen(): ReactNode {
  const { t } = useLocale();
  const { holds, hasOlder, loadOlder } = useWithdrawals();
  const { withdraw } = useWalletActions();
  const tier = useTier();
  const tiers = useTiers().result;
  const precheck = usePrecheck(tier && tiers?.ok ? tiers.value[tier] : undefined);
  const showOutcome = useShowOutcome('Wallet');
  const [toConfirmIqd, setToConfirmIqd] = useState<number | null>(null);

  function finish(): void {
    setToConfirmIqd(null);
    showOutcome();
  }

  const form = (
    <View style={styles.form}>
      <PaymentObstacles />
      <Card>
        <Text tone="secondary">{t('withdrawals.help')}</Text>
        <AmountForm
          hint={useSpendableHint()}
          precheck={(amountIqd) => precheck({ kind: 'withdrawal', amountIqd })}
          onSubmit={({ amountIqd }) => setToConfirmIqd(amountIqd)}
        />
      </Card>
      {holds.length > 0 && <SectionLabel>{t('withdrawals.requests')}</SectionLabel>}
    </View>
  );

  return (
    <SubPage title={t('wallet.withdraw')}>
      <CardList
        data={holds}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HoldRow hold={item} />}
        onEndReached={loadOlder}
        ListHeaderComponent={form}
        ListFooterComponent={hasOlder ? MoreRows : null}
      />
      {toConfirmIqd !== null && (
        <Sheet title={t('wallet.withdraw')} layout="form" onClose={() => setToConfirmIqd(null)}>
          <LargeAmount amountIqd={toConfirmIqd} />
          <PinPrompt onPin={(pin) => withdraw(toConfirmIqd, pin)} onDone={finish} />
        </Sheet>
      )}
    </SubPage>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.betweenRows, paddingVertical: 6 },
});
