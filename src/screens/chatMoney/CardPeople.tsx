// Who has paid or opened, as far as a card has room.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { usePerson } from '@/hooks/people/usePerson';
import { useLocale } from '@/i18n/locale';
import { AuthorName } from '../chats/Quote';

const MAX_SHOWN = 4;

interface Mention {
  userId: string;
  remark: string;
}

function MentionLine({ userId, remark }: Mention): ReactNode {
  return (
    <View style={styles.line}>
      <PersonAvatar userId={userId} profile={usePerson(userId)} size={22} />
      <Text variant="subtitle" numberOfLines={1} style={styles.name}>
        <AuthorName senderId={userId} />
      </Text>
      <Text variant="badge" tone="link">
        {remark}
      </Text>
    </View>
  );
}

export function CardPeople({ people }: { people: Mention[] }): ReactNode {
  const { t } = useLocale();
  return (
    <>
      {people.slice(0, MAX_SHOWN).map((person) => (
        <MentionLine key={person.userId} {...person} />
      ))}
      {people.length > MAX_SHOWN && (
        <Text variant="subtitle" tone="secondary">
          {t('bills.andMore', { number: people.length - MAX_SHOWN })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.snug },
  name: { flex: 1 },
});
