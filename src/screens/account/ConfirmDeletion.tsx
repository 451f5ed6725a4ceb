// The last question before a deletion is requested. It takes the PIN, if there is one.
import type { ReactNode } from 'react';
import { DELETION_WAIT_MS } from '@domain/account/deletion';
import { PinPrompt } from '@/components/account/PinPrompt';
import { ActionDialog } from '@/components/ActionDialog';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/account/useMe';
import { useAction } from '@/hooks/useAction';
import { useRoughNow } from '@/hooks/useClock';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';

export function ConfirmDeletion({ onClose }: { onClose(): void }): ReactNode {
  const { t, format } = useLocale();
  const requestDeletion = useRequest('account.requestDeletion');
  const request = useAction(() => requestDeletion({}), { success: onClose });
  const title = t('deletion.confirmTitle');
  const help = t('deletion.confirmHelp', {
    time: format.dateAndTime(useRoughNow() + DELETION_WAIT_MS),
  });

  return useMe().account?.hasPin ? (
    <Sheet title={title} layout="form" onClose={onClose}>
      <Text>{help}</Text>
      <PinPrompt onPin={(pin) => requestDeletion({ pin })} onDone={onClose} />
    </Sheet>
  ) : (
    <ActionDialog
      title={title}
      help={help}
      confirmLabel={t('deletion.confirm')}
      action={request}
      onConfirm={request.run}
      onClose={onClose}
    />
  );
}
