// The last question before a serious change. It takes the PIN, if there is one.
import type { ReactNode } from 'react';
import type { Result } from '@domain/result';
import { useMe } from '@/hooks/account/useMe';
import { useAction } from '@/hooks/useAction';
import { ActionDialog } from '../ActionDialog';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { PinPrompt } from './PinPrompt';

interface Props {
  title: string;
  help: string;
  confirmLabel: string;
  onConfirm(pin?: string): Promise<Result>;
  onDone?(): void;
  onClose(): void;
}

export function ConfirmWithPin({ onConfirm, onDone, ...question }: Props): ReactNode {
  const { title, help, onClose } = question;

  function finish(): void {
    onClose();
    onDone?.();
  }
  const confirming = useAction(() => onConfirm(), { success: finish });

  return useMe().account?.hasPin ? (
    <Sheet title={title} layout="form" onClose={onClose}>
      <Text>{help}</Text>
      <PinPrompt onPin={onConfirm} onDone={finish} />
    </Sheet>
  ) : (
    <ActionDialog {...question} action={confirming} onConfirm={confirming.run} />
  );
}
