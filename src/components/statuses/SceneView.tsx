// Draws a status at any width. The editor, the player, a card and a report all use it.
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CANVAS, outlineOf, PEN_WIDTHS, type Stroke } from '@domain/statuses/drawing';
import { hasVideo, type Scene, type SceneMedia } from '@domain/statuses/scene';
import { GROUND_COLOURS, INK_COLOURS } from '@/config/sceneColours';
import { useMayOpenVideo } from '@/hooks/media/useMayOpenVideo';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import type { MessageRef } from '@/types/media';
import { StoredImage } from '../media/StoredImage';
import { SceneLettering } from './SceneLettering';
import { SceneVideo } from './SceneVideo';

interface Props extends PropsWithChildren {
  /** Of what a picture can be taken of: the whole canvas, or only what lies over a video. */
  ref?: Ref<View>;
  scene: Scene;
  width: number;
  messageRef?: MessageRef;
  /** A thumbnail fetches only the small picture of its photo or video. */
  mode: 'thumbnail' | 'playing' | 'paused';
  /** Plays in place of the whole video. */
  video?: ReactNode;
}

const StrokeLine = memo(function StrokeLine({ stroke }: { stroke: Stroke }): ReactNode {
  return (
    <Path
      testID="stroke"
      d={outlineOf(stroke)}
      fill="none"
      stroke={INK_COLOURS[stroke.ink]}
      strokeWidth={PEN_WIDTHS[stroke.width]}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

function StoredVideo({ mediaKey, messageRef, mode }: Props & { mediaKey: string }): ReactNode {
  const { uri } = useMediaFile({ key: mediaKey, messageRef });
  return (
    useMayOpenVideo() && uri && <SceneVideo key={uri} uri={uri} isPlaying={mode === 'playing'} />
  );
}

function fitted({ width, height }: SceneMedia, scale: number): { width: number; height: number } {
  const aspect = width / height || CANVAS.width / CANVAS.height;
  const fittedWidth = Math.min(CANVAS.width, CANVAS.height * aspect) * scale;
  return { width: fittedWidth, height: fittedWidth / aspect };
}

export function SceneView({ ref, children, ...props }: Props): ReactNode {
  const {
    scene: { ground, media, strokes, lettering },
    width,
    messageRef,
    mode,
  } = props;
  const isVideo = hasVideo(props.scene);
  const scale = width / CANVAS.width;
  const size = { width, height: CANVAS.height * scale };
  return (
    <View
      ref={isVideo ? undefined : ref}
      testID="scene"
      collapsable={false}
      style={[styles.canvas, size]}
    >
      <View style={styles.picture}>
        <LinearGradient colors={GROUND_COLOURS[ground]} style={StyleSheet.absoluteFill} />
        {media && (
          <View style={fitted(media, scale)}>
            <StoredImage mediaKey={media.mediaKey} messageRef={messageRef} />
            {mode !== 'thumbnail' &&
              (isVideo ? (
                (props.video ?? <StoredVideo {...props} mediaKey={media.mediaKey} />)
              ) : (
                <StoredImage isWhole mediaKey={media.mediaKey} messageRef={messageRef} />
              ))}
          </View>
        )}
        <View
          ref={isVideo ? ref : undefined}
          collapsable={false}
          style={[StyleSheet.absoluteFill, styles.picture]}
        >
          {strokes.length > 0 && (
            <View style={StyleSheet.absoluteFill}>
              <Svg {...size} viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
                {strokes.map((stroke, order) => (
                  <StrokeLine key={order} stroke={stroke} />
                ))}
              </Svg>
            </View>
          )}
          {lettering.text !== '' && (
            <SceneLettering lettering={lettering} scale={scale} isOverMedia={media !== null} />
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden' },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
