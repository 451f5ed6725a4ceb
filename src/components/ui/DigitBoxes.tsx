// Six boxes for a code or a PIN. One real input lies over them, so paste and autofill work.
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { digitsTypedSoFar, SECRET_LENGTH } from '@domain/account/sixDigits';
import { CORNER, RIM_WIDTH } from '@/config/metrics';
import { INK, SHADOWS } from '@/config/palette';
import { useLocale } from '@/i18n/locale';
import { HasAppearedContext } from './overlayContext';
import { Text } from './Text';

interface Props {
  label: string;
  digits: string;
  onChange(digits: string): void;
  isSecret: boolean;
}

export function DigitBoxes({ label, digits, onChange, isSecret }: Props): ReactNode {
  const { direction, format } = useLocale();
  const [isFocused, setFocused] = useState(false);
  const hasAppeared = use(HasAppearedContext);
  const shown = isSecret ? '•'.repeat(digits.length) : format.digits(digits);

  return (
    <View>
      <View aria-hidden style={[styles.boxes, direction === 'rtl' && styles.unmirrored]}>
        {Array.from({ length: SECRET_LENGTH }, (_, position) => {
          const isNext = isFocused && position === digits.length;
          const isLit = isNext || position < digits.length;
          return (
            <View key={position} style={[styles.box, isLit && styles.lit, isNext && styles.next]}>
              <Text variant="digit" align="center" maxFontSizeMultiplier={1.3}>
                {shown[position]}
              </Text>
            </View>
          );
        })}
      </View>
      <TextInput
        key={String(hasAppeared)}
        aria-label={label}
        value={digits}
        onChangeText={(typed) => onChange(digitsTypedSoFar(typed))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={hasAppeared}
        caretHidden
        inputMode="numeric"
        secureTextEntry={isSecret}
        autoComplete={isSecret ? 'off' : 'one-time-code'}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 6 },
  // Numbers read left to right in every language.
  unmirrored: { flexDirection: 'row-reverse' },
  box: {
    flex: 1,
    height: 58,
    justifyContent: 'center',
    borderWidth: RIM_WIDTH,
    borderRadius: CORNER.field,
    borderColor: INK.fieldLine,
    backgroundColor: INK.accentWash,
  },
  lit: { borderColor: INK.accent },
  next: { boxShadow: SHADOWS.glow },
  // iOS gives no touches, and so no paste menu, to a view that is fully transparent.
  input: { opacity: 0.02, color: 'transparent', outlineStyle: 'solid', outlineWidth: 0 },
});
