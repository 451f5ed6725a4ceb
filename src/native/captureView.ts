// Takes a picture of a view.
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { moveIntoCache } from './files';

export async function captureView(view: View, format: 'jpg' | 'png'): Promise<string> {
  const place = await captureRef(view, { format, quality: 0.92 });
  // iOS gives a bare path.
  return moveIntoCache(place.startsWith('/') ? `file://${place}` : place);
}
