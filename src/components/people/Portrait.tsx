// A person shown large and whole: avatar, full name and username.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Person } from '@domain/account/profile';
import { SPACE } from '@/config/metrics';
import { handleOf, isolate } from '@/i18n/bidi';
import { otherNameOf } from '@/i18n/describePerson';
import { useLocale } from '@/i18n/locale';
import { Text } from '../ui/Text';
import { PersonAvatar } from './PersonAvatar';
import { ProfileLink } from './ProfileLink';

export function Portrait({ person, size }: { person: Person; size: number }): ReactNode {
  const { t } = useLocale();
  const otherName = otherNameOf(person);
  const portrait = (
    <>
      <View style={styles.avatar}>
        <PersonAvatar userId={person.id} profile={person} size={size} />
      </View>
      <Text variant="cardTitle" align="center">
        {person.displayName}
      </Text>
      <Text tone="secondary" align="center" selectable>
        {handleOf(person.username)}
        {otherName ? ` · ${isolate(otherName)}` : null}
      </Text>
      {person.isAgent && (
        <Text variant="label" tone="link" align="center">
          {t('people.agent')}
        </Text>
      )}
    </>
  );
  if (person.isNameOnly) return <View>{portrait}</View>;
  return (
    <ProfileLink userId={person.id} aria-label={undefined}>
      {portrait}
    </ProfileLink>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: 'center', marginBottom: SPACE.snug },
});
