// A statement for chosen dates, and sharing it as a file.
import type { PageCursor } from '@domain/page';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import type { LedgerAccount } from '@domain/wallet/ledger';
import {
  MAX_PDF_ROWS,
  totalsOf,
  type Dates,
  type Statement,
  type StatementRow,
} from '@domain/wallet/statement';
import { useAppServices, useMember } from '@/context/services';
import { useLocale } from '@/i18n/locale';
import { statementCsv, statementHtml } from '@/i18n/statementFiles';
import { useMe } from '../account/useMe';
import { useAction, type RunningAction } from '../useAction';
import { useAnswer, type Answer } from '../useAnswer';
import { useToaster } from '../useToasts';

type Kind = LedgerAccount['kind'];

export function useDatedStatement(kind: Kind, dates: Dates): Answer<Statement> {
  const { request } = useMember();

  async function read(
    after: PageCursor | null,
    earlier: StatementRow[],
  ): Promise<Result<Statement>> {
    const page = await request('wallet.readStatement', { kind, dates, after });
    if (!page.ok) return page;
    const rows = [...earlier, ...page.value.rows];
    if (page.value.next) return read(page.value.next, rows);
    const entries = rows.map(({ entry }) => entry);
    return succeed({ dates, rows, ...totalsOf(page.value.openingIqd, entries) });
  }

  return useAnswer(['wallet.readStatement', kind, dates], () => read(null, []), { gcTime: 0 });
}

export function useShareStatement(kind: Kind, format: 'pdf' | 'csv'): RunningAction<[Statement]> {
  const { documents } = useAppServices().device;
  const { profile } = useMe();
  const locale = useLocale();

  async function share(statement: Statement): Promise<Result> {
    const name = `Istikan-${kind}-${statement.dates.from}-${statement.dates.to}.${format}`;
    if (format === 'csv') await documents.shareAsFile(statementCsv(statement, locale), name);
    else if (statement.rows.length > MAX_PDF_ROWS) return refuse('too-long-for-pdf');
    else await documents.shareAsPdf(statementHtml(statement, { kind, profile }, locale), name);
    return DONE;
  }

  return useAction(share, { refusal: useToaster().explain });
}
