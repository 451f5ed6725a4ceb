// Files a report.
import type { ActionInput } from '@domain/api';
import { useLocale } from '@/i18n/locale';
import { useAction, type RunningAction } from './useAction';
import { useRequest } from './useRequest';
import { useToaster } from './useToasts';

export function useReport(onDone: () => void): RunningAction<[ActionInput<'moderation.report'>]> {
  const { t } = useLocale();
  const toaster = useToaster();
  return useAction(useRequest('moderation.report'), {
    success() {
      toaster.confirm(t('moderation.sent'));
      onDone();
    },
  });
}
