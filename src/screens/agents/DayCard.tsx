// A day's opening, in, out and closing, and the way to the days before it.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FloatDay } from '@domain/agents/day';
import { Glass } from '@/components/ui/Glass';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TotalLines } from '@/components/wallet/TotalLines';
import { SPACE } from '@/config/metrics';
import { useLocale } from '@/i18n/locale';

interface Props {
  title: string;
  day: FloatDay | null;
  isToday: boolean;
  onStep(days: 1 | -1): void;
}

export function DayCard({ title, day, isToday, onStep }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <Glass>
      <View style={styles.stepper}>
        <IconButton icon="chevron-back" label={t('agents.dayBefore')} onPress={() => onStep(-1)} />
        <Text variant="title" align="center" role="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('agents.dayAfter')}
          disabled={isToday}
          onPress={() => onStep(1)}
        />
      </View>
      {day && (
        <View style={styles.totals}>
          <TotalLines totals={day} />
        </View>
      )}
    </Glass>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  totals: {
    gap: SPACE.tight,
    paddingHorizontal: SPACE.listGutter,
    paddingBottom: SPACE.listGutter,
  },
});
