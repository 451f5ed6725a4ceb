// Why something in a sulfa is refused.
export const SULFA_REFUSALS = [
  'adults-only',
  'sulfa-over',
  'sulfa-size',
  'sulfa-started',
  'swap-too-late',
  'swap-withdrawn',
] as const;
