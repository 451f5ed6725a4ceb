// Who answers for a case, and what has been decided about them before.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RecordEntry } from '@domain/moderation/record';
import { NotLoaded } from '@/components/NotLoaded';
import { PersonRow } from '@/components/people/PersonRow';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { Detail } from '@/components/wallet/Detail';
import { useOpenProfile } from '@/hooks/people/useOpenProfile';
import { usePerson } from '@/hooks/people/usePerson';
import { useActionAnswer } from '@/hooks/useAnswer';
import { useToday } from '@/hooks/useClock';
import { isolate } from '@/i18n/bidi';
import { describeSuspension, describeTarget } from '@/i18n/describeCase';
import { useLocale } from '@/i18n/locale';
import { LiftPill } from './LiftPill';

function Decision({ action, at, moderatorId, target, term, reason }: RecordEntry): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const name = isolate(usePerson(moderatorId)?.displayName ?? '…');
  const facts = [
    t(`cases.actions.${action}`),
    term ? t(`cases.terms.${term}`) : target && describeTarget(target, locale),
    reason && t(`moderation.reasons.${reason}`),
  ];
  return (
    <View>
      <Text variant="label">{facts.filter(Boolean).join(' – ')}</Text>
      <Text variant="caption" tone="secondary">
        {t('cases.by', { when: format.day(at, useToday()), name })}
      </Text>
    </View>
  );
}

export function AuthorRecord({ userId }: { userId: string }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const person = usePerson(userId);
  const openProfile = useOpenProfile();
  const { result, refresh } = useActionAnswer('moderation.getRecord', { userId }, { gcTime: 0 });
  const record = result?.ok ? result.value : null;
  return (
    <>
      <SectionLabel>{t('cases.record')}</SectionLabel>
      {person && (
        <PersonRow
          person={person}
          detail={record?.isMinor ? t('cases.underAge') : undefined}
          onPress={() => openProfile(userId)}
        />
      )}
      {record?.suspension && (
        <Notice
          icon="hand-left-outline"
          tone="danger"
          text={describeSuspension(record.suspension, locale)}
        >
          <LiftPill userId={userId} />
        </Notice>
      )}
      {record && (
        <Card>
          <Detail label={t('cases.joined')} lines={[format.day(record.joinedAt, today)]} />
          <Detail label={t('cases.openCases')} lines={[format.grouped(record.openCaseCount)]} />
          {record.entries.map((entry) => (
            <Decision key={entry.id} {...entry} />
          ))}
          {record.entries.length === 0 && <Text tone="secondary">{t('cases.cleanRecord')}</Text>}
        </Card>
      )}
      {!result && <SkeletonRows count={2} />}
      {result?.ok === false && <NotLoaded refusal={result} retry={{ run: refresh }} />}
    </>
  );
}
