// The end of a paged list: loading, why it could not be read, or the way to more.
import type { ReactNode } from 'react';
import type { Pages } from '@/hooks/usePages';
import { useLocale } from '@/i18n/locale';
import { NotLoaded } from './NotLoaded';
import { Button } from './ui/Button';
import { Notice } from './ui/Notice';
import { SkeletonRows } from './ui/SkeletonRows';

interface Props extends Pages<unknown> {
  /** Stands in for the first page, where that is not made of rows. */
  skeleton?: ReactNode;
}

export function PagesFooter(props: Props): ReactNode {
  const { items, refusal, more, skeleton = <SkeletonRows count={2} /> } = props;
  const { t, explain } = useLocale();
  if (!items) return refusal ? <NotLoaded refusal={refusal} retry={more} /> : skeleton;
  return (
    <>
      {refusal && <Notice icon="cloud-offline-outline" tone="warning" text={explain(refusal)} />}
      {more && (
        <Button
          look="link"
          label={t(refusal ? 'common.tryAgain' : 'groups.showMore')}
          isBusy={more.isBusy}
          onPress={more.run}
        />
      )}
    </>
  );
}
