// What moderators have decided against the member, why, and the way to appeal.
import type { ReactNode } from 'react';
import type { Sanction } from '@domain/moderation/case';
import { LiveRows } from '@/components/LiveRows';
import { NotLoaded } from '@/components/NotLoaded';
import { SubPage } from '@/components/SubPage';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { WrittenText } from '@/components/ui/WrittenText';
import { Detail } from '@/components/wallet/Detail';
import { useActionAnswer } from '@/hooks/useAnswer';
import { describeReason, describeTarget } from '@/i18n/describeCase';
import { useLocale } from '@/i18n/locale';
import { AppealButton } from './AppealButton';

function SanctionCard({
  caseId,
  decidedAt,
  reason,
  removed,
  term,
  appealState,
}: Sanction): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  return (
    <Card
      title={t(`cases.actions.${term ? 'suspend' : 'remove'}`)}
      help={format.dateAndTime(decidedAt)}
    >
      <Detail label={t('moderation.reason')} lines={[describeReason(reason, locale)]} />
      {term && <Detail label={t('cases.term')} lines={[t(`cases.terms.${term}`)]} />}
      {removed && (
        <Detail label={t('sanctions.removed')} lines={[describeTarget(removed.target, locale)]} />
      )}
      {removed?.excerpt ? <WrittenText tone="secondary" text={removed.excerpt} /> : null}
      {appealState ? (
        <Text variant="label" tone="link">
          {t(`sanctions.appeals.${appealState}`)}
        </Text>
      ) : (
        <AppealButton caseId={caseId} />
      )}
    </Card>
  );
}

export function SanctionsScreen(): ReactNode {
  const { t } = useLocale();
  const { result, refresh } = useActionAnswer('moderation.listSanctions', {});
  return (
    <SubPage title={t('sanctions.title')}>
      {result?.ok === false ? (
        <NotLoaded refusal={result} retry={{ run: refresh }} />
      ) : (
        <LiveRows
          items={result?.value}
          keyOf={({ caseId }) => caseId}
          renderItem={(sanction) => <SanctionCard key={sanction.caseId} {...sanction} />}
          empty={{
            icon: 'shield-checkmark-outline',
            title: t('sanctions.none'),
            help: t('sanctions.noneHelp'),
          }}
        />
      )}
    </SubPage>
  );
}
