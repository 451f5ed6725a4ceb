// Loads the status fonts at first use, which keeps them out of the app's start.
import { useFonts } from 'expo-font';
import { SCENE_FONT_FILES } from '@/config/sceneFonts';

export function useSceneFonts(): boolean {
  const [isLoaded, error] = useFonts(SCENE_FONT_FILES);
  return isLoaded || error !== null;
}
