// A picture too tall to read when fitted to the screen, such as a long screenshot. It scrolls.
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useLocale } from '@/i18n/locale';

export function LongPhoto({ uri, aspectRatio }: { uri: string; aspectRatio: number }): ReactNode {
  const { t } = useLocale();
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
      <Image
        source={uri}
        accessibilityLabel={t('media.photo')}
        cachePolicy="none"
        style={{ aspectRatio }}
      />
    </ScrollView>
  );
}
