// The catalog as tiles, each with its price.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Gift } from '@domain/wallet/gift';
import { SPACE } from '@/config/metrics';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useCanStartPayment } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';
import { EmptyState } from '../ui/EmptyState';
import { Glass } from '../ui/Glass';
import { SkeletonTiles } from '../ui/SkeletonTiles';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { GiftIcon } from './GiftIcon';

const TILE_ASPECT = 0.9;

interface Props {
  catalog: Gift[] | null;
  onPick(gift: Gift): void;
}

export function GiftGrid({ catalog, onPick }: Props): ReactNode {
  const { t, format, language } = useLocale();
  const canStartPayment = useCanStartPayment();
  const isOffline = useIsOffline();
  if (!catalog) return !isOffline && <SkeletonTiles aspect={TILE_ASPECT} />;
  if (catalog.length === 0) {
    return (
      <EmptyState icon="gift-outline" title={t('gifts.emptyTitle')} help={t('gifts.emptyHelp')} />
    );
  }
  return (
    <View style={styles.grid}>
      {catalog.map((gift) => (
        <Touchable
          key={gift.id}
          disabled={!canStartPayment}
          onPress={() => onPick(gift)}
          style={styles.cell}
        >
          <Glass style={styles.tile}>
            <GiftIcon iconKey={gift.iconKey} size={56} />
            <Text variant="label" align="center" maxFontSizeMultiplier={1.5}>
              {gift.names[language]}
            </Text>
            <Text variant="badge" tone="link" align="center" maxFontSizeMultiplier={1.5}>
              {format.dinars(gift.priceIqd)}
            </Text>
          </Glass>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.tight },
  cell: { width: '33.33%', padding: SPACE.tight },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACE.tight,
    paddingVertical: SPACE.snug,
  },
});
