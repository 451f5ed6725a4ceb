// Sends a payment once and always learns what became of it. Money is never queued or resent.
import { DONE, isTransient, refuse, type Refusal, type Result } from '@domain/result';
import type { Receipt } from '@domain/wallet/operation';
import { paymentIntentSchema, type PaymentIntent, type WalletStore } from '@/stores/walletStore';
import type { AreaService, MemberContext } from '../core/memberContext';
import { withRetry } from '../core/retry';

type Submit = (idempotencyKey: string) => Promise<Result<Receipt>>;

export interface Payments extends AreaService {
  /** A refusal means that nothing moved. Otherwise the store's `payment` tells the rest. */
  pay(details: Omit<PaymentIntent, 'idempotencyKey'>, submit: Submit): Promise<Result>;
  /** Remembers when its outcome was first on the screen, in case the app restarts before Done. */
  noteShown(): void;
  /** Forgets a payment whose outcome the member has seen. One in doubt stays. */
  acknowledge(): void;
}

// With cash on the counter, a line of small print under the PIN is too easy to miss.
function needsWholeScreen({ kind }: PaymentIntent, { reason }: Refusal): boolean {
  return (kind === 'topUp' || kind === 'cashOut') && !reason.startsWith('pin-');
}

export function createPayments(context: MemberContext, store: WalletStore): Payments {
  const { request, clock, connection, device, scope, durableStore } = context;
  const table = durableStore.table('payments', paymentIntentSchema);
  let isSending = false;

  // The PIN is gone, so the request cannot be repeated. The server is asked to decide its key.
  async function settle(intent: PaymentIntent): Promise<void> {
    const settled = await withRetry(context, async () => {
      const answer = await request('wallet.settle', { idempotencyKey: intent.idempotencyKey });
      // A refusal to settle says nothing about the payment, so it counts as no answer.
      return answer.ok || isTransient(answer.reason) ? answer : refuse('unreachable');
    });
    if (settled.ok) store.setState({ payment: { intent, outcome: settled.value.outcome } });
  }

  async function send(intent: PaymentIntent, submit: Submit): Promise<Result> {
    const saved = await table.put(intent.idempotencyKey, intent);
    if (!saved.ok) return saved;

    const answer = await submit(intent.idempotencyKey);
    const isInDoubt = !answer.ok && isTransient(answer.reason);
    if (!answer.ok && !isInDoubt && !needsWholeScreen(intent, answer)) {
      await table.remove(intent.idempotencyKey);
      return answer;
    }
    store.setState({ payment: { intent, outcome: isInDoubt ? null : answer } });
    if (isInDoubt) scope.run(settle(intent));
    return DONE;
  }

  return {
    async restore() {
      const [intent] = (await table.readAll()).values();
      if (intent) store.setState({ payment: { intent, outcome: null } });
    },
    connect() {
      const { payment } = store.getState();
      if (payment) scope.run(settle(payment.intent));
    },
    async pay(details, submit) {
      if (connection.isOffline()) return refuse('offline');
      if (isSending || store.getState().payment) return refuse('payment-in-progress');
      isSending = true;
      const intent = { ...details, idempotencyKey: device.newId(), startedAt: clock.now() };
      return send(intent, submit).finally(() => (isSending = false));
    },
    noteShown() {
      const intent = store.getState().payment?.intent;
      if (intent && !intent.shownAt)
        scope.run(table.put(intent.idempotencyKey, { ...intent, shownAt: clock.now() }));
    },
    acknowledge() {
      const { payment } = store.getState();
      if (!payment?.outcome) return;
      store.setState({ payment: null });
      scope.run(table.remove(payment.intent.idempotencyKey));
    },
  };
}
