// Announces a new sign-in, a new device's PIN and a reset while the app is away. On screen, each has
// a notice that stays.
import type { StoreApi } from 'zustand/vanilla';
import { mayUndoPin } from '@domain/account/newDevice';
import type { Instant } from '@domain/time';
import { newSignInOf, ownSessionOf, type AccountState } from '@/stores/accountStore';
import type { MemberContext } from '../core/memberContext';

export function announceSecurityChanges(
  { attention, clock, notifier }: MemberContext,
  store: StoreApi<AccountState>,
): void {
  function alertsOf(
    state: AccountState,
  ): Record<'signIn' | 'firstPin' | 'reset', Instant | undefined> {
    const { account } = state;
    const own = ownSessionOf(state);
    const mayUndo = account && own && mayUndoPin(account, own, clock.now());
    return {
      signIn: newSignInOf(state)?.signedInAt,
      firstPin: mayUndo ? account.pinProbation?.until : undefined,
      reset: account?.pinReset?.readyAt,
    };
  }

  store.subscribe((state, previous) => {
    if (attention.getState().isInForeground) return;
    const [current, before] = [alertsOf(state), alertsOf(previous)];
    for (const kind of ['signIn', 'firstPin', 'reset'] as const) {
      if (!current[kind] || current[kind] === before[kind]) continue;
      notifier.notify({
        id: `${kind}-${current[kind]}`,
        channel: 'other',
        icon: 'shield',
        route: { name: 'Home', params: { screen: 'Wallet' } },
        describe: ({ t }) => ({ title: t(`devices.alerts.${kind}`), body: t('devices.alertHelp') }),
      });
    }
  });
}
