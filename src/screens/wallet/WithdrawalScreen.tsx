// One withdrawal request: its codes and the agents while it is pending, then how it ended.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isCodeExposed } from '@domain/account/newDevice';
import type { Withdrawal } from '@domain/wallet/hold';
import { shortReference } from '@domain/wallet/ledger';
import { ActionDialog } from '@/components/ActionDialog';
import { AgentDirectory } from '@/components/agents/AgentDirectory';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Disc';
import { Notice } from '@/components/ui/Notice';
import { Scroller } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { Detail } from '@/components/wallet/Detail';
import { OperatorStopNotice } from '@/components/wallet/OperatorStopNotice';
import { useMe } from '@/hooks/account/useMe';
import { usePerson } from '@/hooks/people/usePerson';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRequest } from '@/hooks/useRequest';
import { useWithdrawals } from '@/hooks/wallet/useHolds';
import { handleOf, leftToRight } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { HOLD_LOOKS } from './holdLooks';
import { MemberCode } from './MemberCode';
import { FreezeNotice } from './WalletNotices';

function PendingCard({
  hold,
  onCancelled,
}: {
  hold: Withdrawal;
  onCancelled(hold: Withdrawal): void;
}): ReactNode {
  const { t, format } = useLocale();
  const cancelWithdrawal = useRequest('wallet.cancelWithdrawal');
  const isOffline = useIsOffline();
  const { account } = useMe();
  const [isAsking, setAsking] = useState(false);
  const cancelling = useAction(() => cancelWithdrawal({ holdId: hold.id }), {
    success: onCancelled,
  });
  return (
    <Card>
      {account && isCodeExposed(account, hold) && (
        <Notice icon="warning-outline" tone="danger" text={t('refusals.withdrawal-exposed')} />
      )}
      <OperatorStopNotice />
      <FreezeNotice />
      <View>
        <Text variant="title" align="center">
          {t('withdrawals.codeFor', { amount: format.dinars(hold.amountIqd) })}
        </Text>
        <Text testID="withdrawal-code" variant="amount" align="center" maxFontSizeMultiplier={1.2}>
          {format.code(hold.code, 3)}
        </Text>
        <Text variant="subtitle" tone="secondary" align="center">
          {t('withdrawals.validUntil', { time: format.dateAndTime(hold.expiresAt) })}
        </Text>
      </View>
      <MemberCode size={110} />
      <Text variant="subtitle" tone="secondary" align="center">
        {t('withdrawals.explained.pending')}
      </Text>
      <Button
        look="secondary"
        label={t('withdrawals.cancel')}
        disabled={isOffline}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ActionDialog
          isCancellation
          title={t('withdrawals.cancelTitle')}
          help={t('withdrawals.cancelHelp')}
          confirmLabel={t('withdrawals.release')}
          action={cancelling}
          onConfirm={cancelling.run}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

function EndedCard({ hold }: { hold: Withdrawal }): ReactNode {
  const { t, format } = useLocale();
  const agent = usePerson(hold.agentId);
  return (
    <Card>
      <View style={styles.disc}>
        <Disc icon={HOLD_LOOKS[hold.state].icon} size={84} isBlue={hold.state === 'completed'} />
      </View>
      <View>
        <Text variant="barTitle" align="center" role="heading">
          {t(`withdrawals.states.${hold.state}`)}
        </Text>
        <Text variant="amount" align="center" maxFontSizeMultiplier={1.2}>
          {format.dinars(hold.amountIqd)}
        </Text>
        <Text tone="secondary" align="center">
          {t(`withdrawals.explained.${hold.state}`)}
        </Text>
      </View>
      {agent && (
        <Detail label={t('people.agent')} lines={[agent.displayName, handleOf(agent.username)]} />
      )}
      <Detail label={t('withdrawals.requested')} lines={[format.dateAndTime(hold.createdAt)]} />
      <Detail label={t('wallet.reference')} lines={[leftToRight(shortReference(hold.id))]} />
    </Card>
  );
}

export function WithdrawalScreen({ navigation, route }: ScreenProps<'Withdrawal'>): ReactNode {
  const { t } = useLocale();
  const opened = route.params.hold;
  const listed = useWithdrawals().holds.find(({ id }) => id === opened.id);
  const hold = opened.state === 'cancelled' ? opened : (listed ?? opened);
  return (
    <SubPage title={t('wallet.entries.withdrawal')}>
      {hold.state === 'pending' ? (
        <AgentDirectory>
          <PendingCard
            hold={hold}
            onCancelled={(cancelled) => navigation.setParams({ hold: cancelled })}
          />
        </AgentDirectory>
      ) : (
        <Scroller layout="form">
          <EndedCard hold={hold} />
        </Scroller>
      )}
    </SubPage>
  );
}

const styles = StyleSheet.create({
  disc: { alignSelf: 'center' },
});
