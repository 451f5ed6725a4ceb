// The head of a post: its one or two authors, and its date.
import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Post } from '@domain/posts/post';
import { LinkedAvatar } from '@/components/people/LinkedAvatar';
import { ProfileLink } from '@/components/people/ProfileLink';
import { SkeletonLine } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { usePerson } from '@/hooks/people/usePerson';
import { useToday } from '@/hooks/useClock';
import { useLocale } from '@/i18n/locale';

export function NameLink({
  userId,
  ...look
}: { userId: string } & ComponentProps<typeof Text>): ReactNode {
  const person = usePerson(userId);
  if (!person) return <SkeletonLine width={80} />;
  return (
    <ProfileLink userId={userId} hitSlop={{ top: 12, bottom: 12 }} style={styles.name}>
      <Text {...look} numberOfLines={1}>
        {person.displayName}
      </Text>
    </ProfileLink>
  );
}

function OwnerAvatar({ userId }: { userId: string }): ReactNode {
  return <LinkedAvatar userId={userId} profile={usePerson(userId)} size={38} />;
}

export function Byline({
  post: { ownerIds, createdAt },
  children,
}: PropsWithChildren<{ post: Post }>): ReactNode {
  const { t, format } = useLocale();
  return (
    <View testID="byline" style={styles.byline}>
      {ownerIds.map((userId, place) => (
        <View key={userId} style={place > 0 && styles.overlapping}>
          <OwnerAvatar userId={userId} />
        </View>
      ))}
      <View style={styles.words}>
        <View style={styles.names}>
          {ownerIds.map((userId, place) => (
            <View key={userId} style={styles.owner}>
              {place > 0 && <Text tone="secondary">{t('posts.and')}</Text>}
              <NameLink userId={userId} variant="title" />
            </View>
          ))}
        </View>
        <Text variant="caption" tone="secondary">
          {format.brief(createdAt, useToday())}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACE.tight,
    paddingVertical: 2,
  },
  overlapping: { marginStart: -SPACE.betweenRows },
  words: { flex: 1, marginStart: SPACE.betweenRows },
  names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.tight },
  // In Arabic, "and" belongs to the next word and never ends a line.
  owner: { flexDirection: 'row', maxWidth: '100%', columnGap: SPACE.tight },
  name: { maxWidth: '100%', flexShrink: 1 },
});
