// The switches of Privacy that the server keeps on the account.
import { useState, type ReactNode } from 'react';
import { ActionDialog } from '@/components/ActionDialog';
import { SettingRow } from '@/components/ui/SettingRow';
import { useIsUnderAge } from '@/hooks/account/useIsUnderAge';
import { useMe } from '@/hooks/account/useMe';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { useLocale } from '@/i18n/locale';

export function PrivateAccountRow(): ReactNode {
  const { t } = useLocale();
  const isUnderAge = useIsUnderAge();
  const isPrivate = useMe().account?.isPrivate ?? isUnderAge;
  const [isConfirming, setConfirming] = useState(false);
  const close = (): void => setConfirming(false);
  const setPrivate = useRequest('people.setPrivate');
  const lock = useAction(() => setPrivate({ isPrivate: true }), { refusal: useToaster().explain });
  const open = useAction(() => setPrivate({ isPrivate: false }), { success: close });
  return (
    <>
      <SettingRow
        icon="lock-closed-outline"
        label={t('privacy.privateAccount')}
        detail={t('privacy.privateAccountHelp')}
        isOn={isPrivate}
        isBusy={lock.isBusy}
        onPress={isPrivate ? () => setConfirming(true) : lock.run}
      />
      {isConfirming && (
        <ActionDialog
          title={t('privacy.goPublicTitle')}
          help={t('privacy.goPublicHelp')}
          confirmLabel={t('privacy.goPublic')}
          action={open}
          onConfirm={open.run}
          onClose={close}
        />
      )}
    </>
  );
}

export function ReadReceiptsRow(): ReactNode {
  const { t } = useLocale();
  const isOn = !useMe().account?.hidesReadReceipts;
  const change = useAction(useRequest('chats.setReadReceipts'), { refusal: useToaster().explain });
  return (
    <SettingRow
      icon="checkmark-done-outline"
      label={t('privacy.readReceipts')}
      detail={t('privacy.readReceiptsHelp')}
      isOn={isOn}
      isBusy={change.isBusy}
      onPress={() => change.run({ hidesReadReceipts: isOn })}
    />
  );
}
