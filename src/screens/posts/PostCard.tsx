// A whole post, in the feed or on its own screen.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShownPost } from '@domain/posts/post';
import { AuthorTotals } from '@/components/engagement/AuthorTotals';
import { EngagementButtons } from '@/components/engagement/EngagementButtons';
import { TaggedText } from '@/components/engagement/TaggedText';
import { Glass } from '@/components/ui/Glass';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { CORNER, SPACE } from '@/config/metrics';
import { useMe } from '@/hooks/account/useMe';
import { useEngagement } from '@/hooks/engagement/useEngagement';
import { useLocale } from '@/i18n/locale';
import { Album } from './Album';
import { Byline, NameLink } from './Byline';
import { InviteNotice } from './InviteNotice';
import { PostMenu } from './PostMenu';

const OPENING = { characters: 140, lines: 3 };

export function PostCard({
  post,
  isBrief = false,
}: {
  post: ShownPost;
  isBrief?: boolean;
}): ReactNode {
  const { id, authorId, caption, engagement, taggedUserIds } = post;
  const { t } = useLocale();
  const piece = { kind: 'post', id } as const;
  const { isLiked, setLiked, totals } = useEngagement(piece, engagement);
  const isMine = useMe().userId === authorId;
  const [isInMenu, setInMenu] = useState(false);

  return (
    <Glass testID="post" style={styles.card}>
      <Byline post={post}>
        <IconButton
          icon="ellipsis-vertical"
          size={20}
          label={t('posts.options')}
          onPress={() => setInMenu(true)}
        />
      </Byline>
      <InviteNotice post={post} />
      <Album {...post} onDoubleTap={() => isLiked || setLiked(true)} />
      <View style={styles.buttons}>
        <EngagementButtons layout="row" piece={piece} authorId={authorId} engagement={engagement} />
        {isMine && totals.giftCount > 0 && <AuthorTotals piece={piece} engagement={engagement} />}
      </View>
      {(caption !== '' || taggedUserIds.length > 0) && (
        <View style={styles.words}>
          {caption !== '' && (
            <TaggedText
              selectable
              kind="post"
              text={caption}
              opening={isBrief ? OPENING : undefined}
            />
          )}
          {taggedUserIds.length > 0 && (
            <View testID="tags" style={styles.tags}>
              <Icon name="pricetag-outline" size={16} label={t('profiles.sections.tagged')} />
              {taggedUserIds.map((userId) => (
                <NameLink key={userId} userId={userId} variant="label" tone="link" />
              ))}
            </View>
          )}
        </View>
      )}
      {isInMenu && <PostMenu post={post} onClose={() => setInMenu(false)} />}
    </Glass>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.tight, padding: 6, borderRadius: CORNER.card },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  words: { gap: SPACE.tight, paddingHorizontal: SPACE.snug, paddingBottom: SPACE.snug },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.besideAvatar },
});
