// One measure as a bar for each day. Touching the chart names the day under the finger.
import { clamp } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Glass } from '@/components/ui/Glass';
import { Text } from '@/components/ui/Text';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useLocale } from '@/i18n/locale';

const HEIGHT = 130;

interface Props {
  label: string;
  /** Oldest first. */
  bars: { day: string; value: number; valueText: string }[];
}

export function DayChart({ label, bars }: Props): ReactNode {
  const { direction } = useLocale();
  const [width, setWidth] = useState(1);
  const [chosen, setChosen] = useState(bars.length - 1);
  const highest = Math.max(1, ...bars.map(({ value }) => value));
  const choose = (position: number): void => setChosen(clamp(position, 0, bars.length - 1));
  const { day, valueText } = bars[chosen] ?? {};

  function chooseAt({ nativeEvent: { locationX } }: GestureResponderEvent): void {
    const along = direction === 'rtl' ? width - locationX : locationX;
    choose(Math.floor((along / width) * bars.length));
  }

  return (
    <Glass style={styles.card}>
      <View style={styles.line}>
        <Text variant="label">{day}</Text>
        <Text variant="label" tone="link">
          {valueText}
        </Text>
      </View>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={bars.length}
        aria-valuenow={chosen + 1}
        aria-valuetext={`${day}: ${valueText}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          choose(chosen + (actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={chooseAt}
        onResponderMove={chooseAt}
        style={styles.bars}
      >
        {bars.map(({ value }, position) => (
          <View
            key={position}
            style={[
              styles.bar,
              position === chosen && styles.chosenBar,
              { height: (HEIGHT * value) / highest },
            ]}
          />
        ))}
      </View>
      <View style={styles.line}>
        <Text variant="caption" tone="secondary">
          {bars[0]?.day}
        </Text>
        <Text variant="caption" tone="secondary">
          {bars.at(-1)?.day}
        </Text>
      </View>
    </Glass>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.snug, padding: SPACE.listGutter },
  line: { flexDirection: 'row', justifyContent: 'space-between' },
  bars: {
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    pointerEvents: 'box-only',
  },
  bar: { flex: 1, minHeight: 3, borderRadius: CORNER.tail, backgroundColor: INK.fieldLine },
  chosenBar: { backgroundColor: INK.blue[0] },
});
