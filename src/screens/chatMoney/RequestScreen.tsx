// Asks the other person in a chat for an amount.
import type { ReactNode } from 'react';
import { PersonRowById } from '@/components/people/PersonRowById';
import { SubPage } from '@/components/SubPage';
import { Card } from '@/components/ui/Card';
import { Scroller } from '@/components/ui/Scroller';
import { AmountForm } from '@/components/wallet/AmountForm';
import { usePeerId } from '@/hooks/chats/useDirectChat';
import { useAskInChat } from '@/hooks/wallet/useAskInChat';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';

export function RequestScreen({ navigation, route }: ScreenProps<'Request'>): ReactNode {
  const { chatId } = route.params;
  const { t } = useLocale();
  const peerId = usePeerId(chatId);
  const sending = useAskInChat('wallet.sendBill', () =>
    navigation.popTo('Conversation', { chatId }),
  );
  return (
    <SubPage title={t('bills.request.title')}>
      <Scroller layout="rows">
        <PersonRowById userId={peerId} />
        <Card>
          <AmountForm
            hasNote
            autoFocus
            hint={t('bills.request.help')}
            asking={{ ...sending, label: t('bills.request.send') }}
            onSubmit={({ amountIqd, note }) =>
              sending.run({ chatId, note, terms: { userIds: [peerId], split: 'each', amountIqd } })
            }
          />
        </Card>
      </Scroller>
    </SubPage>
  );
}
