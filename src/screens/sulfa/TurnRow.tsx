// One member of a sulfa: their turn, what they have paid and received, and swapping with them.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { recordOf } from '@domain/sulfa/rounds';
import { changeSulfa, hasAskedSwap, roundOpensAt, type Sulfa } from '@domain/sulfa/sulfa';
import type { Instant } from '@domain/time';
import { isOpen, type Bill } from '@domain/wallet/bill';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { PersonName } from '@/components/people/PersonName';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { PillRow } from '@/components/ui/PillRow';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/account/useMe';
import { usePerson } from '@/hooks/people/usePerson';
import { useSulfaChange } from '@/hooks/wallet/useSulfa';
import { handleOf } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { standingOf } from '../chatMoney/billLooks';

function Swap({ sulfa, memberId }: { sulfa: Sulfa; memberId: string }): ReactNode {
  const { t } = useLocale();
  const me = useMe();
  const swapping = useSulfaChange(sulfa.id);
  const pressing = (
    kind: 'askSwap' | 'acceptSwap' | 'dropSwap',
  ): { disabled: boolean; onPress(): void } => ({
    disabled: swapping.isBusy,
    onPress: () => swapping.run({ kind, userId: memberId }),
  });
  if (!changeSulfa(sulfa, me.userId, { kind: 'askSwap', userId: memberId }).ok) return null;

  if (hasAskedSwap(sulfa, memberId, me.userId)) {
    return (
      <>
        <Text variant="label" tone="warning">
          {t('sulfa.swap.askedOfYou')}
        </Text>
        <PillRow>
          <Pill label={t('bills.decline.label')} {...pressing('dropSwap')} />
          <Pill isBlue label={t('sulfa.swap.accept')} {...pressing('acceptSwap')} />
        </PillRow>
      </>
    );
  }
  const isAsked = hasAskedSwap(sulfa, me.userId, memberId);
  return (
    <PillRow>
      <Pill
        label={t(isAsked ? 'sulfa.swap.withdraw' : 'sulfa.swap.ask')}
        {...pressing(isAsked ? 'dropSwap' : 'askSwap')}
      />
    </PillRow>
  );
}

interface Props {
  sulfa: Sulfa;
  startedAt: Instant | null;
  bills: Bill[] | undefined;
  memberId: string;
}

export function TurnRow({ sulfa, startedAt, bills, memberId }: Props): ReactNode {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, format } = locale;
  const person = usePerson(memberId);
  const { state, isDrawn, period, roundCount } = sulfa;
  const turn = sulfa.memberIds.indexOf(memberId) + 1;
  const hasAccepted = sulfa.acceptedIds.includes(memberId);
  const bill = bills?.find(({ organiserId }) => organiserId === memberId);
  const record = bills && roundCount > 0 && recordOf(bills, memberId);
  const hasDate = startedAt !== null && (state === 'started' || turn <= roundCount);

  return (
    <RowCard
      testID="turn"
      onPress={bill && (() => navigation.navigate('Bill', { bill }))}
      leading={<PersonAvatar userId={memberId} profile={person} size={44} />}
      trailing={bill && <Icon name="chevron-forward" size={18} tone="secondary" />}
    >
      <PersonName person={person} />
      {roundCount === 0 && (
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {handleOf(person?.username ?? '')}
        </Text>
      )}
      {(roundCount > 0 || !isDrawn) && (
        <Text variant="label" tone="link">
          {hasDate
            ? t('sulfa.turnOn', { turn, date: format.date(roundOpensAt(period, startedAt, turn)) })
            : t('sulfa.turn', { turn })}
        </Text>
      )}
      {state === 'proposed' && (
        <Text variant="label" tone={hasAccepted ? 'success' : 'warning'}>
          {t(hasAccepted ? 'sulfa.accepted' : 'sulfa.unanswered')}
        </Text>
      )}
      {record && (
        <Text variant="subtitle" tone="secondary">
          {t('sulfa.record', {
            paid: format.dinars(record.paidIqd),
            received: format.dinars(record.receivedIqd),
          })}
        </Text>
      )}
      {bill && state === 'started' && (
        <Text variant="label" tone={isOpen(bill) ? 'warning' : 'success'}>
          {standingOf(bill, locale).text}
        </Text>
      )}
      <Swap sulfa={sulfa} memberId={memberId} />
    </RowCard>
  );
}
