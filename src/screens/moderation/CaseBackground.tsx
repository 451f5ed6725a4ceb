// What helps to judge a case: its reporters' own words, and the other cases about its author.
import type { ReactNode } from 'react';
import type { ModerationCase } from '@domain/moderation/case';
import { PagesFooter } from '@/components/PagesFooter';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { WrittenText } from '@/components/ui/WrittenText';
import { useCasesAbout, useStatements } from '@/hooks/moderation/useCase';
import { useLocale } from '@/i18n/locale';
import { CaseRow } from './CaseRow';

export function Words({ title, words }: { title: string; words: string }): ReactNode {
  return (
    <Card>
      <Text variant="label">{title}</Text>
      <WrittenText selectable text={words} />
    </Card>
  );
}

export function Statements({ id }: ModerationCase): ReactNode {
  const { t } = useLocale();
  const pages = useStatements(id);
  return (
    <>
      {pages.items?.map(({ reason, words }) => (
        <Words
          key={reason + words}
          title={`${t('cases.reporterSays')} · ${t(`moderation.reasons.${reason}`)}`}
          words={words}
        />
      ))}
      {pages.more && <PagesFooter {...pages} />}
    </>
  );
}

export function OtherCases({ id, authorId }: ModerationCase): ReactNode {
  const { t } = useLocale();
  const pages = useCasesAbout(authorId);
  const others = pages.items?.filter((other) => other.id !== id) ?? [];
  return (
    <>
      {others.length > 0 && <SectionLabel>{t('cases.otherCases')}</SectionLabel>}
      {others.map((other) => (
        <CaseRow key={other.id} opened={other} />
      ))}
      {pages.more && <PagesFooter {...pages} />}
    </>
  );
}
