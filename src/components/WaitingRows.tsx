// Stands for a list that the device does not have yet: it is loading, or needs a connection.
import type { ReactNode } from 'react';
import { useIsOffline } from '@/hooks/useIsOffline';
import { NotLoaded } from './NotLoaded';
import { SkeletonRows } from './ui/SkeletonRows';

export function WaitingRows(): ReactNode {
  return useIsOffline() ? <NotLoaded /> : <SkeletonRows count={3} />;
}
