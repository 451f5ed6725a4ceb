// "Request data deletion": what will happen, what is in the wallet, and the way back.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Scroller } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { WaitingRows } from '@/components/WaitingRows';
import { SPACE } from '@/config/metrics';
import { useMe } from '@/hooks/account/useMe';
import { useWallet } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';
import { ConfirmDeletion } from './ConfirmDeletion';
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
        <View key={fact} style={styles.fact}>
          <Icon name={icon} />
          <Text variant="subtitle" style={styles.words}>
            {t(`deletion.facts.${fact}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function MoneyLeft(): ReactNode {
  const { t, format } = useLocale();
  const wallet = useWallet();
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
        {t(wallet.balanceIqd > 0 ? 'deletion.fullWallet' : 'deletion.emptyWallet')}
      </Text>
    </Card>
  );
}

export function DeletionScreen(): ReactNode {
  const { t } = useLocale();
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
      {isConfirming && <ConfirmDeletion onClose={() => setConfirming(false)} />}
    </SubPage>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: SPACE.besideAvatar },
  words: { flex: 1 },
});
