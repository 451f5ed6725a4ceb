// Shown between signing in on a device and first hearing of the account.
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Scroller } from '@/components/ui/Scroller';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/hooks/account/useSignIn';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLocale } from '@/i18n/locale';
import { Mark } from './Mark';

export function AccountLoadingScreen(): ReactNode {
  const { t } = useLocale();
  const { signOut } = useSignOut();
  const isOffline = useIsOffline();
  return (
    <Page>
      <Scroller layout="centred">
        <Mark />
        <Spinner />
        {isOffline && (
          <>
            <Text align="center">{t('refusals.unreachable')}</Text>
            <Button look="link" label={t('account.useAnotherAccount')} onPress={signOut} />
          </>
        )}
      </Scroller>
    </Page>
  );
}
