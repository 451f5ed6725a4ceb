// A profile's posts, followers and following. The last two open their lists.
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FOLLOW_SIDES, type FollowSide } from '@domain/profiles/contracts';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useProfileCounts } from '@/hooks/profiles/useProfile';
import { useLocale } from '@/i18n/locale';

export function Counts({ userId, isLocked }: { userId: string; isLocked: boolean }): ReactNode {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const counts = useProfileCounts(userId);

  const figure = (name: FollowSide | 'posts'): ReactNode => (
    <>
      <Text variant="cardTitle" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {counts && !isLocked ? format.grouped(counts[name]) : '–'}
      </Text>
      <Text variant="caption" tone="secondary" align="center" maxFontSizeMultiplier={1.2}>
        {t(`profiles.counts.${name}`)}
      </Text>
    </>
  );
  return (
    <>
      <View testID="post-count" style={styles.count}>
        {figure('posts')}
      </View>
      {FOLLOW_SIDES.map((side) => (
        <Touchable
          key={side}
          disabled={isLocked}
          onPress={() => navigation.dispatch(StackActions.push('FollowList', { userId, side }))}
          style={styles.count}
        >
          {figure(side)}
        </Touchable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, flexShrink: 1 },
});
