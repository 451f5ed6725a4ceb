// Reads a paged list to its end.
import { succeed, type Result } from '@domain/result';
import type { FetchPage, Page } from './pages';

const MOST_THE_RULES_ALLOW = 300;

export async function allPages<Item>(fetchFirst: FetchPage<Item>): Promise<Result<Item[]>> {
  const items: Item[] = [];
  let next: FetchPage<Item> | null = fetchFirst;
  while (next) {
    const page: Result<Page<Item>> = await next(MOST_THE_RULES_ALLOW);
    if (!page.ok) return page;
    items.push(...page.value.items);
    next = page.value.next;
  }
  return succeed(items);
}
