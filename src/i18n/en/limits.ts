// Tiers, their limits, and the identity card that raises them, in English.
export const limits = {
  title: 'Wallet limits',
  open: 'Limits',
  tiers: {
    basic: 'Starter wallet',
    standard: 'Standard wallet',
    verified: 'Verified wallet',
  },
  balance: 'Most it can hold',
  cashIn: 'Top-ups a day',
  cashOut: 'Withdrawals a day',
  left: '{{amount}} left',
  reached: 'Limit reached',
  sent: 'Sending a day',
  help: 'One payment can be up to {{amount}}. Each day starts at midnight in Baghdad. Money that comes back to you always fits.',
  raise: 'Raise your limits',
  howToRaise: {
    age: 'At 18, with a mobile number on your account, your wallet can hold {{amount}}.',
    number: 'Add your mobile number, and your wallet can hold {{amount}}.',
    card: 'Show any agent your national card and your member code, and your wallet can hold {{amount}}. Istikan keeps no copy of the card.',
  },
  addNumber: 'Add a mobile number',
  findAgent: 'Find an agent',
  highest: 'An agent has seen your national card, so you have the highest limits.',
  limitReached: {
    title: 'A payment could not arrive',
    body: 'Money from {{name}} would pass your wallet’s limit',
  },
  limitsRaised: {
    title: 'Your limits were raised',
    body: 'Your national card was recorded by {{name}}',
  },
  identity: {
    service: 'ID card',
    help: 'Take their national card in your hand. Check that the photo is theirs and that they are 18 or older.',
    number: 'National card number',
    hint: 'The 12 digits on the front.',
    confirm: 'Record this card',
    done: 'The card is recorded, and their limits are raised.',
  },
  refusals: {
    'cash-out-limit':
      'That passes your daily limit for cash. You can withdraw {{amount}} more today.',
    'identity-card-invalid': 'A national card’s number has 12 digits.',
    'identity-card-other':
      'This wallet already has another card. Only Istikan’s support can change it.',
    'identity-card-taken': 'This card is already recorded for another wallet.',
    'identity-not-eligible':
      'A card cannot raise this wallet’s limits yet. Limits, in their Wallet, says why.',
    'wallet-limit':
      'That would pass the most that your wallet can hold. Spend some, or raise your limits.',
  },
};
