// Whose a number or a username in a message is, and what can be done with it.
import type { ReactNode } from 'react';
import { parseMobileNumber } from '@domain/people/phone';
import { NobodyFound } from '@/components/people/NobodyFound';
import { SubPage } from '@/components/SubPage';
import { Scroller } from '@/components/ui/Scroller';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SettingRow } from '@/components/ui/SettingRow';
import { useOpenChatWith } from '@/hooks/chats/useDirectChat';
import { useOpenLink } from '@/hooks/groups/useInviteLinks';
import { useActionAnswer } from '@/hooks/useAnswer';
import { useCopy } from '@/hooks/useCopy';
import { leftToRight } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { ContactRowById } from './ContactRow';

export function LookupScreen({ route }: ScreenProps<'Lookup'>): ReactNode {
  const { query, name } = route.params;
  const { t } = useLocale();
  const openChatWith = useOpenChatWith();
  const openLink = useOpenLink();
  const copy = useCopy();
  const isNumber = !query.startsWith('@');
  const mayBeMember = !isNumber || parseMobileNumber(query).ok;
  const { result } = useActionAnswer('people.find', mayBeMember ? { query } : null);

  return (
    <SubPage title={name ?? leftToRight(query)}>
      <Scroller layout="rows">
        {isNumber && (
          <>
            <SettingRow
              icon="call-outline"
              label={t('people.dial')}
              detail={leftToRight(query)}
              onPress={() => openLink(`tel:${query}`)}
            />
            <SettingRow
              icon="copy-outline"
              label={t('people.copyNumber')}
              onPress={() => copy(query)}
            />
          </>
        )}
        {result?.ok ? (
          <>
            <SectionLabel>{t('people.members')}</SectionLabel>
            <ContactRowById userId={result.value.id} onPick={openChatWith} />
          </>
        ) : (
          mayBeMember && <NobodyFound query={query} lookup={result} isLookingUp={!result} />
        )}
      </Scroller>
    </SubPage>
  );
}
