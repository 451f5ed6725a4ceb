// The reels and posts that carry one hashtag, however it is spelt.
import type { ReactNode } from 'react';
import { SubPage } from '@/components/SubPage';
import { isolate } from '@/i18n/bidi';
import type { ScreenProps } from '@/types/routes';
import { PieceGrids } from './PieceGrids';

export function HashtagScreen({ route }: ScreenProps<'Hashtag'>): ReactNode {
  const { hashtag, kind } = route.params;

  return (
    <SubPage title={isolate(hashtag)}>
      <PieceGrids key={hashtag} list={{ kind: 'hashtag', hashtag }} firstKind={kind} />
    </SubPage>
  );
}
