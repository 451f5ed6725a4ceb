// A reel or a post that was shared in a chat.
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Piece } from '@domain/engagement/piece';
import { StoredImage } from '@/components/media/StoredImage';
import { usePiecePreview } from '@/hooks/engagement/usePiecePreview';
import { routeOfPiece } from '@/utils/routeOfPiece';
import { CardFrame } from './CardFrame';

export function PieceCard({
  isCovered,
  onLongPress,
  ...piece
}: Piece & { isCovered?: boolean; onLongPress?(): void }): ReactNode {
  const navigation = useNavigation();
  const preview = usePiecePreview(piece);
  const { name, params } = routeOfPiece(piece);

  return (
    <CardFrame
      kind={piece.kind}
      shown={preview?.ok ? preview.value : null}
      refusal={preview?.ok === false ? preview : null}
      onPress={() => navigation.dispatch(CommonActions.navigate(name, params))}
      onLongPress={onLongPress}
    >
      {preview?.ok && !isCovered && <StoredImage mediaKey={preview.value.coverKey} />}
    </CardFrame>
  );
}
