// What downloads by itself on mobile data, and what each chat's files take on the phone.
import { xor } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionDialog } from '@/components/ActionDialog';
import { ChatAvatar, ChatName } from '@/components/chats/ChatIdentity';
import { SubPage } from '@/components/SubPage';
import { CardList } from '@/components/ui/CardList';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { RowCard } from '@/components/ui/RowCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SettingRow } from '@/components/ui/SettingRow';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { usePreferences } from '@/hooks/account/usePreferences';
import { useChat } from '@/hooks/chats/useChat';
import { useChatSizes, type ChatSize } from '@/hooks/media/useStorage';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/i18n/locale';

const KINDS = [
  ['image', 'image-outline'],
  ['voice', 'mic-outline'],
  ['video', 'videocam-outline'],
  ['document', 'document-text-outline'],
] as const;

function AutoDownloadRows(): ReactNode {
  const { t } = useLocale();
  const { autoDownloads, choose } = usePreferences();
  return (
    <>
      <SectionLabel>{t('storage.onMobileData')}</SectionLabel>
      {KINDS.map(([kind, icon]) => (
        <SettingRow
          key={kind}
          icon={icon}
          label={t(`storage.kinds.${kind}`)}
          isOn={autoDownloads.includes(kind)}
          onPress={() => choose({ autoDownloads: xor(autoDownloads, [kind]) })}
        />
      ))}
      <Text variant="subtitle" tone="secondary" style={styles.help}>
        {t('storage.onWifi')}
      </Text>
    </>
  );
}

function SizeRow({ chatId, sizeBytes, onClear }: ChatSize & { onClear(): void }): ReactNode {
  const { t, format } = useLocale();
  const chat = useChat(chatId);
  return (
    <RowCard
      testID="chat-size"
      leading={<ChatAvatar chat={chat} size={44} />}
      action={<Pill label={t('common.clear')} tone="danger" onPress={onClear} />}
    >
      <ChatName chat={chat} />
      <Text variant="subtitle" tone="secondary">
        {format.fileSize(sizeBytes)}
      </Text>
    </RowCard>
  );
}

export function StorageScreen(): ReactNode {
  const { t, format } = useLocale();
  const { sizes, clear } = useChatSizes();
  const [chosen, setChosen] = useState<ChatSize | null>(null);
  const clearing = useAction(clear, { success: () => setChosen(null) });
  const total = format.fileSize(sumBy(sizes ?? [], ({ sizeBytes }) => sizeBytes));

  const header = (
    <View style={styles.header}>
      <AutoDownloadRows />
      {sizes ? <SectionLabel>{t('storage.total', { size: total })}</SectionLabel> : <Spinner />}
      {sizes?.length === 0 && <Notice icon="server-outline" text={t('storage.empty')} />}
    </View>
  );
  return (
    <SubPage title={t('storage.title')}>
      <CardList
        data={sizes}
        keyExtractor={({ chatId }) => chatId}
        renderItem={({ item }) => <SizeRow {...item} onClear={() => setChosen(item)} />}
        ListHeaderComponent={header}
      />
      {chosen && (
        <ActionDialog
          title={t('storage.clearTitle', { size: format.fileSize(chosen.sizeBytes) })}
          help={t('storage.clearHelp')}
          confirmLabel={t('common.clear')}
          action={clearing}
          onConfirm={() => clearing.run(chosen.chatId)}
          onClose={() => setChosen(null)}
        />
      )}
    </SubPage>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.betweenRows, marginBottom: SPACE.betweenRows },
  help: { paddingHorizontal: SPACE.tight },
});
