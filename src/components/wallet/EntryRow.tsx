// One transaction. Pressing it opens its receipt.
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LedgerEntry } from '@domain/wallet/ledger';
import { SPACE } from '@/config/metrics';
import { useCounterparty } from '@/hooks/wallet/useCounterparty';
import { useLocale } from '@/i18n/locale';
import { LinkedAvatar } from '../people/LinkedAvatar';
import { PersonName } from '../people/PersonName';
import { Disc } from '../ui/Disc';
import { RowCard } from '../ui/RowCard';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';

interface Props {
  entry: LedgerEntry;
  /** Given to the first entry of each day. */
  dayLabel?: string;
}

export const EntryRow = memo(function EntryRow({ entry, dayLabel }: Props): ReactNode {
  const { counterpartyId } = entry;
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const counterparty = useCounterparty(entry);

  return (
    <View style={styles.group}>
      {dayLabel !== undefined && <SectionLabel>{dayLabel}</SectionLabel>}
      <RowCard
        testID="transaction"
        onPress={() => navigation.navigate('Receipt', { entry })}
        leadsWithLink={counterpartyId !== null}
        leading={
          counterpartyId ? (
            <LinkedAvatar userId={counterpartyId} profile={counterparty} size={44} />
          ) : (
            <Disc icon="business" size={44} isBlue />
          )
        }
        trailing={
          <View>
            <Text variant="title" tone={entry.amountIqd > 0 ? 'success' : 'text'} align="end">
              {format.signedDinars(entry.amountIqd)}
            </Text>
            <Text variant="caption" tone="secondary" align="end">
              {format.time(entry.createdAt)}
            </Text>
          </View>
        }
      >
        {counterpartyId ? (
          <PersonName person={counterparty} />
        ) : (
          <Text variant="title">{t('common.appName')}</Text>
        )}
        {/* Apart, so that a note in the other direction loses its end and not its beginning. */}
        <View style={styles.line}>
          <Text variant="subtitle" tone="secondary" numberOfLines={1}>
            {t(`wallet.entries.${entry.type}`)}
            {entry.note ? ':' : null}
          </Text>
          <Text variant="subtitle" tone="secondary" numberOfLines={1} style={styles.note}>
            {entry.note}
          </Text>
        </View>
        {entry.returnRequest && !entry.isReturned && (
          <Text variant="label" tone="warning">
            {t(`recourse.marks.${entry.returnRequest}`)}
          </Text>
        )}
        {entry.reversedIqd !== undefined && (
          <Text variant="label" tone="secondary">
            {t(
              entry.reversedIqd < Math.abs(entry.amountIqd)
                ? 'remedies.partlyReversed'
                : 'remedies.reversed',
            )}
          </Text>
        )}
      </RowCard>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.tight },
  note: { flex: 1 },
  group: { gap: SPACE.snug },
});
