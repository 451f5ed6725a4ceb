// The preview of a group or a channel, with the way in.
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { typeOfGroup, type GroupPreview } from '@domain/groups/group';
import { ReportSheet } from '@/components/ReportSheet';
import { Button } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { useIsMemberOf } from '@/hooks/chats/useChat';
import { useOpenChat } from '@/hooks/chats/useDirectChat';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';
import { GroupPortrait } from './GroupPortrait';

type Props = PropsWithChildren<{ card: GroupPreview; invite?: string }>;

/** The children stand beneath the way in. */
export function JoinCard({ card, invite, children }: Props): ReactNode {
  const { t } = useLocale();
  const openChat = useOpenChat();
  const isMember = useIsMemberOf(card.id);
  const [isReporting, setReporting] = useState(false);
  const open = (): void => openChat(card.id);
  const join = useAction(useRequest('groups.join'), { success: open });
  return (
    <>
      <GroupPortrait card={card} />
      <ErrorLine>{join.error}</ErrorLine>
      <Button
        label={
          isMember ? t('groups.open') : join.buttonLabel(t(`groups.${typeOfGroup(card.id)}.join`))
        }
        isBusy={join.isBusy}
        onPress={isMember ? open : () => join.run({ groupId: card.id, invite })}
      />
      {children}
      {typeOfGroup(card.id) === 'channel' && !isMember && (
        <Button look="link" label={t('moderation.report')} onPress={() => setReporting(true)} />
      )}
      {isReporting && (
        <ReportSheet
          target={{ type: 'group', id: card.id }}
          authorId={null}
          onClose={() => setReporting(false)}
        />
      )}
    </>
  );
}
