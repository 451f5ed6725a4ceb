// The reels that carry one hashtag, however it is spelt.
import type { ReactNode } from 'react';
import { SubPage } from '@/components/SubPage';
import { isolate } from '@/i18n/bidi';
import type { ScreenProps } from '@/types/routes';
import { ReelGrid } from './ReelGrid';

export function HashtagScreen({ route }: ScreenProps<'Hashtag'>): ReactNode {
  const { hashtag } = route.params;

  return (
    <SubPage title={isolate(hashtag)}>
      <ReelGrid key={hashtag} feed={{ kind: 'hashtag', hashtag }} />
    </SubPage>
  );
}
