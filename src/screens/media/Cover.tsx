// Stands in for a photo or a video until it is tapped: a stranger's, or one that would use mobile data.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useLocale } from '@/i18n/locale';

interface Props extends TouchableProps {
  kind: 'image' | 'video';
  isFromStranger?: boolean;
  /** There is no room for words. */
  isSmall?: boolean;
}

export function Cover({ kind, isFromStranger, isSmall, style, ...press }: Props): ReactNode {
  const { t } = useLocale();
  const label = t(isFromStranger ? `privacy.uncover.${kind}` : 'storage.tapToDownload');
  return (
    <Touchable {...press} aria-label={label} style={[style, styles.cover]}>
      <Icon
        name={isFromStranger ? 'eye-off-outline' : 'arrow-down-circle-outline'}
        size={30}
        tone="onBlue"
      />
      {!isSmall && (
        <Text variant="label" tone="onBlue" align="center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: { gap: SPACE.tight, padding: SPACE.snug, backgroundColor: INK.overPicture },
});
