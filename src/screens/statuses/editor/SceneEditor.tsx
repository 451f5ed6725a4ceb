// A canvas with the tools that write and draw on it, for a status or a reel.
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { refuse, type Refusal } from '@domain/result';
import { isDrawingFull, type Pen } from '@domain/statuses/drawing';
import { isEmptyScene, parseStatusText, type Scene } from '@domain/statuses/scene';
import { ProgressCircle } from '@/components/media/ProgressCircle';
import { SceneView } from '@/components/statuses/SceneView';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import type { EditScene } from '@/hooks/statuses/useStatusDraft';
import { useLocale } from '@/i18n/locale';
import { SceneFrame } from '../SceneFrame';
import { CanvasTouch } from './CanvasTouch';
import { SwatchPanel } from './SwatchPanel';
import { TextEntry } from './TextEntry';
import { ToolRail, type Tool } from './ToolRail';

interface Props {
  scene: Scene;
  edit: EditScene;
  tools: readonly Tool[];
  startsTyping: boolean;
  /** Of the work that keeps the scene from being changed. Null when there is none. */
  progress: number | null;
  refusal: Refusal | null;
  /** What a picture can be taken of. */
  canvasRef?: Ref<View>;
  video?: ReactNode;
  leaveButton: ReactNode;
  extraTool?: ReactNode;
  /** Beneath the swatches, except while text is typed. */
  footer?: ReactNode;
}

export function SceneEditor({ scene, edit, progress, ...props }: Props): ReactNode {
  const { t, explain } = useLocale();
  const isFocused = useIsFocused();
  const [tool, setTool] = useState<Tool>('text');
  const [pen, setPen] = useState<Pen>({ ink: 'amber', width: 'medium' });
  const [isTyping, setTyping] = useState(props.startsTyping);

  const text = parseStatusText(scene.lettering.text);
  const full = tool === 'pen' && isDrawingFull(scene.strokes) ? refuse('drawing-full') : null;
  const refusal = text.ok ? (props.refusal ?? full) : text;
  const isBusy = progress !== null;

  function choose(chosen: Tool): void {
    setTyping(chosen === 'text' && (tool === 'text' || scene.lettering.text === ''));
    setTool(chosen);
  }

  return (
    <>
      <View style={styles.stage}>
        <SceneFrame>
          {(width) => (
            <SceneView
              ref={props.canvasRef}
              video={props.video}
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
              progress={progress}
            />
          </View>
        )}
        {isTyping ? (
          <TextEntry scene={scene} edit={edit} onDone={() => setTyping(false)} />
        ) : (
          <>
            <View style={styles.leave}>{props.leaveButton}</View>
            {!isBusy && (
              <ToolRail tools={props.tools} chosen={tool} onChoose={choose}>
                {props.extraTool}
              </ToolRail>
            )}
          </>
        )}
      </View>
      {refusal && (
        <Notice isInset icon="alert-circle-outline" tone="danger" text={explain(refusal)} />
      )}
      <View style={isBusy && styles.frozen}>
        <SwatchPanel tool={tool} scene={scene} edit={edit} pen={pen} onPen={setPen} />
      </View>
      {!isTyping && props.footer}
    </>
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
  leave: { position: 'absolute', top: SPACE.tight, start: 0 },
  frozen: { pointerEvents: 'none' },
});
