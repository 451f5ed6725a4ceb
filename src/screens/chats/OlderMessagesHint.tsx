// Stands above the oldest message on the device, while the server has earlier ones.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { MIN_TARGET } from '@/config/metrics';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLocale } from '@/i18n/locale';

export function OlderMessagesHint(): ReactNode {
  const { t } = useLocale();
  const isOffline = useIsOffline();
  return (
    <View style={styles.hint}>
      {isOffline ? (
        <Text variant="subtitle" tone="secondary" align="center">
          {t('chats.olderNeedConnection')}
        </Text>
      ) : (
        <Spinner />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { minHeight: MIN_TARGET, justifyContent: 'center' },
});
