// An avatar with its photo, which shows initials until the photo is on the device.
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '@/config/metrics';
import { Avatar } from '../ui/Avatar';
import { StoredImage } from './StoredImage';

interface Props extends ComponentProps<typeof Avatar> {
  photoKey: string | null | undefined;
}

export function PhotoAvatar({ photoKey, ...avatar }: Props): ReactNode {
  if (!photoKey) return <Avatar {...avatar} />;
  return (
    <View aria-hidden style={styles.round}>
      <Avatar {...avatar} />
      <StoredImage mediaKey={photoKey} />
    </View>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: CORNER.round, overflow: 'hidden' },
});
