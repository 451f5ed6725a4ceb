// Every function starts from one bundle, and only those that clean a picture should wait for sharp.
import type sharp from 'sharp';

export function loadSharp(): typeof sharp {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the bundle is CommonJS.
  return require('sharp') as typeof sharp;
}
