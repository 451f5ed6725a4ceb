// Help, in English.
export const help = {
  title: 'Help',
  links: {
    contact: 'Contact support',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
  },
  staySafe: 'How to stay safe',
  advice: {
    secrets:
      'Never give anyone your PIN or a code. Istikan will not ask for them in a call or a chat.',
    realMoney:
      'Real money comes with a gold seal and shows in your Wallet. A text or a picture of a receipt is not money.',
    wrongPerson:
      'Paid the wrong person, or cheated? Open the receipt to ask for it back or to report it.',
    lostPhone:
      'Lost your phone? Sign in on another, freeze your wallet, and sign the lost one out under Devices.',
    lostSim:
      'Lost your SIM, or giving up your number? Change it in Settings. With no SIM, sign in by e-mail.',
  },
  limitsTitle: 'Limits',
  limits: {
    least: 'Smallest payment',
    most: 'Largest payment',
    daily: 'Sent in a day',
  },
  newPin: 'After a first PIN is set from a new device, at most {{amount}} can leave for 72 hours.',
  lock: 'Five wrong PINs lock the wallet for 30 minutes. The fourth lock in a row lasts a day.',
};
