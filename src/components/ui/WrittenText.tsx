// What a member wrote, in its own direction whatever the app's.
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { directionOfText } from '@domain/text';
import { useLocale } from '@/i18n/locale';
import { Text } from './Text';

/** Children, if any, are `text` with parts of it marked up. */
export function WrittenText({
  text,
  children = text,
  style,
  ...rest
}: ComponentProps<typeof Text> & { text: string }): ReactNode {
  const layout = useLocale().direction;
  const direction = directionOfText(text) ?? layout;

  return (
    <Text
      {...rest}
      text={text}
      align={direction === layout ? 'start' : 'end'}
      style={[styles.block, styles[direction], style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // A short line stays beside what it belongs to, and not across the screen from it.
  block: { alignSelf: 'flex-start', maxWidth: '100%' },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
});
