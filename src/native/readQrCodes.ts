// Finds the QR codes in a picture.
import { scanFromURLAsync } from 'expo-camera';

export async function readQrCodes(uri: string): Promise<string[]> {
  return (await scanFromURLAsync(uri, ['qr'])).map(({ data }) => data);
}
