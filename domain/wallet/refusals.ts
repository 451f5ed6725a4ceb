// Why an amount or a payment is refused.
export const WALLET_REFUSALS = [
  'amount-above-maximum',
  'amount-ambiguous',
  'amount-bad-grouping',
  'amount-below-minimum',
  'amount-empty',
  'amount-fraction',
  'amount-negative',
  'amount-not-a-number',
  'amount-other-currency',
  'daily-limit',
  'insufficient-balance',
  'insufficient-float',
  'key-reused',
  'note-too-long',
  'payment-abandoned',
  'payment-in-progress',
] as const;
