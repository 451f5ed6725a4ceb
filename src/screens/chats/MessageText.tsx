// The words of a bubble, with their links, phone numbers and mentions tappable.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { splitMentions } from '@domain/chats/mentions';
import { splitNumbers } from '@domain/people/phone';
import { isOnlyEmoji } from '@domain/text';
import { LongText } from '@/components/LongText';
import { Mention } from '@/components/people/Mention';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/config/palette';

const OPENING = { characters: 700, lines: 16 };
const MAX_LARGE_EMOJI = 3;

interface PartProps {
  written: string;
  tone: Tone;
}

function PhoneNumber({
  written,
  tone,
  number,
  whole,
}: PartProps & { number: string; whole: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Text
      role="link"
      text={whole}
      tone={tone}
      onPress={() => navigation.navigate('Lookup', { query: number })}
      style={styles.number}
    >
      {written}
    </Text>
  );
}

interface Props {
  text: string;
  isMine: boolean;
  /** It is the whole message, and not a caption. */
  standsAlone?: boolean;
}

export function MessageText({ text, isMine, standsAlone }: Props): ReactNode {
  if (text === '') return null;
  const tone = isMine ? 'link' : 'onBlue';

  const withNumbers = (words: string): ReactNode =>
    splitNumbers(words).map(({ text: written, number }, position) =>
      number ? (
        <PhoneNumber key={position} written={written} number={number} whole={text} tone={tone} />
      ) : (
        written
      ),
    );
  const withMentions = (words: string): ReactNode =>
    splitMentions(words).map((part, position) =>
      position % 2 === 1 ? (
        <Mention key={position} written={part} tone={tone} />
      ) : (
        withNumbers(part)
      ),
    );

  return (
    <LongText
      {...OPENING}
      text={text}
      variant={standsAlone && isOnlyEmoji(text, MAX_LARGE_EMOJI) ? 'emoji' : 'body'}
      tone={isMine ? 'text' : 'onBlue'}
      renderWords={withMentions}
      style={styles.words}
    />
  );
}

const styles = StyleSheet.create({
  words: { alignSelf: 'stretch', overflow: 'hidden' },
  number: { textDecorationLine: 'underline' },
});
