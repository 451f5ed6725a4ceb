// Gives a canvas the largest size that fits the room left on the screen.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CANVAS } from '@domain/statuses/drawing';
import { CORNER } from '@/config/metrics';

export function SceneFrame({ children }: { children(width: number): ReactNode }): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="scene-stage"
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) => {
        // A browser reports no size while another screen is on top.
        if (layout.height === 0) return;
        setWidth(Math.min(layout.width, (layout.height * CANVAS.width) / CANVAS.height));
      }}
    >
      {width > 0 && <View style={styles.frame}>{children(width)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center' },
  frame: { position: 'absolute', overflow: 'hidden', borderRadius: CORNER.row },
});
