// The people whom an @ that is being typed could mean, found by name in any script.
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TARGET, SPACE } from '@/config/metrics';
import { useMe } from '@/hooks/account/useMe';
import { useMatchingIds } from '@/hooks/groups/useMemberIds';
import { usePerson } from '@/hooks/people/usePerson';
import { handleOf } from '@/i18n/bidi';
import { Glass } from '../ui/Glass';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PersonAvatar } from './PersonAvatar';
import { PersonName } from './PersonName';

const MAX_OFFERED = 3;

interface Props {
  userIds: string[] | null;
  typed: string;
  onChoose(username: string): void;
}

function Candidate({ userId, onChoose }: Pick<Props, 'onChoose'> & { userId: string }): ReactNode {
  const person = usePerson(userId);
  if (!person || person.isDeleted) return null;
  return (
    <Touchable testID="mention" onPress={() => onChoose(person.username)} style={styles.candidate}>
      <PersonAvatar userId={userId} profile={person} size={30} />
      <PersonName person={person} />
      <Text variant="subtitle" tone="secondary" numberOfLines={1}>
        {handleOf(person.username)}
      </Text>
    </Touchable>
  );
}

export function MentionChoice({ userIds, typed, onChoose }: Props): ReactNode {
  const myId = useMe().userId;
  const otherIds = useMemo(() => userIds?.filter((id) => id !== myId) ?? [], [userIds, myId]);
  const offeredIds = useMatchingIds(otherIds, typed).slice(0, MAX_OFFERED);
  if (offeredIds.length === 0) return null;
  return (
    <Glass>
      {offeredIds.map((userId) => (
        <Candidate key={userId} userId={userId} onChoose={onChoose} />
      ))}
    </Glass>
  );
}

const styles = StyleSheet.create({
  candidate: {
    minHeight: MIN_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.snug,
    paddingHorizontal: SPACE.besideAvatar,
  },
});
