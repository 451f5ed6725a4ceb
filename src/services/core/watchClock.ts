// Asks the server the time when the phone's clock has jumped. Every reply corrects the clock.
import { SECOND_MS } from '@domain/time';
import { whenState } from '@/utils/whenState';
import type { MemberContext } from './memberContext';
import { withRetry } from './retry';

const LOOK_EVERY_MS = 2 * SECOND_MS;

export async function watchClock(context: MemberContext): Promise<void> {
  const { attention, clock, request, scope } = context;
  for (;;) {
    await scope.sleep(LOOK_EVERY_MS);
    // Sleep looks like a jump, and off screen nobody is misled.
    await whenState(attention, ({ isInForeground }) => isInForeground);
    if (clock.hasJumped()) await withRetry(context, () => request('chats.tellTime', {}));
  }
}
