// A place in a bubble: a still map that opens a full one.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAP_SPAN, PlaceMap } from '@/components/PlaceMap';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, SPACE } from '@/config/metrics';
import { usePalette } from '@/config/paletteContext';
import { useLocale } from '@/i18n/locale';
import { BODY_WIDTH, type BodyProps } from './bubbleProps';
import { CentrePin } from './CentrePin';

export function LocationBody({ content, isMine, onLongPress }: BodyProps<'location'>): ReactNode {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const backgroundColor = usePalette().backdrop[1];
  return (
    <Touchable
      aria-label={t('media.location')}
      onPress={() => navigation.navigate('Place', { lat: content.lat, lng: content.lng })}
      onLongPress={onLongPress}
      style={styles.body}
    >
      <PlaceMap
        isStill
        centre={content}
        spanDegrees={MAP_SPAN.street}
        style={[styles.map, { backgroundColor }]}
      >
        <CentrePin />
      </PlaceMap>
      <Text variant="subtitle" tone={isMine ? 'text' : 'onBlue'}>
        {format.point(content)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { width: BODY_WIDTH, maxWidth: '100%', gap: SPACE.tight, paddingTop: SPACE.tight },
  map: { height: 180, borderRadius: CORNER.small },
});
