// A profile, whoever's it is: the person, their counts, what can be done, and their grids.
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Person } from '@domain/account/profile';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { RingedAvatar } from '@/components/statuses/RingedAvatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { PillChoice } from '@/components/ui/PillChoice';
import { Scroller } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { WrittenText } from '@/components/ui/WrittenText';
import { SPACE } from '@/config/metrics';
import { useMe } from '@/hooks/account/useMe';
import { useLiveAccess } from '@/hooks/people/useLiveAccess';
import { useEdge } from '@/hooks/people/usePerson';
import { handleOf } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { Counts } from './Counts';
import { SECTION_NAMES, SECTIONS, type SectionName } from './sections';

export function ProfileBody({
  person,
  children,
}: PropsWithChildren<{ person: Person }>): ReactNode {
  const { t } = useLocale();
  const { isBlocked, isFollowed } = useEdge(person.id);
  const isLocked = useMe().userId !== person.id && person.isPrivate === true && !isFollowed;
  useLiveAccess(person.id);
  const [section, setSection] = useState<SectionName>('posts');
  const Section = SECTIONS[section];

  const header = (
    <View style={styles.header}>
      <View style={styles.top}>
        <RingedAvatar userId={person.id} size={110}>
          <PersonAvatar userId={person.id} profile={person} size={110} />
        </RingedAvatar>
        <Counts userId={person.id} isLocked={isLocked} />
      </View>
      <View>
        <Text variant="cardTitle">{person.displayName}</Text>
        <Text variant="subtitle" tone="secondary" selectable>
          {handleOf(person.username)}
        </Text>
        {person.isAgent && (
          <Text variant="label" tone="link">
            {t('people.agent')}
          </Text>
        )}
        {person.bio && !isBlocked ? <WrittenText selectable text={person.bio} /> : null}
      </View>
      {children}
      {!isBlocked && !isLocked && (
        <PillChoice
          fillsRow
          label={t('profiles.show')}
          options={SECTION_NAMES}
          chosen={section}
          nameOf={(name) => t(`profiles.sections.${name}`)}
          onChoose={setSection}
        />
      )}
    </View>
  );
  if (isBlocked) return <Scroller layout="rows">{header}</Scroller>;
  if (isLocked) {
    return (
      <Scroller layout="rows">
        {header}
        <EmptyState
          icon="lock-closed-outline"
          title={t('profiles.private')}
          help={t('profiles.privateHelp')}
        />
      </Scroller>
    );
  }
  return <Section userId={person.id} header={header} />;
}

const styles = StyleSheet.create({
  header: { gap: SPACE.snug, paddingHorizontal: 2, paddingBottom: SPACE.tight },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
});
