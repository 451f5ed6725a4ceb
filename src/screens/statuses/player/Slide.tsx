// The status on show, with its header and its foot. Its time runs only while it can be watched.
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { showingMsOf } from '@domain/statuses/scene';
import { SceneView } from '@/components/statuses/SceneView';
import { IconButton } from '@/components/ui/IconButton';
import { useMe } from '@/hooks/account/useMe';
import { useFileState } from '@/hooks/media/useMediaFile';
import { useOneStatus, useStatusActions } from '@/hooks/statuses/useOneStatus';
import type { Playing } from '@/hooks/statuses/usePlaylist';
import { useIsInView } from '@/hooks/useIsInView';
import { useLocale } from '@/i18n/locale';
import { messageRefOfStatus } from '@/utils/messageRefOfStatus';
import { SceneFrame } from '../SceneFrame';
import { OthersMenu, OwnMenu } from './Menus';
import { ReplyBar } from './ReplyBar';
import { Segments } from './Segments';
import { SlideHeader } from './SlideHeader';
import { SlideTouch } from './SlideTouch';
import { SlideWaiting } from './SlideWaiting';
import { ViewersBar } from './ViewersBar';

export function Slide({ playing, onClose }: { playing: Playing; onClose(): void }): ReactNode {
  const { current, siblings, nextId, turn, step } = playing;
  const { id, authorId } = current;
  const { t } = useLocale();
  const { markSeen, preload } = useStatusActions();
  const isMine = useMe().userId === authorId;
  const canvas = useRef<View>(null);

  const status = useOneStatus(id);
  const media = status?.scene.media;
  const file = { key: media?.mediaKey ?? '', messageRef: messageRefOfStatus(id) };
  const isReady = useFileState(file).uri !== undefined || media === null;

  const [isStopped, setStopped] = useState(false);
  const [isPressed, setPressed] = useState(false);
  // These name the status, so that neither outlasts one that goes.
  const [menuFor, setMenuFor] = useState<string | null>(null);
  const [footBusyFor, setFootBusyFor] = useState<string | null>(null);
  const isWatched = useIsInView() && isReady;
  const isRunning = isWatched && !isStopped && !isPressed && menuFor !== id && footBusyFor !== id;

  useEffect(() => {
    if (isWatched && !isMine) markSeen(id);
    // Only now, so that the next one does not slow this one down.
    if (isWatched && nextId) preload(nextId);
  }, [isWatched, isMine, id, nextId, markSeen, preload]);

  const Foot = isMine ? ViewersBar : ReplyBar;
  const Menu = isMine ? OwnMenu : OthersMenu;
  return (
    <>
      <View style={styles.stage}>
        <SlideTouch
          isEnabled={footBusyFor !== id}
          onStep={step}
          onPressChange={setPressed}
          onClose={onClose}
        >
          <SceneFrame>
            {(width) =>
              status && (
                <SceneView
                  key={turn}
                  ref={canvas}
                  scene={status.scene}
                  width={width}
                  messageRef={file.messageRef}
                  mode={isRunning ? 'playing' : 'paused'}
                />
              )
            }
          </SceneFrame>
        </SlideTouch>
        {!isReady && <SlideWaiting statusId={id} file={media ? file : null} />}
        <SlideHeader
          status={current}
          segments={
            <Segments
              key={turn}
              count={siblings.length}
              position={siblings.indexOf(current)}
              durationMs={status ? showingMsOf(status.scene) : 0}
              isRunning={isRunning}
              onStep={step}
            />
          }
        >
          <IconButton
            icon={isStopped ? 'play' : 'pause'}
            size={20}
            label={t(isStopped ? 'statuses.resume' : 'statuses.pause')}
            onPress={() => setStopped(!isStopped)}
          />
          <IconButton
            icon="ellipsis-vertical"
            size={20}
            label={t('profiles.more')}
            disabled={!status}
            onPress={() => setMenuFor(id)}
          />
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </SlideHeader>
      </View>
      <Foot key={id} status={current} onBusy={(isBusy) => setFootBusyFor(isBusy ? id : null)} />
      {status && menuFor === id && (
        <Menu status={status} canvas={canvas} onClose={() => setMenuFor(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
});
