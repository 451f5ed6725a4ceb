// Why a reel is refused.

export const REEL_REFUSALS = [
  'export-not-allowed',
  'reel-caption-too-long',
  'reel-not-processed',
  'reel-too-long',
  'reel-too-short',
  'reel-unplayable',
  'sound-withdrawn',
] as const;
