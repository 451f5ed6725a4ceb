// The handlers of the actions that concern money.
import type { ActionName } from '@domain/api';
import { cashOut } from './agents/cashOut';
import { checkIdentity } from './agents/checkIdentity';
import { findWithdrawal } from './agents/findWithdrawal';
import { topUp } from './agents/topUp';
import { changeBill } from './chatMoney/changeBill';
import { openEidiya } from './chatMoney/openEidiya';
import { payBill } from './chatMoney/payBill';
import { returnPayment } from './chatMoney/returnPayment';
import {
  askForReturn,
  askToReverse,
  declineReturn,
  declineReversal,
} from './chatMoney/returnRequests';
import { sendBill } from './chatMoney/sendBill';
import { sendEidiya } from './chatMoney/sendEidiya';
import { billMonth } from './debts/billMonth';
import { addLine, answerLine, disputeLine } from './debts/lines';
import { acceptLink, inviteCustomer, unlinkPage } from './debts/links';
import { payDebt } from './debts/payDebt';
import { remindCustomer } from './debts/remind';
import { savePage } from './debts/savePage';
import type { Handlers } from './platform/handler';
import { answerSulfa } from './sulfa/answerSulfa';
import { proposeSulfa } from './sulfa/proposeSulfa';
import { remindOfRound } from './sulfa/rounds';
import { approveReversal } from './wallet/approveReversal';
import { cancelWithdrawal } from './wallet/cancelWithdrawal';
import { checkPayee } from './wallet/checkPayee';
import { findMember } from './wallet/findMember';
import { freezeWallet, unfreezeWallet } from './wallet/freeze';
import { getTiers } from './wallet/getTiers';
import { readStatement } from './wallet/readStatement';
import { sendGift } from './wallet/sendGift';
import { settle } from './wallet/settle';
import { transfer } from './wallet/transfer';
import { withdraw } from './wallet/withdraw';

type MoneyAction = Extract<ActionName, `${'agents' | 'debts' | 'sulfa' | 'wallet'}.${string}`>;

export const moneyHandlers: Handlers<MoneyAction> = {
  'agents.askToReverse': askToReverse,
  'agents.cashOut': cashOut,
  'agents.checkIdentity': checkIdentity,
  'agents.findWithdrawal': findWithdrawal,
  'agents.topUp': topUp,
  'debts.accept': acceptLink,
  'debts.addLine': addLine,
  'debts.answerLine': answerLine,
  'debts.billMonth': billMonth,
  'debts.dispute': disputeLine,
  'debts.invite': inviteCustomer,
  'debts.remind': remindCustomer,
  'debts.savePage': savePage,
  'debts.unlink': unlinkPage,
  'sulfa.change': answerSulfa,
  'sulfa.propose': proposeSulfa,
  'sulfa.remind': remindOfRound,
  'wallet.approveReversal': approveReversal,
  'wallet.askForReturn': askForReturn,
  'wallet.cancelWithdrawal': cancelWithdrawal,
  'wallet.changeBill': changeBill,
  'wallet.checkPayee': checkPayee,
  'wallet.declineReturn': declineReturn,
  'wallet.declineReversal': declineReversal,
  'wallet.findMember': findMember,
  'wallet.freeze': freezeWallet,
  'wallet.getTiers': getTiers,
  'wallet.openEidiya': openEidiya,
  'wallet.payBill': payBill,
  'wallet.payDebt': payDebt,
  'wallet.readStatement': readStatement,
  'wallet.returnPayment': returnPayment,
  'wallet.sendBill': sendBill,
  'wallet.sendEidiya': sendEidiya,
  'wallet.sendGift': sendGift,
  'wallet.settle': settle,
  'wallet.transfer': transfer,
  'wallet.unfreeze': unfreezeWallet,
  'wallet.withdraw': withdraw,
};
