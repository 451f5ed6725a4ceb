// Pictures a view. The phone's library paints a browser's picture on white.
import html2canvas from 'html2canvas';
import type { View } from 'react-native';

export async function browserCapture(view: View, format: 'jpg' | 'png'): Promise<string> {
  const canvas = await html2canvas(view as unknown as HTMLElement, {
    backgroundColor: null,
    logging: false,
  });
  return canvas.toDataURL(format === 'png' ? 'image/png' : 'image/jpeg');
}
