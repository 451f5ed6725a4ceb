// Someone's ring, which plays their statuses. While they have none, the children stand in its place.
import type { PropsWithChildren, ReactNode } from 'react';
import { useEdge, usePerson } from '@/hooks/people/usePerson';
import { usePlayStatuses } from '@/hooks/statuses/usePlayStatuses';
import { useStatusesOf } from '@/hooks/statuses/useRings';
import { useLocale } from '@/i18n/locale';
import { Touchable } from '../ui/Touchable';
import { StatusRing } from './StatusRing';

interface Props extends PropsWithChildren {
  userId: string;
  size: number;
}

export function RingedAvatar({ userId, size, children }: Props): ReactNode {
  const { t } = useLocale();
  const play = usePlayStatuses();
  const playlist = useStatusesOf(userId);
  const name = usePerson(userId)?.displayName ?? '';
  const isNew = !useEdge(userId).isStatusMuted && playlist.some(({ isSeen }) => !isSeen);
  if (playlist.length === 0) return children;
  return (
    <Touchable
      role="link"
      aria-label={t(isNew ? 'statuses.newFrom' : 'statuses.from', { name })}
      onPress={() => play({ playlist, firstAuthorId: userId })}
    >
      <StatusRing userId={userId} size={size} isNew={isNew} />
    </Touchable>
  );
}
