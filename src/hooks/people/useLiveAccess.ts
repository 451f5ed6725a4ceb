// While someone's reels or posts are in view, hears at once if the member may no longer see them.
import { useEffect } from 'react';
import { useMember } from '@/context/services';
import { useIsInView } from '../useIsInView';

export function useLiveAccess(...ownerIds: (string | null)[]): void {
  const { people, userId } = useMember();
  const key = ownerIds.filter((id) => id && id !== userId).join();
  const isInView = useIsInView();
  useEffect(() => {
    const stops = isInView && key ? key.split(',').map(people.profiles.listen) : [];
    return () => stops.forEach((stop) => stop());
  }, [people, key, isInView]);
}
