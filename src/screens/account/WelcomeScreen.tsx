// The first screen: pick a language, and sign in by mobile number or e-mail.
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AddressKind } from '@domain/account/address';
import { PinLockNotice } from '@/components/account/PinLockNotice';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Scroller } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { CORNER, SPACE } from '@/config/metrics';
import { SHADOWS } from '@/config/palette';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import mark from '../../../assets/mark.png';
import { AddressCard } from './AddressCard';
import { LanguageChoice } from './LanguageChoice';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useLocale();
  const [kind, setKind] = useState<AddressKind>('phone');
  const otherKind = kind === 'phone' ? 'email' : 'phone';

  return (
    <Page>
      <Scroller layout="centred">
        <View>
          <View style={styles.glow}>
            <Image source={mark} accessibilityLabel={t('common.appName')} style={styles.mark} />
          </View>
          <Text variant="tabTitle" align="center" role="heading">
            {t('common.appName')}
          </Text>
          <Text tone="secondary" align="center">
            {t('account.tagline')}
          </Text>
        </View>
        <LanguageChoice />
        <PinLockNotice />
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

const styles = StyleSheet.create({
  glow: {
    alignSelf: 'center',
    marginBottom: SPACE.snug,
    borderRadius: CORNER.card,
    boxShadow: SHADOWS.glow,
  },
  mark: { width: 96, height: 96 },
});
