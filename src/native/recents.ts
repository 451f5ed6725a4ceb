// Blanks the app's picture in Android's Recents, which is taken before the lock can cover it.
import { noop } from 'es-toolkit/function';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

export async function hideFromRecents(isHidden: boolean): Promise<void> {
  // Always first: the library skips a repeated request, even for a new window. It fails with no window.
  await allowScreenCaptureAsync().catch(noop);
  if (isHidden) await preventScreenCaptureAsync();
}
