// A dark full screen for looking at a photo or a video, with a bar above it.
import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { MIN_TARGET, SPACE } from '@/config/metrics';
import { STAGE_PALETTE } from '@/config/palette';
import { PaletteContext } from '@/config/paletteContext';
import { useLocale } from '@/i18n/locale';

interface Props extends PropsWithChildren {
  title: string;
  button: ReactNode;
}

export function Stage({ title, button, children }: Props): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <PaletteContext value={STAGE_PALETTE}>
      <StatusBar style="light" />
      <Page>
        <View style={styles.bar}>
          <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
          <Text variant="barTitle" role="heading" align="center" style={styles.title}>
            {title}
          </Text>
          <View style={styles.button}>{button}</View>
        </View>
        {children}
      </Page>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    paddingHorizontal: SPACE.tight,
  },
  title: { flex: 1 },
  button: { minWidth: MIN_TARGET },
});
