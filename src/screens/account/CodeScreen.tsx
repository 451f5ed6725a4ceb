// Completes sign-in with the code, and the PIN when two-factor is on.
import type { ReactNode } from 'react';
import { SubPage } from '@/components/SubPage';
import { Scroller } from '@/components/ui/Scroller';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { CodeCard } from './CodeCard';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactNode {
  const { t } = useLocale();
  const { verifyCode } = useSignIn();
  return (
    <SubPage title={t('account.signIn')}>
      <Scroller layout="form">
        <CodeCard sent={route.params} onProof={verifyCode} />
      </Scroller>
    </SubPage>
  );
}
