// Opening, in, out and closing.
import type { ReactNode } from 'react';
import type { Totals } from '@domain/wallet/statement';
import { TOTALS } from '@/i18n/describeStatement';
import { useLocale } from '@/i18n/locale';
import { Detail } from './Detail';

export function TotalLines({ totals }: { totals: Totals }): ReactNode {
  const { t, format } = useLocale();
  return TOTALS.map((total) => (
    <Detail
      key={total}
      label={t(`agents.totals.${total}`)}
      lines={[format.dinars(totals[`${total}Iqd`])]}
    />
  ));
}
