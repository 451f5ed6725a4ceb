// Pictures a view. The phone's library paints a browser's picture on white.
import type { View } from 'react-native';

export async function browserCapture(view: View, format: 'jpg' | 'png'): Promise<string> {
  // Loaded here, since a browser parses the whole bundle at each start.
  const { default: html2canvas } = await import('html2canvas');
  const canvas = await html2canvas(view as unknown as HTMLElement, {
    backgroundColor: null,
    logging: false,
  });
  return canvas.toDataURL(format === 'png' ? 'image/png' : 'image/jpeg');
}
