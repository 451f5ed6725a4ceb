// A row of pills, of which one is chosen.
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/config/metrics';
import { Pill } from './Pill';

interface Props<Option> {
  label: string;
  options: readonly Option[];
  chosen: Option | null;
  nameOf(option: Option): string;
  onChoose(option: NoInfer<Option>): void;
  fillsRow?: boolean;
  style?: ViewProps['style'];
}

export function PillChoice<Option extends string>(props: Props<Option>): ReactNode {
  const { label, options, chosen, nameOf, onChoose, fillsRow, style } = props;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, style]}>
      {options.map((option) => (
        <Pill
          key={option}
          role="radio"
          aria-checked={option === chosen}
          isBlue={option === chosen}
          isStretched={fillsRow}
          label={nameOf(option)}
          onPress={() => onChoose(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.snug },
});
