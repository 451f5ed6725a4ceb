// Who voted for what.
import type { ReactNode } from 'react';
import type { Poll } from '@domain/chats/poll';
import { PagesFooter } from '@/components/PagesFooter';
import { PeopleSection } from '@/components/people/PeopleSection';
import { Sheet } from '@/components/ui/Sheet';
import { useVoters } from '@/hooks/chats/usePoll';
import { useLocale } from '@/i18n/locale';
import type { MessageRef } from '@/types/media';

interface Props {
  poll: Poll;
  messageRef: MessageRef;
  onClose(): void;
}

export function VotersSheet({ poll, messageRef, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const votes = useVoters(messageRef);
  return (
    <Sheet title={t('polls.votes')} onClose={onClose}>
      {poll.options.map((option, position) => (
        <PeopleSection
          key={position}
          title={option}
          people={votes.items?.filter(({ positions }) => positions.includes(position))}
        />
      ))}
      <PagesFooter {...votes} />
    </Sheet>
  );
}
