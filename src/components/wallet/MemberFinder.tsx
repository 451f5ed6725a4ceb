// Finds a member by their code: scanned, in a photo, or typed.
import { useState, type ReactNode } from 'react';
import type { Person } from '@domain/account/profile';
import { succeed, type Result } from '@domain/result';
import { amountInQr, parseMemberCode } from '@domain/wallet/memberCode';
import { useAction } from '@/hooks/useAction';
import { useDevice } from '@/hooks/useDevice';
import { useRequest } from '@/hooks/useRequest';
import { usePhotoScan } from '@/hooks/wallet/useCodePictures';
import { useLocale } from '@/i18n/locale';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorLine } from '../ui/ErrorLine';
import { Field } from '../ui/Field';
import { QrScanner } from './QrScanner';

export interface FoundMember {
  person: Person;
  memberCode: string;
  /** What their QR asks for. */
  amountIqd?: number;
}

export function MemberFinder({ onFound }: { onFound(found: FoundMember): void }): ReactNode {
  const { t } = useLocale();
  const { vibrate } = useDevice();
  const findMember = useRequest('wallet.findMember');
  const [typed, setTyped] = useState('');

  const [scanned, setScanned] = useState<string | null>(null);

  async function lookUp(text: string): Promise<Result<FoundMember>> {
    const code = parseMemberCode(text);
    if (!code.ok) return code;
    setScanned(text);
    // A scanned code stays in the field, ready for "Try again".
    setTyped(code.value);
    const person = await findMember({ memberCode: code.value });
    vibrate(person.ok ? 'success' : 'error');
    if (!person.ok) return person;
    return succeed({ person: person.value, memberCode: code.value, amountIqd: amountInQr(text) });
  }
  const finding = useAction(lookUp, { success: onFound });
  const photo = usePhotoScan(finding.run);
  const find = (): void => finding.run(scanned ?? typed);

  function onChangeText(text: string): void {
    setTyped(text);
    setScanned(null);
    finding.reset();
  }

  return (
    <>
      <QrScanner onScan={finding.run} />
      <Button look="secondary" label={t('till.fromPhoto')} onPress={photo.run} />
      <ErrorLine>{photo.error}</ErrorLine>
      <Card>
        <Field
          label={t('wallet.memberCode')}
          hint={t('wallet.memberCodeHint')}
          error={finding.error}
          value={typed}
          onChangeText={onChangeText}
          onSubmitEditing={find}
          isLatin
          inputMode="numeric"
          autoComplete="off"
        />
        <Button
          label={finding.buttonLabel(t('wallet.findMember'))}
          isBusy={finding.isBusy}
          onPress={find}
        />
      </Card>
    </>
  );
}
