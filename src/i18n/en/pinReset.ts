// Resetting a forgotten PIN, in English.
export const pinReset = {
  title: 'Forgotten PIN',
  forgot: 'Forgot your PIN?',
  help: 'A reset takes a fresh code and a wait of 7 days, so that someone who takes your SIM cannot take your money. Finishing it signs your other devices out.',
  sendCode: {
    phone: 'Text me a code',
    email: 'E-mail me a code',
  },
  remembered: 'I remember my PIN',
  noCode: 'No code came',
  waiting:
    'Come back here in the week after {{time}} to choose a new PIN. Your money is safe, and the old PIN works until then.',
  pendingNotice: 'Your PIN can be reset from {{time}}. If you did not ask for this, stop it.',
  readyNotice: 'Your PIN can be reset now. If you did not ask for this, stop it.',
  cancel: 'Stop the reset',
  finish: 'Choose a PIN',
  cancelled: 'The PIN reset was stopped',
};
