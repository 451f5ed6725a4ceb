// Files a report.
import type { ActionInput } from '@domain/api';
import { useMember } from '@/context/services';
import { useLocale } from '@/i18n/locale';
import { useAction, type RunningAction } from './useAction';
import { useToaster } from './useToasts';

export function useReport(onDone: () => void): RunningAction<[ActionInput<'moderation.report'>]> {
  const { t } = useLocale();
  const toaster = useToaster();
  return useAction(useMember().moderation.report, {
    success() {
      toaster.confirm(t('moderation.sent'));
      onDone();
    },
  });
}
