// The code that an agent scans to credit the wallet, and where to find one.
import type { ReactNode } from 'react';
import { AgentDirectory } from '@/components/agents/AgentDirectory';
import { SubPage } from '@/components/SubPage';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { OperatorStopNotice } from '@/components/wallet/OperatorStopNotice';
import { useLocale } from '@/i18n/locale';
import { MemberCode } from './MemberCode';

export function TopUpScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <SubPage title={t('wallet.topUp')}>
      <AgentDirectory>
        <OperatorStopNotice />
        <Card>
          <MemberCode size={150} />
          <Text variant="subtitle" tone="secondary" align="center">
            {t('wallet.topUpHelp')}
          </Text>
        </Card>
      </AgentDirectory>
    </SubPage>
  );
}
