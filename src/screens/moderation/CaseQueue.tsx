// The open cases and appeals, live: one row for each reported thing.
import type { ReactNode } from 'react';
import { LiveRows } from '@/components/LiveRows';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useQueue } from '@/hooks/moderation/useConsole';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLocale } from '@/i18n/locale';
import { CaseRow } from './CaseRow';

export function CaseQueue(): ReactNode {
  const { t } = useLocale();
  const { cases, hasMore } = useQueue();
  return (
    <>
      {useIsOffline() && cases && (
        <Notice isInset icon="cloud-offline-outline" tone="warning" text={t('refusals.offline')} />
      )}
      <LiveRows
        items={cases}
        keyOf={({ id }) => id}
        renderItem={(opened) => <CaseRow opened={opened} />}
        empty={{
          icon: 'checkmark-done-outline',
          title: t('cases.emptyQueue'),
          help: t('cases.emptyQueueHelp'),
        }}
        footer={hasMore ? <SectionLabel>{t('cases.moreWaiting')}</SectionLabel> : null}
      />
    </>
  );
}
