// Every emoji, by group. The first group opens with those used lately.
import { FlashList } from '@shopify/flash-list';
import { union } from 'es-toolkit/array';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ALL_EMOJI from 'unicode-emoji-json/data-ordered-emoji.json';
import { ListCell } from '@/components/ui/ListCell';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET } from '@/config/metrics';
import { INK } from '@/config/palette';
import { usePreferences } from '@/hooks/account/usePreferences';
import { useLocale } from '@/i18n/locale';

const COLUMNS = 8;
const MAX_RECENT = 2 * COLUMNS;

// Unicode's order keeps each group together. The package's file with the groups is 25 times larger.
const GROUPS = [
  { name: 'people', icon: 'happy-outline', first: '😀' },
  { name: 'nature', icon: 'paw-outline', first: '🐵' },
  { name: 'food', icon: 'cafe-outline', first: '🍇' },
  { name: 'places', icon: 'car-outline', first: '🌍' },
  { name: 'activities', icon: 'football-outline', first: '🎃' },
  { name: 'objects', icon: 'bulb-outline', first: '👓' },
  { name: 'symbols', icon: 'shapes-outline', first: '🏧' },
  { name: 'flags', icon: 'flag-outline', first: '🏁' },
] as const;

function emojiOf(position: number): string[] {
  const [start, end] = GROUPS.slice(position, position + 2).map(({ first }) =>
    ALL_EMOJI.indexOf(first),
  );
  return ALL_EMOJI.slice(start, end);
}

export function EmojiPicker({ onPick }: { onPick(emoji: string): void }): ReactNode {
  const { t } = useLocale();
  const { recentEmoji, choose } = usePreferences();
  // As they were on opening, so that nothing moves under the finger.
  const [recent] = useState(recentEmoji);
  const [shown, setShown] = useState(0);
  const emoji = useMemo(() => union(shown === 0 ? recent : [], emojiOf(shown)), [recent, shown]);

  function pick(picked: string): void {
    choose({ recentEmoji: union([picked], recentEmoji).slice(0, MAX_RECENT) });
    onPick(picked);
  }

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t('emoji.title')} style={styles.groups}>
        {GROUPS.map(({ name, icon }, position) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={position === shown}
            aria-label={t(`emoji.groups.${name}`)}
            onPress={() => setShown(position)}
            style={[styles.cell, styles.group, position === shown && styles.chosen]}
          >
            <Icon name={icon} tone={position === shown ? 'link' : 'secondary'} />
          </Touchable>
        ))}
      </View>
      <FlashList
        key={shown}
        data={emoji}
        numColumns={COLUMNS}
        CellRendererComponent={ListCell}
        drawDistance={MIN_TARGET}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <Touchable onPress={() => pick(item)} style={styles.cell}>
            <Text variant="digit" align="center" allowFontScaling={false}>
              {item}
            </Text>
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Half a row shows that it scrolls.
  picker: { height: 5.5 * MIN_TARGET },
  groups: { flexDirection: 'row' },
  group: { flex: 1 },
  chosen: { borderBottomWidth: 2, borderBottomColor: INK.accent },
  cell: { height: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
});
