// The shape of a shared card in a bubble. Its size is fixed, so nothing moves as it loads.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CardKind } from '@domain/chats/card';
import type { Refusal } from '@domain/result';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { WrittenText } from '@/components/ui/WrittenText';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { usePerson } from '@/hooks/people/usePerson';
import { CARD_ICONS } from '@/i18n/describeContent';
import { useLocale } from '@/i18n/locale';

export const CARD_WIDTH = 180;

interface Props extends PropsWithChildren {
  kind: CardKind;
  /** Null until it is known, and when the reader may not see it. */
  shown: { authorId: string; caption?: string } | null;
  refusal: Refusal | null;
  onPress(): void;
  onLongPress?(): void;
}

/** The children are its picture, and should fill it. */
export function CardFrame({
  kind,
  shown,
  refusal,
  onPress,
  onLongPress,
  children,
}: Props): ReactNode {
  const { t, explain } = useLocale();
  const author = usePerson(shown?.authorId ?? null);

  return (
    <Touchable
      aria-label={refusal ? explain(refusal) : t(`engagement.cards.${kind}`)}
      onPress={refusal ? undefined : onPress}
      onLongPress={onLongPress}
      style={styles.card}
    >
      <Icon name={refusal ? 'eye-off-outline' : CARD_ICONS[kind]} size={36} tone="onBlue" />
      {refusal && (
        <Text variant="subtitle" tone="onBlue" align="center">
          {explain(refusal)}
        </Text>
      )}
      {children}
      {shown && (
        <View style={styles.foot}>
          <View style={styles.author}>
            <PersonAvatar userId={shown.authorId} profile={author} size={22} />
            <Text variant="label" tone="onBlue" numberOfLines={1} style={styles.name}>
              {author?.displayName}
            </Text>
            <Icon name={CARD_ICONS[kind]} size={18} tone="onBlue" />
          </View>
          {shown.caption ? (
            <WrittenText text={shown.caption} variant="caption" tone="onBlue" numberOfLines={1} />
          ) : null}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    width: CARD_WIDTH,
    height: 250,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    marginVertical: SPACE.tight,
    padding: SPACE.snug,
    overflow: 'hidden',
    borderRadius: CORNER.small,
    backgroundColor: INK.overPicture,
  },
  foot: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    padding: SPACE.snug,
    backgroundColor: INK.overPicture,
  },
  author: { flexDirection: 'row', alignItems: 'center', gap: SPACE.snug },
  name: { flex: 1 },
});
