// The member's own card: it plays their statuses, and starts a new one.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { StatusRing } from '@/components/statuses/StatusRing';
import { IconButton } from '@/components/ui/IconButton';
import { RowCard } from '@/components/ui/RowCard';
import { SettingRow } from '@/components/ui/SettingRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useMe } from '@/hooks/account/useMe';
import { usePlayStatuses } from '@/hooks/statuses/usePlayStatuses';
import { useStatusesOf } from '@/hooks/statuses/useRings';
import { useLocale } from '@/i18n/locale';
import type { PickedFile } from '@/types/media';
import { SourceSheet } from './SourceSheet';
import { StatusAge } from './StatusAge';

export function OwnStatusRow(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { userId, profile } = useMe();
  const play = usePlayStatuses();
  const playlist = useStatusesOf(userId);
  const latest = playlist.at(-1);
  const [isAdding, setAdding] = useState(false);
  const add = (): void => setAdding(true);

  function openEditor(picked?: PickedFile): void {
    setAdding(false);
    navigation.navigate('StatusEditor', { picked });
  }

  return (
    <View style={styles.row}>
      <RowCard
        testID="own-ring"
        leading={
          latest ? (
            <StatusRing userId={userId} size={56} isNew />
          ) : (
            <PersonAvatar userId={userId} profile={profile ?? undefined} size={56} />
          )
        }
        action={<IconButton look="blue" icon="add" label={t('statuses.add')} onPress={add} />}
        onPress={latest ? () => play({ playlist, firstAuthorId: userId }) : add}
      >
        <Text variant="title">{t('statuses.mine')}</Text>
        {latest ? (
          <StatusAge
            at={latest.createdAt}
            detail={t('statuses.count', { count: playlist.length })}
          />
        ) : (
          <Text variant="subtitle" tone="secondary">
            {t('statuses.addHelp')}
          </Text>
        )}
      </RowCard>
      {isAdding && (
        <SourceSheet
          title={t('statuses.add')}
          onPicked={openEditor}
          onClose={() => setAdding(false)}
        >
          <SettingRow icon="text-outline" label={t('statuses.tools.text')} onPress={openEditor} />
        </SourceSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACE.betweenRows },
});
