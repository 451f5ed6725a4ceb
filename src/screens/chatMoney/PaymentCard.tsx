// A payment in a chat. Pressing it opens the receipt from the member's own ledger.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ContentOf } from '@domain/chats/content';
import { shortReference } from '@domain/wallet/ledger';
import { leftToRight } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import type { MessageRow } from '@/services/chats/messageRows';
import { CardFace, CardLine } from './CardFace';

interface Props {
  payment: ContentOf<'payment'>;
  row: MessageRow;
}

export function PaymentCard({
  payment: { amountIqd, text, state, returnRequest },
  row,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { id: refId, isMine } = row;
  const arrow = isMine ? 'arrow-up' : 'arrow-down';
  return (
    <CardFace
      messageId={refId}
      icon={state === 'return' ? 'arrow-undo' : arrow}
      title={t(
        `wallet.entries.${state === 'return' ? 'return' : 'transfer'}${isMine ? 'Out' : 'In'}`,
      )}
      amountIqd={amountIqd}
      words={text}
      onPress={() => navigation.navigate('Receipt', { refId })}
    >
      {state === 'returned' ? (
        <CardLine icon="arrow-undo" text={t('wallet.wasReturned')} />
      ) : (
        <CardLine
          icon="shield-checkmark"
          text={t('wallet.receiptOf', { reference: leftToRight(shortReference(refId)) })}
        />
      )}
      {state === 'paid' && returnRequest && (
        <CardLine icon="arrow-undo" text={t(`recourse.marks.${returnRequest}`)} />
      )}
    </CardFace>
  );
}
