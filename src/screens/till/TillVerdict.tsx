// A payment that has just come, over the whole screen so that it reads across a counter.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LedgerEntry } from '@domain/wallet/ledger';
import { Icon } from '@/components/ui/Icon';
import { OverEverything } from '@/components/ui/OverEverything';
import { Text } from '@/components/ui/Text';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { usePreferences } from '@/hooks/account/usePreferences';
import { useCounterparty } from '@/hooks/wallet/useCounterparty';
import { amountInWords } from '@/i18n/amountInWords';
import { nameAndHandle } from '@/i18n/describePerson';
import { useLocale } from '@/i18n/locale';
import { GoldButton } from '../chatMoney/GoldButton';

const ON_GREEN = { tone: 'onBlue', align: 'center' } as const;

interface Props {
  entry: LedgerEntry;
  totalIqd: number | undefined;
  waitingCount: number;
  onDismiss(): void;
}

export function TillVerdict({ entry, totalIqd, waitingCount, onDismiss }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { top, bottom } = useSafeAreaInsets();
  const { hidesBalance } = usePreferences();
  const payer = useCounterparty(entry);
  return (
    <OverEverything label={t('activity.transferIn.title')} onBack={onDismiss}>
      <View
        testID="till-verdict"
        style={[styles.screen, { paddingTop: top, paddingBottom: bottom + SPACE.formGutter }]}
      >
        <ScrollView contentContainerStyle={styles.middle}>
          <View key={entry.refId} role="alert" style={styles.verdict}>
            <Icon name="checkmark-circle" size={112} tone="onBlue" />
            <Text {...ON_GREEN} variant="cardTitle" role="heading">
              {t('activity.transferIn.title')}
            </Text>
            <Text {...ON_GREEN} variant="verdict" maxFontSizeMultiplier={1}>
              {format.dinars(entry.amountIqd)}
            </Text>
            <Text {...ON_GREEN} variant="title">
              {amountInWords(entry.amountIqd, locale)}
            </Text>
            <Text {...ON_GREEN} variant="cardTitle" style={styles.payer}>
              {t('till.from', { name: nameAndHandle(payer) })}
            </Text>
            <Text {...ON_GREEN}>{format.time(entry.createdAt)}</Text>
          </View>
        </ScrollView>
        {totalIqd !== undefined && !hidesBalance && (
          <View style={styles.total}>
            <Text {...ON_GREEN}>{t('till.today')}</Text>
            <Text {...ON_GREEN} variant="digit" maxFontSizeMultiplier={1.2}>
              {format.dinars(totalIqd)}
            </Text>
          </View>
        )}
        <GoldButton
          label={waitingCount > 0 ? t('till.next', { number: waitingCount }) : t('common.done')}
          onPress={onDismiss}
        />
      </View>
    </OverEverything>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: SPACE.listGutter,
    paddingHorizontal: SPACE.formGutter,
    backgroundColor: INK.unread,
  },
  middle: { flexGrow: 1, justifyContent: 'center' },
  verdict: { alignItems: 'center' },
  payer: { marginTop: SPACE.formGutter },
  total: { padding: SPACE.betweenRows, borderRadius: CORNER.row, backgroundColor: INK.shade },
});
