// The opening of a text, with "Read more" if there is more.
import { useState, type ReactNode } from 'react';
import { openingOf } from '@domain/links';
import { SPACE } from '@/config/metrics';
import { useLocale } from '@/i18n/locale';
import { LinkedText, type LinkedTextProps } from './LinkedText';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

interface Props extends LinkedTextProps {
  characters: number;
  lines: number;
}

export function LongText({ text, characters, lines, ...rest }: Props): ReactNode {
  const { t } = useLocale();
  // The text, not a flag, since a list reuses this for other rows.
  const [shownWhole, showWhole] = useState<string>();
  const opening = shownWhole === text ? text : openingOf(text, { characters, lines });
  if (opening === text) return <LinkedText {...rest} text={text} />;
  return (
    <>
      <LinkedText {...rest} text={`${opening}…`} />
      <Touchable hitSlop={SPACE.listGutter} onPress={() => showWhole(text)}>
        <Text variant="title" tone={rest.tone === 'onBlue' ? 'onBlue' : 'link'}>
          {t('messages.readMore')}
        </Text>
      </Touchable>
    </>
  );
}
