// Asks a group a question. Another option's field appears as the last one is filled.
import { clamp } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { MAX_OPTIONS, MIN_OPTIONS, parsePoll } from '@domain/chats/poll';
import { DiscardGuard } from '@/components/DiscardGuard';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Field } from '@/components/ui/Field';
import { Scroller } from '@/components/ui/Scroller';
import { SettingRow } from '@/components/ui/SettingRow';
import { useSendContent } from '@/hooks/media/useSendContent';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';

export function NewPollScreen({ route }: ScreenProps<'NewPoll'>): ReactNode {
  const { t } = useLocale();
  const sendContent = useSendContent(route.params.chatId);
  const [form, setForm] = useState({ question: '', options: [] as string[], allowsSeveral: false });
  const [isSent, setSent] = useState(false);
  const send = useAction(
    async () => {
      const poll = parsePoll(form);
      return poll.ok ? sendContent(poll.value) : poll;
    },
    { success: () => setSent(true) },
  );

  const filledCount = form.options.findLastIndex((option) => option !== '') + 1;
  const options = Array.from(
    { length: clamp(filledCount + 1, MIN_OPTIONS, MAX_OPTIONS) },
    (_, position) => form.options[position] ?? '',
  );
  const isAboutQuestion = send.refusal?.reason.startsWith('question-');

  function change(fields: Partial<typeof form>): void {
    setForm({ ...form, ...fields });
    send.reset();
  }

  return (
    <SubPage title={t('polls.new')}>
      <DiscardGuard hasTyping={form.question !== '' || filledCount > 0} isSaved={isSent} />
      <Scroller layout="form">
        <Card>
          <Field
            autoFocus
            label={t('polls.question')}
            value={form.question}
            onChangeText={(question) => change({ question })}
            error={isAboutQuestion ? send.error : null}
          />
          {options.map((option, position) => (
            <Field
              key={position}
              label={t('polls.option', { number: position + 1 })}
              value={option}
              onChangeText={(typed) =>
                change({ options: options.map((other, at) => (at === position ? typed : other)) })
              }
            />
          ))}
          <ErrorLine>{isAboutQuestion ? null : send.error}</ErrorLine>
        </Card>
        <SettingRow
          icon="checkmark-done-outline"
          label={t('polls.allowSeveral')}
          isOn={form.allowsSeveral}
          onPress={() => change({ allowsSeveral: !form.allowsSeveral })}
        />
        <Button label={t('chats.send')} isBusy={send.isBusy || isSent} onPress={send.run} />
      </Scroller>
    </SubPage>
  );
}
