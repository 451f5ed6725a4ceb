// Makes a post: its photos in order, a caption, tagged friends and a co-author.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MAX_TAGS, parsePostCaption } from '@domain/posts/post';
import { SuspensionNotice } from '@/components/account/SuspensionNotice';
import { DiscardGuard } from '@/components/DiscardGuard';
import { PublishButton } from '@/components/PublishButton';
import { SubPage } from '@/components/SubPage';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Scroller } from '@/components/ui/Scroller';
import { SPACE } from '@/config/metrics';
import { useExplanation } from '@/hooks/posts/useExplanation';
import { useNamingRefusal, usePostDraft } from '@/hooks/posts/usePostDraft';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { CaptionField } from '../CaptionField';
import { NamedPeopleRow } from './NamedPeopleRow';
import { PhotoTable } from './PhotoTable';

export function PostComposerScreen({ route }: ScreenProps<'PostComposer'>): ReactNode {
  const { t } = useLocale();
  const draft = usePostDraft(route.params?.draftId);
  const { edit, add, share } = draft;
  const { photos, caption, taggedUserIds, coAuthorId } = draft.work;
  const namingError = useExplanation(useNamingRefusal(draft.work));

  return (
    <SubPage title={t('posts.new')}>
      <DiscardGuard
        hasTyping={!draft.isEmpty}
        isSaved={draft.isShared}
        title={t('publishing.post.discard')}
        onDiscard={draft.discard}
      />
      <SuspensionNotice isInset />
      {/* Around the scroller, or on Android it takes over the drag of a photo. */}
      <GestureHandlerRootView>
        <Scroller layout="rows">
          <PhotoTable draft={draft} />
          <CaptionField value={caption} onChangeText={(typed) => edit({ caption: typed })} />
          <NamedPeopleRow
            icon="pricetag-outline"
            label={t('posts.tagFriends')}
            limit={{ max: MAX_TAGS, help: t('refusals.too-many-tags') }}
            userIds={taggedUserIds}
            onChange={(userIds) => edit({ taggedUserIds: userIds })}
          />
          <NamedPeopleRow
            icon="people-outline"
            label={t('posts.inviteCoAuthor')}
            help={t('posts.coAuthorHelp')}
            limit={{ max: 1, help: t('posts.oneCoAuthor') }}
            userIds={coAuthorId ? [coAuthorId] : []}
            onChange={([userId]) => edit({ coAuthorId: userId ?? null })}
          />
        </Scroller>
      </GestureHandlerRootView>
      <View style={styles.foot}>
        <ErrorLine>{namingError ?? share.error}</ErrorLine>
        <PublishButton
          label={t('posts.share')}
          isBusy={share.isBusy}
          disabled={
            photos.length === 0 ||
            namingError !== null ||
            add.isBusy ||
            !parsePostCaption(caption).ok
          }
          onPress={share.run}
        />
      </View>
    </SubPage>
  );
}

const styles = StyleSheet.create({
  foot: { gap: SPACE.tight, paddingHorizontal: SPACE.listGutter, paddingVertical: SPACE.snug },
});
