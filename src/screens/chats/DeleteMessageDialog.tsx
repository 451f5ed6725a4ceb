// Deletes a message for the member alone, or for everyone while that is still allowed.
import type { ReactNode } from 'react';
import type { Message } from '@domain/chats/message';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { useMessageActions } from '@/hooks/chats/useMessageActions';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/i18n/locale';

export function DeleteMessageDialog({
  message,
  onClose,
}: {
  message: Message;
  onClose(): void;
}): ReactNode {
  const { t } = useLocale();
  const { deleteForMe, deleteForAll, mayDeleteForAll } = useMessageActions(message);
  const forAll = useAction(deleteForAll, { success: onClose });
  return (
    <Dialog
      title={t('messages.deleteTitle')}
      help={t('messages.deleteHelp')}
      confirmLabel={t('messages.deleteForMe')}
      onConfirm={() => {
        deleteForMe();
        onClose();
      }}
      onClose={onClose}
    >
      <ErrorLine>{forAll.error}</ErrorLine>
      {mayDeleteForAll && (
        <Button
          look="destructive"
          label={t('messages.deleteForAll')}
          isBusy={forAll.isBusy}
          onPress={forAll.run}
        />
      )}
    </Dialog>
  );
}
