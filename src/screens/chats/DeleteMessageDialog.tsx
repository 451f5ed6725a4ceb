// Deletes messages for the member alone, or for everyone where that is allowed.
import type { ReactNode } from 'react';
import type { Message } from '@domain/chats/message';
import type { Result } from '@domain/result';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { useDeletion } from '@/hooks/chats/useMessageActions';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/i18n/locale';
import { useConversationControls } from './conversationContext';

export function DeleteMessageDialog({
  messages,
  onClose,
}: {
  messages: Message[];
  onClose(): void;
}): ReactNode {
  const { t } = useLocale();
  const { deleteForMe, deleteForAll } = useDeletion(useConversationControls().chatId, messages);
  const forAll = useAction((remove: () => Promise<Result>) => remove(), { success: onClose });

  return (
    <Dialog
      title={
        messages.length > 1
          ? t('messages.deleteSeveralTitle', { number: messages.length })
          : t('messages.deleteTitle')
      }
      help={t('messages.deleteHelp')}
      confirmLabel={t('messages.deleteForMe')}
      onConfirm={() => {
        deleteForMe();
        onClose();
      }}
      onClose={onClose}
    >
      <ErrorLine>{forAll.error}</ErrorLine>
      {deleteForAll && (
        <Button
          look="destructive"
          label={t('messages.deleteForAll')}
          isBusy={forAll.isBusy}
          onPress={() => forAll.run(deleteForAll)}
        />
      )}
    </Dialog>
  );
}
