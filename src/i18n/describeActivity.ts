// An item of activity in words, and where it leads: the same in its row and its notification.
import type { Profile } from '@domain/account/profile';
import type { Activity } from '@domain/activity/activity';
import type { EntryType } from '@domain/wallet/ledger';
import type { IconName } from '@/types/icon';
import type { Place } from '@/types/notifications';
import { handleOf, isolate } from './bidi';
import type { Locale } from './locale';

interface Description {
  icon: IconName;
  place: Place;
  word(locale: Locale): { title: string; body: string };
}

const MONEY_ICONS = {
  giftIn: 'gift',
  topup: 'add',
  transferIn: 'wallet',
  withdrawal: 'cash',
} as const;

function isWorded(type: EntryType): type is keyof typeof MONEY_ICONS {
  return type in MONEY_ICONS;
}

export function describeActivity({ entry }: Activity, actor: Profile | undefined): Description {
  const type = isWorded(entry.type) ? entry.type : 'transferIn';
  const name = actor ? `${isolate(actor.displayName)} (${handleOf(actor.username)})` : '…';
  return {
    icon: MONEY_ICONS[type],
    place: { name: 'Receipt', params: { entry } },
    word: ({ t, format }) => ({
      title: t(`activity.${type}.title`),
      body: t(`activity.${type}.body`, { name, amount: format.dinars(Math.abs(entry.amountIqd)) }),
    }),
  };
}
