// One case: why it was reported, the server's copy, its author's record, and the verdict.
import type { ReactNode } from 'react';
import { PagesFooter } from '@/components/PagesFooter';
import { SubPage } from '@/components/SubPage';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Scroller } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { useExhibits, useLiveCase } from '@/hooks/moderation/useCase';
import { describeOutcome, describeReports, describeTarget } from '@/i18n/describeCase';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { AppealBar } from './AppealBar';
import { AuthorRecord } from './AuthorRecord';
import { OtherCases, Statements, Words } from './CaseBackground';
import { EXHIBIT_VIEWS } from './exhibitViews';
import { PlainExhibit } from './PlainExhibit';
import { VerdictBar } from './VerdictBar';

export function CaseScreen({ navigation, route }: ScreenProps<'Case'>): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { opened } = route.params;
  const current = useLiveCase(opened);
  const bar = { current, onDecided: () => navigation.goBack() };
  const { pages, messageRef } = useExhibits(current.id);
  const ExhibitView = EXHIBIT_VIEWS[current.target.type] ?? PlainExhibit;

  return (
    <SubPage title={describeTarget(current.target, locale)}>
      <Scroller layout="rows">
        {current.involvesMinor && (
          <Notice icon="alert-circle-outline" tone="danger" text={t('cases.involvesMinor')} />
        )}
        <Notice icon="flag-outline" text={describeReports(current, locale)} />
        {current.decision && (
          <Notice icon="shield-checkmark-outline" text={describeOutcome(current, locale)} />
        )}
        {current.appeal && <Words title={t('cases.authorSays')} words={current.appeal.words} />}
        {pages.items?.map((exhibit) => (
          <Card key={exhibit.createdAt}>
            <ExhibitView exhibit={exhibit} messageRef={messageRef} />
            <Text variant="caption" tone="secondary">
              {t('cases.copied', { time: format.dateAndTime(exhibit.createdAt) })}
            </Text>
          </Card>
        ))}
        <PagesFooter {...pages} />
        <Statements {...current} />
        <AuthorRecord userId={current.authorId} />
        <OtherCases {...current} />
      </Scroller>
      {opened.state === 'open' && <VerdictBar {...bar} />}
      {opened.appeal?.state === 'open' && <AppealBar {...bar} />}
    </SubPage>
  );
}
