// A feed as a grid of posters, each of which opens the pager at its reel.
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Feed } from '@domain/reels/contracts';
import type { ShownReel } from '@domain/reels/reel';
import { StoredImage } from '@/components/media/StoredImage';
import { TileGrid } from '@/components/TileGrid';
import type { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useLiveAccess } from '@/hooks/people/useLiveAccess';
import { useReelPages } from '@/hooks/reels/useReelPages';
import { compactCount } from '@/i18n/compactCount';
import { useLocale } from '@/i18n/locale';
import type { Routes } from '@/types/routes';

export const TILE_ASPECT = 0.62;

export function ReelTile({ reel, onPress }: { reel: ShownReel; onPress(): void }): ReactNode {
  const locale = useLocale();
  useLiveAccess(reel.authorId);

  return (
    <Touchable
      testID="reel-tile"
      aria-label={reel.caption || locale.t('engagement.cards.reel')}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    >
      <StoredImage mediaKey={reel.videoKey} />
      <View style={styles.views}>
        <Icon name="play" size={11} tone="onBlue" />
        <Text variant="badge" tone="onBlue">
          {compactCount(reel.engagement.totals.viewCount, locale)}
        </Text>
      </View>
    </Touchable>
  );
}

interface Props {
  feed: Feed;
  header?: ReactElement;
  /** What the empty state offers. */
  action?: ComponentProps<typeof EmptyState>['action'];
}

/** Give it a new `key` when `feed` changes. */
export function ReelGrid({ feed, header, action }: Props): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const pages = useReelPages(feed);

  function open(reelId: string): void {
    const params: Routes['Reel'] = { reelId, feed };
    navigation.dispatch(StackActions.push('Reel', params));
  }

  return (
    <TileGrid
      header={header}
      pages={pages}
      aspect={TILE_ASPECT}
      keyOf={({ id }) => id}
      renderTile={(reel) => <ReelTile reel={reel} onPress={() => open(reel.id)} />}
      empty={{
        icon: 'play-circle-outline',
        title: t('reels.emptyTitle'),
        help: t(feed.kind === 'saved' ? 'posts.emptyHelp.saved' : 'reels.emptyGridHelp'),
        action,
      }}
    />
  );
}

const styles = StyleSheet.create({
  views: {
    position: 'absolute',
    start: SPACE.tight,
    bottom: SPACE.tight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.snug,
    borderRadius: CORNER.round,
    backgroundColor: INK.overPicture,
  },
});
