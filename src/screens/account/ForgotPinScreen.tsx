// Begins or finishes the reset of a forgotten PIN.
import type { ReactNode } from 'react';
import { MyPinReset } from '@/components/account/MyPinReset';
import { SubPage } from '@/components/SubPage';
import { Card } from '@/components/ui/Card';
import { Scroller } from '@/components/ui/Scroller';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';

export function ForgotPinScreen({ navigation }: ScreenProps<'ForgotPin'>): ReactNode {
  const { t } = useLocale();
  return (
    <SubPage title={t('pinReset.title')}>
      <Scroller layout="form">
        <Card>
          <MyPinReset onLeave={() => navigation.goBack()} />
        </Card>
      </Scroller>
    </SubPage>
  );
}
