// Posts as a grid: a member's own, those in which they are tagged, a hashtag's or the saved ones.
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PostList } from '@domain/posts/contracts';
import type { Post } from '@domain/posts/post';
import { firstCharacters } from '@domain/text';
import { StoredImage } from '@/components/media/StoredImage';
import { TileGrid } from '@/components/TileGrid';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useMe } from '@/hooks/account/useMe';
import { useLiveAccess } from '@/hooks/people/useLiveAccess';
import { usePostList } from '@/hooks/posts/usePosts';
import { useLocale } from '@/i18n/locale';

const SPOKEN_CHARACTERS = 80;

function PostTile({ id, caption, ownerIds, mediaKeys: [coverKey, secondKey] }: Post): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  useLiveAccess(...ownerIds);
  return (
    <Touchable
      testID="post-tile"
      aria-label={firstCharacters(caption, SPOKEN_CHARACTERS) || t('engagement.cards.post')}
      onPress={() => navigation.dispatch(StackActions.push('Post', { postId: id }))}
      style={styles.tile}
    >
      {coverKey && <StoredImage mediaKey={coverKey} />}
      {secondKey && (
        <View style={styles.mark}>
          <Icon name="copy" size={13} tone="onBlue" />
        </View>
      )}
    </Touchable>
  );
}

interface Props {
  userId: string;
  header: ReactElement;
}

export function PostGrid({ list, header }: { list: PostList; header: ReactElement }): ReactNode {
  const { kind } = list;
  const navigation = useNavigation();
  const { t } = useLocale();
  const myId = useMe().userId;
  const isMine = (kind === 'posts' || kind === 'tagged') && list.userId === myId;
  const compose = { label: t('posts.first'), onPress: () => navigation.navigate('PostComposer') };
  return (
    <TileGrid
      header={header}
      pages={usePostList(list)}
      keyOf={({ id }) => id}
      renderTile={(post) => <PostTile {...post} />}
      aspect={1}
      empty={{
        icon: kind === 'tagged' ? 'pricetag-outline' : 'images-outline',
        title: t(kind === 'tagged' ? 'posts.empty.tagged' : 'posts.empty.posts'),
        help: t(isMine ? `posts.ownEmptyHelp.${kind}` : `posts.emptyHelp.${kind}`),
        action: isMine && kind === 'posts' ? compose : undefined,
      }}
    />
  );
}

export function OwnPostsGrid({ userId, header }: Props): ReactNode {
  return <PostGrid list={{ kind: 'posts', userId }} header={header} />;
}

export function TaggedPostsGrid({ userId, header }: Props): ReactNode {
  return <PostGrid list={{ kind: 'tagged', userId }} header={header} />;
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'flex-end', padding: SPACE.tight },
  mark: { padding: 5, borderRadius: CORNER.round, backgroundColor: INK.overPicture },
});
