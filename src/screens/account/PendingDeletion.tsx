// A deletion that has been requested: when it happens, how to stop it, and the claim reference.
import type { ReactNode } from 'react';
import { DELETION_WAIT_MS } from '@domain/account/deletion';
import type { Instant } from '@domain/time';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useCopy } from '@/hooks/useCopy';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { useLocale } from '@/i18n/locale';

const DIGITS_IN_GROUP = 4;

interface Props {
  requestedAt: Instant;
  claimReference: string | null;
}

export function PendingDeletion({ requestedAt, claimReference }: Props): ReactNode {
  const { t, format } = useLocale();
  const toaster = useToaster();
  const copy = useCopy();
  const cancel = useAction(useRequest('account.cancelDeletion'), {
    success: () => toaster.confirm(t('deletion.cancelled')),
  });
  const time = format.dateAndTime(requestedAt + DELETION_WAIT_MS);
  return (
    <>
      <Card title={t('deletion.pendingTitle')} help={t('deletion.pending', { time })}>
        <ErrorLine>{cancel.error}</ErrorLine>
        <Button
          label={cancel.buttonLabel(t('deletion.cancel'))}
          isBusy={cancel.isBusy}
          onPress={() => cancel.run({})}
        />
      </Card>
      {claimReference !== null && (
        <Card title={t('deletion.claim')} help={t('deletion.claimHelp')}>
          <Text testID="claim-reference" variant="cardTitle" align="center" selectable>
            {format.code(claimReference, DIGITS_IN_GROUP)}
          </Text>
          <Button
            look="secondary"
            label={t('messages.copy')}
            onPress={() => copy(claimReference)}
          />
        </Card>
      )}
    </>
  );
}
