// Places the panel: beside the app on a wide window, behind a small handle on a narrow one.
import { useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import type { DevServerClient } from './devServerClient';
import { PanelButton } from './PanelButton';
import { PanelContents } from './PanelContents';

// The same width as the media query in public/index.html.
const WIDE_FROM = 820;
const LEFT_TO_RIGHT = { dir: 'ltr' };

export function DevPanel({ devServer }: { devServer: DevServerClient }): ReactNode {
  const isWide = useWindowDimensions().width >= WIDE_FROM && Platform.OS === 'web';
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  if (!isWide && !isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev panel"
        hitSlop={12}
        onPress={() => setOpen(true)}
        style={styles.handle}
      >
        <Text style={styles.handleText}>{'D\nE\nV'}</Text>
      </Pressable>
    );
  }
  return (
    <View
      {...LEFT_TO_RIGHT}
      role="complementary"
      style={[styles.panel, isWide ? styles.beside : styles.over]}
    >
      <PanelContents devServer={devServer} onSignedIn={close} />
      {!isWide && <PanelButton title="Close the panel" onPress={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    gap: 8,
    padding: 16,
    backgroundColor: '#12263F',
  },
  beside: { left: '100%', width: 340, marginLeft: 24, borderRadius: 14 },
  over: { left: 0, right: 0, paddingVertical: 48 },
  handle: {
    position: 'absolute',
    top: '42%',
    left: 0,
    width: 12,
    paddingVertical: 6,
    backgroundColor: '#12263F',
  },
  handleText: { color: '#FFFFFF', fontSize: 8, textAlign: 'center' },
});
