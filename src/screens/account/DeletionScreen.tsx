// "Request data deletion": what will happen, what is in the wallet, and the way back.
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DELETION_WAIT_MS } from '@domain/account/deletion';
import { ConfirmWithPin } from '@/components/account/ConfirmWithPin';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Scroller } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { WaitingRows } from '@/components/WaitingRows';
import { useMe } from '@/hooks/account/useMe';
import { useSuspension } from '@/hooks/account/useSuspension';
import { useRoughNow } from '@/hooks/useClock';
import { useRequest } from '@/hooks/useRequest';
import { useWallet } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';
import { IconLine } from './IconLine';
import { PendingDeletion } from './PendingDeletion';

const FACTS = [
  ['identity', 'person-remove-outline'],
  ['content', 'chatbubbles-outline'],
  ['groups', 'people-outline'],
  ['kept', 'archive-outline'],
] as const;

function Consequences(): ReactNode {
  const { t } = useLocale();
  return (
    <Card title={t('deletion.title')} help={t('deletion.help')}>
      {FACTS.map(([fact, icon]) => (
        <IconLine key={fact} icon={icon} text={t(`deletion.facts.${fact}`)} />
      ))}
    </Card>
  );
}

function MoneyLeft(): ReactNode {
  const { t, format } = useLocale();
  const wallet = useWallet();
  const fate = useSuspension() ? 'suspendedWallet' : 'fullWallet';
  if (!wallet) return <WaitingRows />;
  return (
    <Card>
      <View>
        <Text variant="label" tone="secondary">
          {t('deletion.wallet')}
        </Text>
        <Text variant="digit">{format.dinars(wallet.balanceIqd)}</Text>
      </View>
      <Text variant="subtitle">
        {t(wallet.balanceIqd > 0 ? `deletion.${fate}` : 'deletion.emptyWallet')}
      </Text>
    </Card>
  );
}

export function DeletionScreen(): ReactNode {
  const { t, format } = useLocale();
  const requestDeletion = useRequest('account.requestDeletion');
  const time = format.dateAndTime(useRoughNow() + DELETION_WAIT_MS);
  const { deletionRequestedAt: requestedAt = null, claimReference = null } = useMe().account ?? {};
  const [isConfirming, setConfirming] = useState(false);
  return (
    <SubPage title={t('deletion.request')}>
      {/* Keyed, so that it returns to the top, where the claim reference appears. */}
      <Scroller key={requestedAt} layout="rows">
        {requestedAt !== null && (
          <PendingDeletion requestedAt={requestedAt} claimReference={claimReference} />
        )}
        <Consequences />
        <MoneyLeft />
        {requestedAt === null && (
          <Button
            look="destructive"
            label={t('deletion.confirm')}
            onPress={() => setConfirming(true)}
          />
        )}
      </Scroller>
      {isConfirming && (
        <ConfirmWithPin
          title={t('deletion.confirmTitle')}
          help={t('deletion.confirmHelp', { time })}
          confirmLabel={t('deletion.confirm')}
          onConfirm={(pin) => requestDeletion({ pin })}
          onClose={() => setConfirming(false)}
        />
      )}
    </SubPage>
  );
}
