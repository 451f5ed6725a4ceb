// A row of round samples, of which one is chosen.
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, MIN_TARGET } from '@/config/metrics';
import { INK, FULL_SCREEN_PALETTE, type Gradient } from '@/config/palette';

const UNCOLOURED: Gradient = [FULL_SCREEN_PALETTE.ownBubble, FULL_SCREEN_PALETTE.ownBubble];

interface Props<Option> extends PropsWithChildren {
  label: string;
  options: readonly Option[];
  chosen: string;
  nameOf(option: Option): string;
  coloursOf?(option: Option): Gradient;
  sampleOf?(option: Option): ReactNode;
  onChoose(option: Option): void;
}

export function Swatches<Option extends string>(props: Props<Option>): ReactNode {
  const { label, options, chosen, nameOf, coloursOf, sampleOf, onChoose, children } = props;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.line}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-label={nameOf(option)}
            aria-checked={option === chosen}
            onPress={() => onChoose(option)}
            style={[styles.target, option === chosen && styles.chosen]}
          >
            <LinearGradient colors={coloursOf?.(option) ?? UNCOLOURED} style={styles.swatch}>
              {sampleOf?.(option)}
            </LinearGradient>
          </Touchable>
        ))}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, justifyContent: 'center' },
  group: { flexDirection: 'row' },
  target: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: CORNER.round,
  },
  chosen: { borderColor: INK.white },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.round,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: FULL_SCREEN_PALETTE.glass.borderBottomColor,
  },
});
