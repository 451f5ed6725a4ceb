// A reported status with its text and drawing in place, and then its whole photo or video.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { storedSceneSchema } from '@domain/statuses/scene';
import { SceneView } from '@/components/statuses/SceneView';
import { CORNER } from '@/config/metrics';
import { PlainExhibit, type ExhibitProps } from './PlainExhibit';

export function StatusExhibit({ exhibit, messageRef }: ExhibitProps): ReactNode {
  const scene = storedSceneSchema.safeParse(exhibit.detail).data;
  const [mediaKey] = exhibit.mediaKeys;
  if (!scene) return <PlainExhibit exhibit={exhibit} messageRef={messageRef} />;
  const media = scene.media && mediaKey ? { ...scene.media, mediaKey } : null;
  return (
    <>
      <View style={styles.frame}>
        <SceneView
          mode="thumbnail"
          scene={{ ...scene, media }}
          width={200}
          messageRef={messageRef}
        />
      </View>
      {media && <PlainExhibit exhibit={{ ...exhibit, text: '' }} messageRef={messageRef} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: CORNER.field },
});
