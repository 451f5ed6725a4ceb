// Why something in the debt book is refused.
export const DEBT_REFUSALS = [
  'already-linked',
  'already-reminded',
  'book-full',
  'customer-unnamed',
  'line-struck-out',
  'line-too-large',
  'month-billed',
  'month-out-of-range',
  'more-than-owed',
  'nothing-owed',
  'page-not-linked',
  'page-not-settled',
  'page-unavailable',
  'preview-changed',
  'quantity-invalid',
  'too-many-disputes',
] as const;
