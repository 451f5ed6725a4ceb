// Freezing the wallet, and what else guards it, in English.
export const safeguards = {
  needsPin: 'There is money in your wallet. Protect it with a PIN.',
  capped: 'The PIN was set from a new device. Until {{time}}, only {{amount}} more can leave.',
  addMail: 'With an e-mail address you can reach your money if you lose your SIM.',
  addMailAction: 'Add e-mail',
  notNow: 'No thanks',
  freeze: 'Freeze my wallet',
  freezeHelp: 'No money can leave until you give your PIN',
  frozen: 'Your wallet is frozen',
  unfreeze: 'Unfreeze',
  gateTitle: 'Turn on two-factor first',
  gateHelp:
    'Other people depend on this console, so a code by SMS or mail must not be enough to open it.',
};
