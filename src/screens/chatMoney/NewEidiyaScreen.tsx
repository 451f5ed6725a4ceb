// Fills an Eidiya: the size and number of its shares, a greeting, then the PIN.
import { useState, type ReactNode } from 'react';
import { DONE, type Result } from '@domain/result';
import { MAX_EIDIYA_SHARES, parseShareCount } from '@domain/wallet/eidiya';
import { PinPrompt } from '@/components/account/PinPrompt';
import { ChatAvatar, ChatName } from '@/components/chats/ChatIdentity';
import { PersonRowById } from '@/components/people/PersonRowById';
import { SubPage } from '@/components/SubPage';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { RowCard } from '@/components/ui/RowCard';
import { Scroller } from '@/components/ui/Scroller';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { AmountForm } from '@/components/wallet/AmountForm';
import { PaymentObstacles } from '@/components/wallet/PaymentObstacles';
import { useChat, type Chat } from '@/hooks/chats/useChat';
import { useDevice } from '@/hooks/useDevice';
import { useChatMoney } from '@/hooks/wallet/useChatMoney';
import { usePrecheck } from '@/hooks/wallet/usePrecheck';
import { useSpendableHint } from '@/hooks/wallet/useSpendableHint';
import { useLocale } from '@/i18n/locale';
import type { Unsigned } from '@/services/wallet/chatMoney';
import type { ScreenProps } from '@/types/routes';

type Draft = Unsigned<'wallet.sendEidiya'>;

function Recipient({ chat }: { chat: Chat }): ReactNode {
  if (chat.peerId) return <PersonRowById userId={chat.peerId} />;
  return (
    <RowCard leading={<ChatAvatar chat={chat} size={44} />}>
      <ChatName chat={chat} />
    </RowCard>
  );
}

export function NewEidiyaScreen({ navigation, route }: ScreenProps<'NewEidiya'>): ReactNode {
  const { chatId } = route.params;
  const { t, format, explain } = useLocale();
  const { sendEidiya } = useChatMoney();
  const { vibrate } = useDevice();
  const precheck = usePrecheck();
  const chat = useChat(chatId);
  const guestCount = chat.group ? chat.group.memberCount - 1 : 1;
  const [typedCount = format.digits(Math.min(guestCount, MAX_EIDIYA_SHARES)), setTypedCount] =
    useState<string>();
  const [draft, setDraft] = useState<Draft | null>(null);
  const count = parseShareCount(typedCount, guestCount);
  const shareCount = count.ok ? count.value : 1;

  async function send(details: Draft, pin: string): Promise<Result> {
    const sent = await sendEidiya(details, pin);
    if (!sent.ok) return sent;
    setDraft(null);
    navigation.popTo('Conversation', { chatId });
    if (sent.value === 'checking') navigation.navigate('Payment');
    return DONE;
  }

  return (
    <SubPage title={t('eidiya.send')}>
      <Scroller layout="rows">
        <Recipient chat={chat} />
        <PaymentObstacles />
        <Card>
          {chat.type === 'group' && (
            <Field
              label={t('eidiya.shareCount')}
              inputMode="numeric"
              value={typedCount}
              onChangeText={setTypedCount}
              error={count.ok ? null : explain(count)}
            />
          )}
          <AmountForm
            hasNote
            autoFocus
            amountLabel={chat.type === 'group' ? t('bills.splits.each') : undefined}
            noteLabel={t('eidiya.greeting')}
            hint={useSpendableHint()}
            workOut={(shareIqd) =>
              shareCount > 1
                ? t('bills.inAll', { amount: format.dinars(shareIqd * shareCount) })
                : undefined
            }
            precheck={(shareIqd) => precheck({ kind: 'eidiya', chatId, shareIqd, shareCount })}
            onSubmit={({ amountIqd: shareIqd, note: greeting }) =>
              count.ok && setDraft({ chatId, shareIqd, shareCount, greeting })
            }
          />
        </Card>
      </Scroller>
      {draft && (
        <Sheet title={t('eidiya.send')} layout="form" onClose={() => setDraft(null)}>
          <Recipient chat={chat} />
          <Text variant="amount" align="center" maxFontSizeMultiplier={1.2}>
            {format.dinars(draft.shareIqd * draft.shareCount)}
          </Text>
          <PinPrompt
            help={t('eidiya.pinHelp')}
            onPin={(pin) => send(draft, pin)}
            onDone={() => vibrate('success')}
          />
        </Sheet>
      )}
    </SubPage>
  );
}
