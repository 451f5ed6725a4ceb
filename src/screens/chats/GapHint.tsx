// Stands where the server has messages that the device lacks.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { MIN_TARGET } from '@/config/metrics';
import { useChat } from '@/hooks/chats/useChat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLocale } from '@/i18n/locale';
import { useConversationControls } from './conversationContext';

export function GapHint({ side }: { side: 'older' | 'newer' }): ReactNode {
  const { t } = useLocale();
  const isOffline = useIsOffline();
  const isMember = useChat(useConversationControls().chatId).ended === null;
  return (
    <View testID="gap" style={styles.hint}>
      {isOffline || !isMember ? (
        <Text variant="subtitle" tone="secondary" align="center">
          {t(isMember ? `chats.${side}NeedConnection` : 'chats.notFetched')}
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
