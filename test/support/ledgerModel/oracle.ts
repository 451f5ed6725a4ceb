// The rules of money said again, naively and with none of the product's code, to compare it with.
import { sumBy } from 'es-toolkit';
import { PAGES, PEOPLE } from './steps';

const DAY_MS = 86_400_000;
const dayInBaghdad = (at) => Math.floor((at + DAY_MS / 8) / DAY_MS);
const total = (items) => sumBy(items, ({ amountIqd }) => amountIqd);

export class Oracle {
  now = Date.parse('2040-03-10T09:00:00+03:00');
  balances = PEOPLE.map(() => 0);
  floats = PEOPLE.map(() => 0);
  debts = PAGES.map(() => 0);
  /** The page of each line that a keeper wrote. */
  written = [];
  issuedIqd = 0;
  holds = [];
  sent = [];
  bills = [];
  /** Every movement that has entries, and what it added to each balance and float. */
  moved = [];
  restrictions = [];

  isRestricted = (wanted, who) =>
    this.restrictions.some(
      ({ how, actor }) => how === wanted && (how === 'pause' || actor === who),
    );
  limitOf = (owner) => (this.isRestricted('basic', owner) ? 500_000 : 5_000_000);
  cashToday = (wanted, member) =>
    sumBy(
      this.moved.filter(
        ({ kind, other, at }) =>
          kind === wanted && other === member && dayInBaghdad(at) === dayInBaghdad(this.now),
      ),
      ({ amountIqd, reversedIqd = 0 }) => amountIqd - reversedIqd,
    );

  stateOf = ({ state, expiresAt }) =>
    state === 'pending' && this.now >= expiresAt ? 'expired' : state;
  pendingOf = (owner) =>
    this.holds.filter((hold) => hold.owner === owner && this.stateOf(hold) === 'pending');

  withdrawalsOf = (owner) => this.pendingOf(owner).filter(({ kind }) => kind === 'withdrawal');

  wait({ until, offsetMs }) {
    const midnight = (dayInBaghdad(this.now) + 1) * DAY_MS - DAY_MS / 8;
    const expiry = this.holds.find((hold) => this.stateOf(hold) === 'pending')?.expiresAt;
    this.now = Math.max(this.now, ((until === 'expiry' && expiry) || midnight) + offsetMs);
  }

  /** The reason for refusing a request, or undefined if it should go through. */
  verify(request) {
    const reason = request.original ? this.verifyReversal(request) : this.verifyFunds(request);
    return reason ?? this.verifyRestrictions(request);
  }

  verifyReversal({ original, amountIqd }) {
    if (original.isReturned) return 'already-returned';
    for (const who of PEOPLE) {
      if (original.floats[who] > 0 && this.floats[who] < amountIqd) return 'insufficient-float';
      if (original.balances[who] > 0 && this.balances[who] - total(this.pendingOf(who)) < amountIqd)
        return 'insufficient-balance';
    }
    return undefined;
  }

  verifyRestrictions({ kind, actor, other, amountIqd }) {
    if (kind === 'reversal' || kind === 'holdCancellation') return undefined;
    const frozen = this.isRestricted('operatorFreeze', actor) ? 'frozen-by-operator' : undefined;
    if (kind === 'floatFunding' || kind === 'floatRedemption') return frozen;
    if (this.isRestricted('pause')) return 'money-paused';
    if (frozen) return frozen;

    const overflows = (owner) => this.balances[owner] + amountIqd > this.limitOf(owner);
    const isOtherFrozen = this.isRestricted('operatorFreeze', other);
    if (kind === 'eidiyaOpening' && overflows(actor)) return 'wallet-limit';
    if (kind === 'eidiyaOpening' || kind === 'cashOut')
      return isOtherFrozen || this.isRestricted('ownFreeze', other)
        ? 'member-unavailable'
        : undefined;
    if (this.isRestricted('ownFreeze', actor)) return 'wallet-frozen';
    if (kind === 'withdrawal') {
      const usedIqd = this.cashToday('cashOut', actor) + total(this.withdrawalsOf(actor));
      return usedIqd + amountIqd > this.limitOf(actor) ? 'cash-out-limit' : undefined;
    }
    if (['eidiya', 'return', 'topUpReversal'].includes(kind)) return undefined;
    const isTooMuchCash =
      kind === 'topUp' && this.cashToday(kind, other) + amountIqd > this.limitOf(other);
    return isOtherFrozen || overflows(other) || isTooMuchCash ? 'member-unavailable' : undefined;
  }

