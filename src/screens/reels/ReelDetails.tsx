// What lies over a reel: its author, caption and sound at the foot, and its actions at the side.
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ShownReel } from '@domain/reels/reel';
import { AuthorTotals } from '@/components/engagement/AuthorTotals';
import { EngagementButtons } from '@/components/engagement/EngagementButtons';
import { FollowPill } from '@/components/people/FollowPill';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { PersonName } from '@/components/people/PersonName';
import { ProfileLink } from '@/components/people/ProfileLink';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, MIN_TARGET, SPACE } from '@/config/metrics';
import { INK, REEL_FADES } from '@/config/palette';
import { useMe } from '@/hooks/account/useMe';
import { usePerson } from '@/hooks/people/usePerson';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import type { Playback } from '@/services/reels/playback';
import { ProgressLine } from './ProgressLine';
import { ReelCaption } from './ReelCaption';
import { ReelMenu } from './ReelMenu';

function SoundLine({ sound }: Pick<ShownReel, 'sound'>): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const line = (
    <>
      <Icon name="musical-notes" size={16} tone="text" />
      <Text variant="subtitle" numberOfLines={1} style={styles.shrinking}>
        {sound
          ? t('reels.credit', { title: isolate(sound.title), artist: isolate(sound.artist) })
          : t('reels.originalAudio')}
      </Text>
    </>
  );

  return sound ? (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Sound', { sound })}
      style={styles.line}
    >
      {line}
    </Touchable>
  ) : (
    <View style={styles.line}>{line}</View>
  );
}

interface Props {
  reel: ShownReel;
  /** Null unless it is the reel on show. */
  playback: Playback | null;
  footRoom: number;
  onHide(authorId: string): void;
}

export function ReelDetails({ reel, playback, footRoom, onHide }: Props): ReactNode {
  const { id, authorId, caption, sound, engagement } = reel;
  const piece = { kind: 'reel', id } as const;
  const author = usePerson(authorId);
  const isOwn = useMe().userId === authorId;
  const paddingBottom = useSafeAreaInsets().bottom + footRoom;

  return (
    <View style={[styles.details, { paddingBottom }]}>
      <View style={styles.columns}>
        <View style={styles.words}>
          <LinearGradient
            colors={REEL_FADES.foot}
            locations={[0, 0.22, 1]}
            style={[styles.fade, { bottom: -paddingBottom - SPACE.snug }]}
          />
          {isOwn && <AuthorTotals piece={piece} engagement={engagement} />}
          <View style={styles.line}>
            <ProfileLink userId={authorId} style={[styles.line, styles.shrinking]}>
              <PersonAvatar userId={authorId} profile={author} size={36} />
              <PersonName person={author} />
            </ProfileLink>
            <FollowPill userId={authorId} />
          </View>
          <ReelCaption caption={caption} />
          <SoundLine sound={sound} />
        </View>
        <View style={styles.actions}>
          <EngagementButtons
            piece={piece}
            engagement={engagement}
            authorId={authorId}
            layout="column"
          />
          <ReelMenu reel={reel} isOwn={isOwn} onHide={onHide} />
        </View>
      </View>
      <ProgressLine playback={playback} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    paddingHorizontal: SPACE.listGutter,
    pointerEvents: 'box-none',
  },
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACE.snug,
    pointerEvents: 'box-none',
  },
  words: { flex: 1, pointerEvents: 'box-none' },
  // It grows with the words, and reaches past them to the edges of the screen.
  fade: {
    position: 'absolute',
    top: -70,
    start: -SPACE.listGutter,
    end: -100,
    pointerEvents: 'none',
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.snug, minHeight: MIN_TARGET },
  shrinking: { flexShrink: 1 },
  actions: {
    alignItems: 'center',
    marginEnd: -SPACE.tight,
    marginBottom: SPACE.snug,
    paddingTop: SPACE.besideAvatar,
    paddingHorizontal: 2,
    borderRadius: CORNER.round,
    backgroundColor: INK.overPicture,
  },
});
