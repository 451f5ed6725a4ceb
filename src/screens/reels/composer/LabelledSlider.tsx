// A slider under its name and its value in words.
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';

type Props = ComponentProps<typeof Slider> & { title: string; valueText: string };

export function LabelledSlider({ title, valueText, ...slider }: Props): ReactNode {
  return (
    <View style={styles.block}>
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="subtitle" tone="secondary">
          {valueText}
        </Text>
      </View>
      <Slider {...slider} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.tight },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.snug,
  },
});
