// A dark full screen for looking at a photo or a video, with a bar above it.
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DarkPage } from '@/components/ui/DarkPage';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { MIN_TARGET } from '@/config/metrics';
import { useLocale } from '@/i18n/locale';

interface Props extends PropsWithChildren {
  title: string;
  button: ReactNode;
}

export function MediaFrame({ title, button, children }: Props): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <DarkPage>
      <TopBar>
        <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
        <Text variant="barTitle" role="heading" align="center" style={styles.title}>
          {title}
        </Text>
        <View style={styles.button}>{button}</View>
      </TopBar>
      {children}
    </DarkPage>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  button: { minWidth: MIN_TARGET, flexDirection: 'row', justifyContent: 'center' },
});
