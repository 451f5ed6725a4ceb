// A list that a listener fills: waiting for its first answer, empty, or its rows.
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { CardList } from './ui/CardList';
import { EmptyState } from './ui/EmptyState';
import { MoreRows } from './ui/MoreRows';
import { WaitingRows } from './WaitingRows';

interface Props<Item> {
  /** Null or undefined until the device has any of the list. */
  items: Item[] | null | undefined;
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  empty: ComponentProps<typeof EmptyState>;
  header?: ReactElement;
  footer?: ReactElement | null;
  /** Given while the server has older rows. */
  loadOlder?(): void;
}

export function LiveRows<Item>(props: Props<Item>): ReactNode {
  const { items, keyOf, renderItem, empty, header, footer, loadOlder } = props;
  return (
    <CardList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={loadOlder}
      ListHeaderComponent={header}
      ListEmptyComponent={items ? <EmptyState {...empty} /> : WaitingRows}
      ListFooterComponent={loadOlder ? MoreRows : footer}
    />
  );
}
