// Completes sign-in with the code, and the PIN when two-factor is on.
import type { ReactNode } from 'react';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Scroller } from '@/components/ui/Scroller';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useOpenLink } from '@/hooks/groups/useInviteLinks';
import { useDevice } from '@/hooks/useDevice';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { CodeCard } from './CodeCard';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactNode {
  const { t } = useLocale();
  const { verifyCode } = useSignIn();
  const openLink = useOpenLink();
  // Help is behind the sign-in, which a disabled member cannot pass.
  const contactUrl = useDevice().support?.contact;
  return (
    <SubPage title={t('account.signIn')}>
      <Scroller layout="form">
        <CodeCard sent={route.params} onProof={verifyCode} />
        {contactUrl ? (
          <Button
            look="link"
            label={t('help.links.contact')}
            onPress={() => openLink(contactUrl)}
          />
        ) : null}
      </Scroller>
    </SubPage>
  );
}
