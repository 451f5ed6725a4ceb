// The first screen: pick a language, and sign in by mobile number or e-mail.
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { AddressKind } from '@domain/account/address';
import { RefusalNotice } from '@/components/RefusalNotice';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Scroller } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { useSignOutReason } from '@/hooks/account/useSignIn';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { AddressCard } from './AddressCard';
import { LanguageChoice } from './LanguageChoice';
import { Mark } from './Mark';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useLocale();
  const [kind, setKind] = useState<AddressKind>('phone');
  const otherKind = kind === 'phone' ? 'email' : 'phone';

  return (
    <Page>
      <Scroller layout="centred">
        <View>
          <Mark />
          <Text variant="tabTitle" align="center" role="heading">
            {t('common.appName')}
          </Text>
          <Text tone="secondary" align="center">
            {t('account.tagline')}
          </Text>
        </View>
        <LanguageChoice />
        <RefusalNotice refusal={useSignOutReason()} />
        <AddressCard
          kind={kind}
          title={t('account.signIn')}
          onSent={(sent) => navigation.navigate('Code', sent)}
        >
          <Button
            look="link"
            label={t(`account.${otherKind}.use`)}
            onPress={() => setKind(otherKind)}
          />
        </AddressCard>
      </Scroller>
    </Page>
  );
}
