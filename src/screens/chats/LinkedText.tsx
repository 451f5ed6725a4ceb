// A message's text, in its own direction, with its links tappable.
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { WrittenText } from '@/components/ui/WrittenText';
import { useOpenLink } from '@/hooks/groups/useInviteLinks';
import { splitLinks } from '@/utils/splitLinks';

export function LinkedText({ text, isOnBlue }: { text: string; isOnBlue: boolean }): ReactNode {
  const openLink = useOpenLink();
  const spans = useMemo(() => splitLinks(text), [text]);

  return (
    <WrittenText text={text} tone={isOnBlue ? 'onBlue' : 'text'} style={styles.text}>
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
    </WrittenText>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'stretch' },
  link: { textDecorationLine: 'underline' },
});
