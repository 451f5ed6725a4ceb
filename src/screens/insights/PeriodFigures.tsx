// A period's four totals, and the chosen one by day.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { measureOf, MEASURES, type DayFigures, type Measure } from '@domain/reels/insights';
import { DAY_MS } from '@domain/time';
import { Blue } from '@/components/ui/Blue';
import { Glass } from '@/components/ui/Glass';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, SPACE } from '@/config/metrics';
import { useToday } from '@/hooks/useClock';
import { useLocale } from '@/i18n/locale';
import { DayChart } from './DayChart';

export function PeriodFigures({
  days,
  measure,
  onChoose,
}: {
  days: DayFigures[];
  measure: Measure;
  onChoose(measure: Measure): void;
}): ReactNode {
  const { t, format } = useLocale();
  const today = useToday();

  function textOf(some: DayFigures[], name: Measure): string {
    const number = measureOf(some, name);
    if (name === 'giftsIqd') return format.dinars(number);
    return name === 'watchThrough' ? t('insights.percent', { number }) : format.grouped(number);
  }

  const bars = days.map((day) => ({
    // Noon, so that a phone outside Iraq names the same day.
    day: format.day(day.startsAt + DAY_MS / 2, today),
    value: measureOf([day], measure),
    valueText: textOf([day], measure),
  }));
  return (
    <>
      <View role="radiogroup" aria-label={t('insights.title')} style={styles.totals}>
        {MEASURES.map((name) => {
          const [Surface, tone] =
            name === measure ? ([Blue, 'onBlue'] as const) : ([Glass, 'text'] as const);
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={name === measure}
              onPress={() => onChoose(name)}
              style={styles.half}
            >
              <Surface style={styles.total}>
                <Text variant="subtitle" tone={tone}>
                  {t(`insights.measures.${name}`)}
                </Text>
                <Text variant="barTitle" tone={tone}>
                  {textOf(days, name)}
                </Text>
              </Surface>
            </Touchable>
          );
        })}
      </View>
      <DayChart key={days[0]?.startsAt} label={t(`insights.measures.${measure}`)} bars={bars} />
    </>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.snug },
  half: { flexGrow: 1, flexBasis: '40%' },
  total: {
    flex: 1,
    paddingHorizontal: SPACE.listGutter,
    paddingVertical: SPACE.snug,
    borderRadius: CORNER.row,
  },
});
