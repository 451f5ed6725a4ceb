// A chat's photos and videos on the whole screen, one at a time: to swipe through, save or share.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isLocalKey } from '@domain/media/file';
import { extensionOf } from '@domain/media/fileName';
import { ProgressCircle } from '@/components/media/ProgressCircle';
import { StoredImage } from '@/components/media/StoredImage';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/config/metrics';
import { useChatPictures } from '@/hooks/media/useChatPictures';
import { useIsFromStranger, useUncover } from '@/hooks/media/useCover';
import { useFileState, useHandOver } from '@/hooks/media/useMediaFile';
import { useLocale } from '@/i18n/locale';
import type { Step } from '@/types/device';
import type { Routes, ScreenProps } from '@/types/routes';
import { Cover } from './Cover';
import { FullPicture } from './FullPicture';
import { MediaFrame } from './MediaFrame';
import { SwipeToStep } from './SwipeToStep';

type Shown = Routes['MediaViewer'] & { senderId?: string };

function HandOverButtons({ content, messageRef }: Shown): ReactNode {
  const { t } = useLocale();
  const file = { key: content.mediaKey, messageRef };
  const name = `Istikan-${messageRef.messageId.slice(0, 8)}${extensionOf(file.key)}`;
  const handOver = useHandOver(file, name);
  if (!useFileState(file).uri || isLocalKey(file.key)) return null;
  if (handOver.isBusy) return <Spinner />;
  return (
    <>
      <IconButton
        icon="download-outline"
        label={t('common.save')}
        onPress={() => handOver.run('save')}
      />
      <IconButton
        icon="share-outline"
        label={t('media.share')}
        onPress={() => handOver.run('share')}
      />
    </>
  );
}

/** One that was swiped to, not tapped. A stranger's stays covered, and a video waits for a tap. */
function SwipedTo({ senderId, ...picture }: Required<Shown>): ReactNode {
  const { content, messageRef } = picture;
  const { t } = useLocale();
  const isFromStranger = useIsFromStranger(messageRef.conversationId, senderId);
  const uncover = useUncover(content.mediaKey, messageRef, isFromStranger);
  const [isAskedFor, setAskedFor] = useState(false);

  if (uncover)
    return (
      <Cover
        kind={content.kind}
        isFromStranger={isFromStranger}
        onPress={uncover}
        style={styles.waiting}
      />
    );
  if (content.kind === 'image' || isAskedFor) return <FullPicture {...picture} />;
  return (
    <Touchable
      aria-label={t('media.play')}
      onPress={() => setAskedFor(true)}
      style={styles.waiting}
    >
      <StoredImage mediaKey={content.mediaKey} messageRef={messageRef} fit="contain" />
      <ProgressCircle icon="play" />
    </Touchable>
  );
}

export function MediaViewerScreen({ route }: ScreenProps<'MediaViewer'>): ReactNode {
  const { t, format } = useLocale();
  const [chosen, setChosen] = useState<Shown>(route.params);
  const { messageRef, senderId } = chosen;
  const { earlier, current, later } = useChatPictures(messageRef);
  const picture = { content: (current ?? chosen).content, messageRef };

  function step(by: Step): void {
    const next = by > 0 ? later : earlier;
    if (next) setChosen({ ...next, messageRef: { ...messageRef, messageId: next.id } });
  }

  return (
    <MediaFrame
      title={t(picture.content.kind === 'video' ? 'media.video' : 'media.photo')}
      button={<HandOverButtons {...picture} />}
    >
      <SwipeToStep key={messageRef.messageId} onStep={step}>
        {senderId ? <SwipedTo {...picture} senderId={senderId} /> : <FullPicture {...picture} />}
      </SwipeToStep>
      {current && (earlier ?? later) && (
        <View style={styles.steps}>
          <IconButton
            icon="chevron-back"
            label={t('media.previous')}
            disabled={!earlier}
            onPress={() => step(-1)}
          />
          <Text variant="subtitle" tone="secondary" align="center" style={styles.time}>
            {format.dateAndTime(current.createdAt)}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t('media.next')}
            disabled={!later}
            onPress={() => step(1)}
          />
        </View>
      )}
    </MediaFrame>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  steps: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.snug },
  time: { flex: 1 },
});
