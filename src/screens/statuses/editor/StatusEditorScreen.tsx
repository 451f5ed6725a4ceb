// Makes a status: text, a photo or a video, with a drawing over any of them.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { refuse } from '@domain/result';
import { isDrawingFull, type Pen } from '@domain/statuses/drawing';
import { isEmptyScene, parseStatusText } from '@domain/statuses/scene';
import { SuspensionNotice } from '@/components/account/SuspensionNotice';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ProgressCircle } from '@/components/media/ProgressCircle';
import { SceneView } from '@/components/statuses/SceneView';
import { DarkPage } from '@/components/ui/DarkPage';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useStatusDraft } from '@/hooks/statuses/useStatusDraft';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { SceneFrame } from '../SceneFrame';
import { CanvasTouch } from './CanvasTouch';
import { EmptyAudienceNotice } from './EmptyAudienceNotice';
import { ShareBar } from './ShareBar';
import { TextEntry } from './TextEntry';
import { ToolRail, type Tool } from './ToolRail';
import { SwatchPanel } from './SwatchPanel';

export function StatusEditorScreen({ route }: ScreenProps<'StatusEditor'>): ReactNode {
  const { picked, draftId } = route.params;
  const { t, explain } = useLocale();
  const isFocused = useIsFocused();
  const draft = useStatusDraft(draftId);
  const { edit, attach, share } = draft;
  const { scene } = draft.work;
  const [tool, setTool] = useState<Tool>('text');
  const [pen, setPen] = useState<Pen>({ ink: 'amber', width: 'medium' });
  const [isTyping, setTyping] = useState(!picked && !draftId);

  const attachPicked = useEffectEvent(() => picked && attach.run(picked));
  useEffect(() => attachPicked(), []);

  const text = parseStatusText(scene.lettering.text);
  const full = tool === 'pen' && isDrawingFull(scene.strokes) ? refuse('drawing-full') : null;
  const refusal = text.ok ? (attach.refusal ?? share.refusal ?? full) : text;
  const isBusy = attach.isBusy || share.isBusy;

  function choose(chosen: Tool): void {
    setTyping(chosen === 'text' && (tool === 'text' || scene.lettering.text === ''));
    setTool(chosen);
  }

  return (
    <DarkPage>
      <DiscardGuard
        hasTyping={!draft.isEmpty}
        isSaved={draft.isShared}
        title={t('publishing.status.discard')}
        onDiscard={draft.discard}
      />
      <SuspensionNotice isInset />
      <View style={styles.stage}>
        <SceneFrame>
          {(width) => (
            <SceneView
              scene={isTyping ? { ...scene, lettering: { ...scene.lettering, text: '' } } : scene}
              width={width}
              mode={isFocused && !isBusy ? 'playing' : 'paused'}
            >
              <CanvasTouch
                width={width}
                pen={tool === 'pen' ? pen : null}
                showsHint={isEmptyScene(scene) && !isTyping && !isBusy}
                edit={edit}
                onTap={() => {
                  setTool('text');
                  setTyping(true);
                }}
              />
            </SceneView>
          )}
        </SceneFrame>
        {isBusy && (
          <View style={styles.veil}>
            <ProgressCircle
              icon="hourglass-outline"
              label={t('common.loading')}
              progress={draft.progress}
            />
          </View>
        )}
        {isTyping ? (
          <TextEntry scene={scene} edit={edit} onDone={() => setTyping(false)} />
        ) : (
          <ToolRail draft={draft} tool={isBusy ? null : tool} onChoose={choose} />
        )}
      </View>
      {refusal && (
        <Notice isInset icon="alert-circle-outline" tone="danger" text={explain(refusal)} />
      )}
      <View style={isBusy && styles.frozen}>
        <SwatchPanel tool={tool} scene={scene} edit={edit} pen={pen} onPen={setPen} />
      </View>
      {!isTyping && <EmptyAudienceNotice audience={draft.work.audience} />}
      {!isTyping && <ShareBar draft={draft} />}
    </DarkPage>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, paddingTop: SPACE.tight },
  veil: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: INK.scrim,
  },
  frozen: { pointerEvents: 'none' },
});
