// What is inside a money card, by its kind.
import type { ReactNode } from 'react';
import type { MoneyCard } from '@domain/wallet/cards';
import type { MessageRow } from '@/services/chats/messageRows';
import { SulfaCard } from '../sulfa/SulfaCard';
import { BillCard } from './BillCard';
import { EidiyaCard } from './EidiyaCard';
import { PaymentCard } from './PaymentCard';

export function MoneyContent({ card, row }: { card: MoneyCard; row: MessageRow }): ReactNode {
  switch (card.kind) {
    case 'payment':
      return <PaymentCard payment={card} row={row} />;
    case 'bill':
      // Keyed, or a recycled row would show another bill's button as busy.
      return <BillCard key={row.id} bill={card.bill} />;
    case 'sulfa':
      return <SulfaCard sulfa={card.sulfa} />;
    case 'eidiya':
      return <EidiyaCard eidiya={card} row={row} />;
  }
}
