// The member at an agent's counter: who they are, then a top-up, a withdrawal or their identity card.
import { useState, type ReactNode } from 'react';
import { Portrait } from '@/components/people/Portrait';
import { SubPage } from '@/components/SubPage';
import { Card } from '@/components/ui/Card';
import { PillChoice } from '@/components/ui/PillChoice';
import { Scroller } from '@/components/ui/Scroller';
import { MemberFinder, type FoundMember } from '@/components/wallet/MemberFinder';
import { PaymentObstacles } from '@/components/wallet/PaymentObstacles';
import { useLocale } from '@/i18n/locale';
import { CashOutForm } from './CashOutForm';
import { IdentityForm } from './IdentityForm';
import { TopUpForm } from './TopUpForm';

const SERVICES = ['topup', 'withdrawal', 'identity'] as const;
const FORMS = { topup: TopUpForm, withdrawal: CashOutForm, identity: IdentityForm };

export function ServeMemberScreen(): ReactNode {
  const { t } = useLocale();
  const [member, setMember] = useState<FoundMember | null>(null);
  const [service, setService] = useState<(typeof SERVICES)[number]>('topup');
  const Form = FORMS[service];
  return (
    <SubPage title={t('agents.serve')}>
      <Scroller layout="rows">
        <PaymentObstacles />
        {member ? (
          <Card>
            <Portrait person={member.person} size={84} />
            <PillChoice
              fillsRow
              label={t('agents.service')}
              options={SERVICES}
              chosen={service}
              nameOf={(option) =>
                t(option === 'identity' ? 'limits.identity.service' : `wallet.entries.${option}`)
              }
              onChoose={setService}
            />
            <Form {...member} />
          </Card>
        ) : (
          <MemberFinder onFound={setMember} />
        )}
      </Scroller>
    </SubPage>
  );
}
