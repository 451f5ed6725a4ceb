// Paying by QR, from either side: scan someone's code, or show your own.
import { useState, type ReactNode } from 'react';
import { Portrait } from '@/components/people/Portrait';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PillChoice } from '@/components/ui/PillChoice';
import { Scroller } from '@/components/ui/Scroller';
import { MemberFinder } from '@/components/wallet/MemberFinder';
import { PaymentObstacles } from '@/components/wallet/PaymentObstacles';
import { useMe } from '@/hooks/account/useMe';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { CodeWithAmount } from '../till/CodeWithAmount';

const SIDES = ['scan', 'myCode'] as const;

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>): ReactNode {
  const { t } = useLocale();
  const { userId, profile } = useMe();
  const [side, setSide] = useState(route.params.side);
  return (
    <SubPage title={t('wallet.payByQr')}>
      <Scroller layout="rows">
        <PillChoice
          fillsRow
          label={t('wallet.payByQr')}
          options={SIDES}
          chosen={side}
          nameOf={(option) => t(`wallet.${option}`)}
          onChoose={setSide}
        />
        {side === 'scan' ? (
          <>
            <PaymentObstacles />
            <MemberFinder
              onFound={({ person, amountIqd }) =>
                navigation.replace('SendMoney', { payeeId: person.id, isScanned: true, amountIqd })
              }
            />
          </>
        ) : (
          <Card>
            {profile && <Portrait person={{ id: userId, ...profile }} size={64} />}
            <CodeWithAmount size={190} />
            <Button
              look="secondary"
              label={t('till.open')}
              onPress={() => navigation.navigate('Till')}
            />
          </Card>
        )}
      </Scroller>
    </SubPage>
  );
}