  verifyFunds({ kind, actor, other, amountIqd, shareIqd, hold, bill, page, transfer }) {
    if (kind === 'eidiyaOpening')
      return { completed: 'eidiya-empty', expired: 'eidiya-over' }[this.stateOf(hold)];
    if (transfer?.isReturned) return 'already-returned';
    if (bill?.paidBy.includes(actor)) return 'bill-paid';
    if (bill?.isClosed) return 'bill-closed';
    if (kind === 'debtPayment' && this.debts[page] <= 0) return 'nothing-owed';
    if (kind === 'debtPayment' && this.debts[page] < amountIqd) return 'more-than-owed';
    if (shareIqd < 250) return 'share-too-small';
    if (hold && this.stateOf(hold) !== 'pending') return `withdrawal-${this.stateOf(hold)}`;
    if (kind === 'holdCancellation' || kind === 'floatFunding') return undefined;
    const lacksFloat = this.floats[actor] < amountIqd ? 'insufficient-float' : undefined;
    if (kind === 'floatRedemption') return lacksFloat;

    if (actor === other) return 'yourself';
    if (amountIqd < 250) return 'amount-below-minimum';
    if (amountIqd > 1_000_000) return 'amount-above-maximum';
    if (kind === 'topUp' || kind === 'cashOut') return lacksFloat;

    if (this.balances[actor] - total(this.pendingOf(actor)) < amountIqd)
      return 'insufficient-balance';
    if (kind === 'withdrawal')
      return this.withdrawalsOf(actor).length >= 5 ? 'too-many-withdrawals' : undefined;
    const today = this.sent.filter(
      (sent) => sent.actor === actor && sent.day === dayInBaghdad(this.now),
    );
    return total(today) + amountIqd > 3_000_000 ? 'daily-limit' : undefined;
  }

  apply(request, receipt) {
    const { kind, actor, other, amountIqd, original, page } = request;
    if (original) return this.reverse(original, amountIqd);
    const [balances, floats, debts] = [[...this.balances], [...this.floats], [...this.debts]];
    this.move(request, receipt);
    if (!receipt?.refId) return undefined;
    return this.moved.push({
      ...{ kind, actor, other, amountIqd, page, refId: receipt.refId, at: this.now },
      balances: PEOPLE.map((who) => this.balances[who] - balances[who]),
      floats: PEOPLE.map((who) => this.floats[who] - floats[who]),
      debts: debts.map((before, which) => this.debts[which] - before),
    });
  }

  reverse(original, amountIqd) {
    for (const side of ['balances', 'floats']) {
      for (const who of PEOPLE) {
        const takenIqd = Math.sign(original[side][who]) * amountIqd;
        this[side][who] -= takenIqd;
        this.issuedIqd -= takenIqd;
      }
    }
    this.debts = this.debts.map((owed, page) => owed - Math.sign(original.debts[page]) * amountIqd);
    Object.assign(original, { isReturned: true, reversedIqd: amountIqd });
  }

  move({ kind, actor, other, amountIqd, shareIqd, hold, bill, page, transfer }, receipt) {
    const signedIqd = kind === 'cashOut' || kind === 'floatRedemption' ? -amountIqd : amountIqd;
    const isSending = ['transfer', 'gift', 'return', 'billPayment', 'debtPayment'].includes(kind);
    if (isSending) {
      this.balances[actor] -= amountIqd;
      this.balances[other] += amountIqd;
    } else if (kind === 'eidiyaOpening') {
      this.balances[other] -= amountIqd;
      this.balances[actor] += amountIqd;
      hold.amountIqd -= amountIqd;
      hold.openedBy.push(actor);
    } else if (kind === 'topUp' || kind === 'cashOut') {
      this.floats[actor] -= signedIqd;
      this.balances[other] += signedIqd;
    } else if (kind === 'floatFunding' || kind === 'floatRedemption') {
      this.floats[actor] += signedIqd;
      this.issuedIqd += signedIqd;
    } else if (kind === 'withdrawal' || kind === 'eidiya') {
      this.holds.push({
        id: receipt.id,
        kind,
        owner: actor,
        shareIqd,
        openedBy: [],
        amountIqd,
        state: 'pending',
        expiresAt: this.now + DAY_MS,
      });
    }

    if (isSending || kind === 'eidiya')
      this.sent.push({ actor, amountIqd, day: dayInBaghdad(this.now) });
    if (transfer) transfer.isReturned = true;
    if (page !== undefined) this.debts[page] += kind === 'return' ? amountIqd : -amountIqd;
    bill?.paidBy.push(actor);
    if (kind === 'holdCancellation') hold.state = 'cancelled';
    if (kind === 'cashOut' || hold?.amountIqd === 0) hold.state = 'completed';
  }
}
