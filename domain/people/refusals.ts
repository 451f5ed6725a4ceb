// Why a number, a look-up or an approach to someone is refused.
export const PEOPLE_REFUSALS = [
  'address-book-denied',
  'cannot-reach',
  'person-not-found',
  'phone-empty',
  'phone-invalid',
  'phone-not-iraqi',
  'phone-not-mobile',
  'phone-too-long',
  'phone-too-short',
  'you-blocked',
  'yourself',
] as const;
