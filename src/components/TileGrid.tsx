// A paged grid of pictures, three across, under a header that scrolls with it.
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '@/config/metrics';
import { INK } from '@/config/palette';
import type { Pages } from '@/hooks/usePages';
import { PagedList } from './PagedList';
import type { EmptyState } from './ui/EmptyState';
import { SkeletonTiles } from './ui/SkeletonTiles';

interface Props<Item> {
  header?: ReactElement;
  pages: Pages<Item>;
  keyOf(item: Item): string;
  /** It should fill its parent. */
  renderTile(item: Item, position: number): ReactNode;
  /** Width over height. */
  aspect: number;
  empty: ComponentProps<typeof EmptyState>;
}

export function TileGrid<Item>({ renderTile, aspect, ...list }: Props<Item>): ReactNode {
  return (
    <PagedList
      {...list}
      columns={3}
      skeleton={<SkeletonTiles aspect={aspect} />}
      renderItem={(item, position) => (
        <View style={[styles.tile, { aspectRatio: aspect }]}>{renderTile(item, position)}</View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  tile: { margin: 2, overflow: 'hidden', borderRadius: CORNER.small, backgroundColor: INK.shade },
});
