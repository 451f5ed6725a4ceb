// The member's limits, how much of each is left, and how to raise them.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isUnderAge } from '@domain/account/account';
import { DAILY_LIMIT_IQD, MAX_AMOUNT_IQD } from '@domain/wallet/limits';
import { cashOutUsedIqd } from '@domain/wallet/plans/tierLimits';
import type { Tier, Tiers } from '@domain/wallet/tiers';
import { cashToday, sentTodayIqd, type Wallet } from '@domain/wallet/wallet';
import { NotLoaded } from '@/components/NotLoaded';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Scroller } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { WaitingRows } from '@/components/WaitingRows';
import { Detail } from '@/components/wallet/Detail';
import { SPACE } from '@/config/metrics';
import { useMe } from '@/hooks/account/useMe';
import { usePreferences } from '@/hooks/account/usePreferences';
import { useBaghdadToday, useRoughNow } from '@/hooks/useClock';
import { useWithdrawals } from '@/hooks/wallet/useHolds';
import { useTier, useTiers } from '@/hooks/wallet/useTier';
import { useWallet } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';

interface LimitProps {
  label: string;
  limitIqd: number;
  /** Null while the member hides their balance. */
  usedIqd: number | null;
}

function Limit({ label, limitIqd, usedIqd }: LimitProps): ReactNode {
  const { t, format } = useLocale();
  return (
    <View testID="limit" style={styles.limit}>
      <Detail label={label} lines={[format.dinars(limitIqd)]} />
      {usedIqd !== null && (
        <>
          <ProgressBar fraction={usedIqd / limitIqd} />
          <Text variant="subtitle" tone={usedIqd < limitIqd ? 'secondary' : 'warning'}>
            {usedIqd < limitIqd
              ? t('limits.left', { amount: format.dinars(limitIqd - usedIqd) })
              : t('limits.reached')}
          </Text>
        </>
      )}
    </View>
  );
}

interface TierProps {
  tier: Tier;
  tiers: Tiers;
}

function TierCard({ tier, tiers, wallet }: TierProps & { wallet: Wallet }): ReactNode {
  const { t, format } = useLocale();
  const now = useRoughNow();
  const { pending: openHolds } = useWithdrawals();
  const { hidesBalance } = usePreferences();
  const { balanceIqd, dailyCashInIqd, dailyCashOutIqd } = tiers[tier];
  const limits = [
    ['balance', balanceIqd, hidesBalance ? null : wallet.balanceIqd],
    ['cashIn', dailyCashInIqd, cashToday(wallet, now).inIqd],
    ['cashOut', dailyCashOutIqd, cashOutUsedIqd({ wallet, openHolds }, now)],
    ['sent', DAILY_LIMIT_IQD, sentTodayIqd(wallet, now)],
  ] as const;
  return (
    <Card title={t(`limits.tiers.${tier}`)}>
      {limits.map(([name, limitIqd, usedIqd]) => (
        <Limit key={name} label={t(`limits.${name}`)} limitIqd={limitIqd} usedIqd={usedIqd} />
      ))}
      <Text variant="subtitle" tone="secondary">
        {t('limits.help', { amount: format.dinars(MAX_AMOUNT_IQD) })}
      </Text>
    </Card>
  );
}

function HowToRaise({ tier, tiers }: TierProps): ReactNode {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const { account } = useMe();
  const today = useBaghdadToday();
  if (tier === 'verified') return <Notice icon="id-card-outline" text={t('limits.highest')} />;

  const lacking = account && isUnderAge(account, today) ? 'age' : 'number';
  const way = tier === 'standard' ? 'card' : lacking;
  const amount = format.dinars(tiers[tier === 'standard' ? 'verified' : 'standard'].balanceIqd);
  return (
    <Card title={t('limits.raise')} help={t(`limits.howToRaise.${way}`, { amount })}>
      {way === 'number' && (
        <Button
          label={t('limits.addNumber')}
          onPress={() => navigation.navigate('Address', { kind: 'phone' })}
        />
      )}
      {way === 'card' && (
        <Button label={t('limits.findAgent')} onPress={() => navigation.navigate('TopUp')} />
      )}
    </Card>
  );
}

export function LimitsScreen(): ReactNode {
  const { t } = useLocale();
  const wallet = useWallet();
  const tier = useTier();
  const { result, refresh } = useTiers();

  function content(): ReactNode {
    if (result?.ok === false) return <NotLoaded refusal={result} retry={{ run: refresh }} />;
    if (!result || !tier || !wallet) return <WaitingRows />;
    return (
      <>
        <TierCard tier={tier} tiers={result.value} wallet={wallet} />
        <HowToRaise tier={tier} tiers={result.value} />
      </>
    );
  }

  return (
    <SubPage title={t('limits.title')}>
      <Scroller layout="rows">{content()}</Scroller>
    </SubPage>
  );
}

const styles = StyleSheet.create({
  limit: { gap: SPACE.tight },
});
