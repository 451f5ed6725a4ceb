// What a member wrote, with its links tappable.
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { splitLinks } from '@domain/links';
import { useOpenLink } from '@/hooks/groups/useInviteLinks';
import { Text } from './ui/Text';
import { WrittenText } from './ui/WrittenText';

export interface LinkedTextProps extends ComponentProps<typeof WrittenText> {
  /** Marks up the words between links. */
  renderWords?(words: string): ReactNode;
}

export function LinkedText({ renderWords, ...props }: LinkedTextProps): ReactNode {
  const { text, tone } = props;
  const openLink = useOpenLink();
  const spans = useMemo(() => splitLinks(text), [text]);

  return (
    <WrittenText {...props}>
      {spans.map(({ text: words, url }, position) =>
        url === undefined ? (
          (renderWords?.(words) ?? words)
        ) : (
          <Text
            key={position}
            role="link"
            tone={tone === 'onBlue' ? tone : 'link'}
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
  link: { textDecorationLine: 'underline' },
});
