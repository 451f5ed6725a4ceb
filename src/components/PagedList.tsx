// A list that fetches its next page as its end comes near.
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useRefreshScreen } from '@/hooks/useAnswer';
import type { Pages } from '@/hooks/usePages';
import { PagesFooter } from './PagesFooter';
import { CardList } from './ui/CardList';
import { EmptyState } from './ui/EmptyState';

interface Props<Item> {
  header?: ReactElement;
  pages: Pages<Item>;
  columns?: number;
  skeleton?: ReactNode;
  keyOf(item: Item): string;
  renderItem(item: Item, position: number): ReactElement;
  empty: ComponentProps<typeof EmptyState>;
}

export function PagedList<Item>(props: Props<Item>): ReactNode {
  const { header, pages, columns, skeleton, keyOf, renderItem, empty } = props;
  const { items, more, refusal } = pages;
  const refreshScreen = useRefreshScreen();
  return (
    <CardList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      {...(columns && {
        numColumns: columns,
        ItemSeparatorComponent: undefined,
      })}
      onEndReached={refusal ? undefined : () => more?.run()}
      refreshing={false}
      onRefresh={() => {
        pages.refresh();
        refreshScreen();
      }}
      ListHeaderComponent={header}
      ListFooterComponent={
        items?.length === 0 && !more ? (
          <EmptyState {...empty} />
        ) : (
          <PagesFooter {...pages} skeleton={skeleton} />
        )
      }
    />
  );
}
