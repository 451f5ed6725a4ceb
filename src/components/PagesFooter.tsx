// The end of a paged list: loading, why it could not be read, or the way to more.
import type { ReactNode } from 'react';
import type { Pages } from '@/hooks/usePages';
import { useLocale } from '@/i18n/locale';
import { Button } from './ui/Button';
import { Notice } from './ui/Notice';
import { SkeletonRows } from './ui/SkeletonRows';

export function PagesFooter({ items, refusal, more }: Pages<unknown>): ReactNode {
  const { t, explain } = useLocale();
  return (
    <>
      {!items && !refusal && <SkeletonRows count={2} />}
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
