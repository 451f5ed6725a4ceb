// A member's name on one line, with the badge of an agent.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '@domain/account/profile';
import { SPACE } from '@/config/metrics';
import { useLocale } from '@/i18n/locale';
import { Icon } from '../ui/Icon';
import { SkeletonLine } from '../ui/SkeletonRows';
import { Text } from '../ui/Text';

export function PersonName({ person }: { person: Profile | undefined }): ReactNode {
  const { t } = useLocale();
  if (!person) return <SkeletonLine width={110} />;
  return (
    <View style={styles.line}>
      <Text variant="title" numberOfLines={1} style={styles.name}>
        {person.displayName}
      </Text>
      {person.isAgent && <Icon name="shield-checkmark" size={15} label={t('people.agent')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  name: { flexShrink: 1 },
});
