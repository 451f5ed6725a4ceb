// One page of a debt book, as its keeper or its customer has it.
import type { ReactNode } from 'react';
import { useMe } from '@/hooks/account/useMe';
import type { ScreenProps } from '@/types/routes';
import { CustomerPage } from './CustomerPage';
import { KeeperPage } from './KeeperPage';

export function DebtPageScreen({ route: { params } }: ScreenProps<'DebtPage'>): ReactNode {
  const Page = useMe().userId === params.keeperId ? KeeperPage : CustomerPage;
  // A notification can open another page in this one's place.
  return <Page key={params.keeperId + params.pageId} {...params} />;
}
