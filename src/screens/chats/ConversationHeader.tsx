// Who the chat is with. Pressing it opens what can be done about them.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { PersonName } from '@/components/people/PersonName';
import { PersonSheet } from '@/components/people/PersonSheet';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/config/metrics';
import { usePerson } from '@/hooks/people/usePerson';
import { handleOf } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';

export function ConversationHeader({ peerId }: { peerId: string }): ReactNode {
  const { t } = useLocale();
  const peer = usePerson(peerId);
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('people.moreAbout', { name: peer?.displayName ?? '' })}
        onPress={() => setSheetOpen(true)}
        style={styles.header}
      >
        <PersonAvatar userId={peerId} profile={peer} size={40} />
        <View style={styles.names}>
          <PersonName person={peer} />
          {peer && (
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {handleOf(peer.username)}
            </Text>
          )}
        </View>
        <Icon name="ellipsis-vertical" />
      </Touchable>
      {isSheetOpen && peer && <PersonSheet person={peer} onClose={() => setSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.betweenRows,
    paddingVertical: SPACE.tight,
    paddingEnd: SPACE.besideAvatar,
  },
  names: { flex: 1 },
});
