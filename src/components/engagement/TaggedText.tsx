// A caption or a comment, whose links, hashtags and mentions can be opened.
import { StackActions, useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { splitMentions } from '@domain/chats/mentions';
import type { Piece } from '@domain/engagement/piece';
import { splitHashtags } from '@domain/reels/hashtags';
import { isolate } from '@/i18n/bidi';
import { LinkedText, type LinkedTextProps } from '../LinkedText';
import { LongText } from '../LongText';
import { Mention } from '../people/Mention';
import { CloseOverlaysContext } from '../ui/overlayContext';
import { Text } from '../ui/Text';

type Props = LinkedTextProps & {
  /** Of what it is written on. A hashtag's page opens on that kind. */
  kind: Piece['kind'];
  /** With one, only this much shows before "Read more". */
  opening?: { characters: number; lines: number };
};

export function TaggedText({ kind, opening, ...text }: Props): ReactNode {
  const navigation = useNavigation();
  const closeOverlays = useContext(CloseOverlaysContext);

  function open(hashtag: string): void {
    closeOverlays();
    navigation.dispatch(StackActions.push('Hashtag', { hashtag, kind }));
  }

  const withMentions = (words: string): ReactNode =>
    splitMentions(words).map((part, position) =>
      position % 2 === 0 ? part : <Mention key={position} written={part} tone="link" />,
    );
  const withHashtags = (words: string): ReactNode =>
    splitHashtags(words).map((part, position) =>
      position % 2 === 0 ? (
        withMentions(part)
      ) : (
        <Text key={position} role="link" variant="title" onPress={() => open(part)}>
          {isolate(part)}
        </Text>
      ),
    );
  return opening ? (
    <LongText {...text} {...opening} renderWords={withHashtags} />
  ) : (
    <LinkedText {...text} renderWords={withHashtags} />
  );
}
