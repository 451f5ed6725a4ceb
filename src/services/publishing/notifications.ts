// What the member is told about something that they have left to be published.
import type { Refusal } from '@domain/result';
import type { Work } from '@/stores/publicationsStore';
import { routeOfPiece } from '@/utils/routeOfPiece';
import type { LocalNotification } from '../notifications/notifier';

const TAB_OF = { reel: 'Reels', status: 'Statuses', post: 'Profile' } as const;

export function readyReelNotification(id: string): LocalNotification {
  return {
    id,
    channel: 'other',
    icon: 'play-circle',
    route: routeOfPiece({ kind: 'reel', id }),
    describe: ({ t }) => ({ title: t('reels.ready'), body: t('reels.readyHelp') }),
  };
}

export function failureNotification(
  id: string,
  { kind }: Work,
  refusal: Refusal,
): LocalNotification {
  return {
    id,
    channel: 'other',
    icon: 'alert',
    route: { name: 'Home', params: { screen: TAB_OF[kind] } },
    describe: ({ t, explain }) => ({
      title: t(`publishing.${kind}.failed`),
      body: explain(refusal),
    }),
  };
}
