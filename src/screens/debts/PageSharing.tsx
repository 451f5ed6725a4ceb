// Whether a page is shared with its customer, and the ways to share it and to remind them.
import { useState, type ReactNode } from 'react';
import { checkReminder, type DebtPage } from '@domain/debts/page';
import { succeed } from '@domain/result';
import { ActionDialog } from '@/components/ActionDialog';
import { PeopleSheet } from '@/components/people/PeopleSheet';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { useMe } from '@/hooks/account/useMe';
import { usePerson } from '@/hooks/people/usePerson';
import { useAction } from '@/hooks/useAction';
import { useBaghdadToday } from '@/hooks/useClock';
import { useDevice } from '@/hooks/useDevice';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { isolate } from '@/i18n/bidi';
import { nameAndHandle } from '@/i18n/describePerson';
import { useLocale } from '@/i18n/locale';

export function UnlinkDialog({ page, onClose }: { page: DebtPage; onClose(): void }): ReactNode {
  const { t } = useLocale();
  const unlinking = useAction(useRequest('debts.unlink'), { success: onClose });
  return (
    <ActionDialog
      title={t('debts.unlink.title')}
      help={t('debts.unlink.help')}
      confirmLabel={t('debts.unlink.label')}
      action={unlinking}
      onConfirm={() => unlinking.run({ keeperId: page.keeperId, pageId: page.id })}
      onClose={onClose}
    />
  );
}

/** Someone who does not have the page is reminded through another app. */
function RemindPill({ page }: { page: DebtPage }): ReactNode {
  const { t, format } = useLocale();
  const { shareText } = useDevice();
  const remind = useRequest('debts.remind');
  const today = useBaghdadToday();
  const words = t('debts.reminderText', {
    name: isolate(page.name),
    keeper: isolate(useMe().profile?.displayName ?? ''),
    amount: format.dinars(page.owedIqd),
  });
  const reminding = useAction<[], unknown>(
    () => (page.isLinked ? remind({ pageId: page.id }) : shareText(words).then(succeed)),
    { refusal: useToaster().explain },
  );
  const isDone = page.isLinked && !checkReminder(page, today).ok;
  return (
    <Pill
      label={t(isDone ? 'debts.reminded' : 'debts.remind')}
      disabled={isDone}
      isBusy={reminding.isBusy}
      onPress={reminding.run}
    />
  );
}

export function PageSharing({ page }: { page: DebtPage }): ReactNode {
  const { t } = useLocale();
  const [open, setOpen] = useState<'people' | 'unlink' | null>(null);
  const close = (): void => setOpen(null);
  const inviting = useAction(useRequest('debts.invite'), { success: close });
  const name = nameAndHandle(usePerson(page.customerId));
  const state = page.isLinked ? 'linked' : 'invited';

  return (
    <>
      <Notice
        icon="link-outline"
        text={t(`debts.sharing.${page.customerId ? state : 'none'}`, { name })}
      >
        <Pill
          label={t(page.customerId ? 'debts.unlink.label' : 'debts.share')}
          onPress={() => setOpen(page.customerId ? 'unlink' : 'people')}
        />
        {page.owedIqd > 0 && <RemindPill page={page} />}
      </Notice>
      {open === 'unlink' && <UnlinkDialog page={page} onClose={close} />}
      {open === 'people' && (
        <PeopleSheet
          title={t('debts.share')}
          limit={{ max: 1, help: t('refusals.already-linked') }}
          confirm={{
            ...inviting,
            label: inviting.buttonLabel(t('debts.offer')),
            run: ([customerId]) => customerId && inviting.run({ pageId: page.id, customerId }),
          }}
          onClose={close}
        />
      )}
    </>
  );
}
