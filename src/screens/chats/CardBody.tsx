// A shared card, by the kind of thing that it points at.
import type { ReactNode } from 'react';
import type { CardKind } from '@domain/chats/card';
import { PieceCard } from './PieceCard';
import { StatusCard } from './StatusCard';

interface Props {
  id: string;
  /** A stranger's card shows no picture. A tap opens it. */
  isCovered?: boolean;
  onLongPress?(): void;
}

const BODIES: Record<CardKind, (props: Props) => ReactNode> = {
  post: (props) => <PieceCard kind="post" {...props} />,
  reel: (props) => <PieceCard kind="reel" {...props} />,
  status: (props) => <StatusCard {...props} />,
};

export function CardBody({ kind, ...props }: Props & { kind: CardKind }): ReactNode {
  return BODIES[kind](props);
}
