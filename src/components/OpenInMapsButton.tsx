// Hands a place to the phone's maps app, where there is one.
import type { ReactNode } from 'react';
import type { Point } from '@domain/point';
import { DONE } from '@domain/result';
import { useAction } from '@/hooks/useAction';
import { useDevice } from '@/hooks/useDevice';
import { useLocale } from '@/i18n/locale';
import { Button } from './ui/Button';
import { ErrorLine } from './ui/ErrorLine';

export function OpenInMapsButton({ point }: { point: Point }): ReactNode {
  const { t } = useLocale();
  const { openInMaps } = useDevice();
  const open = useAction(async () => {
    await openInMaps?.(point);
    return DONE;
  });
  if (!openInMaps) return null;
  return (
    <>
      <ErrorLine>{open.refusal && t('media.noMap')}</ErrorLine>
      <Button label={t('media.openInMaps')} onPress={open.run} />
    </>
  );
}
