// Stands in for the whole app once the operator has retired this build.
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Page } from '@/components/ui/Page';
import { Scroller } from '@/components/ui/Scroller';
import { useOpenLink } from '@/hooks/groups/useInviteLinks';
import { useAction } from '@/hooks/useAction';
import { useUpdate } from '@/hooks/useUpdate';
import { useLocale } from '@/i18n/locale';
import { Mark } from './account/Mark';

export function UpdateScreen(): ReactNode {
  const { t } = useLocale();
  const { updateUrl, checkAgain } = useUpdate();
  const openLink = useOpenLink();
  const check = useAction(checkAgain);

  return (
    <Page>
      <Scroller layout="centred">
        <Mark />
        <Card title={t('common.updateTitle')} help={t('common.updateHelp')}>
          <ErrorLine>{check.error}</ErrorLine>
          {updateUrl && <Button label={t('common.update')} onPress={() => openLink(updateUrl)} />}
          <Button
            look="secondary"
            label={t('common.tryAgain')}
            isBusy={check.isBusy}
            onPress={() => check.run()}
          />
        </Card>
      </Scroller>
    </Page>
  );
}
