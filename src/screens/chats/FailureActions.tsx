// Why a message failed, and what can be done with it.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RefusalCode } from '@domain/refusals';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useOutboxActions } from '@/hooks/chats/useConversation';
import { useCopy } from '@/hooks/useCopy';
import { useLocale } from '@/i18n/locale';

interface Props {
  messageId: string;
  failure: RefusalCode;
  words: string;
}

export function FailureActions({ messageId, failure, words }: Props): ReactNode {
  const { t, explain } = useLocale();
  const { retry, discard } = useOutboxActions();
  const copy = useCopy();
  return (
    <View style={styles.failure}>
      <Text variant="subtitle" tone="danger" align="end">
        {explain({ reason: failure })}
      </Text>
      <View style={styles.actions}>
        <Pill label={t('common.delete')} tone="danger" onPress={() => discard(messageId)} />
        {words !== '' && <Pill label={t('messages.copy')} onPress={() => copy(words)} />}
        <Pill isBlue label={t('chats.retry')} onPress={() => retry(messageId)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { marginTop: SPACE.tight },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACE.snug },
});
