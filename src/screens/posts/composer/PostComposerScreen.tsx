// Makes a post: its photos in order, a caption, tagged friends and a co-author.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MAX_TAGS, parsePostCaption } from '@domain/posts/post';
import { SuspensionNotice } from '@/components/account/SuspensionNotice';
import { DiscardGuard } from '@/components/DiscardGuard';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Scroller } from '@/components/ui/Scroller';
import { OPACITY, SPACE } from '@/config/metrics';
import { usePerson } from '@/hooks/people/usePerson';
import { usePostDraft } from '@/hooks/posts/usePostDraft';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { CaptionField } from '../CaptionField';
import { NamedPeopleRow } from './NamedPeopleRow';
import { PhotoTable } from './PhotoTable';

export function PostComposerScreen(): ReactNode {
  const { t } = useLocale();
  const draft = usePostDraft();
  const { photos, caption, taggedUserIds, coAuthorId, edit, add, share } = draft;
  const unreachable = usePerson(share.refusal?.userId ?? null);
  const percent = Math.round(draft.progress * 100);

  return (
    <SubPage title={t('posts.new')}>
      <DiscardGuard
        hasTyping={photos.length > 0 || caption !== ''}
        isSaved={draft.isShared}
        title={t('posts.discard')}
      />
      <SuspensionNotice isInset />
      {/* Around the scroller, or on Android it takes over the drag of a photo. */}
      <GestureHandlerRootView>
        <Scroller layout="rows">
          <View style={[styles.fields, share.isBusy && styles.frozen]}>
            <PhotoTable draft={draft} />
            <CaptionField
              readOnly={share.isBusy}
              value={caption}
              onChangeText={(typed) => edit({ caption: typed })}
            />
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
          </View>
        </Scroller>
      </GestureHandlerRootView>
      <View style={styles.foot}>
        <ErrorLine>
          {unreachable
            ? t('posts.cannotTag', { name: isolate(unreachable.displayName) })
            : share.error}
        </ErrorLine>
        <Button
          label={
            share.isBusy ? t('posts.uploading', { percent }) : share.buttonLabel(t('posts.share'))
          }
          disabled={photos.length === 0 || add.isBusy || !parsePostCaption(caption).ok}
          onPress={share.run}
        />
      </View>
    </SubPage>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.betweenRows },
  frozen: { pointerEvents: 'none', opacity: OPACITY.pressed },
  foot: { gap: SPACE.tight, paddingHorizontal: SPACE.listGutter, paddingVertical: SPACE.snug },
});
