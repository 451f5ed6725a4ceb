// Writes and draws over a reel's video.
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ReelEdit } from '@domain/reels/edit';
import type { Scene } from '@domain/statuses/scene';
import { SECOND_MS } from '@domain/time';
import { DarkPage } from '@/components/ui/DarkPage';
import { PictureButton } from '@/components/ui/PictureButton';
import { useBackButton } from '@/components/ui/useBackButton';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import type { ReelDraft } from '@/hooks/reels/useReelDraft';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/i18n/locale';
import { SceneEditor } from '../../statuses/editor/SceneEditor';
import { LoopingVideo } from '../LoopingVideo';

interface Props {
  videoKey: string;
  edit: ReelEdit;
  scene: Scene;
  keep: ReelDraft['keepScene'];
  onKept(): void;
}

export function OverlayEditor({ videoKey, edit, scene: kept, keep, onKept }: Props): ReactNode {
  const { uri } = useMediaFile({ key: videoKey });
  const { t } = useLocale();
  const [scene, setScene] = useState(kept);
  const canvas = useRef<View>(null);
  const keeping = useAction(() => keep(scene, canvas.current), { success: onKept });
  useBackButton(keeping.run, true);

  return (
    <DarkPage>
      <SceneEditor
        scene={scene}
        edit={(change) => setScene((before) => ({ ...before, ...change(before) }))}
        tools={['text', 'pen']}
        startsTyping={kept.lettering.text === '' && kept.strokes.length === 0}
        progress={keeping.isBusy ? 0 : null}
        refusal={keeping.refusal}
        canvasRef={canvas}
        video={
          uri && (
            <LoopingVideo
              isPlaying
              uri={uri}
              startS={edit.startMs / SECOND_MS}
              span={{ endS: edit.endMs / SECOND_MS }}
              volume={0}
              fit="contain"
            />
          )
        }
        leaveButton={
          <PictureButton
            isBlue
            icon="checkmark"
            label={t('common.save')}
            onPress={() => keeping.run()}
          />
        }
      />
    </DarkPage>
  );
}
