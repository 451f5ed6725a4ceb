// A caption whose links and hashtags can be opened. A tap shows all of a long one.
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { splitHashtags } from '@domain/reels/hashtags';
import { LinkedText } from '@/components/LinkedText';
import { Text } from '@/components/ui/Text';
import { isolate } from '@/i18n/bidi';

const LINES = { folded: 2, unfolded: 12 };

export function ReelCaption({ caption }: { caption: string }): ReactNode {
  const navigation = useNavigation();
  const [isFolded, setFolded] = useState(true);
  if (caption === '') return null;

  const withHashtags = (words: string): ReactNode =>
    splitHashtags(words).map((part, position) =>
      position % 2 === 0 ? (
        part
      ) : (
        <Text
          key={position}
          role="link"
          variant="title"
          onPress={() => navigation.dispatch(StackActions.push('Hashtag', { hashtag: part }))}
        >
          {isolate(part)}
        </Text>
      ),
    );

  return (
    <LinkedText
      text={caption}
      renderWords={withHashtags}
      numberOfLines={isFolded ? LINES.folded : LINES.unfolded}
      suppressHighlighting
      onPress={() => setFolded(!isFolded)}
    />
  );
}
