// The photos, videos and documents of a chat.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hasFile } from '@domain/chats/content';
import type { Message } from '@domain/chats/message';
import { StoredImage } from '@/components/media/StoredImage';
import { ProgressCircle } from '@/components/media/ProgressCircle';
import { PagesFooter } from '@/components/PagesFooter';
import { SubPage } from '@/components/SubPage';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Glass } from '@/components/ui/Glass';
import { Icon } from '@/components/ui/Icon';
import { SkeletonTiles } from '@/components/ui/SkeletonTiles';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useSharedMedia } from '@/hooks/chats/useSharedMedia';
import { useIsFromStranger, useUncover } from '@/hooks/media/useCover';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { Cover } from '../media/Cover';
import { DocumentBody } from '../media/DocumentBody';

const COLUMNS = 3;

function SharedItem({ id, conversationId, senderId, content }: Message): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const messageRef = { conversationId, messageId: id };
  const isFromStranger = useIsFromStranger(conversationId, senderId);
  const uncover = useUncover(hasFile(content) ? content.mediaKey : '', messageRef, isFromStranger);
  if (content.kind === 'document') {
    return (
      <Glass style={styles.document}>
        <DocumentBody isMine content={content} messageRef={messageRef} />
      </Glass>
    );
  }
  if (content.kind !== 'image' && content.kind !== 'video') return null;
  if (uncover)
    return (
      <Cover
        kind={content.kind}
        isFromStranger={isFromStranger}
        onPress={uncover}
        style={styles.tile}
      />
    );
  return (
    <Touchable
      testID="shared-tile"
      aria-label={t(content.kind === 'video' ? 'media.video' : 'media.photo')}
      onPress={() => navigation.navigate('MediaViewer', { content, messageRef })}
      style={styles.tile}
    >
      {content.kind === 'image' && <Icon name="image-outline" size={32} tone="onBlue" />}
      <StoredImage mediaKey={content.mediaKey} messageRef={messageRef} />
      {content.kind === 'video' && <ProgressCircle icon="play" />}
    </Touchable>
  );
}

export function SharedMediaScreen({ route }: ScreenProps<'SharedMedia'>): ReactNode {
  const { t } = useLocale();
  const media = useSharedMedia(route.params.chatId);
  return (
    <SubPage title={t('groups.sharedMedia')}>
      {media.items?.length === 0 && !media.more ? (
        <EmptyState
          icon="images-outline"
          title={t('groups.noMedia')}
          help={t('groups.noMediaHelp')}
        />
      ) : (
        <CardList
          data={media.items}
          numColumns={COLUMNS}
          overrideItemLayout={(layout, { content }) => {
            layout.span = content.kind === 'document' ? COLUMNS : 1;
          }}
          keyExtractor={({ id }) => id}
          getItemType={({ content }) => content.kind}
          renderItem={({ item }) => <SharedItem {...item} />}
          ItemSeparatorComponent={undefined}
          ListFooterComponent={<PagesFooter {...media} skeleton={<SkeletonTiles aspect={1} />} />}
        />
      )}
    </SubPage>
  );
}

const styles = StyleSheet.create({
  document: { margin: 3, padding: SPACE.betweenRows },
  tile: {
    aspectRatio: 1,
    margin: 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.small,
    backgroundColor: INK.shade,
  },
});
