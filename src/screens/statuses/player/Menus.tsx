// What can be done with a status: one's own, and someone else's.
import { useState, type ReactNode, type RefObject } from 'react';
import type { View } from 'react-native';
import type { Status } from '@domain/statuses/status';
import { ActionDialog } from '@/components/ActionDialog';
import { SendToChatsSheet } from '@/components/chats/SendToChatsSheet';
import { ReportSheet } from '@/components/ReportSheet';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet';
import { useEdge } from '@/hooks/people/usePerson';
import { useShareOut } from '@/hooks/statuses/useShareOut';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';

interface Props {
  status: Status;
  canvas: RefObject<View | null>;
  onClose(): void;
}

export function OwnMenu({ status, canvas, onClose }: Props): ReactNode {
  const { id } = status;
  const { t } = useLocale();
  const [step, setStep] = useState<'menu' | 'send' | 'delete'>('menu');
  const shareOut = useAction(useShareOut(status, canvas), { success: onClose });
  const remove = useAction(useRequest('statuses.delete'));

  return (
    <Sheet title={t('statuses.mine')} onClose={onClose}>
      <ErrorLine>{shareOut.error}</ErrorLine>
      <SettingRow
        icon="paper-plane-outline"
        label={t('statuses.sendToChat')}
        detail={t('statuses.sendToChatHelp')}
        onPress={() => setStep('send')}
      />
      <SettingRow
        icon="share-outline"
        label={t('statuses.shareOut')}
        isBusy={shareOut.isBusy}
        onPress={shareOut.run}
      />
      <SettingRow
        isDanger
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => setStep('delete')}
      />
      {step === 'send' && (
        <SendToChatsSheet
          content={{ kind: 'card', subject: { kind: 'status', id }, text: '' }}
          onClose={onClose}
        />
      )}
      {step === 'delete' && (
        <ActionDialog
          title={t('statuses.deleteTitle')}
          help={t('statuses.deleteHelp')}
          confirmLabel={t('common.delete')}
          action={remove}
          onConfirm={() => remove.run({ statusId: id })}
          onClose={() => setStep('menu')}
        />
      )}
    </Sheet>
  );
}

export function OthersMenu({ status: { id, authorId }, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const { isStatusMuted } = useEdge(authorId);
  const [isReporting, setReporting] = useState(false);
  const mute = useAction(useRequest('statuses.setMuted'), { success: onClose });
  return (
    <Sheet title={t('profiles.more')} onClose={onClose}>
      <ErrorLine>{mute.error}</ErrorLine>
      <SettingRow
        icon={isStatusMuted ? 'eye-outline' : 'eye-off-outline'}
        label={t(isStatusMuted ? 'statuses.unmute' : 'statuses.mute')}
        isBusy={mute.isBusy}
        onPress={() => mute.run({ userId: authorId, isStatusMuted: !isStatusMuted })}
      />
      <SettingRow
        isDanger
        icon="flag-outline"
        label={t('moderation.report')}
        onPress={() => setReporting(true)}
      />
      {isReporting && (
        <ReportSheet target={{ type: 'status', id }} authorId={authorId} onClose={onClose} />
      )}
    </Sheet>
  );
}
