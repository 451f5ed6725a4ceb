// In a browser, expo-camera would fetch its QR decoder from a CDN. This serves the installed copy.
import { once } from 'es-toolkit/function';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

export const installQrDecoder = once(async (): Promise<void> => {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
});
