// A reported status as its audience saw it, with its text and drawing in place.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sceneSchema } from '@domain/statuses/scene';
import { SceneView } from '@/components/statuses/SceneView';
import { CORNER } from '@/config/metrics';
import type { ExhibitProps } from './PlainExhibit';

export function StatusExhibit({ exhibit, place }: ExhibitProps): ReactNode {
  const scene = sceneSchema.safeParse(exhibit.detail).data;
  const [mediaKey] = exhibit.mediaKeys;
  if (!scene) return null;
  const media = scene.media && mediaKey ? { ...scene.media, mediaKey } : null;
  return (
    <View style={styles.frame}>
      <SceneView mode="thumbnail" scene={{ ...scene, media }} width={200} place={place} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: CORNER.field },
});
