// Takes a mobile number or an e-mail address, and sends it a code.
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addressSchema, type AddressKind } from '@domain/account/address';
import { IRAQ_CALLING_CODE, withoutCallingCode } from '@domain/people/phone';
import { refuse, succeed, type Result } from '@domain/result';
import { validate } from '@domain/validation';
import { PinLockNotice } from '@/components/account/PinLockNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { INK } from '@/config/palette';
import { usePinLock } from '@/hooks/account/usePinLock';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useAction } from '@/hooks/useAction';
import { leftToRight } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import type { SentCode } from '@/types/routes';

interface Props extends PropsWithChildren {
  kind: AddressKind;
  title: string;
  /** The one that is being replaced. */
  current?: string | null;
  onSent(sent: SentCode): void;
}

function CallingCode(): ReactNode {
  return (
    <>
      <Text variant="title">{leftToRight(IRAQ_CALLING_CODE)}</Text>
      <View style={styles.divider} />
    </>
  );
}

export function AddressCard({ kind, title, current, onSent, children }: Props): ReactNode {
  const { t } = useLocale();
  const { requestCode } = useSignIn();
  const [typed, setTyped] = useState({ phone: '', email: '' });
  const isPhone = kind === 'phone';
  const address = validate(addressSchema, { kind, value: typed[kind] });
  const lock = usePinLock();

  async function sendCode(): Promise<Result<SentCode>> {
    if (!address.ok) return address;
    if (address.value.value === current) return refuse('address-unchanged');
    const sent = await requestCode(address.value);
    return sent.ok ? succeed({ address: address.value, ...sent.value }) : sent;
  }
  const send = useAction(sendCode, { success: onSent });

  function onChangeText(text: string): void {
    setTyped({ ...typed, [kind]: isPhone ? withoutCallingCode(text) : text });
    send.reset();
  }

  return (
    <Card title={title} help={t(`account.${kind}.help`)}>
      <Field
        key={kind}
        label={t(`account.${kind}.label`)}
        value={typed[kind]}
        onChangeText={onChangeText}
        onSubmitEditing={() => send.run()}
        error={send.error}
        isLatin
        before={isPhone && <CallingCode />}
        placeholder={isPhone ? '7XX XXX XXXX' : 'name@example.com'}
        inputMode={isPhone ? 'tel' : 'email'}
        autoComplete={isPhone ? 'tel' : 'email'}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {address.ok && address.value.value === lock.address && <PinLockNotice />}
      <Button
        label={send.buttonLabel(t('account.sendCode'))}
        isBusy={send.isBusy}
        onPress={send.run}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { width: 1, height: 24, backgroundColor: INK.accent },
});
