// The people whom the member last sent money to.
import { uniq } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/config/metrics';
import { usePerson } from '@/hooks/people/usePerson';
import { useStatement } from '@/hooks/wallet/useStatement';
import { handleOf } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';

const SHOWN = 4;

function Payee({ userId, onPress }: { userId: string; onPress(): void }): ReactNode {
  const person = usePerson(userId);
  if (!person || person.isDeleted) return null;
  return (
    <Touchable testID="recent-payee" onPress={onPress} style={styles.payee}>
      <PersonAvatar userId={userId} profile={person} size={50} />
      <Text variant="label" numberOfLines={1}>
        {person.displayName}
      </Text>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {handleOf(person.username)}
      </Text>
    </Touchable>
  );
}

export function RecentPayees({ onPick }: { onPick(userId: string): void }): ReactNode {
  const { t } = useLocale();
  const entries = useStatement('all').statement?.entries ?? [];
  // A payment that was asked back or returned went to the wrong person.
  const payeeIds = entries.flatMap(({ type, counterpartyId, isReturned, returnRequest }) =>
    type === 'transferOut' && counterpartyId && !isReturned && !returnRequest ? counterpartyId : [],
  );
  if (payeeIds.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('wallet.recent')}</SectionLabel>
      <View style={styles.row}>
        {uniq(payeeIds)
          .slice(0, SHOWN)
          .map((userId) => (
            <Payee key={userId} userId={userId} onPress={() => onPick(userId)} />
          ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: SPACE.snug },
  payee: { width: `${100 / SHOWN}%`, alignItems: 'center', paddingHorizontal: SPACE.tight },
});
