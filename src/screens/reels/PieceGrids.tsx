// The reels and the posts of one list, with pills to choose between them.
import { useState, type ReactNode } from 'react';
import { PIECE_KINDS, type Piece } from '@domain/engagement/piece';
import type { PostList } from '@domain/posts/contracts';
import type { Feed } from '@domain/reels/contracts';
import { PillChoice } from '@/components/ui/PillChoice';
import { useLocale } from '@/i18n/locale';
import { PostGrid } from '../posts/PostGrid';
import { ReelGrid } from './ReelGrid';

interface Props {
  list: Feed & PostList;
  firstKind?: Piece['kind'];
}

export function PieceGrids({ list, firstKind = 'reel' }: Props): ReactNode {
  const { t } = useLocale();
  const [kind, setKind] = useState(firstKind);
  const header = (
    <PillChoice
      fillsRow
      label={t('profiles.show')}
      options={PIECE_KINDS}
      chosen={kind}
      nameOf={(option) => t(`profiles.sections.${option}s`)}
      onChoose={setKind}
    />
  );
  return kind === 'reel' ? (
    <ReelGrid feed={list} header={header} />
  ) : (
    <PostGrid list={list} header={header} />
  );
}
