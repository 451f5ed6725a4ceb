// A text input in its frame. Its text runs in its own direction, whatever the app's.
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type ViewProps } from 'react-native';
import { directionOfText } from '@domain/text';
import { CORNER, RIM_WIDTH, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { usePalette } from '@/config/paletteContext';
import { TYPE_SCALE } from '@/config/typography';
import { useLocale } from '@/i18n/locale';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  before?: ReactNode;
  after?: ReactNode;
  /** For phone numbers, addresses and usernames, which read left to right in any language. */
  isLatin?: boolean;
  isInvalid?: boolean;
  frameStyle?: ViewProps['style'];
}

export function Input(props: InputProps): ReactNode {
  const { before, after, isLatin, isInvalid, frameStyle, style, onFocus, onBlur, ...rest } = props;
  const { tones, scheme } = usePalette();
  const layout = useLocale().direction;
  const [isFocused, setFocused] = useState(false);
  const direction = isLatin ? 'ltr' : (directionOfText(rest.value ?? '') ?? layout);
  const idleBorder = isFocused ? INK.accent : INK.fieldLine;

  return (
    <View
      style={[
        styles.frame,
        isLatin && layout === 'rtl' && styles.unmirrored,
        { borderColor: isInvalid ? tones.danger : idleBorder },
        frameStyle,
      ]}
    >
      {before}
      <TextInput
        placeholderTextColor={tones.secondary}
        keyboardAppearance={scheme}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, styles[direction], { color: tones.text }, style]}
      />
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.betweenRows,
    minHeight: 50,
    paddingHorizontal: SPACE.listGutter,
    borderWidth: RIM_WIDTH,
    borderRadius: CORNER.field,
    backgroundColor: INK.accentWash,
  },
  unmirrored: { flexDirection: 'row-reverse' },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACE.betweenRows,
    fontFamily: TYPE_SCALE.body.fontFamily,
    fontSize: TYPE_SCALE.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
});
