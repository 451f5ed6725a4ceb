// Gifts, in English.
export const gifts = {
  gift: 'Gift',
  send: 'Send a gift',
  help: 'The whole price goes to their wallet.',
  named: 'Gift: {{gift}}',
  withPrice: '{{gift}}, {{amount}}',
  emptyTitle: 'No gifts just now',
  emptyHelp: 'You can still send money from Wallet.',
};
