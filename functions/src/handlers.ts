// Every action's handler. The type fails when a contract has none.
import { addAddress } from './account/addAddress';
import { changePin } from './account/changePin';
import { checkUsername } from './account/checkUsername';
import { createPin } from './account/createPin';
import { createProfile } from './account/createProfile';
import { requestCode } from './account/requestCode';
import { setTwoFactor } from './account/setTwoFactor';
import { updateProfile } from './account/updateProfile';
import { verifyCode } from './account/verifyCode';
import { startDirect } from './chats/startDirect';
import { find } from './people/find';
import { matchNumbers } from './people/matchNumbers';
import { setBlocked } from './people/setBlocked';
import { setContact } from './people/setContact';
import type { Handlers } from './platform/handler';
import { settle } from './wallet/settle';
import { transfer } from './wallet/transfer';

export const handlers: Handlers = {
  requestCode,
  verifyCode,

  'account.addAddress': addAddress,
  'account.changePin': changePin,
  'account.checkUsername': checkUsername,
  'account.createPin': createPin,
  'account.createProfile': createProfile,
  'account.setTwoFactor': setTwoFactor,
  'account.updateProfile': updateProfile,

  'chats.startDirect': startDirect,

  'people.find': find,
  'people.matchNumbers': matchNumbers,
  'people.setBlocked': setBlocked,
  'people.setContact': setContact,

  'wallet.settle': settle,
  'wallet.transfer': transfer,
};
