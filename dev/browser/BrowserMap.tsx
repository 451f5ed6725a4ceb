// Loads the outline map, and the world's outlines with it, when a map is first shown.
import { lazy, Suspense, type ReactNode } from 'react';
import type { MapProps } from '@/types/map';

const OutlineMap = lazy(() => import('./OutlineMap'));

export function BrowserMap(props: MapProps): ReactNode {
  return (
    <Suspense>
      <OutlineMap {...props} />
    </Suspense>
  );
}
