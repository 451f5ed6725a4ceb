// What the error boundary shows.
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useLocale } from '@/i18n/locale';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useLocale();
  return (
    <Page>
      <EmptyState
        icon="warning-outline"
        title={t('common.crashTitle')}
        help={t('common.crashHelp')}
        action={{ label: t('common.tryAgain'), onPress: resetErrorBoundary }}
      />
    </Page>
  );
}
