// What the member is told about something that they have left to be published.
import type { Refusal } from '@domain/result';
import type { Work } from '@/stores/publicationsStore';
import { placeOfPiece } from '@/utils/placeOfPiece';
import type { News } from '../notifications/notifier';

const TAB_OF = { reel: 'Reels', status: 'Statuses', post: 'Profile' } as const;

export function newsOfReadyReel(id: string): News {
  return {
    id,
    icon: 'play-circle',
    place: placeOfPiece({ kind: 'reel', id }),
    word: ({ t }) => ({ title: t('reels.ready'), body: t('reels.readyHelp') }),
  };
}

export function newsOfFailure(id: string, { kind }: Work, refusal: Refusal): News {
  return {
    id,
    icon: 'alert',
    place: { name: 'Home', params: { screen: TAB_OF[kind] } },
    word: ({ t, explain }) => ({ title: t(`publishing.${kind}.failed`), body: explain(refusal) }),
  };
}
