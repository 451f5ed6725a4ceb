// Finds a member by their code, scanned or typed.
import { useState, type ReactNode } from 'react';
import type { Person } from '@domain/account/profile';
import { succeed, type Result } from '@domain/result';
import { parseMemberCode } from '@domain/wallet/memberCode';
import { useAction } from '@/hooks/useAction';
import { useDevice } from '@/hooks/useDevice';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { QrScanner } from './QrScanner';

export interface FoundMember {
  person: Person;
  memberCode: string;
}

export function MemberFinder({ onFound }: { onFound(found: FoundMember): void }): ReactNode {
  const { t } = useLocale();
  const { vibrate } = useDevice();
  const findMember = useRequest('wallet.findMember');
  const [typed, setTyped] = useState('');

  async function lookUp(text: string): Promise<Result<FoundMember>> {
    const code = parseMemberCode(text);
    if (!code.ok) return code;
    // A scanned code stays in the field, ready for "Try again".
    setTyped(code.value);
    const person = await findMember({ memberCode: code.value });
    vibrate(person.ok ? 'success' : 'error');
    return person.ok ? succeed({ person: person.value, memberCode: code.value }) : person;
  }
  const finding = useAction(lookUp, { success: onFound });

  function onChangeText(text: string): void {
    setTyped(text);
    finding.reset();
  }

  return (
    <>
      <QrScanner onScan={finding.run} />
      <Card>
        <Field
          label={t('wallet.memberCode')}
          hint={t('wallet.memberCodeHint')}
          error={finding.error}
          value={typed}
          onChangeText={onChangeText}
          onSubmitEditing={() => finding.run(typed)}
          isLatin
          inputMode="numeric"
          autoComplete="off"
        />
        <Button
          label={finding.buttonLabel(t('wallet.findMember'))}
          isBusy={finding.isBusy}
          onPress={() => finding.run(typed)}
        />
      </Card>
    </>
  );
}
