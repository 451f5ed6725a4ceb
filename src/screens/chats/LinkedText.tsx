// A message's text, in its own direction, with its links tappable.
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { directionOfText } from '@domain/text';
import { Text } from '@/components/ui/Text';
import { useOpenLink } from '@/hooks/groups/useInviteLinks';
import { useLocale } from '@/i18n/locale';
import { splitLinks } from '@/utils/splitLinks';

export function LinkedText({ text, isOnBlue }: { text: string; isOnBlue: boolean }): ReactNode {
  const openLink = useOpenLink();
  const layout = useLocale().direction;
  const direction = directionOfText(text) ?? layout;
  const spans = useMemo(() => splitLinks(text), [text]);

  return (
    <Text
      tone={isOnBlue ? 'onBlue' : 'text'}
      align={direction === layout ? 'start' : 'end'}
      style={styles[direction]}
    >
      {spans.map(({ text: words, url }, position) =>
        url === undefined ? (
          words
        ) : (
          <Text
            key={position}
            role="link"
            tone={isOnBlue ? 'onBlue' : 'link'}
            onPress={() => openLink(url)}
            style={styles.link}
          >
            {words}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
  link: { textDecorationLine: 'underline' },
});
