// The bell that opens the Activity list, with a count of what is new.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActivity } from '@/hooks/useActivity';
import { useLocale } from '@/i18n/locale';
import { CountBadge } from './ui/CountBadge';
import { IconButton } from './ui/IconButton';

export function ActivityButton(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <View>
      <IconButton
        look="glass"
        icon="notifications-outline"
        label={t('activity.title')}
        onPress={() => navigation.navigate('Activity')}
      />
      <CountBadge count={useActivity().unseenCount} colour="tabBadge" style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -2, end: -2, pointerEvents: 'none' },
});
