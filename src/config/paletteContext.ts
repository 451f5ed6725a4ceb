// The current palette, for every part that paints.
import { createContext, use } from 'react';
import { paletteFor, type Palette } from './palette';

export const PaletteContext = createContext(paletteFor('light', 'sky'));

export function usePalette(): Palette {
  return use(PaletteContext);
}
