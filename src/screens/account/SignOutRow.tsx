// Signs out, after saying what would be lost.
import { useState, type ReactNode } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { SettingRow } from '@/components/ui/SettingRow';
import { useSignOut } from '@/hooks/account/useSignIn';
import { useHasUnpublished } from '@/hooks/publishing/usePublications';
import { useLocale } from '@/i18n/locale';

export function SignOutRow(): ReactNode {
  const { t } = useLocale();
  const { signOut, unsentCount, hasPaymentInDoubt } = useSignOut();
  const hasUnpublished = useHasUnpublished();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <SettingRow
        icon="log-out-outline"
        label={t('account.signOut')}
        isDanger
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          title={t('account.signOutTitle')}
          help={t('account.signOutHelp')}
          confirmLabel={t('account.signOut')}
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        >
          {unsentCount > 0 && (
            <Notice
              icon="warning-outline"
              tone="danger"
              text={t('account.unsent', { count: unsentCount })}
            />
          )}
          {hasUnpublished && (
            <Notice icon="warning-outline" tone="danger" text={t('publishing.lostAtSignOut')} />
          )}
          {hasPaymentInDoubt && (
            <Notice icon="warning-outline" tone="warning" text={t('account.paymentInDoubt')} />
          )}
        </Dialog>
      )}
    </>
  );
}
