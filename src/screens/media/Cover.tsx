// Stands in for a stranger's photo or video until it is tapped.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useLocale } from '@/i18n/locale';

export function Cover({
  kind,
  style,
  ...press
}: TouchableProps & { kind: 'image' | 'video' }): ReactNode {
  const { t } = useLocale();
  return (
    <Touchable {...press} style={[style, styles.cover]}>
      <Icon name="eye-off-outline" size={30} tone="onBlue" />
      <Text variant="label" tone="onBlue" align="center">
        {t(`privacy.uncover.${kind}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: { gap: SPACE.tight, padding: SPACE.snug, backgroundColor: INK.overPicture },
});
