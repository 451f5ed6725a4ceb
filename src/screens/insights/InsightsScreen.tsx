// A creator's page: all that gifts have earned, how a week or a month went, and the best reels.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Insights, Measure, Period } from '@domain/reels/insights';
import { NotLoaded } from '@/components/NotLoaded';
import { SubPage } from '@/components/SubPage';
import { Glass } from '@/components/ui/Glass';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PillChoice } from '@/components/ui/PillChoice';
import { Scroller } from '@/components/ui/Scroller';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { EntryRow } from '@/components/wallet/EntryRow';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useActionAnswer } from '@/hooks/useAnswer';
import { useLocale } from '@/i18n/locale';
import { ReelTile, TILE_ASPECT } from '../reels/ReelGrid';
import { PeriodFigures } from './PeriodFigures';

const PERIODS = ['week', 'month'] as const;

function Highlights({ bestReels, latestGifts }: Insights): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <>
      <SectionLabel>{t('insights.bestReels')}</SectionLabel>
      {bestReels.length === 0 && <Notice icon="play-circle-outline" text={t('insights.noReels')} />}
      <View style={styles.reels}>
        {bestReels.map((reel) => (
          <View key={reel.id} style={styles.reel}>
            <ReelTile
              reel={reel}
              onPress={() => navigation.navigate('Reel', { reelId: reel.id })}
            />
          </View>
        ))}
      </View>
      {latestGifts.length > 0 && <SectionLabel>{t('insights.latestGifts')}</SectionLabel>}
      {latestGifts.map((entry) => (
        <EntryRow key={entry.refId} entry={entry} />
      ))}
    </>
  );
}

export function InsightsScreen(): ReactNode {
  const { t, format } = useLocale();
  const [{ period, periodsAgo }, show] = useState({ period: 'week' as Period, periodsAgo: 0 });
  const [measure, setMeasure] = useState<Measure>('views');
  const { result, refresh } = useActionAnswer('reels.getInsights', { period, periodsAgo });

  return (
    <SubPage title={t('insights.title')}>
      <Scroller layout="rows">
        <Glass testID="earnings" style={styles.earnings}>
          <Text variant="label" tone="secondary">
            {t('insights.earnings')}
          </Text>
          <Text variant="cardTitle">
            {result?.ok ? format.dinars(result.value.earningsIqd) : '…'}
          </Text>
        </Glass>
        <View style={styles.periods}>
          <IconButton
            icon="chevron-back"
            label={t('insights.earlier')}
            onPress={() => show({ period, periodsAgo: periodsAgo + 1 })}
          />
          <PillChoice
            label={t('insights.period')}
            options={PERIODS}
            chosen={period}
            nameOf={(option) => t(`insights.periods.${option}`)}
            onChoose={(option) => show({ period: option, periodsAgo: 0 })}
          />
          <IconButton
            icon="chevron-forward"
            label={t('insights.later')}
            disabled={periodsAgo === 0}
            onPress={() => show({ period, periodsAgo: periodsAgo - 1 })}
          />
        </View>
        {!result && <SkeletonRows count={3} />}
        {result?.ok === false && <NotLoaded refusal={result} retry={{ run: refresh }} />}
        {result?.ok && (
          <>
            <PeriodFigures days={result.value.days} measure={measure} onChoose={setMeasure} />
            <Highlights {...result.value} />
          </>
        )}
      </Scroller>
    </SubPage>
  );
}

const styles = StyleSheet.create({
  earnings: { padding: SPACE.listGutter },
  periods: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  reels: { flexDirection: 'row', gap: SPACE.tight },
  reel: {
    width: '32.5%',
    aspectRatio: TILE_ASPECT,
    overflow: 'hidden',
    borderRadius: CORNER.small,
    backgroundColor: INK.shade,
  },
});
