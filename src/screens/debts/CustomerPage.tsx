// The member's own page in someone's book: accept it, question a line, and pay.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { mayAnswer, type DebtLine } from '@domain/debts/line';
import type { DebtPage, PageRef } from '@domain/debts/page';
import { ActionDialog } from '@/components/ActionDialog';
import { PersonRowById } from '@/components/people/PersonRowById';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { IconButton } from '@/components/ui/IconButton';
import { Scroller } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { useOwnDebts } from '@/hooks/debts/useDebtPage';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { isolate } from '@/i18n/bidi';
import { summaryOfLine } from '@/i18n/describeDebt';
import { useLocale } from '@/i18n/locale';
import { MissingPage } from './MissingPage';
import { PageLines } from './PageLines';
import { UnlinkDialog } from './PageSharing';
import { PayDebtSheet } from './PayDebtSheet';

function Offer({ page: { id: pageId, keeperId, name } }: { page: DebtPage }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const accepting = useAction(useRequest('debts.accept'));
  const declining = useAction(useRequest('debts.unlink'), { success: () => navigation.goBack() });
  return (
    <SubPage title={t('debts.book')}>
      <Scroller layout="rows">
        <PersonRowById userId={keeperId} />
        <Card title={t('debts.offerTitle', { name: isolate(name) })} help={t('debts.offerHelp')}>
          <ErrorLine>{accepting.error ?? declining.error}</ErrorLine>
          <Button
            label={t('sulfa.accept')}
            isBusy={accepting.isBusy}
            onPress={() => accepting.run({ keeperId, pageId })}
          />
          <Button
            look="secondary"
            label={t('bills.decline.label')}
            isBusy={declining.isBusy}
            onPress={() => declining.run({ keeperId, pageId })}
          />
        </Card>
      </Scroller>
    </SubPage>
  );
}

function DisputeDialog({
  line,
  onClose,
  ...pageRef
}: PageRef & { line: DebtLine; onClose(): void }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const disputing = useAction(useRequest('debts.dispute'), { success: onClose });
  return (
    <ActionDialog
      title={t('debts.dispute.title')}
      help={summaryOfLine(line, locale)}
      confirmLabel={t('debts.dispute.label')}
      action={disputing}
      onConfirm={() => disputing.run({ ...pageRef, lineId: line.id })}
      onClose={onClose}
    >
      <Text>{t('debts.dispute.help')}</Text>
    </ActionDialog>
  );
}

export function CustomerPage({ keeperId, pageId }: PageRef): ReactNode {
  const { t } = useLocale();
  const { items, loadOlder } = useOwnDebts();
  const [open, setOpen] = useState<'pay' | 'unlink' | DebtLine | null>(null);
  const close = (): void => setOpen(null);
  const page = items?.find((one) => one.keeperId === keeperId && one.id === pageId);
  useEffect(() => {
    if (!page) loadOlder?.();
  }, [items, loadOlder, page]);
  if (!page) return <MissingPage isGone={!!items && !loadOlder} />;
  if (!page.isLinked) return <Offer page={page} />;

  return (
    <SubPage
      title={t('debts.book')}
      button={
        <IconButton
          icon="unlink-outline"
          label={t('debts.unlink.label')}
          onPress={() => setOpen('unlink')}
        />
      }
    >
      <PageLines
        page={page}
        label={t('debts.youOwe')}
        offlineHelp={t('debts.ownOfflineHelp')}
        mayChoose={(line, wasDisputed) => mayAnswer('dispute', line) && !wasDisputed}
        onChoose={setOpen}
      >
        <PersonRowById userId={keeperId} />
        {page.owedIqd > 0 && <Button label={t('debts.pay')} onPress={() => setOpen('pay')} />}
      </PageLines>
      {open === 'pay' && <PayDebtSheet page={page} onClose={close} />}
      {open === 'unlink' && <UnlinkDialog page={page} onClose={close} />}
      {typeof open === 'object' && open && (
        <DisputeDialog keeperId={keeperId} pageId={pageId} line={open} onClose={close} />
      )}
    </SubPage>
  );
}
