// A sulfa in its group's chat.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { awaitsAnswerOf, type Sulfa } from '@domain/sulfa/sulfa';
import { SPACE } from '@/config/metrics';
import { useMe } from '@/hooks/account/useMe';
import { describePayout, standingOfSulfa } from '@/i18n/describeSulfa';
import { useLocale } from '@/i18n/locale';
import { CardFace, CardLine } from '../chatMoney/CardFace';
import { GoldButton } from '../chatMoney/GoldButton';

export function SulfaCard({ sulfa }: { sulfa: Sulfa }): ReactNode {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t } = locale;
  const { userId } = useMe();
  const open = (): void => navigation.navigate('Sulfa', { sulfaId: sulfa.id, card: sulfa });
  return (
    <View style={styles.card}>
      <CardFace
        messageId={sulfa.id}
        icon="sync"
        title={t(`sulfa.titles.${sulfa.period}`)}
        amountIqd={sulfa.amountIqd}
        words=""
        onPress={open}
      >
        <CardLine icon="cash-outline" text={describePayout(sulfa, locale)} />
        <CardLine {...standingOfSulfa(sulfa, locale)} />
      </CardFace>
      {awaitsAnswerOf(sulfa, userId) && <GoldButton label={t('sulfa.review')} onPress={open} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.snug },
});
