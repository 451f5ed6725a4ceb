// Over the top of a status: its segments, whose it is and how old, and the buttons.
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StatusPointer } from '@domain/statuses/status';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { PersonName } from '@/components/people/PersonName';
import { ProfileLink } from '@/components/people/ProfileLink';
import { SPACE } from '@/config/metrics';
import { HEADER_FADE } from '@/config/sceneColours';
import { usePerson } from '@/hooks/people/usePerson';
import { useLocale } from '@/i18n/locale';
import { StatusAge } from '../StatusAge';

interface Props extends PropsWithChildren {
  status: StatusPointer;
  segments: ReactNode;
}

export function SlideHeader({ status, segments, children }: Props): ReactNode {
  const { authorId, audience, createdAt } = status;
  const { t } = useLocale();
  const author = usePerson(authorId);
  return (
    <View style={styles.header}>
      <LinearGradient colors={HEADER_FADE} locations={[0, 0.6, 1]} style={styles.fade} />
      {segments}
      <View style={styles.bar}>
        <ProfileLink userId={authorId} style={styles.author}>
          <PersonAvatar userId={authorId} profile={author} size={38} />
          <View style={styles.words}>
            <PersonName person={author} />
            <StatusAge
              at={createdAt}
              detail={
                audience === 'closeFriends' ? t('statuses.audiences.closeFriends') : undefined
              }
            />
          </View>
        </ProfileLink>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a short phone the canvas is narrower than the screen, and the header stays inside it.
  header: { position: 'absolute', top: 0, start: 0, end: 0, paddingHorizontal: SPACE.snug },
  fade: { ...StyleSheet.absoluteFill, bottom: -36, pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.tight,
    paddingStart: SPACE.formGutter,
    paddingEnd: SPACE.snug,
  },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.snug },
  words: { flex: 1 },
});
